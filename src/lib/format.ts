import { shiftDay, yearOf, type Day } from './calendar';

export const NO_VALUE = '–';

const wholeNumber = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

// Days and minutes are already local, so they are formatted without a zone.
// The time follows the phone's locale, for its 12- or 24-hour clock.
const timeOfDay = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

function dayFormat(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en', { ...options, timeZone: 'UTC' });
  return (day: Day) => format.format(new Date(day));
}

const formatWeekday = dayFormat({ weekday: 'long' });
export const formatShortWeekday = dayFormat({ weekday: 'short' });
export const formatMonth = dayFormat({ month: 'long' });
export const formatDayNumber = dayFormat({ day: 'numeric' });
const formatShortMonth = dayFormat({ month: 'short' });

export function formatNumber(value: number | null): string {
  return value === null ? NO_VALUE : wholeNumber.format(Math.round(value));
}

/** "1 chew", "1,451 chews". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "6:12", "1:02:03". */
export function formatStopwatch(seconds: number): string {
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const start = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${start}:${twoDigits(seconds % 60)}`;
}

/** "45 s", "23 min". */
export function formatLength(seconds: number | null): string {
  if (seconds === null) return NO_VALUE;
  const whole = Math.round(seconds);
  return whole < 60 ? `${whole} s` : `${Math.round(seconds / 60)} min`;
}

export function formatTime(minuteOfDay: number): string {
  return timeOfDay.format(new Date(minuteOfDay * 60_000));
}

/** "7 Jan". */
export function formatShortDate(day: Day): string {
  return `${formatDayNumber(day)} ${formatShortMonth(day)}`;
}

/** " 2026" for a day in another year, and nothing otherwise. */
export function otherYearSuffix(day: Day, today: Day): string {
  return yearOf(day) === yearOf(today) ? '' : ` ${yearOf(day)}`;
}

/** "Thursday 7 January". */
function formatDate(day: Day, today: Day): string {
  const date = `${formatDayNumber(day)} ${formatMonth(day)}`;
  return `${formatWeekday(day)} ${date}${otherYearSuffix(day, today)}`;
}

export function formatNearDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  return day === shiftDay(today, -1) ? 'Yesterday' : formatDate(day, today);
}
