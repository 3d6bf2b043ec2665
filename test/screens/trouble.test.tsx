import { screen } from '@testing-library/react-native';
import { createLaunchStore } from '@/store/launch-store';
import { measuringPhone, pairedPhone } from '../phone';
import {
  button,
  happen,
  measureButton,
  openApp,
  openTab,
  press,
} from '../render';

async function reopenApp(phone) {
  await phone.kill();
  phone.app.launch = createLaunchStore(phone.services);
  await phone.app.launch.open();
  await openApp(phone);
}

test('a database that will not open offers Retry, and is not reset', async () => {
  const phone = await pairedPhone();
  jest
    .spyOn(phone.services, 'openConnection')
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await reopenApp(phone);
  expect(screen.getByText('Your meals could not be opened')).toBeVisible();

  await press('Retry');
  expect(button('Mia. Switch profile')).toBeVisible();
});

test('a database from a newer app asks for an update', async () => {
  const phone = await pairedPhone();
  phone.disk.query('PRAGMA user_version = 99');
  await reopenApp(phone);

  expect(screen.getByText(/Update the app/)).toBeVisible();
});

test('an unknown link says so, and leads back', async () => {
  await openApp(await pairedPhone(), '/nowhere');
  await press('Go back');

  expect(measureButton()).toBeVisible();
});

test('a meal goes on counting while a screen has crashed', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Stats() {
    if (broken) throw new Error('a bug');
    return null;
  }
  const phone = await measuringPhone();
  await openApp(phone, '/', { '(tabs)/stats': Stats });
  await openTab('Stats');
  await happen(() => phone.chewEvery(1000, 4));

  broken = false;
  await press('Try again');
  await openTab('Measure');

  expect(screen.getByLabelText('4 chews, no warnings')).toBeVisible();
  logged.mockRestore();
});
