import { sensorObstacle } from '@/store/sensor-obstacle';
import { NEAR_SENSOR } from '../../dev/simulator/simulator';
import { measuringPhone, pairedPhone, settle } from '../phone';

test.each([
  [6, 1],
  [5, 0],
])('at battery %i, Measure starts %i meals', async (batteryPct, meals) => {
  const phone = await pairedPhone();
  await phone.setSensor({ batteryPct });
  await phone.startMeal();

  expect(phone.rows('meals')).toHaveLength(meals);
});

test('a battery level from an earlier connection does not allow a meal', async () => {
  const phone = await pairedPhone();
  await phone.drop();
  await phone.setSensor({ inRange: true, refusesWrites: true });

  expect(sensorObstacle(phone.app.sensor.getState())).toBe('batteryUnknown');
});

test('a double tap starts one meal', async () => {
  const phone = await pairedPhone();
  const write = jest.spyOn(phone.sensor.link, 'write');
  await Promise.all([phone.startMeal(), phone.startMeal()]);

  expect(write.mock.calls).toEqual([['start']]);
  expect(phone.rows('meals')).toHaveLength(1);
});

test('a chew that beats the answer to the start command is counted', async () => {
  const phone = await pairedPhone();
  jest
    .spyOn(phone.sensor.link, 'write')
    .mockImplementationOnce(async () => phone.sendPacket(0, 40));
  await phone.startMeal();

  expect(phone.rows('chew_events')).toHaveLength(1);
});

test('a start that is refused once is tried again', async () => {
  const phone = await pairedPhone();
  jest
    .spyOn(phone.sensor.link, 'write')
    .mockRejectedValueOnce(new Error('refused'));
  await phone.startMeal();

  expect(phone.storedMeal().status).toBe('measuring');
});

test('a start that is refused twice leaves no meal', async () => {
  const phone = await pairedPhone();
  await phone.setSensor({ refusesWrites: true });
  await phone.startMeal();

  expect(phone.rows('meals')).toEqual([]);
  expect(phone.services.keepAppRunning.count).toBe(0);
});

test('a drop during the start command is reported as a failed start', async () => {
  const phone = await pairedPhone();
  phone.app.live.start(phone.profile);
  await phone.drop();
  await phone.bringBack();

  expect(phone.app.live.getState()).toMatchObject({
    meal: null,
    startFailed: true,
  });
});

test('a stop that is never answered does not hold up saving', async () => {
  const phone = await measuringPhone();
  jest.spyOn(phone.sensor.link, 'write').mockReturnValue(new Promise(() => {}));

  expect((await phone.endMeal()).status).toBe('completed');
});

test('the retry of a stop cannot silence the next meal', async () => {
  const phone = await measuringPhone();
  jest.spyOn(phone.sensor.link, 'write').mockImplementationOnce(async () => {
    await settle();
    throw new Error('refused, and slowly');
  });
  phone.app.live.end();
  await phone.startMeal();
  await phone.chewEvery(1000, 1);

  expect(phone.liveCount()).toBe(1);
});

test('Pause sends the sensor no command', async () => {
  const phone = await measuringPhone();
  const write = jest.spyOn(phone.sensor.link, 'write');
  phone.app.live.pause();
  await settle();

  expect(write).not.toHaveBeenCalled();
});

test('the plate tick is saved with its meal, and clears for the next', async () => {
  const phone = await pairedPhone();
  phone.app.live.confirmPlate(true);
  await phone.startMeal();
  await phone.endMeal();
  await phone.startMeal();

  expect(phone.rows('meals').map((meal) => meal.plateConfirmed)).toEqual([
    1, 0,
  ]);
});

test.each([
  ['End meal', (phone) => phone.endMeal()],
  ['the cap', (phone) => phone.clock.sleep(3 * 3_600_000)],
  ['a lost link', (phone) => phone.drop()],
])(
  'the screen and the app are kept awake until %s ends the meal',
  async (_, end) => {
    const phone = await measuringPhone();
    const { keepScreenOn, keepAppRunning } = phone.services;
    expect([keepScreenOn.count, keepAppRunning.count]).toEqual([1, 1]);

    await end(phone);
    await phone.clock.advance(60_000);

    expect([keepScreenOn.count, keepAppRunning.count]).toEqual([0, 0]);
  },
);

test.each([
  [
    'switching profile',
    ({ app, profile }) => app.household.activate(profile.id),
  ],
  [
    'deleting its profile',
    ({ app, profile }) => app.household.remove(profile.id),
  ],
  ['pairing', ({ app }) => app.pairing.choose(NEAR_SENSOR)],
  ['forgetting the sensor', ({ app }) => app.pairing.forget()],
  ['deleting all data', ({ app }) => app.household.eraseAllData()],
])('%s is refused during a meal', async (_, act) => {
  const phone = await measuringPhone();

  await expect(act(phone)).rejects.toThrow('Not available during a meal');
});

test.each([
  ['its profile', ({ app, profile }) => app.household.remove(profile.id)],
  ['all data', ({ app }) => app.household.eraseAllData()],
])('no meal starts while %s is being deleted', async (_, remove) => {
  const phone = await pairedPhone();
  await Promise.all([remove(phone), phone.startMeal()]);

  expect(phone.liveMeal()).toBeNull();
});

test('someone else’s profile can be deleted during a meal', async () => {
  const phone = await measuringPhone();
  const other = await phone.addProfile('Ben');
  await phone.app.household.remove(other.id);

  expect(phone.rows('profiles')).toMatchObject([{ name: 'Mia' }]);
});

test('the screen is taken anew on each return to a meal', async () => {
  const phone = await measuringPhone();

  phone.setInFront(false);
  expect(phone.services.keepScreenOn.count).toBe(0);
  phone.setInFront(true);
  expect(phone.services.keepScreenOn.count).toBe(1);
});
