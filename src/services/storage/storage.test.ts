import { periodAround } from '@/lib/periods';
import { activeProfile } from '@/store/household-store';
import { pairedPhone } from '../../../test/phone';
import { insertMeal } from './meal-writes';

let phone, household, log;

beforeEach(async () => {
  phone = await pairedPhone();
  ({ household, log } = phone.app);
});

describe('the tables', () => {
  test.each([
    "UPDATE profiles SET name = ''",
    "UPDATE profiles SET warningLevel = 'loud'",
    'UPDATE profiles SET minMealMinutes = 61',
    'UPDATE profiles SET maxChewsPerMin = 19',
    'UPDATE devices SET batteryPct = 101',
    "UPDATE meals SET mealType = 'brunch'",
    "UPDATE meals SET note = printf('%201s', 'x')",
    'UPDATE meals SET activeSeconds = -1',
    'UPDATE chew_events SET strength = 100.01',
    "UPDATE chew_events SET mealId = 'nobody'",
  ])('refuse %s', async (sql) => {
    await phone.addMeal('2027-01-06T12:00Z');

    await expect(phone.app.db.run(sql)).rejects.toThrow('constraint failed');
  });

  test('refuse a second running meal', async () => {
    await phone.startMeal();

    await expect(
      insertMeal(phone.app.db, { ...phone.liveMeal().setup, id: 'second' }),
    ).rejects.toThrow('one_running_meal');
  });

  test('keep text that looks like SQL as text', async () => {
    const text = 'O\'Neil"; DROP TABLE meals;--🍎';
    const id = await phone.addMeal('2027-01-06T12:00Z');
    await household.edit(phone.profile.id, { name: text });
    await log.saveNotes(id, { mealType: null, note: text });

    expect([phone.rows('profiles')[0].name, phone.storedMeal().note]).toEqual([
      text,
      text,
    ]);
  });
});

describe('profiles', () => {
  test('a new one has the default targets, and vibration on', () => {
    expect(phone.profile).toMatchObject({
      minMealMinutes: 20,
      maxChewsPerMin: 60,
      vibrate: true,
    });
  });

  test('two quick edits are both kept', async () => {
    const { id } = phone.profile;
    await Promise.all([
      household.edit(id, { vibrate: false }),
      household.edit(id, { minMealMinutes: 30 }),
    ]);

    expect(phone.rows('profiles')).toMatchObject([
      { vibrate: 0, minMealMinutes: 30 },
    ]);
  });

  test('editing one keeps its meals', async () => {
    await phone.addMeal('2027-01-06T12:00Z');
    await household.edit(phone.profile.id, { name: 'Mia B' });

    expect(phone.rows('meals')).toHaveLength(1);
  });

  test('deleting one takes its meals and events, and nobody else’s', async () => {
    const other = await phone.addProfile('Ben');
    await phone.addMeal('2027-01-06T12:00Z', { chews: 1, strength: 80 });
    const kept = await phone.addMeal('2027-01-06T12:00Z', {
      chews: 1,
      strength: 80,
      profile: other,
    });
    await household.remove(phone.profile.id);

    expect(phone.rows('meals')).toMatchObject([{ id: kept }]);
    expect(phone.rows('chew_events')).toMatchObject([{ mealId: kept }]);
    expect(phone.rows('warning_events')).toMatchObject([{ mealId: kept }]);
  });

  test('deleting the active one makes the oldest that remains active', async () => {
    await phone.addProfile('Ben');
    const newest = await phone.addProfile('Ada');
    await household.activate(newest.id);
    await household.remove(newest.id);

    expect(activeProfile(household.getState()).name).toBe('Mia');
  });
});

test('Delete all data leaves no name, note or sensor in the database’s bytes', async () => {
  await household.edit(phone.profile.id, { name: 'Wilhelmina' });
  await phone.addMeal('2027-01-06T12:00Z', { note: 'rhubarb crumble' });
  await household.eraseAllData();

  const bytes = Buffer.from(phone.disk.readBytes());
  const found = ['CREATE TABLE', 'Wilhelmina', 'rhubarb', '4F2A'].filter(
    (text) => bytes.includes(text),
  );
  expect(found).toEqual(['CREATE TABLE']);
});

test('when Delete all data fails halfway, no deleted profile stays on screen', async () => {
  const { run } = phone.app.db;
  jest
    .spyOn(phone.app.db, 'run')
    .mockImplementation((sql, values) =>
      sql === 'VACUUM' ? Promise.reject(new Error('full')) : run(sql, values),
    );

  await expect(household.eraseAllData()).rejects.toThrow('full');
  expect(household.getState()).toMatchObject({
    profiles: [],
    onboardingDone: true,
  });
});

describe('a meal’s day', () => {
  test.each([
    ['that crosses midnight', '2027-01-05T23:50Z', 0, '2027-01-05'],
    ['eaten in Tokyo', '2027-01-05T22:30Z', 540, '2027-01-06'],
    ['eaten in Los Angeles', '2027-01-06T03:00Z', -480, '2027-01-05'],
    ['just after a 23-hour day', '2027-03-28T22:10Z', 120, '2027-03-29'],
    ['at the end of a 25-hour day', '2027-10-31T22:50Z', 60, '2027-10-31'],
  ])(
    'for one %s is where and when it began',
    async (_, at, utcOffsetMinutes, day) => {
      await phone.addMeal(at, { utcOffsetMinutes, minutes: 30 });

      expect((await log.readLast(phone.profile.id)).day).toBe(day);
    },
  );

  test('comes from the offset in force when Measure is tapped', async () => {
    phone.clock.setWallTime(Date.parse('2027-01-07T20:00Z'), 540);
    await phone.startMeal();
    phone.clock.setWallTime(Date.parse('2027-01-07T20:00Z'), -480);

    expect((await phone.endMeal()).day).toBe('2027-01-08');
  });

  test('puts Sunday night in the week that is ending', async () => {
    const sundayNight = await phone.addMeal('2027-01-03T23:55Z', {
      minutes: 20,
    });
    await phone.addMeal('2027-01-04T00:30Z');

    const meals = await log.readPeriod(
      phone.profile.id,
      periodAround('week', '2026-12-28'),
    );
    expect(meals).toMatchObject([{ id: sundayNight }]);
  });
});

describe('History and Stats', () => {
  test('pages hold every meal once, newest first', async () => {
    const ids = [];
    for (let day = 10; day <= 24; day += 1) {
      for (const hour of [12, 18])
        ids.unshift(await phone.addMeal(`2026-12-${day}T${hour}:00Z`));
    }

    const first = await log.readPage(phone.profile.id, null);
    const second = await log.readPage(phone.profile.id, first.nextBefore);

    expect([...first.meals, ...second.meals].map((meal) => meal.id)).toEqual(
      ids,
    );
    expect(second.nextBefore).toBeNull();
  });

  test('leave out the meal that is running', async () => {
    await phone.startMeal();

    expect((await log.readPage(phone.profile.id, null)).meals).toEqual([]);
    expect(
      await log.readPeriod(phone.profile.id, periodAround('day', '2027-01-07')),
    ).toEqual([]);
  });

  test.each([
    ['a page', (id) => log.readPage(id, null)],
    [
      'a period',
      (id) => log.readPeriod(id, periodAround('month', '2027-01-07')),
    ],
    ['the last meal', (id) => log.readLast(id)],
  ])('read %s through the index, and no events', async (_, read) => {
    const all = jest.spyOn(phone.app.db, 'all');
    await read(phone.profile.id);

    const plan = JSON.stringify(
      all.mock.calls.map(([sql, values]) =>
        phone.disk.query(`EXPLAIN QUERY PLAN ${sql}`, values),
      ),
    );
    expect(plan).toContain('USING INDEX meals_by_day');
    expect(plan).not.toMatch(/SCAN|TEMP B-TREE|_events/);
  });
});
