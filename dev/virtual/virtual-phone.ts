import { randomUUID } from 'node:crypto';
import { createListeners } from '@/lib/listeners';
import { PROFILE_DEFAULTS, type Profile } from '@/lib/profile';
import { holdNothing, type Services } from '@/services/services';
import { activeProfile } from '@/store/household-store';
import { createLaunchStore } from '@/store/launch-store';
import type { Stores } from '@/store/stores';
import { createSimulator, NEAR_SENSOR } from '../simulator/simulator';
import { createMemoryDisk } from './memory-disk';
import { createVirtualClock, settle } from './virtual-clock';

/** A Thursday, at noon. */
export const VIRTUAL_START = Date.parse('2027-01-07T12:00:00Z');

const doNothing = () => Promise.resolve();

/** Runs the real stores and SQL in Node, for replay, the benchmark and tests. */
export async function createVirtualPhone(standIns: Partial<Services> = {}) {
  const clock = createVirtualClock(VIRTUAL_START);
  const disk = await createMemoryDisk();
  const sensor = createSimulator(clock);
  let presenceListeners = createListeners<boolean>();
  let inFront = true;

  const services: Services = {
    clock,
    link: sensor.link,
    openConnection: () => Promise.resolve(disk.connect()),
    presence: {
      isInFront: () => inFront,
      onChange: (listener) => presenceListeners.add(listener),
    },
    notifier: {
      notifyWarning: doNothing,
      readAccess: () => Promise.resolve('blocked'),
      askAccess: () => Promise.resolve('blocked'),
    },
    vibrate: doNothing,
    openSystemSettings: doNothing,
    keepScreenOn: holdNothing,
    keepAppRunning: holdNothing,
    onBackButton: holdNothing,
    newId: randomUUID,
    ...standIns,
  };

  return {
    services,
    clock,
    disk,
    sensor,

    async launch() {
      const launch = createLaunchStore(services);
      await launch.open();
      await settle();
      const { db, stores } = launch.getState();
      if (!db || !stores) throw new Error('The database did not open');
      return { ...stores, db, launch };
    },

    async kill() {
      disk.loseConnection();
      await settle();
      sensor.loseApp();
      clock.cancelAllTimers();
      presenceListeners = createListeners<boolean>();
    },

    setInFront(nowInFront: boolean) {
      inFront = nowInFront;
      presenceListeners.tell(inFront);
    },
  };
}

/** Does what onboarding does: a default profile and a paired sensor. */
export async function setUpWearer(
  app: Stores,
  name = 'Wearer',
): Promise<Profile> {
  await app.household.add({
    name,
    birthYear: null,
    warningLevel: PROFILE_DEFAULTS.warningLevel,
  });
  await app.pairing.choose(NEAR_SENSOR);
  await settle();
  const profile = activeProfile(app.household.getState());
  if (!profile) throw new Error('The profile was not stored');
  return profile;
}
