import { screen } from '@testing-library/react-native';
import { pairedPhone } from '../phone';
import { button, happen, openApp, openTab, press, type } from '../render';

let phone;
const storedProfile = () => phone.rows('profiles')[0];

beforeEach(async () => {
  phone = await pairedPhone();
  await phone.addMeal('2027-01-07T08:00Z');
  await openApp(phone, '/settings');
});

test('a profile can be added', async () => {
  await press(/^Add a profile/);
  await type('Name', 'Ben');
  await press('Save');

  expect(button('Ben')).toBeVisible();
});

test('a profile can be made active', async () => {
  await happen(() => phone.addProfile('Ben'));
  await press('Ben');
  await press(/^Set as active/);
  await press('Back');

  expect(button('Ben, Active')).toBeVisible();
});

test('a profile can be edited', async () => {
  await press('Mia, Active');
  await type('Birth year (optional)', '2017');
  await press('Save');

  expect(button('Mia, Active · born 2017')).toBeVisible();
});

test('an edit can be left unsaved, after a question', async () => {
  await press('Mia, Active');
  await type('Name', 'Someone else');
  await press('Back');
  await press('Leave');

  expect(button('Mia, Active')).toBeVisible();
});

test('with no profile left, Measure asks for one', async () => {
  await press('Mia, Active');
  await press(/^Delete profile/);
  await press('Delete');
  await openTab('Measure');

  expect(button('Add a profile')).toBeVisible();
});

test('a target can be typed', async () => {
  await press(/^Meal time/);
  await type('Minutes, 5 to 60', ' 25');
  await press('Save');

  expect(button('Meal time, At least, 25 min')).toBeVisible();
});

test('a target outside its range is refused', async () => {
  await press(/^Pace/);
  await type('Chews a minute, 20 to 120', '121');
  await press('Save');

  expect(screen.getByText('Type a whole number from 20 to 120.')).toBeVisible();
  expect(storedProfile().maxChewsPerMin).toBe(60);
});

test('stepping a target stops at the end of its range', async () => {
  await press(/^Pace/);
  await type('Chews a minute, 20 to 120', '118');
  await press('5 more');
  await press('Save');

  expect(storedProfile().maxChewsPerMin).toBe(120);
});

test('the warning level can be changed', async () => {
  await press(/^Warning level/);
  await press(/^High/, 'radio');

  expect(storedProfile().warningLevel).toBe('high');
});

test('a switch that could not be saved stays as it was until Retry', async () => {
  phone.disk.setWriteMode('failing');
  await press('Vibration', 'switch');
  expect(screen.getByRole('switch')).toBeChecked();

  phone.disk.setWriteMode('working');
  await press('Retry');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('blocked notifications lead to the system’s settings', async () => {
  phone.services.notifier.access = 'blocked';
  await happen(() => phone.setInFront(true));
  await press(/^Notifications.*Off$/);

  expect(phone.services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('the sensor shows its name, battery and firmware', () => {
  expect(screen.getByText('Chew sensor 4F2A')).toBeVisible();
  expect(screen.getByText('Battery 82% · Firmware 1.4.0')).toBeVisible();
});

test('Forget device keeps the meals', async () => {
  await press(/^Forget device/);
  await press('Forget');

  expect(button(/^Pair a sensor/)).toBeVisible();
  expect(phone.rows('meals')).toHaveLength(1);
});

test('Delete all data returns to onboarding', async () => {
  await press(/^Delete all data/);
  await press('Delete everything');

  expect(screen.getByText('Charge your sensor')).toBeVisible();
  expect(
    ['profiles', 'devices', 'meals', 'chew_events'].flatMap(phone.rows),
  ).toEqual([]);
});

test.each(['Forget device', 'Delete all data'])(
  'during a meal, %s is unavailable and says why',
  async (action) => {
    await happen(phone.startMeal);

    expect(button(`${action}, Not during a meal`)).toBeDisabled();
  },
);

test('during a meal, its profile cannot be deleted', async () => {
  await happen(phone.startMeal);
  await press('Mia, Active');

  expect(button('Delete profile, Not during a meal')).toBeDisabled();
});
