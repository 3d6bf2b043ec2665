import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';
import { layout } from './layout';
import { Words } from './words';

/** What a `ButtonRow` has to share out, after the gap. */
const ROW_PERCENT = 94;

function looks(palette: Palette) {
  const { text, page, rule, tooStrong, quiet, track } = palette;
  return {
    solid: { fill: text, edge: text, color: page },
    outline: { fill: 'transparent', edge: rule, color: text },
    bare: { fill: 'transparent', edge: 'transparent', color: text },
    destructive: {
      fill: tooStrong.tint,
      edge: tooStrong.tint,
      color: tooStrong.text,
    },
    disabled: { fill: track, edge: track, color: quiet.text },
  };
}

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'outline' | 'bare' | 'destructive';
  icon?: LucideIcon;
  disabled?: boolean;
  /** Its share of a `ButtonRow`, from 0 to 1. */
  share?: number;
}

export function PillButton({
  label,
  onPress,
  variant = 'solid',
  icon: Icon,
  disabled = false,
  share,
}: PillButtonProps) {
  const palette = usePalette();
  const { fill, edge, color } = looks(palette)[disabled ? 'disabled' : variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={() => onPress()}
      rippleColor={palette.ripple}
      style={[
        styles.pill,
        { backgroundColor: fill, borderColor: edge },
        variant === 'bare' && styles.bare,
        share !== undefined && [
          styles.shared,
          { minWidth: `${share * ROW_PERCENT}%` },
        ],
      ]}
    >
      <View style={layout.tightRow}>
        {Icon && <Icon size={SIZE.icon} color={color} />}
        <Words variant="button" centered style={[layout.shrink, { color }]}>
          {label}
        </Words>
      </View>
    </TouchableRipple>
  );
}

/** Buttons side by side, which stack when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.side,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  bare: { minHeight: SIZE.tap, paddingHorizontal: SPACE.gap },
  shared: { flexGrow: 1, maxWidth: '100%' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.gap,
    rowGap: SPACE.tight,
  },
});
