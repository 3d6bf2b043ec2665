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
  insertChews,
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
  saveQueue: SaveQueue,
  log: MealLog,
) {
  let stored: MealProgress | null = null;

  /** The chews of the last write in the queue, until that write starts. */
  let batch: LiveChew[] | null = null;

  function enqueue(profileId: string, write: () => Promise<unknown>) {
    batch = null;
    saveQueue.add(profileId, write);
  }

  function recordStart(meal: LiveMeal) {
    stored = progressOf(meal);
    enqueue(meal.setup.profileId, () => insertMeal(db, meal.setup));
  }

  /** A chew is written at once. Only those that have to wait share a commit. */
  function recordChew({ id, profileId }: MealSetup, chew: LiveChew) {
    if (batch) {
      batch.push(chew);
      return;
    }
    const chews = [chew];
    batch = chews;
    saveQueue.add(profileId, () => {
      if (batch === chews) batch = null;
      return insertChews(db, id, chews);
    });
  }

  function recordProgressIfDue(meal: LiveMeal) {
    const progress = progressOf(meal);
    const due =
      progress.pauses !== stored?.pauses ||
      progress.activeSeconds - stored.activeSeconds >= PROGRESS_EVERY_SECONDS;
    if (!due) return;
    stored = progress;
    const { id, profileId } = meal.setup;
    enqueue(profileId, () => updateProgress(db, id, progress));
  }

  function recordEnd(
    { id, profileId }: Pick<MealSetup, 'id' | 'profileId'>,
    outcome: MealOutcome,
    cause: EndedMeal['cause'],
  ) {
    enqueue(profileId, async () => {
      await updateOutcome(db, id, outcome);
      log.noteEnded({ id, profileId, cause, status: outcome.status });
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
