import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as YYYY-MM-DD. It has no time zone, and sorts as text. */
export type Day = string;

/** What a calendar and a clock on the wall read. */
export interface LocalTime {
  day: Day;
  minuteOfDay: number;
}

export function localTime(utcMs: number, utcOffsetMinutes: number): LocalTime {
  const shifted = new Date(utcMs + utcOffsetMinutes * 60_000);
  return {
    day: shifted.toISOString().slice(0, 10),
    minuteOfDay: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

/** The minute of the day at which a meal began, where it was eaten. */
export function startMinute(meal: {
  startedAt: number;
  utcOffsetMinutes: number;
}) {
  return localTime(meal.startedAt, meal.utcOffsetMinutes).minuteOfDay;
}

export function dayOf(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(parseISO(day), days));
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}
