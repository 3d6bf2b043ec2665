import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE } from '@/theme/space';

/** The mark stands short of the end, so that going past it can be seen. */
const TARGET_PERCENT = 66;

interface RailProps {
  value: number;
  target: number;
  tone: Tone;
}

export function Rail({ value, target, tone }: RailProps) {
  const palette = usePalette();
  const percent = Math.min(100, (value / target) * TARGET_PERCENT);
  return (
    <View
      style={[styles.bar, styles.track, { backgroundColor: palette.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: palette[tone].fill },
        ]}
      />
      <View style={[styles.mark, { backgroundColor: palette.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZE.rail, borderRadius: RADIUS.pill },
  track: { marginVertical: 5 },
  mark: {
    position: 'absolute',
    left: `${TARGET_PERCENT}%`,
    top: -3,
    bottom: -3,
    width: 2,
  },
});
