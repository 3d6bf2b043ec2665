import { StyleSheet, View } from 'react-native';
import { SIGNAL_LIMITS } from '@/lib/signal-limits';
import { RAW_PER_POINT, shownReading } from '@/lib/strength';
import { usePalette } from '@/theme/paper-theme';
import { SPACE } from '@/theme/space';
import { Words } from '../words';

/** Ten columns that fill as the chews arrive. All one colour: a check never warns. */
export function CheckChews({ raws }: { raws: number[] }) {
  const { gentle, quiet } = usePalette();
  const readings = raws.map((raw) => shownReading(raw / RAW_PER_POINT));
  const columns = Array.from(
    { length: SIGNAL_LIMITS.check.chews },
    (_, index) => readings[index],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Strengths: ${readings.join(', ') || 'none yet'}`}
      style={styles.columns}
    >
      {columns.map((reading, index) => (
        <View key={index} style={styles.column}>
          <View style={[styles.tube, { backgroundColor: quiet.tint }]}>
            {reading !== undefined && (
              <View
                style={{
                  height: `${Math.max(reading, 2)}%`,
                  backgroundColor: gentle.fill,
                }}
              />
            )}
          </View>
          <Words
            variant="small"
            tone="quiet"
            centered
            maxFontSizeMultiplier={1}
          >
            {reading ?? ' '}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 300,
    flexDirection: 'row',
    gap: SPACE.hair,
  },
  column: { flex: 1, gap: SPACE.hair },
  tube: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: 10,
    overflow: 'hidden',
  },
});
