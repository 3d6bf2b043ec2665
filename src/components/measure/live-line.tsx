import { View } from 'react-native';
import { useLiveMeal } from '@/hooks/use-live-meal';
import { LIVE_WINDOW_MS } from '@/lib/live-meal';
import { pausesUpTo } from '@/lib/meal-time';
import { shownReading } from '@/lib/strength';
import { strengthLine } from '@/lib/strength-line';
import { StrengthChart } from '../charts/strength-chart';
import { Group } from '../headings';
import { layout } from '../layout';

const X_LABELS = [
  { x: 0, text: '60 s ago' },
  { x: 0.5, text: '30 s' },
  { x: 1, text: 'Now' },
];

export function LiveLine() {
  const live = useLiveMeal((meal) => ({
    recentChews: meal.recentChews,
    pauses: meal.pauses,
    threshold: meal.setup.threshold,
    // Moves once a second and with each chew, not on every tick.
    now: Math.max(meal.t - (meal.t % 1000), meal.recentChews.at(-1)?.t ?? 0),
  }));
  if (!live) return null;

  const from = live.now - LIVE_WINDOW_MS;
  const chews = live.recentChews.filter((chew) => chew.t >= from);
  const line = strengthLine(chews, live.pauses, LIVE_WINDOW_MS);
  const peak = Math.max(...line.flat().map((point) => point.strength));
  const spoken =
    chews.length === 0
      ? 'no chews'
      : `the strongest chew was ${shownReading(peak)}`;
  return (
    <View style={layout.grow}>
      <Group label="Strength, last 60 seconds" />
      <StrengthChart
        line={line}
        pauses={pausesUpTo(live.pauses, live.now)}
        from={from}
        to={live.now}
        threshold={live.threshold}
        height={90}
        xLabels={X_LABELS}
        stops={[]}
        summary={`In the last 60 seconds, ${spoken}. Warnings start at ${live.threshold}.`}
      />
    </View>
  );
}
