import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { dayOf, shiftDay, type Day } from './calendar';

export const PERIOD_KINDS = ['day', 'week', 'month'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Both ends are included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export interface Period extends DayRange {
  kind: PeriodKind;
}

export function periodAround(kind: PeriodKind, day: Day): Period {
  const date = parseISO(day);
  switch (kind) {
    case 'day':
      return { kind, first: day, last: day };
    case 'week': {
      const first = dayOf(startOfWeek(date, { weekStartsOn: 1 }));
      return { kind, first, last: shiftDay(first, 6) };
    }
    case 'month':
      return {
        kind,
        first: dayOf(startOfMonth(date)),
        last: dayOf(endOfMonth(date)),
      };
  }
}

export function periodBefore(period: Period): Period {
  return periodAround(period.kind, shiftDay(period.first, -1));
}

export function periodAfter(period: Period): Period {
  return periodAround(period.kind, shiftDay(period.last, 1));
}

export function includesDay(range: DayRange, day: Day): boolean {
  return range.first <= day && day <= range.last;
}

export function isJustDay(range: DayRange, day: Day): boolean {
  return range.first === day && range.last === day;
}

export function daysIn(range: DayRange): Day[] {
  return eachDayOfInterval({
    start: parseISO(range.first),
    end: parseISO(range.last),
  }).map(dayOf);
}

/** The previous period, cut to as many days as this one has had so far. */
export function comparedRange(period: Period, today: Day): DayRange {
  const { first, last } = periodBefore(period);
  if (!includesDay(period, today)) return { first, last };
  const sameDay = shiftDay(first, daysIn(period).indexOf(today));
  return { first, last: sameDay < last ? sameDay : last };
}
