import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE } from '@/theme/space';
import { layout } from './layout';

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tinted?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  icon: Icon,
  label,
  onPress,
  tinted,
  disabled,
}: RoundButtonProps) {
  const palette = usePalette();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        layout.centered,
        styles.round,
        tinted && { backgroundColor: palette.quiet.tint },
        disabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={palette.text} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  round: { width: SIZE.tap, height: SIZE.tap, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.35 },
});
