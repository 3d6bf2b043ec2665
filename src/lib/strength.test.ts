import {
  shownReading,
  suggestsSensorCheck,
  zoneOf,
  zoneShares,
} from './strength';

const zones = ([gentle, firm, tooStrong]) => ({ gentle, firm, tooStrong });

test.each([
  [54.99, 70, 'gentle'],
  [55, 70, 'firm'],
  [69.99, 70, 'firm'],
  [70, 70, 'tooStrong'],
  [45, 60, 'firm'],
  [64, 80, 'gentle'],
])('%d under a threshold of %i is %s', (strength, threshold, zone) => {
  expect(zoneOf(strength, threshold)).toBe(zone);
});

test('a reading is shown rounded down', () => {
  expect(shownReading(69.99)).toBe(69);
});

test.each([
  [
    [1, 1, 1],
    [34, 33, 33],
  ],
  [
    [5, 2, 1],
    [62, 25, 13],
  ],
  [
    [0, 0, 7],
    [0, 0, 100],
  ],
])('the shares of %j are %j, which add up to 100', (counts, shares) => {
  expect(zoneShares(zones(counts))).toEqual(zones(shares));
});

test('a zone with a few chews does not read 0%', () => {
  expect(zoneShares(zones([1448, 0, 3]))).toEqual(zones([99, 0, 1]));
});

test('a meal without chews has no shares', () => {
  expect(zoneShares(zones([0, 0, 0]))).toBeNull();
});

test.each([
  [25, false],
  [26, true],
])(
  '%i too strong of 100 suggests a sensor check: %s',
  (tooStrong, suggests) => {
    expect(suggestsSensorCheck(zones([100 - tooStrong, 0, tooStrong]))).toBe(
      suggests,
    );
  },
);
