import { roundTicks } from '@/lib/axis';
import {
  formatCount,
  formatDayNumber,
  formatShortDate,
  formatShortWeekday,
  formatTime,
} from '@/lib/format';
import type { PeriodKind } from '@/lib/periods';
import type { Profile } from '@/lib/profile';
import type { FigureName, StatsColumn } from '@/lib/stats';
import { THRESHOLDS } from '@/lib/strength';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/paper-theme';
import { Bars } from '../charts/bars';
import { Plot } from '../charts/plot';
import { Group } from '../headings';
import { Rule } from '../rule';
import { FIGURE_WORDS } from './figure-words';

const MOST_TIME_LABELS = 4;

interface Columns {
  kind: PeriodKind;
  columns: StatsColumn[];
}

function columnName({ day, minuteOfDay }: StatsColumn) {
  return minuteOfDay === null
    ? `${formatShortWeekday(day)} ${formatShortDate(day)}`
    : formatTime(minuteOfDay);
}

/** What goes under a bar, and how many bars apart those labels stand. */
function axisOf({ kind, columns }: Columns) {
  switch (kind) {
    case 'day':
      return {
        label: columnName,
        every: Math.ceil(columns.length / MOST_TIME_LABELS),
      };
    case 'week':
      return {
        label: ({ day }: StatsColumn) => formatShortWeekday(day),
        every: 1,
      };
    case 'month':
      return {
        label: ({ day }: StatsColumn) => formatDayNumber(day),
        every: 5,
      };
  }
}

interface FigureChartProps extends Columns {
  title: string;
  name: FigureName;
  color: string;
  /** How many of the figure's units make one step of the axis. */
  per?: number;
  target?: { value: number; tone: Tone; words: string };
}

function FigureChart({
  title,
  name,
  color,
  per = 1,
  target,
  kind,
  columns,
}: FigureChartProps) {
  const axis = axisOf({ kind, columns });
  const bars = columns.map((column, index) => {
    const figure = column.figures[name];
    return {
      x: (index + 0.5) / columns.length,
      value: figure === null ? null : figure / per,
      label: axis.label(column),
      text: `${columnName(column)}: ${FIGURE_WORDS[name].format(figure)}`,
    };
  });
  const drawn = bars.filter((bar) => bar.value !== null);
  const [highest] = [...drawn].sort((a, b) => (b.value ?? 0) - (a.value ?? 0));
  const aboveTarget = (target?.value ?? 0) * 1.2;
  const ticks = roundTicks(Math.max(highest?.value ?? 0, aboveTarget));
  const xLabels = bars
    .filter((_, index) => index % axis.every === 0)
    .map(({ x, label }) => ({ x, text: label }));
  const summary = highest
    ? `${title}, ${formatCount(drawn.length, 'bar')}. Highest is ${highest.text}.`
    : `${title}: no value.`;

  return (
    <>
      <Rule />
      <Group label={title} aside={target?.words}>
        <Plot
          ticks={ticks}
          target={target}
          xLabels={xLabels}
          stops={drawn}
          summary={summary}
          height={124}
        >
          {({ width, height }) => (
            <Bars
              values={bars.map((bar) => bar.value)}
              top={Math.max(...ticks)}
              color={color}
              width={width}
              height={height}
            />
          )}
        </Plot>
      </Group>
    </>
  );
}

export function StatsCharts({
  profile,
  ...shared
}: Columns & { profile: Profile }) {
  const palette = usePalette();
  const perMeal = shared.kind === 'day';
  const minutes = profile.minMealMinutes;
  const threshold = THRESHOLDS[profile.warningLevel];
  return (
    <>
      <FigureChart
        {...shared}
        name="chews"
        title={perMeal ? 'Chews a meal' : 'Chews a day'}
        color={palette.gentle.fill}
      />
      <FigureChart
        {...shared}
        name="mealSeconds"
        title={perMeal ? 'Meal time' : 'Average meal time'}
        color={palette.timeBar}
        per={60}
        target={{
          value: minutes,
          tone: 'quiet',
          words: `Target ${minutes} min`,
        }}
      />
      <FigureChart
        {...shared}
        name="strength"
        title="Average strength"
        color={palette.gentle.fill}
        target={{
          value: threshold,
          tone: 'tooStrong',
          words: `Warns from ${threshold}`,
        }}
      />
      <FigureChart
        {...shared}
        name="warnings"
        title={perMeal ? 'Warnings a meal' : 'Warnings a day'}
        color={palette.tooStrong.fill}
      />
    </>
  );
}
