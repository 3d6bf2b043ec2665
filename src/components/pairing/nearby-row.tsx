import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { signalBars } from '@/lib/device';
import type { NearbySensor } from '@/services/sensor-link';
import { usePalette } from '@/theme/paper-theme';
import { SIZE } from '@/theme/space';
import { DiscRow } from '../disc-row';

const SIGNAL_WORDS = {
  1: 'Weak signal',
  2: 'Fair signal',
  3: 'Good signal',
  4: 'Strong signal',
};

interface NearbyRowProps {
  sensor: NearbySensor;
  connectingTo: string | null;
  onPress: () => void;
}

export function NearbyRow({ sensor, connectingTo, onPress }: NearbyRowProps) {
  const { text, rule } = usePalette();
  const bars = signalBars(sensor.rssi);
  const connecting = connectingTo === sensor.id;
  const detail = connecting ? 'Connecting…' : SIGNAL_WORDS[bars];
  const signal = (
    <View style={styles.bars}>
      {[1, 2, 3, 4].map((bar) => (
        <View
          key={bar}
          style={[
            styles.bar,
            { height: 2 + bar * 4, backgroundColor: bar <= bars ? text : rule },
          ]}
        />
      ))}
    </View>
  );
  return (
    <DiscRow
      icon={Bluetooth}
      title={sensor.name}
      detail={detail}
      aria-label={`${sensor.name}, ${detail}`}
      disabled={connectingTo !== null && !connecting}
      onPress={onPress}
      mark={connecting ? <ActivityIndicator size={SIZE.icon} /> : signal}
    />
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2 },
});
