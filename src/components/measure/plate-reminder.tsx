import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/use-stores';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SPACE } from '@/theme/space';
import { layout } from '../layout';
import { Words } from '../words';

export function PlateReminder() {
  const { text, page, quiet } = usePalette();
  const { live } = useStores();
  const checked = useStore(live, (state) => state.plateConfirmed);
  const box = checked
    ? { backgroundColor: text, borderColor: text }
    : { backgroundColor: page, borderColor: quiet.fill };
  return (
    <TouchableRipple
      role="checkbox"
      aria-label="New plate attached"
      aria-checked={checked}
      borderless
      onPress={() => live.confirmPlate(!checked)}
      style={[styles.card, { backgroundColor: quiet.tint }]}
    >
      <View style={layout.row}>
        <View style={[layout.centered, styles.box, box]}>
          {checked && <Check size={18} color={page} />}
        </View>
        <View style={layout.fill}>
          <Words variant="bodyStrong">New plate attached</Words>
          <Words variant="detail" tone="quiet">
            Use a fresh skin plate for every meal.
          </Words>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.inset,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
  },
  box: { width: 26, height: 26, borderRadius: 8, borderWidth: 1.5 },
});
