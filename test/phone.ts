import { packetBytes } from '../dev/simulator/packet-bytes';
import { storeSampleMeals } from '../dev/samples/sample-meals';
import { settle } from '../dev/virtual/virtual-clock';
import { createVirtualPhone, setUpWearer } from '../dev/virtual/virtual-phone';
import { fakeBackButton, fakeHold, fakeNotifier } from './fakes';

export { settle };

/** A fresh install: the real stores and SQL, with fakes handed in. */
export async function newPhone() {
  const virtual = await createVirtualPhone({
    notifier: fakeNotifier(),
    vibrate: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    keepScreenOn: fakeHold(),
    keepAppRunning: fakeHold(),
    onBackButton: fakeBackButton(),
  });
  const { clock, disk, sensor, services } = virtual;

  const phone = {
    ...virtual,
    app: await virtual.launch(),
    profile: null,

    liveMeal: () => phone.app.live.getState().meal,
    liveCount: () => phone.liveMeal().tally.totalChews,
    rows: (table) => disk.query(`SELECT * FROM ${table}`),
    storedMeal: () => phone.rows('meals').at(-1),

    sendPacket: (seq, strength) =>
      sensor.sendBytes(packetBytes('chew', seq, strength * 100)),

    async chewEvery(gapMs, count, strength = 40) {
      for (let chew = 0; chew < count; chew += 1) {
        await clock.advance(gapMs);
        sensor.sendChew(strength);
      }
      await settle();
    },

    async setSensor(settings) {
      sensor.setState(settings);
      await settle();
    },
    drop: () => phone.setSensor({ inRange: false }),
    bringBack: () => phone.setSensor({ inRange: true }),

    async startMeal() {
      await phone.app.live.start(phone.profile);
      await settle();
    },

    async endMeal() {
      phone.app.live.end();
      await settle();
      return phone.storedMeal();
    },

    async killAndRelaunch() {
      await virtual.kill();
      phone.app = await virtual.launch();
    },

    async addProfile(name) {
      const { household } = phone.app;
      await household.add({ name, birthYear: null, warningLevel: 'medium' });
      return household.getState().profiles.at(-1);
    },

    /** Stores a finished meal of evenly spaced chews, and returns its id. */
    async addMeal(
      at,
      {
        chews = 60,
        minutes = 1,
        strength = 40,
        profile = phone.profile,
        exactChews,
        ...rest
      } = {},
    ) {
      const meal = {
        id: services.newId(),
        startedAt: Date.parse(at),
        utcOffsetMinutes: 0,
        chews:
          exactChews ??
          Array(chews).fill({ gapMs: (minutes * 60_000) / chews, strength }),
        ...rest,
      };
      await storeSampleMeals(phone.app.db, profile, [meal]);
      return meal.id;
    },
  };
  return phone;
}

/** Past onboarding, with the profile Mia and a connected sensor. */
export async function pairedPhone() {
  const phone = await newPhone();
  phone.profile = await setUpWearer(phone.app, 'Mia');
  return phone;
}

export async function measuringPhone() {
  const phone = await pairedPhone();
  await phone.startMeal();
  return phone;
}
