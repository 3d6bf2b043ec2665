import { formatLength, formatNumber, formatStopwatch } from './format';

test.each([
  [0, '0:00'],
  [372, '6:12'],
  [3723, '1:02:03'],
])('%i s on a stopwatch is %s', (seconds, text) => {
  expect(formatStopwatch(seconds)).toBe(text);
});

test.each([
  [45, '45 s'],
  [59.6, '1 min'],
  [1360, '23 min'],
  [null, '–'],
])('a length of %s s is %s', (seconds, text) => {
  expect(formatLength(seconds)).toBe(text);
});

test.each([
  [12_000, '12,000'],
  [44.5, '45'],
  [null, '–'],
])('the number %s is %s', (value, text) => {
  expect(formatNumber(value)).toBe(text);
});
