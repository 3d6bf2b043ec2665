import { router } from 'expo-router';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { useServices, useStores } from '@/hooks/use-stores';
import type { SensorObstacle } from '@/store/sensor-obstacle';
import { Banner, type BannerWords } from '../banner';

const WORDS: Record<SensorObstacle, BannerWords> = {
  unpaired: {
    tone: 'quiet',
    icon: Bluetooth,
    title: 'No sensor yet',
    detail: 'Pair your sensor to measure a meal.',
  },
  connecting: {
    tone: 'quiet',
    icon: BluetoothSearching,
    title: 'Looking for your sensor',
    detail: 'Switch it on and keep it near the phone.',
  },
  disconnected: {
    tone: 'quiet',
    icon: BluetoothSearching,
    title: 'Your sensor is out of reach',
    detail: 'Switch it on and keep it near the phone. It connects by itself.',
  },
  off: {
    tone: 'firm',
    icon: BluetoothOff,
    title: 'Turn on Bluetooth',
    detail:
      'Swipe down from the top of the screen and tap the Bluetooth symbol.',
  },
  denied: {
    tone: 'firm',
    icon: BluetoothOff,
    title: 'Chewell needs Bluetooth permission',
    detail:
      'It is only used to talk to your sensor. Allow it in the phone’s settings. Android calls it Nearby devices or Location.',
  },
  unsupported: {
    tone: 'firm',
    icon: BluetoothOff,
    title: 'This phone cannot reach the sensor',
    detail: 'Use a phone with Bluetooth Low Energy.',
  },
  batteryUnknown: {
    tone: 'quiet',
    icon: BatteryWarning,
    title: 'Waiting for the battery level',
    detail: 'The sensor has not reported it yet.',
  },
  batteryEmpty: {
    tone: 'firm',
    icon: BatteryWarning,
    title: 'Charge the sensor first',
    detail: 'Its battery is too low for a meal.',
  },
};

/** Says why the sensor cannot be used, and offers the fix. */
export function ObstacleBanner({ obstacle }: { obstacle: SensorObstacle }) {
  const { openSystemSettings } = useServices();
  const { sensor } = useStores();
  const pair = () => router.navigate('/pairing');
  const fixes: Partial<
    Record<SensorObstacle, { label: string; onPress: () => void }>
  > = {
    unpaired: { label: 'Pair a sensor', onPress: pair },
    disconnected: { label: 'Find my sensor', onPress: pair },
    denied: {
      label: 'Open settings',
      onPress: () => void openSystemSettings(),
    },
    batteryUnknown: { label: 'Ask again', onPress: sensor.askBattery },
    batteryEmpty: {
      label: 'Check the battery again',
      onPress: sensor.askBattery,
    },
  };
  const fix = fixes[obstacle];
  return <Banner {...WORDS[obstacle]} actions={fix ? [fix] : []} />;
}
