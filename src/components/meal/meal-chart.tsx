import {
  formatCount,
  formatLength,
  formatNumber,
  formatStopwatch,
} from '@/lib/format';
import { shownReading } from '@/lib/strength';
import type { MealReport } from '@/store/meal-log';
import { StrengthChart } from '../charts/strength-chart';
import { Group } from '../headings';

export function MealChart({ report: { meal, line } }: { report: MealReport }) {
  const spanMs = Math.max(2000, meal.endedAt - meal.startedAt);
  const timeAt = (ms: number) => formatStopwatch(Math.floor(ms / 1000));
  const summary =
    meal.totalChews === 0
      ? 'Strength over the meal: no chews.'
      : `Strength over ${formatLength(spanMs / 1000)}: average ${formatNumber(meal.avgStrength)}, ` +
        `peak ${shownReading(meal.peakStrength)}, ${formatCount(meal.warningCount, 'warning')}, ` +
        `${formatCount(meal.pauses.length, 'pause')}.`;
  return (
    <Group
      label="Strength over the meal"
      aside={meal.totalChews === 0 ? 'No chews' : undefined}
    >
      <StrengthChart
        line={line}
        pauses={meal.pauses}
        from={0}
        to={spanMs}
        threshold={meal.threshold}
        height={150}
        xLabels={[0, 0.5, 1].map((x) => ({ x, text: timeAt(x * spanMs) }))}
        stops={line.flat().map(({ t, strength }) => ({
          x: t / spanMs,
          text: `${shownReading(strength)} at ${timeAt(t)}`,
        }))}
        summary={summary}
      />
    </Group>
  );
}
