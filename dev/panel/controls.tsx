import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Group } from '@/components/headings';
import { layout } from '@/components/layout';
import { Words } from '@/components/words';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SPACE } from '@/theme/space';
import { TYPE_SCALE } from '@/theme/type-scale';

export function Controls({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <Group label={label}>
      <View style={styles.controls}>{children}</View>
    </Group>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes it a switch. */
  on?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, on, disabled }: ChipProps) {
  const { text, page } = usePalette();
  return (
    <TouchableRipple
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[
        layout.centered,
        styles.chip,
        { backgroundColor: on ? text : page },
        disabled && styles.disabled,
      ]}
    >
      <Words variant="detailStrong" style={{ color: on ? page : text }}>
        {label}
      </Words>
    </TouchableRipple>
  );
}

interface NumberBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function NumberBox({ label, value, onChange }: NumberBoxProps) {
  const { text, quiet } = usePalette();
  return (
    <View style={layout.tightRow}>
      <Words variant="detail">{label}</Words>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        value={value}
        onChangeText={onChange}
        style={[
          TYPE_SCALE.detailStrong,
          styles.box,
          { color: text, borderColor: quiet.fill },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: 40,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.4 },
  box: {
    width: 56,
    height: 40,
    borderWidth: 1,
    borderRadius: 10,
    textAlign: 'center',
  },
});
