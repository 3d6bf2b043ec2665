import { chewsPerMinute, isTooShort, targetGaps } from './meal';

const TARGETS = { minMealMinutes: 20, maxChewsPerMin: 60 };

test.each([
  [29, 4, true],
  [30, 4, false],
  [29, 5, false],
])(
  '%i s with %i chews is offered for discard: %s',
  (activeSeconds, totalChews, offered) => {
    expect(isTooShort({ activeSeconds, totalChews })).toBe(offered);
  },
);

test.each([
  [604, 0],
  [605, 1],
])('%i chews in ten minutes are %i over a target of 60', (totalChews, over) => {
  expect(
    targetGaps({ ...TARGETS, activeSeconds: 600, totalChews }).paceOver,
  ).toBe(over);
});

test.each([
  [1199, 1],
  [1200, 0],
])('%i s is %i s short of 20 minutes', (activeSeconds, short) => {
  expect(
    targetGaps({ ...TARGETS, activeSeconds, totalChews: 9 }).secondsShort,
  ).toBe(short);
});

test('a meal without chews does not reach the pace target', () => {
  expect(
    targetGaps({ ...TARGETS, activeSeconds: 600, totalChews: 0 }).paceOver,
  ).toBeNull();
});

test('a meal of no time has no pace', () => {
  expect(chewsPerMinute(30, 0)).toBeNull();
});
