import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useLiveMeal } from '@/hooks/use-live-meal';
import { useJustEnded } from '@/hooks/use-stores';
import { formatCount, formatStopwatch } from '@/lib/format';
import { progressOf, type LiveMeal } from '@/lib/live-meal';
import { reconnectSecondsLeft } from '@/lib/live-readings';
import { usePalette } from '@/theme/paper-theme';
import { SIZE } from '@/theme/space';
import { TABULAR } from '@/theme/type-scale';
import { layout } from '../layout';
import { Words } from '../words';

const ENDED = {
  completed: {
    tone: 'gentle',
    icon: Check,
    state: 'Meal ended',
    detail: 'Saved',
  },
  interrupted: {
    tone: 'firm',
    icon: Unlink,
    state: 'Meal interrupted',
    detail: 'Saved',
  },
} as const;

function describe(meal: LiveMeal) {
  const { status, activeSeconds } = progressOf(meal);
  const detail = `${formatStopwatch(activeSeconds)} · ${formatCount(meal.tally.totalChews, 'chew')}`;
  if (status === 'measuring') {
    return {
      tone: 'gentle',
      icon: Activity,
      state: 'Meal running',
      detail,
    } as const;
  }
  const secondsLeft = reconnectSecondsLeft(meal);
  const state =
    secondsLeft === null ? 'Meal paused' : `Reconnecting, ${secondsLeft} s`;
  return { tone: 'firm', icon: Pause, state, detail } as const;
}

export function MealStrip({ onPress }: { onPress: () => void }) {
  const palette = usePalette();
  const ended = useJustEnded();
  const meal = useLiveMeal(describe) ?? (ended && ENDED[ended.status]);
  if (!meal) return null;

  const { tone, icon: Icon, state, detail } = meal;
  return (
    <TouchableRipple
      role="button"
      aria-label={`${state}. Open Measure`}
      onPress={onPress}
      style={{ backgroundColor: palette[tone].tint }}
    >
      <View style={[layout.column, layout.tightRow, styles.strip]}>
        <Icon size={SIZE.icon} color={palette[tone].text} />
        <View style={[layout.fill, layout.ends]}>
          <Words variant="detailStrong" tone={tone} style={TABULAR}>
            {state}
          </Words>
          <Words variant="detail" tone={tone} style={TABULAR}>
            {detail}
          </Words>
        </View>
        <ChevronRight size={SIZE.icon} color={palette[tone].text} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ strip: { minHeight: SIZE.tap } });
