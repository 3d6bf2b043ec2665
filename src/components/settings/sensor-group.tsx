import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import Unlink from 'lucide-react-native/icons/unlink';
import { useStore } from 'zustand';
import { useConfirmed } from '@/hooks/use-confirmed';
import { useStores } from '@/hooks/use-stores';
import { NO_VALUE } from '@/lib/format';
import { BetweenMealsRow } from '../between-meals-row';
import { DiscRow } from '../disc-row';
import { WriteFailure } from '../failures';
import { Group } from '../headings';
import { Question } from '../question';

export function SensorGroup() {
  const { sensor, pairing } = useStores();
  const { device, connection } = useStore(sensor);
  const forgetting = useConfirmed(pairing.forget);

  if (!device) {
    return (
      <Group label="Sensor">
        <BetweenMealsRow
          icon={Bluetooth}
          title="Pair a sensor"
          detail="None is paired"
          onPress={() => router.navigate('/pairing')}
        />
      </Group>
    );
  }

  const connected = connection === 'connected';
  const percent =
    device.batteryPct === null ? NO_VALUE : `${device.batteryPct}%`;
  const battery = connected
    ? `Battery ${percent}`
    : `Not connected · Battery was ${percent}`;
  return (
    <Group label="Sensor">
      <DiscRow
        icon={connected ? BluetoothConnected : Bluetooth}
        tone={connected ? 'gentle' : undefined}
        title={device.name}
        detail={`${battery} · Firmware ${device.firmware}`}
      />
      <BetweenMealsRow
        icon={Unlink}
        title="Forget device"
        detail="Your meals stay"
        onPress={forgetting.ask}
      />
      <WriteFailure attempt={forgetting} title="The sensor was not forgotten" />
      {forgetting.asking && (
        <Question
          title={`Forget ${device.name}?`}
          detail="Your meals stay. You can pair it again at any time."
          yes="Forget"
          destructive
          {...forgetting.answers}
        />
      )}
    </Group>
  );
}
