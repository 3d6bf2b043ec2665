import type { Database } from './database';

export async function eraseEverything(db: Database) {
  await db.transaction([
    ['DELETE FROM profiles', []],
    ['DELETE FROM devices', []],
  ]);
  // Deleted rows stay readable in the file and its log until both are rewritten.
  await db.run('VACUUM');
  await db.all('PRAGMA wal_checkpoint(TRUNCATE)');
  // Last, so that after a failure Settings is still there to offer Retry.
  await db.run('UPDATE app_settings SET onboardingDone = 0');
}
