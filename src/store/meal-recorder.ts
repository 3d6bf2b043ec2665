import { progressOf, type LiveChew, type LiveMeal } from '@/lib/live-meal';
import {
  mealOutcome,
  type MealOutcome,
  type MealProgress,
  type MealSetup,
} from '@/lib/meal';
import { lastStoredMoment } from '@/lib/meal-time';
import type { Database } from '@/services/storage/database';
import { readAbandonedMeal } from '@/services/storage/meal-reads';
import {
  insertChew,
  insertMeal,
  updateOutcome,
  updateProgress,
} from '@/services/storage/meal-writes';
import type { EndedMeal, MealLog } from './meal-log';
import type { SaveQueue } from './save-queue';

const PROGRESS_EVERY_SECONDS = 5;

export type MealRecorder = ReturnType<typeof createMealRecorder>;

/** Decides what a running meal writes. Nobody waits for the database. */
export function createMealRecorder(
  db: Database,
  saving: SaveQueue,
  log: MealLog,
) {
  let stored: MealProgress | null = null;

  function recordStart(meal: LiveMeal) {
    stored = progressOf(meal);
    saving.add(meal.setup.profileId, () => insertMeal(db, meal.setup));
  }

  function recordChew({ id, profileId }: MealSetup, chew: LiveChew) {
    saving.add(profileId, () => insertChew(db, id, chew));
  }

  function recordProgressIfDue(meal: LiveMeal) {
    const progress = progressOf(meal);
    const due =
      progress.pauses !== stored?.pauses ||
      progress.activeSeconds - stored.activeSeconds >= PROGRESS_EVERY_SECONDS;
    if (!due) return;
    stored = progress;
    const { id, profileId } = meal.setup;
    saving.add(profileId, () => updateProgress(db, id, progress));
  }

  function recordEnd(
    { id, profileId }: Pick<MealSetup, 'id' | 'profileId'>,
    outcome: MealOutcome,
    cause: EndedMeal['cause'],
  ) {
    saving.add(profileId, async () => {
      await updateOutcome(db, id, outcome);
      log.noteEnded({ id, profileId, cause });
    });
  }

  /** Closes the meal that was running when the app was killed. */
  async function recover() {
    const meal = await readAbandonedMeal(db);
    if (!meal) return;
    const t = Math.max(
      meal.lastChewAt,
      lastStoredMoment(meal.pauses, meal.activeSeconds),
    );
    recordEnd(meal, mealOutcome(meal, 'interrupted', t), 'appClosed');
  }

  return { recordStart, recordChew, recordProgressIfDue, recordEnd, recover };
}
