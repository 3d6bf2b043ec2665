import { doubtsPlate } from '@/lib/live-meal';
import {
  cannotUnderstandSensor,
  gaugeStrength,
  livePace,
} from '@/lib/live-readings';
import { packetBytes } from '../../dev/simulator/packet-bytes';
import { measuringPhone, settle } from '../phone';

let phone;

beforeEach(async () => {
  phone = await measuringPhone();
});

describe('counting', () => {
  test('a chew is counted before the database has it', () => {
    phone.sensor.sendChew(40);

    expect(phone.liveCount()).toBe(1);
    expect(phone.rows('chew_events')).toEqual([]);
  });

  test('a chew is stored as it was sent, while the meal runs', async () => {
    await phone.chewEvery(800, 1, 43.21);

    expect(phone.rows('chew_events')).toMatchObject([
      { id: 1, t: 800, strength: 43.21 },
    ]);
  });

  test('300 packets in one millisecond are 300 chews', async () => {
    phone.sensor.sendChews(300, 40);
    await settle();

    expect(phone.rows('chew_events')).toHaveLength(300);
  });

  test('a burst costs two commits: its first chew, and the rest', async () => {
    const run = jest.spyOn(phone.app.db, 'run');
    const transaction = jest.spyOn(phone.app.db, 'transaction');
    phone.sensor.sendChews(300, 40);
    await settle();

    expect(run).toHaveBeenCalledTimes(1);
    expect(transaction).toHaveBeenCalledTimes(1);
  });

  test('an unreadable packet does not use up its seq', async () => {
    phone.sendPacket(7, 101);
    phone.sendPacket(7, 40);

    expect(await phone.endMeal()).toMatchObject({
      totalChews: 1,
      peakStrength: 40,
    });
  });

  test.each(['battery', 'status'])(
    'a %s packet is no chew, and uses up no seq',
    (type) => {
      phone.sensor.sendBytes(packetBytes(type, 7, 50));
      phone.sendPacket(7, 40);

      expect(phone.liveMeal().tally).toMatchObject({
        totalChews: 1,
        rawSum: 4000,
      });
    },
  );

  test('a new meal does not remember the last one’s seqs', async () => {
    phone.sendPacket(1, 40);
    await phone.endMeal();
    await phone.startMeal();
    phone.sendPacket(1, 40);

    expect(phone.liveCount()).toBe(1);
  });
});

describe('live readings', () => {
  test.each([
    [2999, 44],
    [3000, null],
  ])('%i ms after a chew the gauge reads %s', (ms, reading) => {
    phone.sensor.sendChew(44);

    expect(gaugeStrength({ ...phone.liveMeal(), t: ms })).toBe(reading);
  });

  test('there is no pace in the first 15 seconds', async () => {
    await phone.chewEvery(1000, 14);

    expect(livePace(phone.liveMeal())).toBeNull();
  });

  test('a young meal’s pace is scaled up to a minute', async () => {
    await phone.chewEvery(1500, 10);

    expect(livePace(phone.liveMeal())).toBe(40);
  });

  test('the pace forgets chews from over a minute ago', async () => {
    await phone.chewEvery(500, 120);
    await phone.chewEvery(2000, 30);

    expect(livePace(phone.liveMeal())).toBe(30);
  });

  test('a pause does not lower the pace', async () => {
    await phone.chewEvery(1000, 60);
    phone.app.live.pause();
    await phone.clock.advance(45_000);
    phone.app.live.resume();

    expect(livePace(phone.liveMeal())).toBe(60);
  });

  test('the live meal holds only the last 60 seconds of chews', async () => {
    await phone.chewEvery(1000, 300);

    expect(phone.liveMeal().recentChews).toHaveLength(60);
  });
});

describe('doubting the signal', () => {
  test.each([
    [44, false],
    [45, true],
  ])(
    'after %i s without a chew the plate is doubted: %s',
    async (seconds, doubted) => {
      await phone.chewEvery(1000, 3);
      await phone.clock.advance(seconds * 1000);

      expect(doubtsPlate(phone.liveMeal())).toBe(doubted);
    },
  );

  test('a long pause does not cast doubt on the plate', async () => {
    phone.app.live.pause();
    await phone.clock.advance(120_000);
    phone.app.live.resume();

    expect(doubtsPlate(phone.liveMeal())).toBe(false);
  });

  test.each([
    [9, 0, false],
    [10, 0, true],
    [9, 100, false],
    [10, 100, true],
  ])(
    'after %i chews at %i the plate is doubted: %s',
    (count, strength, doubted) => {
      phone.sensor.sendChews(count, strength);

      expect(doubtsPlate(phone.liveMeal())).toBe(doubted);
    },
  );

  test('the next ordinary chew clears the doubt', () => {
    phone.sensor.sendChews(10, 0);
    phone.sensor.sendChew(40);

    expect(doubtsPlate(phone.liveMeal())).toBe(false);
  });

  test('a chew at 0 does not clear the doubt after a silence', async () => {
    await phone.chewEvery(45_000, 1, 0);

    expect(doubtsPlate(phone.liveMeal())).toBe(true);
  });

  test('doubted chews are stored all the same', async () => {
    phone.sensor.sendChews(15, 0);

    expect((await phone.endMeal()).totalChews).toBe(15);
  });

  const sendNoise = (count) =>
    Array(count).fill(Buffer.from('ff', 'hex')).forEach(phone.sensor.sendBytes);

  test('ten unreadable packets in a row mean that the sensor is not understood', () => {
    sendNoise(10);

    expect(cannotUnderstandSensor(phone.liveMeal())).toBe(true);
  });

  test('a readable packet starts that count again', () => {
    sendNoise(9);
    phone.sensor.sendChew(40);
    sendNoise(9);

    expect(cannotUnderstandSensor(phone.liveMeal())).toBe(false);
  });
});
