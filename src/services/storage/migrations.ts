import type { SqlConnection } from './database';

/** Step n brings format n − 1 to n. Add steps; never edit a released one. */
export const MIGRATIONS = [
  `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    birthYear INTEGER,
    warningLevel TEXT NOT NULL CHECK (warningLevel IN ('low', 'medium', 'high')),
    vibrate INTEGER NOT NULL CHECK (vibrate IN (0, 1)),
    minMealMinutes INTEGER NOT NULL CHECK (minMealMinutes BETWEEN 5 AND 60),
    maxChewsPerMin INTEGER NOT NULL CHECK (maxChewsPerMin BETWEEN 20 AND 120),
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    firmware TEXT NOT NULL,
    batteryPct INTEGER CHECK (batteryPct BETWEEN 0 AND 100),
    lastConnectedAt INTEGER NOT NULL,
    state TEXT NOT NULL
      CHECK (state IN ('disconnected', 'scanning', 'connecting', 'connected'))
  ) STRICT;

  CREATE TABLE meals (
    id TEXT PRIMARY KEY,
    profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    -- No reference: meals outlive a forgotten sensor.
    deviceId TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    day TEXT GENERATED ALWAYS AS
      (date(startedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch')) STORED,
    endedAt INTEGER CHECK (endedAt >= startedAt),
    status TEXT NOT NULL CHECK (status IN
      ('measuring', 'paused', 'completed', 'discarded', 'interrupted')),
    activeSeconds INTEGER NOT NULL DEFAULT 0 CHECK (activeSeconds >= 0),
    pauses TEXT NOT NULL DEFAULT '[]',
    totalChews INTEGER NOT NULL DEFAULT 0 CHECK (totalChews >= 0),
    avgStrength REAL NOT NULL DEFAULT 0 CHECK (avgStrength BETWEEN 0 AND 100),
    peakStrength REAL NOT NULL DEFAULT 0 CHECK (peakStrength BETWEEN 0 AND 100),
    warningCount INTEGER NOT NULL DEFAULT 0 CHECK (warningCount >= 0),
    mealType TEXT CHECK (mealType IN ('breakfast', 'lunch', 'dinner', 'snack')),
    note TEXT CHECK (length(note) <= 200),
    plateConfirmed INTEGER NOT NULL CHECK (plateConfirmed IN (0, 1)),
    threshold INTEGER NOT NULL,
    minMealMinutes INTEGER NOT NULL,
    maxChewsPerMin INTEGER NOT NULL,
    CHECK ((endedAt IS NULL) = (status IN ('measuring', 'paused')))
  ) STRICT;
  CREATE INDEX meals_by_day ON meals (profileId, day, startedAt);
  CREATE UNIQUE INDEX one_running_meal ON meals (endedAt IS NULL)
    WHERE endedAt IS NULL;

  -- An event's id counts within its meal. The key keeps a meal's events
  -- together, and lets a write be retried without storing it twice.
  CREATE TABLE chew_events (
    mealId TEXT NOT NULL REFERENCES meals (id) ON DELETE CASCADE,
    id INTEGER NOT NULL,
    t INTEGER NOT NULL CHECK (t >= 0),
    strength REAL NOT NULL CHECK (strength BETWEEN 0 AND 100),
    PRIMARY KEY (mealId, id)
  ) STRICT, WITHOUT ROWID;

  -- A warning has the id of the chew that caused it.
  CREATE TABLE warning_events (
    mealId TEXT NOT NULL REFERENCES meals (id) ON DELETE CASCADE,
    id INTEGER NOT NULL,
    t INTEGER NOT NULL CHECK (t >= 0),
    strength REAL NOT NULL CHECK (strength BETWEEN 0 AND 100),
    PRIMARY KEY (mealId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE app_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    activeProfileId TEXT REFERENCES profiles (id) ON DELETE SET NULL,
    onboardingDone INTEGER NOT NULL CHECK (onboardingDone IN (0, 1))
  ) STRICT;
  INSERT INTO app_settings VALUES (1, NULL, 0);
  `,
];

export class NewerFormatError extends Error {}

export async function migrate(
  connection: SqlConnection,
  steps: readonly string[] = MIGRATIONS,
) {
  const [row] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  let format = row?.user_version ?? 0;
  if (format > steps.length) {
    throw new NewerFormatError(`Database format ${format} is from a newer app`);
  }

  for (const step of steps.slice(format)) {
    format += 1;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(step);
      // A pragma takes no bound values.
      await connection.execAsync(`PRAGMA user_version = ${format}`);
    });
  }
}
