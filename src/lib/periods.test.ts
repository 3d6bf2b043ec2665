import { shiftDay } from './calendar';
import { comparisonWords, periodTitle } from './period-words';
import {
  comparedRange,
  daysIn,
  periodAfter,
  periodAround,
  periodBefore,
} from './periods';

test('a Sunday is the last day of its week', () => {
  expect(periodAround('week', '2027-01-10')).toMatchObject({
    first: '2027-01-04',
    last: '2027-01-10',
  });
});

test('a week can run across New Year', () => {
  expect(periodAround('week', '2027-01-01')).toMatchObject({
    first: '2026-12-28',
    last: '2027-01-03',
  });
});

test('a leap February has 29 days', () => {
  expect(daysIn(periodAround('month', '2028-02-10'))).toHaveLength(29);
});

test('the month before 31 March is February', () => {
  expect(periodBefore(periodAround('month', '2027-03-31'))).toMatchObject({
    first: '2027-02-01',
    last: '2027-02-28',
  });
});

// .ci/run also runs these in each of the three time zones.
describe.each([
  ['Berlin, spring', '2027-03-28', '2027-03-29'],
  ['Berlin, autumn', '2027-10-31', '2027-11-01'],
  ['Los Angeles, spring', '2027-03-14', '2027-03-15'],
  ['Los Angeles, autumn', '2027-11-07', '2027-11-08'],
  ['Santiago, where midnight is skipped', '2027-09-05', '2027-09-06'],
])('when the clocks change in %s', (_, sunday, monday) => {
  test('days step one at a time', () => {
    expect([shiftDay(sunday, 1), shiftDay(monday, -1)]).toEqual([
      monday,
      sunday,
    ]);
  });

  test('the week has seven days', () => {
    expect(daysIn(periodAround('week', sunday))).toHaveLength(7);
  });

  test('the next week starts on Monday', () => {
    expect(periodAfter(periodAround('week', sunday)).first).toBe(monday);
  });
});

test('an unfinished month is never compared with more than the month before', () => {
  expect(
    comparedRange(periodAround('month', '2027-03-30'), '2027-03-30'),
  ).toEqual({ first: '2027-02-01', last: '2027-02-28' });
});

test.each([
  ['day', '2027-01-07', 'Today', 'yesterday by this time'],
  ['day', '2026-12-31', 'Thursday 31 December 2026', 'the day before'],
  ['week', '2027-01-07', 'This week', 'last Mon–Thu'],
  ['week', '2027-01-01', 'Last week', 'the week before'],
  ['week', '2026-12-24', '21 Dec – 27 Dec 2026', 'the week before'],
  ['month', '2027-01-07', 'This month', '1–7 December'],
  ['month', '2026-12-24', 'December 2026', 'the month before'],
])(
  'on 7 January, the %s of %s is "%s", compared with %s',
  (kind, day, title, compared) => {
    const period = periodAround(kind, day);

    expect(periodTitle(period, '2027-01-07')).toBe(title);
    expect(comparisonWords(period, '2027-01-07')).toBe(
      `Compared with ${compared}`,
    );
  },
);
