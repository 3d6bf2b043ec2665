import { strengthLine } from './strength-line';

const THREE_HOURS = 10_800_000;
const chewAt = (t, strength = 40, warned = false) => ({ t, strength, warned });
const longMeal = () =>
  Array.from({ length: 12_000 }, (_, index) => chewAt(index * 900));

test('12,000 chews become one stretch of at most 300 points', () => {
  const line = strengthLine(longMeal(), [], THREE_HOURS);

  expect(line).toHaveLength(1);
  expect(line[0].length).toBeLessThanOrEqual(300);
});

test('thinning keeps a single peak, at its own time', () => {
  const chews = longMeal();
  chews[7777] = chewAt(7777 * 900, 93, true);

  expect(strengthLine(chews, [], THREE_HOURS).flat()).toContainEqual(
    chews[7777],
  );
});

test('a warning stays marked when a stronger chew shares its point', () => {
  const chews = [chewAt(1000, 75, true), chewAt(3000, 80)];

  expect(strengthLine(chews, [], THREE_HOURS)).toEqual([
    [chewAt(3000, 80, true)],
  ]);
});

test('the line breaks at a pause', () => {
  const [a, b, c] = [chewAt(1000), chewAt(2000), chewAt(4000)];

  expect(strengthLine([a, b, c], [{ from: 2000, to: 3500 }], 5000)).toEqual([
    [a, b],
    [c],
  ]);
});

test('the line breaks where nobody chewed', () => {
  const [a, b] = [chewAt(1000), chewAt(20_000)];

  expect(strengthLine([a, b], [], 60_000)).toEqual([[a], [b]]);
});

test('a meal of no length still has its point', () => {
  expect(strengthLine([chewAt(0)], [], 0)).toEqual([[chewAt(0)]]);
});
