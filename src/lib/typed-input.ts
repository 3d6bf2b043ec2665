// Each `…Problem` gives the message for a typed value, or undefined if it is fine.
import { TARGET_RANGES, type TargetName } from './profile';

export const NOTE_LIMIT = 200;
const NAME_LIMIT = 30;
const YOUNGEST_AGE = 6;
const OLDEST_AGE = 120;
const INVISIBLE = /^[\s\u200B-\u200F\u2060]*$/;

/** As it is stored: without the spaces around it, or a NUL, at which SQLite would cut it. */
export function tidy(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** In code points, as SQLite counts. */
export function typedLength(text: string): number {
  return Array.from(tidy(text)).length;
}

/** Accepts spaces around the number, and full-width digits. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

function lengthProblem(what: string, text: string, limit: number) {
  const length = typedLength(text);
  return length > limit
    ? `A ${what} can have up to ${limit} characters. This one has ${length}.`
    : undefined;
}

export function nameProblem(text: string): string | undefined {
  if (INVISIBLE.test(tidy(text))) return 'Type a name.';
  return lengthProblem('name', text, NAME_LIMIT);
}

export function noteProblem(text: string): string | undefined {
  return lengthProblem('note', text, NOTE_LIMIT);
}

export function birthYearProblem(
  text: string,
  thisYear: number,
): string | undefined {
  if (typedLength(text) === 0) return undefined;

  const year = parseWholeNumber(text);
  if (year === null) return 'Type the year with the digits 0 to 9, like 1985.';
  if (year < 1000 || year > 9999) return 'A year has four digits, like 1985.';
  const age = thisYear - year;
  if (age < 0) return 'That year is in the future.';
  if (age > OLDEST_AGE)
    return `That is over ${OLDEST_AGE} years ago. Check the year.`;
  if (age < YOUNGEST_AGE) {
    return `Chewell is for ages ${YOUNGEST_AGE} and up. The sensor is not made for younger children.`;
  }
  return undefined;
}

export function targetProblem(
  text: string,
  target: TargetName,
): string | undefined {
  const { min, max } = TARGET_RANGES[target];
  const value = parseWholeNumber(text);
  return value === null || value < min || value > max
    ? `Type a whole number from ${min} to ${max}.`
    : undefined;
}
