import Bandage from 'lucide-react-native/icons/bandage';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Power from 'lucide-react-native/icons/power';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { goToMeasure, useGoBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useStores } from '@/hooks/use-stores';
import { useTextRoom } from '@/hooks/use-text-room';
import { formatCount } from '@/lib/format';
import { SCAN_SECONDS } from '@/store/pairing-store';
import { BackBar } from '../back-bar';
import { Banner } from '../banner';
import { DiscRow } from '../disc-row';
import { BluetoothDrawing } from '../drawings/sensor-drawings';
import { SearchDrawing } from '../drawings/table-drawings';
import { Group, PageTitle } from '../headings';
import { layout } from '../layout';
import { ObstacleBanner } from '../measure/obstacle-banner';
import { Page } from '../page';
import { PillButton } from '../pill-button';
import { NearbyRow } from './nearby-row';
import { ScanRing } from './scan-ring';

const FAULTS = {
  locationOff: {
    title: 'Turn on Location',
    detail:
      'This phone needs it to find Bluetooth devices. Chewell never reads where you are.',
  },
  failed: {
    title: 'The search did not work',
    detail: 'Wait half a minute, then try again.',
  },
  unreachable: {
    title: 'The sensor did not connect',
    detail: 'Hold it near the phone and tap it again.',
  },
  notSaved: {
    title: 'The sensor was not saved',
    detail: 'Check that the phone has free space, then tap it again.',
  },
};

function Tips() {
  useAnnouncement('No sensor found');
  return (
    <Group label="Things to try">
      <DiscRow icon={Power} title="Charge it and switch it on" />
      <DiscRow
        icon={Bandage}
        title="Attach it at your temple"
        detail="On a fresh plate, pressed flat"
      />
      <DiscRow
        icon={Smartphone}
        title="Keep it near this phone"
        detail="And disconnect it from any other"
      />
    </Group>
  );
}

export function PairingPage() {
  const { pairing, sensor } = useStores();
  const { scan, secondsLeft, nearby, connectingTo, fault } = useStore(pairing);
  const { radio, connection } = useStore(sensor);
  const size = useTextRoom().short ? 130 : 236;
  const goBack = useGoBack();

  useEffect(() => {
    void pairing.open();
    return pairing.close;
  }, [pairing]);

  useEffect(() => {
    if (connection === 'connected') goToMeasure();
  }, [connection]);

  const header = (
    <BackBar>
      <PillButton label="Pair later" variant="bare" onPress={goBack} />
    </BackBar>
  );

  if (radio !== null && radio !== 'ready') {
    return (
      <Page header={header}>
        <PageTitle
          title="Find your sensor"
          below="The phone reaches it over Bluetooth."
        />
        <View style={layout.centered}>
          <BluetoothDrawing size={size} />
        </View>
        <ObstacleBanner obstacle={radio} />
      </Page>
    );
  }

  const running = scan === 'running';
  const foundNothing = scan === 'finished' && nearby.length === 0;
  const progress = running ? 1 - (secondsLeft - 1) / SCAN_SECONDS : 0;
  const picture = foundNothing ? (
    <SearchDrawing size={size} />
  ) : (
    <ScanRing size={size} progress={progress} />
  );
  const retry = scan === 'finished' && connectingTo === null && (
    <PillButton
      label={foundNothing ? 'Try again' : 'Search again'}
      variant={foundNothing ? 'solid' : 'outline'}
      onPress={() => void pairing.scan()}
    />
  );
  return (
    <Page header={header} footer={retry}>
      <PageTitle
        title={foundNothing ? 'No sensor found' : 'Find your sensor'}
        below="Switch it on and hold it near the phone."
      />
      {fault ? (
        <Banner
          announced
          tone="tooStrong"
          icon={CircleAlert}
          {...FAULTS[fault]}
        />
      ) : (
        <View style={layout.centered}>{picture}</View>
      )}
      {foundNothing ? (
        <Tips />
      ) : (
        <Group
          label="Nearby"
          aside={
            running
              ? `Looking for ${formatCount(secondsLeft, 'more second')}`
              : `${nearby.length} found`
          }
        >
          {nearby.map((found) => (
            <NearbyRow
              key={found.id}
              sensor={found}
              connectingTo={connectingTo}
              onPress={() => void pairing.choose(found)}
            />
          ))}
        </Group>
      )}
    </Page>
  );
}
