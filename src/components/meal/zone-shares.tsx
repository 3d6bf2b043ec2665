import { StyleSheet, View } from 'react-native';
import { zoneShares, ZONES, type ZoneFigures } from '@/lib/strength';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS } from '@/theme/space';
import { Group } from '../headings';
import { layout } from '../layout';
import { Rule } from '../rule';
import { ZONE_NAMES } from '../strength-words';
import { Words } from '../words';

export function ZoneShares({ counts }: { counts: ZoneFigures }) {
  const palette = usePalette();
  const shares = zoneShares(counts);
  if (!shares) return null;
  return (
    <>
      <Rule />
      <Group label="How hard you chewed">
        <View style={styles.bar}>
          {ZONES.filter((zone) => counts[zone] > 0).map((zone) => (
            <View
              key={zone}
              style={[
                styles.part,
                { flexGrow: counts[zone], backgroundColor: palette[zone].fill },
              ]}
            />
          ))}
        </View>
        <View accessible style={layout.ends}>
          {ZONES.map((zone) => (
            <Words
              key={zone}
              variant="detailStrong"
              tone={zone}
            >{`${shares[zone]}% ${ZONE_NAMES[zone].toLowerCase()}`}</Words>
          ))}
        </View>
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginBottom: 6 },
  part: { height: 12, minWidth: 6, borderRadius: RADIUS.pill },
});
