import { measuringPhone, pairedPhone } from '../phone';

const showing = (phone) => phone.app.alerts.getState().showing;

describe('a strong chew', () => {
  test.each([
    ['low', 59.99, 0],
    ['low', 60, 1],
    ['medium', 69.99, 0],
    ['medium', 70, 1],
    ['high', 79.99, 0],
    ['high', 80, 1],
  ])(
    'at level %s, %d gives %i warnings',
    async (warningLevel, strength, warnings) => {
      const phone = await pairedPhone();
      await phone.app.live.start({ ...phone.profile, warningLevel });
      phone.sensor.sendChew(strength);

      expect((await phone.endMeal()).warningCount).toBe(warnings);
    },
  );

  test('warns again at 10,000 ms, and a suppressed chew does not extend the wait', async () => {
    const phone = await measuringPhone();
    phone.sensor.sendChew(75);
    await phone.chewEvery(9999, 1, 80);
    await phone.chewEvery(1, 1, 85);

    expect(phone.rows('warning_events')).toMatchObject([
      { t: 0, strength: 75 },
      { t: 10_000, strength: 85 },
    ]);
  });

  test('is judged by the level that the meal started with', async () => {
    const phone = await measuringPhone();
    await phone.app.household.edit(phone.profile.id, {
      warningLevel: 'low',
      minMealMinutes: 5,
    });
    phone.sensor.sendChew(65);

    expect(await phone.endMeal()).toMatchObject({
      warningCount: 0,
      threshold: 70,
      minMealMinutes: 20,
    });
  });

  test('holds its banner for 5 seconds', async () => {
    const phone = await measuringPhone();
    phone.sensor.sendChew(75);

    await phone.clock.advance(4999);
    expect(showing(phone)).toEqual(['strongChew']);
    await phone.clock.advance(1);
    expect(showing(phone)).toEqual([]);
  });

  test('sends no notification while the app is in front', async () => {
    const phone = await measuringPhone();
    phone.sensor.sendChew(75);

    expect(phone.services.notifier.sent).toEqual([]);
  });

  test('notifies in the background, with no name or reading', async () => {
    const phone = await measuringPhone();
    phone.setInFront(false);
    phone.sensor.sendChew(75);

    expect(phone.services.notifier.sent).toEqual([
      {
        title: 'That chew was too strong',
        body: 'Relax your jaw and chew more softly.',
        vibrate: true,
      },
    ]);
  });

  test('shakes nothing once vibration is switched off', async () => {
    const phone = await measuringPhone();
    await phone.app.household.edit(phone.profile.id, { vibrate: false });
    phone.setInFront(false);
    phone.sensor.sendChew(75);

    expect(phone.services.vibrate).not.toHaveBeenCalled();
    expect(phone.services.notifier.sent).toMatchObject([{ vibrate: false }]);
  });

  test('keeps its banner and vibration when the notification is refused', async () => {
    const phone = await measuringPhone();
    jest
      .spyOn(phone.services.notifier, 'notifyWarning')
      .mockRejectedValue(new Error('refused'));
    phone.setInFront(false);
    await phone.chewEvery(1000, 1, 75);

    expect(showing(phone)).toEqual(['strongChew']);
    expect(phone.services.vibrate).toHaveBeenCalledTimes(1);
  });
});

describe('a low battery', () => {
  test('does not warn at 6', async () => {
    const phone = await measuringPhone();
    await phone.setSensor({ batteryPct: 6 });

    expect(showing(phone)).toEqual([]);
  });

  test('holds its banner for 10 seconds', async () => {
    const phone = await measuringPhone();
    await phone.setSensor({ batteryPct: 5 });

    await phone.clock.advance(9999);
    expect(showing(phone)).toEqual(['lowBattery']);
    await phone.clock.advance(1);
    expect(showing(phone)).toEqual([]);
  });

  test('notifies in the background, once a meal', async () => {
    const phone = await measuringPhone();
    phone.setInFront(false);
    await phone.setSensor({ batteryPct: 5 });
    await phone.setSensor({ batteryPct: 4 });

    expect(phone.services.notifier.sent).toMatchObject([
      { title: 'Sensor battery is low' },
    ]);
  });

  test('shows on return if it came while the phone was locked', async () => {
    const phone = await measuringPhone();
    phone.setInFront(false);
    await phone.setSensor({ batteryPct: 5 });
    await phone.clock.advance(60_000);
    phone.setInFront(true);

    expect(showing(phone)).toEqual(['lowBattery']);
  });

  test('lets the meal go on', async () => {
    const phone = await measuringPhone();
    await phone.setSensor({ batteryPct: 1 });
    phone.sensor.sendChew(40);

    expect(phone.liveCount()).toBe(1);
  });
});
