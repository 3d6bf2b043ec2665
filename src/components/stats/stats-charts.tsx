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

/** Places and names the columns once, for all four charts. */
function layOut({ kind, columns }: Columns) {
  const { label, every } = axisOf({ kind, columns });
  const placed = columns.map((column, index) => ({
    ...column,
    x: (index + 0.5) / columns.length,
    when: columnName(column),
  }));
  const xLabels = placed
    .filter((_, index) => index % every === 0)
    .map((column) => ({ x: column.x, text: label(column) }));
  return { placed, xLabels };
}

interface FigureChartProps extends ReturnType<typeof layOut> {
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
  placed,
  xLabels,
}: FigureChartProps) {
  const bars = placed.map(({ x, when, figures }) => {
    const figure = figures[name];
    return {
      x,
      value: figure === null ? null : figure / per,
      text: `${when}: ${FIGURE_WORDS[name].format(figure)}`,
    };
  });
  const drawn = bars.filter((bar) => bar.value !== null);
  const [highest] = [...drawn].sort((a, b) => (b.value ?? 0) - (a.value ?? 0));
  const aboveTarget = (target?.value ?? 0) * 1.2;
  const ticks = roundTicks(Math.max(highest?.value ?? 0, aboveTarget));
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
  kind,
  columns,
}: Columns & { profile: Profile }) {
  const palette = usePalette();
  const shared = layOut({ kind, columns });
  const perMeal = kind === 'day';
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
