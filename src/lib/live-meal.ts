// The rules of a running meal. Each takes the meal as it stands at `meal.t`
// and returns the next one.
import type { ChewTally, MealEvent, MealProgress, MealSetup } from './meal';
import { activeMsAt, isPaused, pausesUpTo, type Pause } from './meal-time';
import { SIGNAL_LIMITS } from './signal-limits';
import { MAX_RAW_STRENGTH, RAW_PER_POINT } from './strength';

export const RECONNECT_WINDOW_MS = 60_000;
export const LIVE_WINDOW_MS = 60_000;
const WARNING_GAP_MS = 10_000;
const IDLE_OFFER_MS = 600_000;
export const MEAL_CAP_MS = 3 * 3_600_000;

export interface LiveChew extends MealEvent {
  activeMs: number;
  warned: boolean;
}

export interface LiveMeal {
  setup: MealSetup;
  /** Ms since the meal began, pauses included. */
  t: number;
  pauses: readonly Pause[];
  pausedByWearer: boolean;
  linkLostAt: number | null;
  tally: ChewTally;
  /** The last chew, and those in the 60 active seconds before it. */
  recentChews: readonly LiveChew[];
  lastWarningAt: number | null;
  /** The active time from which the idle offer counts. */
  idleFromMs: number;
  pinnedChewsInARow: number;
  plateHintHeld: boolean;
  unreadableInARow: number;
  batteryWarned: boolean;
}

export interface Ending {
  cause: 'wearer' | 'cap' | 'linkLost';
  t: number;
}

export function beginMeal(setup: MealSetup): LiveMeal {
  return {
    setup,
    t: 0,
    pauses: [],
    pausedByWearer: false,
    linkLostAt: null,
    tally: { totalChews: 0, rawSum: 0, rawPeak: 0, warningCount: 0 },
    recentChews: [],
    lastWarningAt: null,
    idleFromMs: 0,
    pinnedChewsInARow: 0,
    plateHintHeld: false,
    unreadableInARow: 0,
    batteryWarned: false,
  };
}

export function activeMsOf(meal: LiveMeal): number {
  return activeMsAt(meal.pauses, meal.t);
}

export function progressOf(meal: LiveMeal): MealProgress {
  return {
    status: isPaused(meal.pauses) ? 'paused' : 'measuring',
    activeSeconds: Math.floor(activeMsOf(meal) / 1000),
    pauses: meal.pauses,
  };
}

// Chews

function warns(meal: LiveMeal, raw: number): boolean {
  const rested =
    meal.lastWarningAt === null ||
    meal.t - meal.lastWarningAt >= WARNING_GAP_MS;
  return rested && raw >= meal.setup.threshold * RAW_PER_POINT;
}

export function chewsInLiveWindow(meal: LiveMeal): LiveChew[] {
  const windowStart = activeMsOf(meal) - LIVE_WINDOW_MS;
  const first = meal.recentChews.findIndex(
    (chew) => chew.activeMs > windowStart,
  );
  return first === -1 ? [] : meal.recentChews.slice(first);
}

export function countChew(meal: LiveMeal, raw: number) {
  const { tally } = meal;
  const chew: LiveChew = {
    id: tally.totalChews + 1,
    t: meal.t,
    strength: raw / RAW_PER_POINT,
    activeMs: activeMsOf(meal),
    warned: warns(meal, raw),
  };
  const pinned = raw === 0 || raw === MAX_RAW_STRENGTH;
  const next: LiveMeal = {
    ...meal,
    tally: {
      totalChews: chew.id,
      rawSum: tally.rawSum + raw,
      rawPeak: Math.max(tally.rawPeak, raw),
      warningCount: tally.warningCount + (chew.warned ? 1 : 0),
    },
    recentChews: chewsInLiveWindow(meal).concat([chew]),
    lastWarningAt: chew.warned ? meal.t : meal.lastWarningAt,
    idleFromMs: chew.activeMs,
    pinnedChewsInARow: pinned ? meal.pinnedChewsInARow + 1 : 0,
    // Only an ordinary chew shows that the plate is on.
    plateHintHeld: pinned && doubtsPlate(meal),
  };
  return { next, chew };
}

export function doubtsPlate(meal: LiveMeal): boolean {
  const silentMs = activeMsOf(meal) - (meal.recentChews.at(-1)?.activeMs ?? 0);
  return (
    meal.plateHintHeld ||
    silentMs >= SIGNAL_LIMITS.meal.silenceMs ||
    meal.pinnedChewsInARow >= SIGNAL_LIMITS.meal.pinnedChews
  );
}

export function noteReadability(meal: LiveMeal, readable: boolean): LiveMeal {
  if (!readable)
    return { ...meal, unreadableInARow: meal.unreadableInARow + 1 };
  return meal.unreadableInARow === 0 ? meal : { ...meal, unreadableInARow: 0 };
}

// Pauses. The wearer and a lost link each hold one, and time runs when neither does.

function withPausesInStep(meal: LiveMeal): LiveMeal {
  const held = meal.pausedByWearer || meal.linkLostAt !== null;
  if (held === isPaused(meal.pauses)) return meal;
  const pauses = held
    ? [...meal.pauses, { from: meal.t, to: null }]
    : pausesUpTo(meal.pauses, meal.t);
  return { ...meal, pauses };
}

export function pauseMeal(meal: LiveMeal): LiveMeal {
  return withPausesInStep({ ...meal, pausedByWearer: true });
}

export function resumeMeal(meal: LiveMeal): LiveMeal {
  return withPausesInStep({ ...meal, pausedByWearer: false });
}

export function loseLink(meal: LiveMeal): LiveMeal {
  return withPausesInStep({ ...meal, linkLostAt: meal.linkLostAt ?? meal.t });
}

export function regainLink(meal: LiveMeal): LiveMeal {
  return withPausesInStep({ ...meal, linkLostAt: null });
}

// Endings

export function offersIdleEnd(meal: LiveMeal): boolean {
  return activeMsOf(meal) - meal.idleFromMs >= IDLE_OFFER_MS;
}

export function declineIdleEnd(meal: LiveMeal): LiveMeal {
  return { ...meal, idleFromMs: activeMsOf(meal) };
}

/** At the last chew, so that a forgotten meal gains no time by waiting. */
export function idleEnding(meal: LiveMeal): Ending {
  return { cause: 'wearer', t: meal.recentChews.at(-1)?.t ?? 0 };
}

/** The ending whose deadline passed first, however long ago that was. */
export function dueEnding({ t, linkLostAt }: LiveMeal): Ending | null {
  const cappedT = Math.min(t, MEAL_CAP_MS);
  if (linkLostAt !== null && cappedT - linkLostAt >= RECONNECT_WINDOW_MS) {
    return { cause: 'linkLost', t: linkLostAt };
  }
  return t >= MEAL_CAP_MS ? { cause: 'cap', t: MEAL_CAP_MS } : null;
}
