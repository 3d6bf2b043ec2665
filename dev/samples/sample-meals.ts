import {
  beginMeal,
  countChew,
  pauseMeal,
  resumeMeal,
  type LiveChew,
} from '@/lib/live-meal';
import {
  mealOutcome,
  mealTermsOf,
  type MealOutcome,
  type MealType,
} from '@/lib/meal';
import type { Profile } from '@/lib/profile';
import { RAW_PER_POINT } from '@/lib/strength';
import type { Database, Statement } from '@/services/storage/database';
import {
  insertMeal,
  updateNotes,
  updateOutcome,
} from '@/services/storage/meal-writes';
import { NEAR_SENSOR } from '../simulator/simulator';

export interface SampleChew {
  /** Active time since the chew before. */
  gapMs: number;
  strength: number;
  pauseAfterMs?: number;
}

export interface SampleMeal {
  id: string;
  startedAt: number;
  utcOffsetMinutes: number;
  chews: SampleChew[];
  status?: MealOutcome['status'];
  mealType?: MealType;
  note?: string;
}

function insertEvents(
  db: Database,
  table: 'chew_events' | 'warning_events',
  mealId: string,
  events: LiveChew[],
) {
  return db.run(
    `INSERT INTO ${table} (mealId, id, t, strength)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [
      mealId,
      JSON.stringify(events.map(({ id, t, strength }) => [id, t, strength])),
    ],
  );
}

async function storeSampleMeal(
  db: Database,
  profile: Profile,
  sample: SampleMeal,
) {
  const {
    id,
    startedAt,
    utcOffsetMinutes,
    status = 'completed',
    mealType = null,
    note = null,
  } = sample;
  let meal = beginMeal({
    id,
    startedAt,
    utcOffsetMinutes,
    deviceId: NEAR_SENSOR.id,
    plateConfirmed: true,
    ...mealTermsOf(profile),
  });
  const chews: LiveChew[] = [];
  for (const { gapMs, strength, pauseAfterMs } of sample.chews) {
    const { next, chew } = countChew(
      { ...meal, t: meal.t + gapMs },
      Math.round(strength * RAW_PER_POINT),
    );
    chews.push(chew);
    meal = pauseAfterMs
      ? resumeMeal({ ...pauseMeal(next), t: next.t + pauseAfterMs })
      : next;
  }

  await insertMeal(db, meal.setup);
  await updateOutcome(
    db,
    id,
    mealOutcome({ ...meal, startedAt }, status, meal.t),
  );
  await updateNotes(db, id, { mealType, note });
  await insertEvents(db, 'chew_events', id, chews);
  await insertEvents(
    db,
    'warning_events',
    id,
    chews.filter((chew) => chew.warned),
  );
}

/** Plays whole meals through the real rules, and stores them in one transaction. */
export async function storeSampleMeals(
  db: Database,
  profile: Profile,
  samples: Iterable<SampleMeal>,
) {
  const statements: Statement[] = [];
  const collector: Database = {
    ...db,
    run: (sql, values = []) => Promise.resolve(statements.push([sql, values])),
  };
  for (const sample of samples)
    await storeSampleMeal(collector, profile, sample);
  await db.transaction(statements);
}
