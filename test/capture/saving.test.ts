import { measuringPhone, pairedPhone, settle } from '../phone';

describe('after a kill', () => {
  test('the meal is interrupted, with totals rebuilt from its events', async () => {
    const phone = await measuringPhone();
    await phone.chewEvery(1000, 6, 30);
    await phone.chewEvery(1000, 2, 70);
    await phone.killAndRelaunch();

    expect(phone.storedMeal()).toMatchObject({
      status: 'interrupted',
      activeSeconds: 8,
      totalChews: 8,
      avgStrength: 40,
      peakStrength: 70,
      warningCount: 1,
    });
  });

  test('less than 5 seconds of quiet time is lost', async () => {
    const phone = await measuringPhone();
    await phone.clock.advance(44_900);
    await phone.killAndRelaunch();

    expect(phone.storedMeal()).toMatchObject({
      activeSeconds: 40,
      totalChews: 0,
    });
  });

  test('a paused meal ends where its pause began', async () => {
    const phone = await measuringPhone();
    await phone.clock.advance(13_000);
    phone.app.live.pause();
    await phone.clock.advance(60_000);
    await phone.killAndRelaunch();

    const { status, activeSeconds, startedAt, endedAt } = phone.storedMeal();
    expect([status, activeSeconds, endedAt - startedAt]).toEqual([
      'interrupted',
      13,
      13_000,
    ]);
  });

  test('earlier pauses stay out of the duration', async () => {
    const phone = await measuringPhone();
    await phone.chewEvery(1000, 3);
    await phone.drop();
    await phone.clock.advance(30_000);
    await phone.bringBack();
    await phone.chewEvery(1000, 3);
    await phone.killAndRelaunch();

    expect(phone.storedMeal()).toMatchObject({
      activeSeconds: 6,
      pauses: '[{"from":3000,"to":33000}]',
    });
  });

  test('the next launch but one says nothing more', async () => {
    const phone = await measuringPhone();
    await phone.killAndRelaunch();
    await phone.killAndRelaunch();

    expect(phone.app.log.getState().justEnded).toBeNull();
  });

  test('the app opens on a full disk, and closes the meal when there is room', async () => {
    const phone = await measuringPhone();
    await phone.chewEvery(1000, 3);
    phone.disk.setWriteMode('failing');
    await phone.killAndRelaunch();
    phone.disk.setWriteMode('working');
    await phone.clock.advance(2000);

    expect(phone.storedMeal()).toMatchObject({
      status: 'interrupted',
      totalChews: 3,
    });
  });
});

describe('when writes fail', () => {
  test('the meal goes on in memory', async () => {
    const phone = await measuringPhone();
    phone.disk.setWriteMode('failing');
    await phone.chewEvery(1000, 5);

    expect(phone.liveCount()).toBe(5);
    expect(phone.app.saveQueue.getState().failing).toBe(true);
  });

  test.each(['failing', 'unconfirmed'])(
    '%s writes are retried in order, and none is stored twice',
    async (mode) => {
      const phone = await measuringPhone();
      phone.disk.setWriteMode(mode);
      for (const strength of [31, 75, 33])
        await phone.chewEvery(1000, 1, strength);
      phone.disk.setWriteMode('working');
      await phone.clock.advance(2000);

      expect(phone.rows('chew_events').map((chew) => chew.strength)).toEqual([
        31, 75, 33,
      ]);
      expect(phone.rows('warning_events')).toHaveLength(1);
    },
  );

  test('the app is kept running until an ended meal is stored', async () => {
    const phone = await measuringPhone();
    phone.disk.setWriteMode('failing');
    await phone.endMeal();
    expect(phone.services.keepAppRunning.count).toBe(1);

    phone.disk.setWriteMode('working');
    await phone.clock.advance(2000);
    expect(phone.services.keepAppRunning.count).toBe(0);
  });

  test('whole meals wait, and are stored once there is room', async () => {
    const phone = await pairedPhone();
    phone.disk.setWriteMode('failing');
    for (const chews of [4, 7]) {
      await phone.startMeal();
      await phone.chewEvery(1000, chews);
      await phone.endMeal();
    }
    phone.disk.setWriteMode('working');
    await phone.clock.advance(2000);

    expect(phone.rows('meals')).toMatchObject([
      { status: 'completed', totalChews: 4 },
      { status: 'completed', totalChews: 7 },
    ]);
  });

  test('a deleted profile’s waiting meal does not block the next one', async () => {
    const phone = await measuringPhone();
    const other = await phone.addProfile('Ben');
    phone.disk.setWriteMode('failing');
    await phone.chewEvery(1000, 3);
    await phone.endMeal();
    phone.disk.setWriteMode('working');

    await phone.app.household.remove(phone.profile.id);
    await phone.app.live.start(other);
    await settle();

    expect(phone.rows('meals')).toMatchObject([{ profileId: other.id }]);
  });
});
