import type { Profile } from '@/lib/profile';
import type { Database } from './database';

export interface Household {
  /** Oldest first. */
  profiles: Profile[];
  activeProfileId: string | null;
  onboardingDone: boolean;
}

type ProfileRow = Omit<Profile, 'vibrate'> & { vibrate: number };

// By rowid, because `createdAt` follows a clock that can be set back.
const ACTIVATE_OLDEST_IF_NONE = `
  UPDATE app_settings
  SET activeProfileId = (SELECT id FROM profiles ORDER BY rowid LIMIT 1)
  WHERE activeProfileId IS NULL`;

export async function readHousehold(db: Database): Promise<Household> {
  const rows = await db.all<ProfileRow>(
    'SELECT * FROM profiles ORDER BY rowid',
  );
  const [settings] = await db.all<{
    activeProfileId: string | null;
    onboardingDone: number;
  }>('SELECT activeProfileId, onboardingDone FROM app_settings');
  return {
    profiles: rows.map((row) => ({ ...row, vibrate: row.vibrate === 1 })),
    activeProfileId: settings?.activeProfileId ?? null,
    onboardingDone: settings?.onboardingDone === 1,
  };
}

function editableValues(profile: Profile) {
  return [
    profile.name,
    profile.birthYear,
    profile.warningLevel,
    Number(profile.vibrate),
    profile.minMealMinutes,
    profile.maxChewsPerMin,
  ];
}

/** The first profile also ends onboarding, so neither is stored alone. */
export function insertProfile(
  db: Database,
  profile: Profile,
  activeProfileId: string,
) {
  return db.transaction([
    [
      `INSERT INTO profiles (name, birthYear, warningLevel, vibrate,
         minMealMinutes, maxChewsPerMin, id, createdAt)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [...editableValues(profile), profile.id, profile.createdAt],
    ],
    [
      'UPDATE app_settings SET activeProfileId = ?, onboardingDone = 1',
      [activeProfileId],
    ],
  ]);
}

export function updateProfile(db: Database, profile: Profile) {
  return db.run(
    `UPDATE profiles SET name = ?, birthYear = ?, warningLevel = ?, vibrate = ?,
       minMealMinutes = ?, maxChewsPerMin = ?
     WHERE id = ?`,
    [...editableValues(profile), profile.id],
  );
}

export function activateProfile(db: Database, id: string) {
  return db.run('UPDATE app_settings SET activeProfileId = ?', [id]);
}

/** Its meals and their events go with it. */
export function deleteProfile(db: Database, id: string) {
  return db.transaction([
    ['DELETE FROM profiles WHERE id = ?', [id]],
    [ACTIVATE_OLDEST_IF_NONE, []],
  ]);
}
