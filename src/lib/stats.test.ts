import { periodAround } from './periods';
import { figureChange, figuresOf, periodStats } from './stats';

const THURSDAY_NOON = { day: '2027-01-07', minuteOfDay: 720 };

function meal({ at = '2027-01-07T08:00Z', ...fields }) {
  return {
    day: at.slice(0, 10),
    startedAt: Date.parse(at),
    utcOffsetMinutes: 0,
    status: 'completed',
    activeSeconds: 600,
    totalChews: 100,
    avgStrength: 40,
    warningCount: 1,
    ...fields,
  };
}

test('average strength is weighted by chews', () => {
  const meals = [
    meal({ totalChews: 100, avgStrength: 80 }),
    meal({ totalChews: 900, avgStrength: 40 }),
  ];
  expect(figuresOf(meals).strength).toBe(44);
});

test('an interrupted meal counts in everything but average duration', () => {
  const meals = [
    meal({}),
    meal({ status: 'interrupted', activeSeconds: 60, avgStrength: 60 }),
  ];
  expect(figuresOf(meals)).toEqual({
    chews: 200,
    strength: 50,
    warnings: 2,
    mealSeconds: 600,
  });
});

test('no meals give no values, not zeros', () => {
  expect(figuresOf([])).toEqual({
    chews: null,
    strength: null,
    warnings: null,
    mealSeconds: null,
  });
});

test('a meal without chews gives no average strength', () => {
  expect(figuresOf([meal({ totalChews: 0, avgStrength: 0 })])).toMatchObject({
    chews: 0,
    strength: null,
  });
});

test('an unfinished week is compared with the same days of the last', () => {
  const lastWeek = [
    meal({ at: '2026-12-31T19:00Z' }),
    meal({ at: '2027-01-01T08:00Z' }),
  ];
  const stats = periodStats(
    periodAround('week', '2027-01-07'),
    lastWeek,
    THURSDAY_NOON,
  );
  expect(stats.earlierFigures.chews).toBe(100);
});

test('today is compared with yesterday up to the same time', () => {
  const yesterday = [
    meal({ at: '2027-01-06T08:00Z' }),
    meal({ at: '2027-01-06T19:00Z' }),
  ];
  const stats = periodStats(
    periodAround('day', '2027-01-07'),
    yesterday,
    THURSDAY_NOON,
  );
  expect(stats.earlierFigures.chews).toBe(100);
});

test('a finished week is compared with the whole week before', () => {
  const weekBefore = [
    meal({ at: '2026-12-21T08:00Z' }),
    meal({ at: '2026-12-27T23:00Z' }),
  ];
  const stats = periodStats(
    periodAround('week', '2026-12-30'),
    weekBefore,
    THURSDAY_NOON,
  );
  expect(stats.earlierFigures.chews).toBe(200);
});

test('a day has a column for each meal', () => {
  const meals = [
    meal({ at: '2027-01-07T08:00Z' }),
    meal({ at: '2027-01-07T11:30Z' }),
  ];
  const { columns } = periodStats(
    periodAround('day', '2027-01-07'),
    meals,
    THURSDAY_NOON,
  );
  expect(columns.map((column) => column.minuteOfDay)).toEqual([480, 690]);
});

test.each([
  ['chews', 1000, 1080, 8],
  ['chews', 0, 500, null],
  ['chews', null, 500, null],
  ['mealSeconds', 1020, 1140, 2],
  ['strength', 47.6, 45.4, -3],
  ['warnings', 0, 4, 4],
])('%s going from %s to %s is a change of %s', (name, before, now, change) => {
  expect(figureChange(name, now, before)).toBe(change);
});
