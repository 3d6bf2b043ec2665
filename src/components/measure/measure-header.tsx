import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsMealRunning, useStores } from '@/hooks/use-stores';
import { useTextRoom } from '@/hooks/use-text-room';
import { needsChargeSoon } from '@/lib/device';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';
import { TABULAR } from '@/theme/type-scale';
import { layout } from '../layout';
import { ProfileSwitcher } from '../profile/profile-switcher';
import { Words } from '../words';

const LINK_LOOKS = {
  connected: { word: 'Connected', icon: BluetoothConnected, tone: 'gentle' },
  connecting: { word: 'Connecting', icon: BluetoothSearching, tone: 'quiet' },
  reconnecting: {
    word: 'Reconnecting',
    icon: BluetoothSearching,
    tone: 'firm',
  },
  disconnected: { word: 'Not connected', icon: BluetoothOff, tone: 'quiet' },
} as const;

function Battery({ percent }: { percent: number }) {
  const palette = usePalette();
  const label = `Sensor battery ${percent}%`;
  if (!needsChargeSoon(percent)) {
    const Icon = percent > 60 ? BatteryFull : BatteryMedium;
    return (
      <View accessible role="group" aria-label={label} style={layout.tightRow}>
        <Icon size={SIZE.icon} color={palette.text} />
        <Words variant="detailStrong" style={TABULAR}>{`${percent}%`}</Words>
      </View>
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, charge soon`}
      style={[
        layout.tightRow,
        styles.amber,
        { backgroundColor: palette.firm.tint },
      ]}
    >
      <BatteryLow size={SIZE.icon} color={palette.firm.text} />
      <View>
        <Words
          variant="detailStrong"
          tone="firm"
          style={TABULAR}
        >{`${percent}%`}</Words>
        <Words variant="small" tone="firm">
          charge soon
        </Words>
      </View>
    </View>
  );
}

export function MeasureHeader() {
  const palette = usePalette();
  const { narrow, cramped } = useTextRoom();
  const { connection, batteryPct } = useStore(useStores().sensor);
  const lostMidMeal = useIsMealRunning() && connection !== 'connected';
  const {
    word,
    icon: Icon,
    tone,
  } = LINK_LOOKS[lostMidMeal ? 'reconnecting' : connection];
  const amberTakesTheRoom =
    narrow && batteryPct !== null && needsChargeSoon(batteryPct);

  return (
    <View style={[styles.header, !cramped && layout.row]}>
      <View style={[styles.profile, !cramped && layout.fill]}>
        <ProfileSwitcher />
      </View>
      <View style={layout.ends}>
        <View
          accessible
          role="group"
          aria-label={`Sensor: ${word}`}
          style={layout.tightRow}
        >
          <Icon size={18} color={palette[tone].text} />
          {!amberTakesTheRoom && <Words variant="detailStrong">{word}</Words>}
        </View>
        {batteryPct !== null && <Battery percent={batteryPct} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.tap, gap: SPACE.hair },
  profile: { alignItems: 'flex-start' },
  amber: {
    paddingHorizontal: 10,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.field,
  },
});
