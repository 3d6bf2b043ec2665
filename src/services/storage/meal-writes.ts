// A write can take effect and still report a failure, so each of these is safe
// to repeat.
import type { LiveChew } from '@/lib/live-meal';
import type {
  MealNotes,
  MealOutcome,
  MealProgress,
  MealSetup,
} from '@/lib/meal';
import type { Database, Statement } from './database';

export function insertMeal(db: Database, setup: MealSetup) {
  return db.run(
    `INSERT INTO meals (id, profileId, deviceId, startedAt, utcOffsetMinutes,
       plateConfirmed, threshold, minMealMinutes, maxChewsPerMin, status)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 'measuring')
     ON CONFLICT (id) DO NOTHING`,
    [
      setup.id,
      setup.profileId,
      setup.deviceId,
      setup.startedAt,
      setup.utcOffsetMinutes,
      Number(setup.plateConfirmed),
      setup.threshold,
      setup.minMealMinutes,
      setup.maxChewsPerMin,
    ],
  );
}

const INSERT_CHEW = `INSERT INTO chew_events (mealId, id, t, strength)
  VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING`;
const INSERT_WARNING = `INSERT INTO warning_events (mealId, id, t, strength)
  VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING`;

/** A chew and its warning are stored together, or not at all. */
export function insertChews(
  db: Database,
  mealId: string,
  chews: readonly LiveChew[],
) {
  const statements: Statement[] = [];
  for (const { id, t, strength, warned } of chews) {
    const values = [mealId, id, t, strength];
    statements.push([INSERT_CHEW, values]);
    if (warned) statements.push([INSERT_WARNING, values]);
  }
  const [first] = statements;
  return first && statements.length === 1
    ? db.run(...first)
    : db.transaction(statements);
}

export function updateProgress(
  db: Database,
  id: string,
  progress: MealProgress,
) {
  return db.run(
    'UPDATE meals SET status = ?, activeSeconds = ?, pauses = ? WHERE id = ?',
    [
      progress.status,
      progress.activeSeconds,
      JSON.stringify(progress.pauses),
      id,
    ],
  );
}

export function updateOutcome(db: Database, id: string, outcome: MealOutcome) {
  return db.run(
    `UPDATE meals SET status = ?, endedAt = ?, activeSeconds = ?, pauses = ?,
       totalChews = ?, avgStrength = ?, peakStrength = ?, warningCount = ?
     WHERE id = ?`,
    [
      outcome.status,
      outcome.endedAt,
      outcome.activeSeconds,
      JSON.stringify(outcome.pauses),
      outcome.totalChews,
      outcome.avgStrength,
      outcome.peakStrength,
      outcome.warningCount,
      id,
    ],
  );
}

export function updateNotes(db: Database, id: string, notes: MealNotes) {
  return db.run('UPDATE meals SET mealType = ?, note = ? WHERE id = ?', [
    notes.mealType,
    notes.note,
    id,
  ]);
}

export function deleteMeal(db: Database, id: string) {
  return db.run('DELETE FROM meals WHERE id = ?', [id]);
}
