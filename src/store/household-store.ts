import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  PROFILE_DEFAULTS,
  type Profile,
  type ProfileChanges,
  type WearerDetails,
} from '@/lib/profile';
import type { Services } from '@/services/services';
import type { Database } from '@/services/storage/database';
import { eraseEverything } from '@/services/storage/erase';
import {
  activateProfile,
  deleteProfile,
  insertProfile,
  readHousehold,
  updateProfile,
  type Household,
} from '@/services/storage/profiles';
import type { MealLock } from './meal-lock';
import type { SensorStore } from './sensor-store';

interface HouseholdStoreParts {
  services: Services;
  db: Database;
  sensor: SensorStore;
  lock: MealLock;
}

export function findProfile(
  household: Household,
  id: string | null,
): Profile | null {
  return household.profiles.find((profile) => profile.id === id) ?? null;
}

export function activeProfile(household: Household): Profile | null {
  return findProfile(household, household.activeProfileId);
}

/** The profiles on this phone. The state changes only once a write is stored. */
export function createHouseholdStore(
  { services, db, sensor, lock }: HouseholdStoreParts,
  saved: Household,
) {
  const store = createStore<Household>(() => saved);
  // Two quick changes to one profile must not overwrite each other.
  const turns = new Mutex();

  function change(write: () => Promise<unknown>) {
    return turns.runExclusive(async () => {
      try {
        await write();
      } finally {
        // A change of several steps may have failed halfway.
        store.setState(await readHousehold(db));
      }
    });
  }

  function insert(details: WearerDetails, keptActiveId: string | null) {
    const id = services.newId();
    const createdAt = services.clock.wallTime().utcMs;
    const profile = { ...PROFILE_DEFAULTS, ...details, id, createdAt };
    return insertProfile(db, profile, keptActiveId ?? id);
  }

  const add = (details: WearerDetails) =>
    change(() => insert(details, store.getState().activeProfileId));

  const addAsActive = (details: WearerDetails) =>
    lock.betweenMeals(() => change(() => insert(details, null)));

  const edit = (id: string, changes: ProfileChanges) =>
    change(async () => {
      const profile = findProfile(store.getState(), id);
      if (profile) await updateProfile(db, { ...profile, ...changes });
    });

  const activate = (id: string) =>
    lock.betweenMeals(() => change(() => activateProfile(db, id)));

  const remove = (id: string) =>
    lock.betweenMeals(() => change(() => deleteProfile(db, id)), id);

  const eraseAllData = () =>
    lock.betweenMeals(async () => {
      await sensor.forget();
      await change(() => eraseEverything(db));
    });

  return { ...store, add, addAsActive, edit, activate, remove, eraseAllData };
}
