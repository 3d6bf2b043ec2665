// Random meals, each played beside a plain account of what the wearer did.
// MEALS=10000 plays more of them, and SEED=… other ones.
import fc from 'fast-check';
import { packetBytes } from '../../dev/simulator/packet-bytes';
import { measuringPhone, settle } from '../phone';

const MEALS = Number(process.env.MEALS ?? 200);
const SEED = Number(process.env.SEED ?? 1);

const step = (weight, kind, value = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(kind), value),
});

const anyMeal = fc.record({
  firstSeq: fc.constantFrom(0, 3, 65_530),
  steps: fc.array(
    fc.oneof(
      step(60, 'chew', fc.noBias(fc.integer({ min: 0, max: 10_000 }))),
      step(30, 'wait', fc.noBias(fc.integer({ min: 1, max: 4000 }))),
      step(1, 'wait', fc.noBias(fc.integer({ min: 50_000, max: 70_000 }))),
      step(10, 'repeat', fc.integer({ min: 1, max: 4 })),
      step(5, 'garble', fc.constantFrom('cut', 'tooStrong')),
      step(2, 'pause'),
      step(8, 'resume'),
      step(3, 'drop'),
      step(10, 'back'),
      step(3, 'restart'),
      step(
        4,
        'disk',
        fc.constantFrom('failing', 'unconfirmed', 'working', 'working'),
      ),
      step(1, 'kill'),
    ),
    { maxLength: 150, size: 'max' },
  ),
});

async function play({ firstSeq, steps }) {
  const phone = await measuringPhone();
  const account = { chews: [], surelyStored: 0, activeMs: 0, ending: null };
  const usedRaws = new Set();
  let seq = firstSeq;
  let repeatable = [];
  let justReconnected = false;
  let paused = false;
  let droppedAt = null;
  let diskWorks = true;

  const actions = {
    chew(wanted) {
      if (droppedAt !== null) return;
      // After a restart, an old seq at its old strength is a repeat by definition.
      let raw = wanted;
      while (usedRaws.has(raw)) raw = (raw + 1) % 10_001;
      usedRaws.add(raw);

      // A sensor re-sends an earlier connection's chews before any new one.
      if (justReconnected) repeatable = [];
      justReconnected = false;

      repeatable.push(packetBytes('chew', seq, raw));
      seq = (seq + 1) % 65_536;
      phone.sensor.sendBytes(repeatable.at(-1));
      if (!paused)
        account.chews.push({ t: phone.clock.now(), strength: raw / 100 });
    },
    repeat: (count) => repeatable.slice(-count).forEach(phone.sensor.sendBytes),
    garble: (how) =>
      phone.sensor.sendBytes(
        how === 'cut'
          ? packetBytes('chew', seq, 4000).subarray(0, 7)
          : packetBytes('chew', seq, 10_001),
      ),
    async wait(ms) {
      await phone.clock.advance(ms);
      if (!paused && droppedAt === null) account.activeMs += ms;
      if (droppedAt !== null && phone.clock.now() - droppedAt >= 60_000)
        account.ending = 'lost';
      // Either nothing failed, or the retry has had its 2 seconds.
      if (
        diskWorks &&
        (ms >= 2000 || !phone.app.saveQueue.getState().failing)
      ) {
        account.surelyStored = account.chews.length;
      }
    },
    pause() {
      paused = true;
      phone.app.live.pause();
    },
    resume() {
      paused = false;
      phone.app.live.resume();
    },
    drop() {
      droppedAt ??= phone.clock.now();
      return phone.drop();
    },
    back() {
      justReconnected ||= droppedAt !== null;
      droppedAt = null;
      return phone.bringBack();
    },
    restart() {
      seq = 0;
      repeatable = [];
      phone.sensor.restart();
      return settle();
    },
    disk(mode) {
      diskWorks = mode === 'working';
      phone.disk.setWriteMode(mode);
    },
    kill() {
      account.ending = 'killed';
      return phone.killAndRelaunch();
    },
  };

  for (const [kind, value] of steps) {
    if (!account.ending) await actions[kind](value);
  }
  phone.app.live.end();
  phone.disk.setWriteMode('working');
  await phone.clock.advance(2000);

  const events = (table) =>
    phone.disk.query(`SELECT t, strength FROM ${table} ORDER BY id`);
  const stored = {
    meal: phone.storedMeal(),
    chews: events('chew_events'),
    warnings: events('warning_events'),
  };
  phone.disk.free();
  return { account, stored };
}

function warningsAmong(chews) {
  const warnings = [];
  for (const chew of chews) {
    const rested = chew.t - (warnings.at(-1)?.t ?? -Infinity) >= 10_000;
    if (chew.strength >= 70 && rested) warnings.push(chew);
  }
  return warnings;
}

function expectStoredAsSent({ account, stored }) {
  const killed = account.ending === 'killed';
  const kept = killed
    ? Math.max(stored.chews.length, account.surelyStored)
    : Infinity;
  expect(stored.chews).toEqual(account.chews.slice(0, kept));
  expect(stored.warnings).toEqual(warningsAmong(stored.chews));
  expect(stored.meal.status).toBe(account.ending ? 'interrupted' : 'completed');
  if (killed)
    expect(stored.meal.activeSeconds).toBeLessThanOrEqual(
      account.activeMs / 1000,
    );
  else
    expect(stored.meal.activeSeconds).toBe(Math.floor(account.activeMs / 1000));
}

function expectTotalsMatchEvents({ meal, chews, warnings }) {
  const strengths = chews.map((chew) => chew.strength);
  expect(meal).toMatchObject({
    totalChews: chews.length,
    warningCount: warnings.length,
    peakStrength: Math.max(0, ...strengths),
    avgStrength: expect.closeTo(
      strengths.reduce((sum, each) => sum + each / chews.length, 0),
      8,
    ),
  });
}

test(
  `no chew is lost or invented in ${MEALS} random meals`,
  () =>
    fc.assert(
      fc.asyncProperty(anyMeal, async (meal) => {
        const outcome = await play(meal);
        expectStoredAsSent(outcome);
        expectTotalsMatchEvents(outcome.stored);
      }),
      { numRuns: MEALS, seed: SEED },
    ),
  MEALS * 1000,
);
