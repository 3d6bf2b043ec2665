import { screen } from '@testing-library/react-native';
import { LIGHT } from '@/theme/palette';
import { pairedPhone } from '../phone';
import {
  button,
  happen,
  openApp,
  openTab,
  press,
  pressMeasure,
} from '../render';

let phone;

beforeEach(async () => {
  phone = await pairedPhone();
  await openApp(phone);
  await pressMeasure();
});

test('30 chew packets count 30, and a duplicate seq adds none', async () => {
  await happen(() => phone.sensor.sendChews(30, 40));
  expect(screen.getByLabelText('30 chews, no warnings')).toBeVisible();

  await happen(phone.sensor.repeatLastChew);
  expect(screen.getByLabelText('30 chews, no warnings')).toBeVisible();
});

test('two strong chews two seconds apart give one warning', async () => {
  await happen(() => phone.sensor.sendChew(75));
  await happen(() => phone.chewEvery(2000, 1, 80));

  expect(screen.getByText('That chew was too strong')).toBeVisible();
  expect(screen.getByText('1 warning')).toBeVisible();
  expect(phone.services.vibrate).toHaveBeenCalledTimes(1);
  expect(phone.rows('warning_events')).toMatchObject([{ t: 0, strength: 75 }]);
});

test('60 chews in two minutes at a mean of 40 are summed up as such', async () => {
  await happen(() => phone.chewEvery(2000, 30, 30));
  await happen(() => phone.chewEvery(2000, 30, 50));
  await press('End meal');

  expect(screen.getByLabelText('Duration: 2:00')).toBeVisible();
  expect(screen.getByLabelText('Chews a minute: 30')).toBeVisible();
  expect(screen.getByLabelText('Average strength: 40')).toBeVisible();
});

test('a 20-second drop pauses the meal, which resumes and completes', async () => {
  await happen(() => phone.chewEvery(1000, 10));
  await happen(phone.drop);
  await happen(() => phone.clock.advance(20_000));
  expect(screen.getByText('Reconnecting, 40 s left')).toBeVisible();
  expect(phone.storedMeal().status).toBe('paused');

  await happen(phone.bringBack);
  await happen(() => phone.chewEvery(1000, 10));
  await press('End meal');

  expect(screen.getByLabelText('Duration: 0:20')).toBeVisible();
  expect(phone.storedMeal()).toMatchObject({
    status: 'completed',
    totalChews: 20,
  });
});

test('a drop of over a minute interrupts the meal, and History shows it', async () => {
  await happen(() => phone.chewEvery(1000, 10));
  await happen(phone.drop);
  await happen(() => phone.clock.advance(61_000));
  expect(screen.getByText('Your meal was interrupted')).toBeVisible();

  await openTab('History');

  expect(button(/10 chews, Interrupted/)).toBeVisible();
});

test('battery 5 during a meal warns and turns the header amber', async () => {
  await happen(() => phone.setSensor({ batteryPct: 5 }));

  expect(screen.getByText('Sensor battery is low')).toBeVisible();
  expect(screen.getByLabelText('Sensor battery 5%, charge soon')).toHaveStyle({
    backgroundColor: LIGHT.firm.tint,
  });
});
