import type { Database } from './database';

export async function eraseEverything(db: Database) {
  await db.transaction([
    ['DELETE FROM profiles', []],
    ['DELETE FROM devices', []],
    ['UPDATE app_settings SET onboardingDone = 0', []],
  ]);
  // Deleted rows stay readable in the file and its log until both are rewritten.
  await db.run('VACUUM');
  await db.all('PRAGMA wal_checkpoint(TRUNCATE)');
}
