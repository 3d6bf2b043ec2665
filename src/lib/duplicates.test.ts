import { createRepeatFilter } from './duplicates';

function chews(first, last = first, raw = 4000) {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    kind: 'chew',
    seq: (first + index) % 65536,
    raw,
  }));
}

/** Each argument is what one connection delivered. */
function counted(...connections) {
  const repeats = createRepeatFilter();
  return connections.flatMap((packets) => {
    repeats.noteNewConnection();
    return packets.filter((packet) => repeats.admit(packet));
  }).length;
}

test('a seq repeated on one connection is dropped', () => {
  expect(counted([...chews(1, 30), ...chews(1), ...chews(30)])).toBe(30);
});

test('a seq repeated on one connection is dropped even at another strength', () => {
  expect(counted([...chews(1, 30), ...chews(5, 5, 5000)])).toBe(30);
});

test('chews sent again after a reconnect are dropped', () => {
  expect(counted(chews(1, 30), chews(28, 31))).toBe(31);
});

test('the counter may wrap', () => {
  expect(counted(chews(65534, 65537))).toBe(4);
});

test('a seq counts again after a whole lap of the counter', () => {
  expect(counted(chews(0, 69_999))).toBe(70_000);
});

test('a restarted sensor counts from its first chew', () => {
  expect(counted(chews(1, 30), chews(0, 39, 5000))).toBe(70);
});

test('a restarted sensor counts when it later reaches the old seqs', () => {
  expect(counted(chews(200, 229), chews(0, 299, 5000))).toBe(330);
});

test('once a restart is known, an old seq counts even at its old strength', () => {
  expect(counted(chews(1, 30), [...chews(1, 1, 5000), ...chews(2, 30)])).toBe(
    60,
  );
});

test.each([
  [1024, 1024],
  [1025, 1026],
])('after %i chews, repeating the first makes %i', (sent, total) => {
  expect(counted([...chews(1, sent), ...chews(1)])).toBe(total);
});
