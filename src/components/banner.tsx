import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import { RADIUS, SIZE, SPACE } from '@/theme/space';
import { TABULAR } from '@/theme/type-scale';
import { layout } from './layout';
import { Words } from './words';

export interface BannerWords {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  detail?: string;
}

interface BannerProps extends BannerWords {
  actions?: { label: string; onPress: () => void }[];
  /** A screen reader says it when it appears. */
  announced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  icon: Icon,
  title,
  detail,
  actions = [],
  announced,
  style,
}: BannerProps) {
  const palette = usePalette();
  useAnnouncement(announced ? `${title}. ${detail ?? ''}` : undefined);
  return (
    <View style={[styles.card, { backgroundColor: palette[tone].tint }, style]}>
      <View accessible style={layout.row}>
        <Icon size={24} color={palette[tone].text} />
        <View style={layout.fill}>
          <Words
            variant="bodyStrong"
            tone={tone === 'quiet' ? undefined : tone}
            style={TABULAR}
          >
            {title}
          </Words>
          {detail !== undefined && (
            <Words variant="detail" tone={tone}>
              {detail}
            </Words>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <TouchableRipple
              key={label}
              role="button"
              aria-label={label}
              borderless
              onPress={() => onPress()}
              style={[
                layout.centered,
                styles.action,
                { backgroundColor: palette.page },
              ]}
            >
              <Words variant="bodyStrong" centered>
                {label}
              </Words>
            </TouchableRipple>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.inset,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.tight,
    paddingBottom: SPACE.hair,
  },
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.tap,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.sheet,
  },
});
