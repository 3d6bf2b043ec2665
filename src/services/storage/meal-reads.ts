import type { Day } from '@/lib/calendar';
import type { ChewTally, Meal, MealEvent } from '@/lib/meal';
import type { ClosedPause, Pause } from '@/lib/meal-time';
import type { DayRange } from '@/lib/periods';
import { RAW_PER_POINT } from '@/lib/strength';
import type { LinePoint } from '@/lib/strength-line';
import type { Database, SqlValue } from './database';

const DAYS_A_PAGE = 10;
const END_OF_TIME: Day = '9999-12-31';

type MealRow = Omit<Meal, 'pauses' | 'plateConfirmed'> & {
  pauses: string;
  plateConfirmed: number;
};

async function selectMeals(
  db: Database,
  sql: string,
  values: SqlValue[],
): Promise<Meal[]> {
  const rows = await db.all<MealRow>(sql, values);
  return rows.map((row) => ({
    ...row,
    pauses: JSON.parse(row.pauses) as ClosedPause[],
    plateConfirmed: row.plateConfirmed === 1,
  }));
}

export async function readMeal(db: Database, id: string) {
  const [meal] = await selectMeals(
    db,
    'SELECT * FROM meals WHERE id = ? AND endedAt IS NOT NULL',
    [id],
  );
  return meal ?? null;
}

export async function readLastMeal(db: Database, profileId: string) {
  const [meal] = await selectMeals(
    db,
    `SELECT * FROM meals WHERE profileId = ? AND endedAt IS NOT NULL
     ORDER BY day DESC, startedAt DESC LIMIT 1`,
    [profileId],
  );
  return meal ?? null;
}

/** A page holds whole days, so that a day's total is never a part of it. */
export async function readHistoryPage(
  db: Database,
  profileId: string,
  before: Day | null,
) {
  const meals = await selectMeals(
    db,
    `SELECT * FROM meals
     WHERE profileId = ? AND endedAt IS NOT NULL AND day IN (
       SELECT DISTINCT day FROM meals
       WHERE profileId = ? AND endedAt IS NOT NULL AND day < ?
       ORDER BY day DESC LIMIT ?)
     ORDER BY day DESC, startedAt DESC`,
    [profileId, profileId, before ?? END_OF_TIME, DAYS_A_PAGE],
  );
  const days = [...new Set(meals.map((meal) => meal.day))];
  return { meals, nextBefore: days[DAYS_A_PAGE - 1] ?? null };
}

export function readMealsIn(db: Database, profileId: string, range: DayRange) {
  return selectMeals(
    db,
    `SELECT * FROM meals
     WHERE profileId = ? AND endedAt IS NOT NULL AND day BETWEEN ? AND ?
     ORDER BY day, startedAt`,
    [profileId, range.first, range.last],
  );
}

export async function countMeals(db: Database, profileId: string) {
  const [row] = await db.all<{ count: number }>(
    'SELECT count(*) AS count FROM meals WHERE profileId = ?',
    [profileId],
  );
  return row?.count ?? 0;
}

export async function readChews(
  db: Database,
  mealId: string,
): Promise<LinePoint[]> {
  const chews = await db.all<MealEvent>(
    'SELECT id, t, strength FROM chew_events WHERE mealId = ? ORDER BY id',
    [mealId],
  );
  const warnings = await db.all<{ id: number }>(
    'SELECT id FROM warning_events WHERE mealId = ?',
    [mealId],
  );
  const warnedIds = new Set(warnings.map((warning) => warning.id));
  return chews.map(({ id, t, strength }) => ({
    t,
    strength,
    warned: warnedIds.has(id),
  }));
}

/** The meal that was running when the app died, tallied from its events. */
export async function readAbandonedMeal(db: Database) {
  type Row = Pick<
    MealRow,
    'id' | 'profileId' | 'startedAt' | 'activeSeconds' | 'pauses'
  > &
    ChewTally & { lastChewAt: number };
  const [row] = await db.all<Row>(
    `SELECT meals.id, profileId, startedAt, activeSeconds, pauses,
       count(chew.id) AS totalChews,
       total(round(chew.strength * ?)) AS rawSum,
       ifnull(round(max(chew.strength) * ?), 0) AS rawPeak,
       ifnull(max(chew.t), 0) AS lastChewAt,
       (SELECT count(*) FROM warning_events WHERE mealId = meals.id) AS warningCount
     FROM meals INDEXED BY one_running_meal
     LEFT JOIN chew_events AS chew ON chew.mealId = meals.id
     WHERE endedAt IS NULL
     GROUP BY meals.id`,
    [RAW_PER_POINT, RAW_PER_POINT],
  );
  if (!row) return null;

  const { totalChews, rawSum, rawPeak, warningCount, pauses, ...meal } = row;
  return {
    ...meal,
    pauses: JSON.parse(pauses) as Pause[],
    tally: { totalChews, rawSum, rawPeak, warningCount },
  };
}
