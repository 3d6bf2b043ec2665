import { measuringPhone, pairedPhone, settle } from '../phone';

const connection = (phone) => phone.app.sensor.getState().connection;

describe('during a meal', () => {
  let phone;

  beforeEach(async () => {
    phone = await measuringPhone();
    await phone.chewEvery(1000, 10);
  });

  test('a drop is followed at once by a connect that waits the whole 60 s', async () => {
    const connect = jest.spyOn(phone.sensor.link, 'connect');
    await phone.drop();

    expect(connect.mock.calls).toEqual([['sim-4f2a', 60_000]]);
  });

  test('a failed attempt is followed within a second, with the time that remains', async () => {
    const connect = jest
      .spyOn(phone.sensor.link, 'connect')
      .mockRejectedValueOnce(new Error('GATT 133'));
    await phone.drop();
    await phone.clock.advance(1000);

    expect(connect.mock.calls.map(([, timeout]) => timeout)).toEqual([
      60_000, 59_500,
    ]);
  });

  test('five failed attempts and then a good one resume the meal, behind a locked screen too', async () => {
    const connect = jest.spyOn(phone.sensor.link, 'connect');
    for (let attempt = 0; attempt < 5; attempt += 1)
      connect.mockRejectedValueOnce(new Error('GATT 133'));
    phone.setInFront(false);
    phone.sensor.restart();
    await phone.clock.advance(5000);

    expect(connect).toHaveBeenCalledTimes(6);
    expect(phone.storedMeal().status).toBe('measuring');
  });

  test('a locked phone retries a failed attempt without a timer', async () => {
    jest
      .spyOn(phone.sensor.link, 'connect')
      .mockRejectedValueOnce(new Error('failed'));
    phone.setInFront(false);
    await phone.drop();
    phone.clock.sleep(5000);
    await phone.bringBack();

    expect(phone.storedMeal().status).toBe('measuring');
  });

  test('chews count after every reconnect', async () => {
    for (let round = 0; round < 10; round += 1) {
      await phone.drop();
      await phone.bringBack();
      phone.sensor.sendChew(40);
    }

    expect(phone.liveCount()).toBe(20);
  });

  test('a reconnect whose start command is refused does not resume the meal', async () => {
    await phone.drop();
    await phone.setSensor({ inRange: true, refusesWrites: true });
    await phone.clock.advance(61_000);

    expect(phone.storedMeal()).toMatchObject({
      status: 'interrupted',
      activeSeconds: 10,
    });
  });

  test('a chew that beats the answer to a reconnect’s start command is counted', async () => {
    await phone.drop();
    jest
      .spyOn(phone.sensor.link, 'write')
      .mockImplementationOnce(async () => phone.sendPacket(10, 40));
    await phone.bringBack();

    expect(phone.liveCount()).toBe(11);
  });

  test('such a chew is not counted if the wearer had paused when it came', async () => {
    phone.app.live.pause();
    await phone.drop();
    jest.spyOn(phone.sensor.link, 'write').mockImplementationOnce(async () => {
      phone.sendPacket(10, 40);
      phone.app.live.resume();
    });
    await phone.bringBack();

    expect(phone.liveCount()).toBe(10);
  });

  test('a repeat on a reconnect that then failed does not hide a restarted sensor’s chew', async () => {
    await phone.drop();
    jest.spyOn(phone.sensor.link, 'write').mockImplementationOnce(async () => {
      phone.sendPacket(9, 40);
      phone.sensor.restart();
    });
    await phone.bringBack();
    await phone.chewEvery(1000, 20, 41);

    expect(phone.liveCount()).toBe(30);
  });

  test('a chew sent again after a reconnect counts once', async () => {
    await phone.drop();
    await phone.bringBack();
    phone.sensor.repeatLastChew();

    expect(phone.liveCount()).toBe(10);
  });

  test('a restarted sensor’s chews all count', async () => {
    phone.sensor.restart();
    await phone.chewEvery(1000, 15, 41);

    expect(phone.liveCount()).toBe(25);
  });

  test('a reconnect does not undo the wearer’s pause', async () => {
    phone.app.live.pause();
    await phone.drop();
    await phone.bringBack();
    await phone.chewEvery(1000, 5);

    expect(await phone.endMeal()).toMatchObject({
      totalChews: 10,
      activeSeconds: 10,
    });
  });

  test('Resume does not undo the pause of a lost link', async () => {
    phone.app.live.pause();
    await phone.drop();
    phone.app.live.resume();
    await phone.clock.advance(20_000);

    expect((await phone.endMeal()).activeSeconds).toBe(10);
  });

  test('each drop gets a fresh 60 seconds', async () => {
    for (let round = 0; round < 2; round += 1) {
      await phone.drop();
      await phone.clock.advance(59_999);
      await phone.bringBack();
    }

    expect(phone.storedMeal().status).toBe('measuring');
  });

  test('an interrupted meal ends at the moment of the drop', async () => {
    await phone.drop();
    await phone.clock.advance(60_000);

    const { status, startedAt, endedAt } = phone.storedMeal();
    expect([status, endedAt - startedAt]).toEqual(['interrupted', 10_000]);
  });

  test('a sensor that returns too late to a sleeping phone does not revive the meal', async () => {
    await phone.drop();
    phone.clock.sleep(300_000);
    await phone.bringBack();

    expect(phone.storedMeal()).toMatchObject({
      status: 'interrupted',
      totalChews: 10,
    });
  });

  test('an interruption in the background notifies', async () => {
    phone.setInFront(false);
    await phone.drop();
    await phone.clock.advance(60_000);

    expect(phone.services.notifier.sent).toMatchObject([
      { title: 'Your meal was interrupted' },
    ]);
  });

  test('after an interruption the sensor is told to stop when it returns', async () => {
    await phone.drop();
    await phone.clock.advance(70_000);
    const write = jest.spyOn(phone.sensor.link, 'write');
    await phone.bringBack();

    expect(write.mock.calls).toEqual([['stop'], ['battery']]);
  });

  test('Bluetooth switched off and on is a drop like any other', async () => {
    await phone.setSensor({ radio: 'off' });
    await phone.clock.advance(30_000);
    await phone.setSensor({ radio: 'ready' });
    await phone.chewEvery(1000, 5);

    expect(await phone.endMeal()).toMatchObject({
      status: 'completed',
      totalChews: 15,
      activeSeconds: 15,
    });
  });
});

describe('between meals, the saved sensor', () => {
  test('reconnects at launch', async () => {
    const phone = await pairedPhone();
    await phone.killAndRelaunch();

    expect(connection(phone)).toBe('connected');
  });

  test('reconnects however late it is switched on, while the app is in front', async () => {
    const phone = await pairedPhone();
    await phone.drop();
    await phone.clock.advance(600_000);
    await phone.bringBack();
    await phone.clock.advance(1000);

    expect(connection(phone)).toBe('connected');
  });

  test('is not looked for in the background, and reconnects on return', async () => {
    const phone = await pairedPhone();
    phone.setInFront(false);
    await phone.drop();
    await phone.clock.advance(120_000);
    await phone.bringBack();
    expect(connection(phone)).toBe('disconnected');

    phone.setInFront(true);
    await settle();
    expect(connection(phone)).toBe('connected');
  });

  test('reconnects when Bluetooth comes back on', async () => {
    const phone = await pairedPhone();
    await phone.setSensor({ radio: 'off' });
    await phone.clock.advance(600_000);
    await phone.setSensor({ radio: 'ready' });

    expect(connection(phone)).toBe('connected');
  });

  test('stays away once it is forgotten, even in the middle of an attempt', async () => {
    const phone = await pairedPhone();
    await phone.drop();
    await phone.app.pairing.forget();
    await phone.bringBack();
    await phone.clock.advance(60_000);

    expect(connection(phone)).toBe('disconnected');
    expect(phone.rows('devices')).toEqual([]);
  });
});
