import { createPhoneClock } from './phone-clock';

const HOUR = 3_600_000;

let clock, time, setInFront;

beforeEach(() => {
  time = { awake: 0, wall: Date.parse('2027-01-07T12:00Z') };
  const presence = {
    isInFront: () => true,
    onChange: (listener) => (setInFront = listener),
  };
  clock = createPhoneClock(presence, {
    awakeMs: () => time.awake,
    wallMs: () => time.wall,
  });
});

function stayAwake(ms) {
  time.awake += ms;
  time.wall += ms;
}

test.each([-HOUR, HOUR])(
  'in front, setting the clock by %i ms changes nothing',
  (jump) => {
    stayAwake(30_000);
    time.wall += jump;
    stayAwake(30_000);

    expect(clock.now()).toBe(60_000);
  },
);

test('time that the phone slept counts', () => {
  setInFront(false);
  time.wall += 600_000;
  setInFront(true);

  expect(clock.now()).toBe(600_000);
});

test('a clock set back in the background takes no time away', () => {
  setInFront(false);
  stayAwake(20_000);
  time.wall -= HOUR;

  expect(clock.now()).toBe(20_000);
});

test('a clock set forward in front is not counted on leaving', () => {
  time.wall += HOUR;
  setInFront(false);
  stayAwake(1000);

  expect(clock.now()).toBe(1000);
});
