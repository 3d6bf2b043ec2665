import type { Day } from './calendar';
import {
  activeMsAt,
  pausesUpTo,
  type ClosedPause,
  type Pause,
} from './meal-time';
import type { Profile } from './profile';
import { RAW_PER_POINT, THRESHOLDS } from './strength';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

/** Fixed when a meal starts. Later changes in Settings never rewrite it. */
export interface MealSetup {
  id: string;
  profileId: string;
  deviceId: string;
  startedAt: number;
  utcOffsetMinutes: number;
  plateConfirmed: boolean;
  threshold: number;
  minMealMinutes: number;
  maxChewsPerMin: number;
}

/** Stored while a meal runs, so that a killed app can close it. */
export interface MealProgress {
  status: 'measuring' | 'paused';
  activeSeconds: number;
  pauses: readonly Pause[];
}

/** Sums of raw strengths are whole numbers, so they never drift. */
export interface ChewTally {
  totalChews: number;
  rawSum: number;
  rawPeak: number;
  warningCount: number;
}

export interface MealOutcome {
  status: 'completed' | 'interrupted';
  endedAt: number;
  activeSeconds: number;
  pauses: ClosedPause[];
  totalChews: number;
  avgStrength: number;
  peakStrength: number;
  warningCount: number;
}

export interface MealNotes {
  mealType: MealType | null;
  note: string | null;
}

export interface Meal extends MealSetup, MealOutcome, MealNotes {
  /** The local day on which it began, where it was eaten. */
  day: Day;
}

/** A chew or a warning. `id` counts from 1 within its meal. */
export interface MealEvent {
  id: number;
  t: number;
  strength: number;
}

/** The part of a meal's setup that comes from the wearer's profile. */
export function mealTermsOf(profile: Profile) {
  return {
    profileId: profile.id,
    threshold: THRESHOLDS[profile.warningLevel],
    minMealMinutes: profile.minMealMinutes,
    maxChewsPerMin: profile.maxChewsPerMin,
  };
}

export function mealOutcome(
  meal: { startedAt: number; pauses: readonly Pause[]; tally: ChewTally },
  status: MealOutcome['status'],
  t: number,
): MealOutcome {
  const { totalChews, rawSum, rawPeak, warningCount } = meal.tally;
  return {
    status,
    endedAt: meal.startedAt + t,
    activeSeconds: Math.floor(activeMsAt(meal.pauses, t) / 1000),
    pauses: pausesUpTo(meal.pauses, t),
    totalChews,
    avgStrength: totalChews === 0 ? 0 : rawSum / (totalChews * RAW_PER_POINT),
    peakStrength: rawPeak / RAW_PER_POINT,
    warningCount,
  };
}

/** Rounded, because targets compare the figure that is shown. */
export function chewsPerMinute(chews: number, seconds: number): number | null {
  return seconds === 0 ? null : Math.round((chews * 60) / seconds);
}

export function isTooShort(meal: Pick<Meal, 'activeSeconds' | 'totalChews'>) {
  return meal.activeSeconds < 30 && meal.totalChews < 5;
}

/** How far a meal missed each target. 0 is reached; null is nothing to judge. */
export function targetGaps(meal: Meal) {
  const pace = chewsPerMinute(meal.totalChews, meal.activeSeconds);
  const hasPace = pace !== null && meal.totalChews > 0;
  return {
    secondsShort: Math.max(0, meal.minMealMinutes * 60 - meal.activeSeconds),
    paceOver: hasPace ? Math.max(0, pace - meal.maxChewsPerMin) : null,
  };
}
