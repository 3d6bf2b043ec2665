import { yearOf, type Day } from './calendar';
import {
  formatDayNumber,
  formatMonth,
  formatNearDay,
  formatShortDate,
  formatShortWeekday,
  otherYearSuffix,
} from './format';
import {
  comparedRange,
  includesDay,
  periodAfter,
  type Period,
} from './periods';

export function periodTitle(period: Period, today: Day): string {
  const { kind, first, last } = period;
  if (kind === 'day') return formatNearDay(first, today);
  if (includesDay(period, today)) return `This ${kind}`;
  if (kind === 'month') return `${formatMonth(first)} ${yearOf(first)}`;
  if (includesDay(periodAfter(period), today)) return 'Last week';
  return `${formatShortDate(first)} – ${formatShortDate(last)}${otherYearSuffix(last, today)}`;
}

export function comparisonWords(period: Period, today: Day): string {
  if (!includesDay(period, today))
    return `Compared with the ${period.kind} before`;

  const { first, last } = comparedRange(period, today);
  switch (period.kind) {
    case 'day':
      return 'Compared with yesterday by this time';
    case 'week': {
      const days =
        first === last ? 'Monday' : `Mon–${formatShortWeekday(last)}`;
      return `Compared with last ${days}`;
    }
    case 'month': {
      const days = first === last ? '1' : `1–${formatDayNumber(last)}`;
      return `Compared with ${days} ${formatMonth(last)}`;
    }
  }
}
