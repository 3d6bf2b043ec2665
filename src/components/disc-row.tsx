import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { useTextRoom } from '@/hooks/use-text-room';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';
import { layout } from './layout';
import { Words } from './words';

interface RowWords {
  icon: LucideIcon;
  title: string;
  detail?: string;
  tone?: Tone;
}

interface DiscRowProps extends RowWords, AccessibilityProps {
  badges?: ReactNode;
  /** Beside the words, or under them when the text is large. */
  value?: ReactNode;
  mark?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

/** An open row under a thin rule, led by an icon on a disc. */
export function DiscRow({
  icon: Icon,
  title,
  detail,
  tone,
  badges,
  value,
  mark,
  onPress,
  disabled,
  ...access
}: DiscRowProps) {
  const palette = usePalette();
  const { cramped } = useTextRoom();
  const shownTone = disabled ? 'quiet' : tone;
  const content = (
    <View style={[layout.row, styles.row, { borderColor: palette.rule }]}>
      <View
        style={[
          layout.centered,
          styles.disc,
          { backgroundColor: palette[shownTone ?? 'quiet'].tint },
        ]}
      >
        <Icon
          size={SIZE.icon}
          color={shownTone ? palette[shownTone].text : palette.text}
        />
      </View>
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Words
            variant="bodyStrong"
            tone={disabled ? 'quiet' : undefined}
            style={layout.shrink}
          >
            {title}
          </Words>
          {badges}
        </View>
        {detail !== undefined && (
          <Words variant="detail" tone="quiet" style={styles.detail}>
            {detail}
          </Words>
        )}
        {cramped && value}
      </View>
      {!cramped && value}
      {mark}
    </View>
  );
  if (!onPress)
    return (
      <View accessible {...access}>
        {content}
      </View>
    );
  return (
    <TouchableRipple
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      {...access}
    >
      {content}
    </TouchableRipple>
  );
}

interface LinkRowProps extends RowWords {
  value?: string;
  onPress: () => void;
  disabled?: boolean;
}

export function LinkRow({ value, ...row }: LinkRowProps) {
  const { quiet } = usePalette();
  return (
    <DiscRow
      {...row}
      aria-label={[row.title, row.detail, value].filter(Boolean).join(', ')}
      value={value !== undefined && <Words tone="quiet">{value}</Words>}
      mark={
        !row.disabled && <ChevronRight size={SIZE.icon} color={quiet.text} />
      }
    />
  );
}

interface CheckedRowProps extends RowWords {
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function RadioRow({ checked, ...row }: CheckedRowProps) {
  const { text, page, quiet } = usePalette();
  const ring = checked
    ? { backgroundColor: text, borderColor: text }
    : { borderColor: quiet.fill };
  return (
    <DiscRow
      {...row}
      role="radio"
      aria-label={[row.title, row.detail].filter(Boolean).join(', ')}
      aria-checked={checked}
      mark={
        <View style={[layout.centered, styles.ring, ring]}>
          {checked && <Check size={14} strokeWidth={3} color={page} />}
        </View>
      }
    />
  );
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ checked, ...row }: CheckedRowProps) {
  const { gentle } = usePalette();
  return (
    <DiscRow
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={checked}
      mark={
        <View aria-hidden style={layout.untouchable}>
          <Switch value={checked} color={gentle.fill} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 70, paddingVertical: SPACE.gap, borderTopWidth: 1 },
  disc: { width: SIZE.disc, height: SIZE.disc, borderRadius: RADIUS.pill },
  words: { flex: 1, alignItems: 'flex-start' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    alignSelf: 'stretch',
  },
  detail: { alignSelf: 'stretch' },
  ring: { width: 24, height: 24, borderRadius: RADIUS.pill, borderWidth: 1.5 },
});
