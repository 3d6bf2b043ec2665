import type { Services } from '@/services/services';
import type { Database } from '@/services/storage/database';
import { readDevice } from '@/services/storage/devices';
import { readHousehold } from '@/services/storage/profiles';
import { createAlertStore } from './alert-store';
import { createCheckStore } from './check-store';
import {
  activeProfile,
  createHouseholdStore,
  findProfile,
} from './household-store';
import { createMealLock } from './meal-lock';
import { createMealLog } from './meal-log';
import { createMealRecorder } from './meal-recorder';
import { createMealStore } from './meal-store';
import { createNotificationStore } from './notification-store';
import { createPairingStore } from './pairing-store';
import { createSaveQueue } from './save-queue';
import { createSensorStore } from './sensor-store';
import { stayAwakeForMeals } from './stay-awake';
import { createTodayStore } from './today-store';

export type Stores = Awaited<ReturnType<typeof createStores>>;

export async function createStores(services: Services, db: Database) {
  // All that can fail comes first, so a failed launch leaves no store running.
  const savedHousehold = await readHousehold(db);
  const savedDevice = await readDevice(db);
  const saveQueue = createSaveQueue(services);
  const log = createMealLog(db);
  const recorder = createMealRecorder(db, saveQueue, log);
  await recorder.recover();

  const lock = createMealLock();
  const sensor = createSensorStore(services, db, savedDevice);
  const household = createHouseholdStore(
    { services, db, sensor, lock },
    savedHousehold,
  );
  const alerts = createAlertStore(
    services,
    () => activeProfile(household.getState())?.vibrate ?? false,
  );
  const live = createMealStore({ services, sensor, recorder, alerts, lock });

  stayAwakeForMeals(services, live, saveQueue);

  household.subscribe((now, before) => {
    if (now.activeProfileId !== before.activeProfileId) live.noteNewWearer();

    const deleted = before.profiles.filter(({ id }) => !findProfile(now, id));
    for (const { id } of deleted) {
      saveQueue.dropWritesOf(id);
      if (log.getState().justEnded?.profileId === id) log.acknowledgeEnded();
    }
  });

  return {
    household,
    sensor,
    live,
    alerts,
    saveQueue,
    log,
    pairing: createPairingStore(services, sensor, lock),
    check: createCheckStore(services, sensor, live),
    notifications: createNotificationStore(services),
    today: createTodayStore(services),
  };
}
