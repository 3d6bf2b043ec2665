import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/use-stores';
import { useTextRoom } from '@/hooks/use-text-room';
import type { Profile } from '@/lib/profile';
import { sensorObstacle } from '@/store/sensor-obstacle';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SPACE } from '@/theme/space';
import { layout } from '../layout';
import { Words } from '../words';

export function MeasureButton({ profile }: { profile: Profile }) {
  const palette = usePalette();
  const { live, sensor } = useStores();
  const { short, fontScale } = useTextRoom();
  const blocked = useStore(sensor, sensorObstacle) !== null;
  const starting = useStore(live, (state) => state.starting);

  const size = short && fontScale <= 1 ? 150 : 196;
  const { halo, face, color } = blocked
    ? {
        halo: palette.quiet.tint,
        face: palette.track,
        color: palette.quiet.text,
      }
    : { halo: palette.gentle.tint, face: palette.text, color: palette.page };
  return (
    <View style={[styles.halo, { padding: size / 7, backgroundColor: halo }]}>
      <TouchableRipple
        role="button"
        aria-label="Measure"
        aria-busy={starting}
        borderless
        disabled={blocked || starting}
        onPress={() => void live.start(profile)}
        rippleColor={palette.ripple}
        style={[
          layout.centered,
          styles.face,
          { width: size, height: size, backgroundColor: face },
        ]}
      >
        <View style={[layout.centered, styles.label]}>
          <Utensils size={size / 5} color={color} />
          <Words
            variant="heading"
            maxFontSizeMultiplier={1.6}
            style={{ color }}
          >
            {starting ? 'Starting' : 'Measure'}
          </Words>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', borderRadius: RADIUS.pill },
  face: { borderRadius: RADIUS.pill },
  label: { gap: SPACE.tight },
});
