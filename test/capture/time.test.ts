import { offersIdleEnd } from '@/lib/live-meal';
import { measuringPhone, settle } from '../phone';

const MINUTE = 60_000;
const CAP = 180 * MINUTE;

let phone;

beforeEach(async () => {
  phone = await measuringPhone();
});

async function pauseFor(ms) {
  phone.app.live.pause();
  await phone.clock.advance(ms);
  phone.app.live.resume();
}

describe('a pause', () => {
  test('is left out of the duration, and stored with the meal', async () => {
    await phone.clock.advance(10_000);
    await pauseFor(30_000);
    await phone.clock.advance(5000);

    expect(await phone.endMeal()).toMatchObject({
      activeSeconds: 15,
      pauses: '[{"from":10000,"to":40000}]',
    });
  });

  test('is included in a chew’s time', async () => {
    await pauseFor(30_000);
    await phone.chewEvery(1000, 1);

    expect(phone.rows('chew_events')[0].t).toBe(31_000);
  });

  test('counts no chew, not even when it is sent again afterwards', () => {
    phone.app.live.pause();
    phone.sensor.sendChew(90);
    phone.app.live.resume();
    phone.sensor.repeatLastChew();

    expect(phone.liveMeal().tally).toMatchObject({
      totalChews: 0,
      warningCount: 0,
    });
  });
});

test('60 s of meal with the clock set back an hour at 30 s lasts 60 s', async () => {
  await phone.clock.advance(30_000);
  phone.clock.setWallTime(phone.clock.wallTime().utcMs - 60 * MINUTE);
  await phone.clock.advance(30_000);

  const { activeSeconds, startedAt, endedAt } = await phone.endMeal();
  expect([activeSeconds, endedAt - startedAt]).toEqual([60, 60_000]);
});

describe('the idle offer', () => {
  const isOffered = () => offersIdleEnd(phone.liveMeal());

  test('comes after 600 active seconds without a chew', async () => {
    await phone.chewEvery(1000, 5);
    await pauseFor(5 * MINUTE);

    await phone.clock.advance(599_000);
    expect(isOffered()).toBe(false);
    await phone.clock.advance(1000);
    expect(isOffered()).toBe(true);
  });

  test('is there on return when no timer ran', () => {
    phone.setInFront(false);
    phone.clock.sleep(11 * MINUTE);
    phone.setInFront(true);

    expect(isOffered()).toBe(true);
  });

  test('ends the meal at its last chew', async () => {
    await phone.chewEvery(1000, 40);
    await pauseFor(MINUTE);
    await phone.clock.advance(10 * MINUTE);
    phone.app.live.acceptIdleEnd();
    await settle();

    expect(phone.storedMeal()).toMatchObject({
      status: 'completed',
      activeSeconds: 40,
      pauses: '[]',
    });
  });

  test('comes again ten minutes after it was declined', async () => {
    await phone.clock.advance(10 * MINUTE);
    phone.app.live.declineIdleEnd();

    await phone.clock.advance(599_000);
    expect(isOffered()).toBe(false);
    await phone.clock.advance(1000);
    expect(isOffered()).toBe(true);
  });

  test('is withdrawn by a new chew', async () => {
    await phone.chewEvery(11 * MINUTE, 1);

    expect(isOffered()).toBe(false);
  });
});

describe('the 3-hour cap', () => {
  test('counts pauses, and completes the meal exactly then', async () => {
    await pauseFor(10 * MINUTE);
    phone.clock.sleep(200 * MINUTE);
    await phone.clock.advance(1000);

    const { status, activeSeconds, startedAt, endedAt } = phone.storedMeal();
    expect([status, activeSeconds, endedAt - startedAt]).toEqual([
      'completed',
      170 * 60,
      CAP,
    ]);
  });

  test('keeps out the late chew that wakes the app', async () => {
    phone.clock.sleep(CAP - 1);
    phone.sensor.sendChew(40);
    phone.clock.sleep(1);
    phone.sensor.sendChew(40);
    await settle();

    expect(phone.storedMeal()).toMatchObject({
      status: 'completed',
      totalChews: 1,
    });
  });

  test('comes before a late tap on End meal', async () => {
    phone.clock.sleep(CAP + 60 * MINUTE);

    expect((await phone.endMeal()).activeSeconds).toBe(10_800);
  });

  test.each([
    [30, 'completed'],
    [90, 'interrupted'],
  ])(
    'after a drop %i s before it, the earlier deadline makes the meal %s',
    async (seconds, status) => {
      phone.clock.sleep(CAP - seconds * 1000);
      await phone.drop();
      phone.clock.sleep(60 * MINUTE);
      phone.setInFront(true);
      await settle();

      expect(phone.storedMeal().status).toBe(status);
    },
  );
});

describe('the battery', () => {
  test('is asked for every 5 minutes', async () => {
    const write = jest.spyOn(phone.sensor.link, 'write');
    await phone.clock.advance(15 * MINUTE - 1);

    expect(write.mock.calls).toEqual([['battery'], ['battery']]);
  });

  test('is asked for once by the next packet when no timer ran', async () => {
    const write = jest.spyOn(phone.sensor.link, 'write');
    phone.clock.sleep(16 * MINUTE);
    phone.sensor.sendChews(3, 40);
    await settle();

    expect(write.mock.calls).toEqual([['battery']]);
  });
});
