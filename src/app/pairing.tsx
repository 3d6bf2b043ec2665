import { PairingPage } from '@/components/pairing/pairing-page';
import { DeadEnd } from '@/components/shell/dead-end';
import { useIsMealRunning } from '@/hooks/use-stores';

export default function PairingRoute() {
  if (useIsMealRunning())
    return (
      <DeadEnd title="A meal is running" detail="End it to pair a sensor." />
    );
  return <PairingPage />;
}
