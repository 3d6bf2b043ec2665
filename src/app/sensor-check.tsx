import { CheckPage } from '@/components/check/check-page';
import { WithActiveProfile } from '@/components/profile/with-active-profile';
import { DeadEnd } from '@/components/shell/dead-end';
import { useIsMealRunning } from '@/hooks/use-stores';

export default function SensorCheckRoute() {
  if (useIsMealRunning())
    return (
      <DeadEnd title="A meal is running" detail="End it to check the sensor." />
    );
  return (
    <WithActiveProfile>
      {(profile) => <CheckPage profile={profile} />}
    </WithActiveProfile>
  );
}
