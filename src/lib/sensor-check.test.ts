import { judgeCheck } from './sensor-check';

const times = (count, strength) =>
  Array(count).fill(Math.round(strength * 100));

test.each([
  [40, 'low'],
  [48, 'medium'],
  [50, 'medium'],
  [50.01, 'high'],
  [55, 'high'],
])('a usual strength of %d is offered %s', (usual, level) => {
  expect(judgeCheck(times(10, usual))).toEqual({
    kind: 'good',
    usualStrength: usual,
    level,
    warnsOften: false,
  });
});

test('a usual strength too high even for High says that warnings will be frequent', () => {
  expect(judgeCheck(times(10, 58))).toMatchObject({
    level: 'high',
    warnsOften: true,
  });
});

test('the usual strength is the median, which one hard bite does not move', () => {
  const raws = [9900, ...times(5, 30), ...times(4, 40)];
  expect(judgeCheck(raws).usualStrength).toBe(35);
});

test('nine chews are too few', () => {
  expect(judgeCheck(times(9, 40)).kind).toBe('tooFewChews');
});

test.each([
  [9.99, 'tooWeak'],
  [10, 'good'],
])('a median of %d is %s', (usual, kind) => {
  expect(judgeCheck(times(10, usual)).kind).toBe(kind);
});

test.each([
  [8, 'saturated'],
  [7, 'good'],
])('%i of ten at 100 is %s', (count, kind) => {
  expect(
    judgeCheck([...times(count, 100), ...times(10 - count, 40)]).kind,
  ).toBe(kind);
});
