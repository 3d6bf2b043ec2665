import {
  birthYearProblem,
  nameProblem,
  noteProblem,
  parseWholeNumber,
  targetProblem,
} from './typed-input';

test.each(['', '  ', '2021', '1907', ' 1985 ', '１９８５'])(
  'in 2027 the birth year "%s" is fine',
  (text) => {
    expect(birthYearProblem(text, 2027)).toBeUndefined();
  },
);

test.each([
  ['2022', /ages 6 and up/],
  ['2027', /ages 6 and up/],
  ['2028', /future/],
  ['1906', /over 120 years/],
  ['19', /four digits/],
  ['abc', /digits 0 to 9/],
  ['1985.5', /digits 0 to 9/],
  ['2e3', /digits 0 to 9/],
])('in 2027 the birth year "%s" gets the message %s', (text, message) => {
  expect(birthYearProblem(text, 2027)).toMatch(message);
});

test('full-width digits with spaces around them are a number', () => {
  expect(parseWholeNumber('\u3000２０１５ ')).toBe(2015);
});

test.each(['   ', '\u200B', '\0'])('the name %j is empty', (name) => {
  expect(nameProblem(name)).toBe('Type a name.');
});

test('a name holds 30 characters, and an emoji is one', () => {
  expect(nameProblem('🍎'.repeat(30))).toBeUndefined();
  expect(nameProblem('🍎'.repeat(31))).toMatch(
    /up to 30 characters. This one has 31/,
  );
});

test('a note holds 200 characters, and an emoji is one', () => {
  expect(noteProblem('🍎'.repeat(200))).toBeUndefined();
  expect(noteProblem('🍎'.repeat(201))).toMatch(/up to 200 characters/);
});

test.each([
  ['minMealMinutes', 5, 60],
  ['maxChewsPerMin', 20, 120],
])('%s runs from %i to %i', (target, min, max) => {
  const accepted = [min - 1, min, max, max + 1].map(
    (value) => !targetProblem(`${value}`, target),
  );
  expect(accepted).toEqual([false, true, true, false]);
});
