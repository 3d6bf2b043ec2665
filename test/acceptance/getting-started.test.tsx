import { screen } from '@testing-library/react-native';
import { newPhone, pairedPhone } from '../phone';
import { happen, measureButton, openApp, press, type } from '../render';

test('onboarding blocks a four-year-old and creates no profile', async () => {
  const phone = await newPhone();
  await openApp(phone);
  await press('Continue');
  await press('Continue');
  await press('Continue');

  await type('Name', 'Mia');
  await type('Birth year (optional)', '2023');
  await press('Save profile');

  expect(screen.getByText(/Chewell is for ages 6 and up/)).toBeVisible();
  expect(phone.rows('profiles')).toEqual([]);
});

test('without Bluetooth permission, pairing explains, offers settings and does not scan', async () => {
  const phone = await newPhone();
  await phone.addProfile('Mia');
  await phone.setSensor({ radio: 'denied' });
  const scan = jest.spyOn(phone.sensor.link, 'scan');
  await openApp(phone);

  await press('Pair a sensor');
  await press('Open settings');

  expect(screen.getByText('Chewell needs Bluetooth permission')).toBeVisible();
  expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(scan).not.toHaveBeenCalled();
});

test('Measure is disabled until a sensor with charge connects', async () => {
  const phone = await pairedPhone();
  await phone.drop();
  await openApp(phone);
  expect(measureButton()).toBeDisabled();

  await happen(() => phone.setSensor({ inRange: true, batteryPct: 50 }));

  expect(measureButton()).toBeEnabled();
  expect(screen.getByLabelText('Sensor battery 50%')).toBeVisible();
});
