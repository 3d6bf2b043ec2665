import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { measuringPhone, pairedPhone } from '../phone';
import {
  button,
  happen,
  measureButton,
  openApp,
  openTab,
  press,
  pressMeasure,
  type,
} from '../render';

let phone;
const wait = (ms) => happen(() => phone.clock.advance(ms));
const chew = (strength) => happen(() => phone.sensor.sendChew(strength));

describe('between meals', () => {
  beforeEach(async () => {
    phone = await pairedPhone();
    await phone.addProfile('Ben');
    await openApp(phone);
  });

  test.each([
    [{ batteryPct: 5 }, 'Charge the sensor first'],
    [{ radio: 'off' }, 'Turn on Bluetooth'],
    [{ radio: 'denied' }, 'Open settings'],
    [{ inRange: false }, 'Looking for your sensor'],
  ])('with %j, Measure is disabled and says "%s"', async (settings, words) => {
    await happen(() => phone.setSensor(settings));

    expect(measureButton()).toBeDisabled();
    expect(screen.getByText(words)).toBeVisible();
  });

  test.each([
    [16, 'Sensor battery 16%'],
    [15, 'Sensor battery 15%, charge soon'],
  ])('battery %i reads "%s"', async (batteryPct, label) => {
    await happen(() => phone.setSensor({ batteryPct }));

    expect(screen.getByLabelText(label)).toBeVisible();
  });

  test('a refused start is explained', async () => {
    await phone.setSensor({ refusesWrites: true });
    await pressMeasure();

    expect(screen.getByText('The sensor did not start')).toBeVisible();
  });

  test('the profile chosen in the sheet gets the next meal', async () => {
    await press(/Switch profile/);
    await press('Ben', 'radio');
    await pressMeasure();

    expect(phone.storedMeal().profileId).toBe(phone.rows('profiles')[1].id);
  });

  test('the sheet closes with Android’s back button, and opens every time', async () => {
    for (let round = 0; round < 3; round += 1) {
      await press(/Switch profile/);
      expect(screen.getByText('Who is eating?')).toBeVisible();
      await happen(phone.services.onBackButton.press);
      expect(screen.queryByText('Who is eating?')).toBeNull();
    }
  });

  test('a profile added from the sheet becomes the active one', async () => {
    await press(/Switch profile/);
    await press('Add a profile');
    await type('Name', 'Ada');
    await press('Save');

    expect(button('Ada. Switch profile')).toBeVisible();
  });

  test('a screen reader cannot reach the screen under a sheet', async () => {
    await press(/Switch profile/);

    expect(screen.queryByRole('button', { name: 'Measure' })).toBeNull();
  });

  test('one wearer’s plate tick does not pass to the next', async () => {
    await press('New plate attached', 'checkbox');
    await press(/Switch profile/);
    await press('Ben', 'radio');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('the plate checkbox goes into the meal', async () => {
    await press('New plate attached', 'checkbox');
    await pressMeasure();

    expect(phone.storedMeal().plateConfirmed).toBe(1);
  });

  test('notifications are offered with a reason, and a no ends the offer', async () => {
    Object.assign(phone.services.notifier, {
      access: 'askable',
      answer: 'askable',
    });
    await happen(() => phone.setInFront(true));
    await press('Allow notifications, Get warnings while the phone is locked');

    expect(screen.queryByText('Allow notifications')).toBeNull();
  });
});

test('after a kill, Measure links to the interrupted meal once', async () => {
  phone = await measuringPhone();
  await phone.chewEvery(1000, 12);
  await phone.killAndRelaunch();
  await openApp(phone);

  await press('View meal');
  expect(screen.getByLabelText('Chews: 12')).toBeVisible();
  await press('Back');
  expect(screen.queryByText('Your meal was interrupted')).toBeNull();
});

describe('during a meal', () => {
  beforeEach(async () => {
    phone = await measuringPhone();
    await openApp(phone);
  });

  test.each([
    [44, /44Gentle/],
    [69.99, /69Firm/],
    [70, /70Too strong/],
  ])('a chew of %d shows on the gauge as %s', async (strength, shown) => {
    await chew(strength);

    expect(button(/Strength gauge/)).toHaveTextContent(shown);
  });

  test('after a drop the gauge rests and the header says "Reconnecting"', async () => {
    await chew(44);
    await happen(phone.drop);

    expect(button(/Strength gauge/)).toHaveTextContent(/–Resting/);
    expect(screen.getByLabelText('Sensor: Reconnecting')).toBeVisible();
  });

  test('a fast pace says "Slow down", without vibrating', async () => {
    await happen(() => phone.chewEvery(750, 24));

    expect(
      screen.getByLabelText(/Chews a minute: 80, Slow down/),
    ).toBeVisible();
    expect(phone.services.vibrate).not.toHaveBeenCalled();
  });

  test('Pause stops the meal time until Resume', async () => {
    await wait(5000);
    await press('Pause');
    await wait(60_000);
    await press('Resume');
    await wait(2000);

    expect(screen.getByLabelText(/Meal time: 0:07/)).toBeVisible();
  });

  test('a strong chew and a low battery do not hide each other', async () => {
    await happen(() => phone.setSensor({ batteryPct: 5 }));
    await chew(80);

    expect(screen.getByText('Sensor battery is low')).toBeVisible();
    expect(screen.getByText('That chew was too strong')).toBeVisible();
  });

  test('a screen reader hears a warning, and no other chew', async () => {
    const announce = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear();
    for (const strength of [40, 80, 60, 85]) await chew(strength);

    expect(announce.mock.calls).toEqual([
      ['That chew was too strong. Relax your jaw and chew more softly.'],
    ]);
  });

  test('the plate hint shows after a silence, until the next chew', async () => {
    await wait(45_000);
    expect(screen.getByText('Check that the plate is stuck on.')).toBeVisible();

    await chew(40);
    expect(screen.queryByText('Check that the plate is stuck on.')).toBeNull();
  });

  test('"Not saved yet" shows for as long as writes fail', async () => {
    phone.disk.setWriteMode('failing');
    await chew(40);
    expect(screen.getByText('Not saved yet')).toBeVisible();

    phone.disk.setWriteMode('working');
    await wait(2000);
    expect(screen.queryByText('Not saved yet')).toBeNull();
  });

  test('a meal that ends on a full disk opens its summary once it is stored', async () => {
    phone.disk.setWriteMode('failing');
    await happen(() => phone.chewEvery(1000, 8));
    await press('End meal');
    expect(screen.getByText('Not saved yet')).toBeVisible();

    phone.disk.setWriteMode('working');
    await press('Retry');
    expect(screen.getByLabelText('Chews: 8')).toBeVisible();
  });

  test('another tab shows that a meal is running', async () => {
    await openTab('History');
    await happen(() => phone.chewEvery(1000, 3));

    expect(button(/Meal running/)).toHaveTextContent(/0:03 · 3 chews/);
  });

  test('another tab shows the warning', async () => {
    await openTab('Settings');
    await chew(80);

    expect(screen.getByText('That chew was too strong')).toBeVisible();
  });

  test('the profile sheet says why it cannot switch', async () => {
    await press(/Switch profile/);

    expect(screen.getByText('End it to switch profiles.')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Mia' })).toBeDisabled();
  });

  test('one tap on the gauge explains strength', async () => {
    await press(/Strength gauge/);

    expect(
      screen.getByText(/not bite force, and it is not a diagnosis/),
    ).toBeVisible();
  });

  test('another tab says when the meal was interrupted', async () => {
    await openTab('Stats');
    await happen(phone.drop);
    await wait(60_000);

    expect(button(/^Meal interrupted/)).toBeVisible();
  });

  test('the idle offer on another screen leads to the summary', async () => {
    await happen(() => phone.chewEvery(1000, 40));
    await openTab('Settings');
    await press(/^About/);
    await wait(600_000);
    await press('End at last chew');

    expect(screen.getByLabelText('Duration: 0:40')).toBeVisible();
  });

  test('the idle offer with no chew at all leads to the discard offer', async () => {
    await wait(600_000);
    await press('End at last chew');

    expect(screen.getByText('That was a very short meal')).toBeOnTheScreen();
    expect(phone.storedMeal().activeSeconds).toBe(0);
  });

  test('the cap opens the summary and says why', async () => {
    phone.clock.sleep(3 * 3_600_000);
    await wait(1000);

    expect(screen.getByText('The meal ended by itself')).toBeVisible();
  });
});
