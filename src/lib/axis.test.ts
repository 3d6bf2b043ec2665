import { roundTicks } from './axis';

test.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [22.4, [0, 10, 20, 30]],
  [153, [0, 50, 100, 150, 200]],
  [2618, [0, 1000, 2000, 3000]],
  [12_000, [0, 5000, 10_000, 15_000]],
])('an axis up to %d reads %j', (highest, ticks) => {
  expect(roundTicks(highest)).toEqual(ticks);
});
