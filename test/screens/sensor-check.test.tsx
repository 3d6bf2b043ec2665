import { screen } from '@testing-library/react-native';
import { pairedPhone } from '../phone';
import { happen, openApp, press } from '../render';

let phone;
const sendChews = (count, strength) =>
  happen(() => phone.sensor.sendChews(count, strength));
const storedLevel = () => phone.rows('profiles')[0].warningLevel;

beforeEach(async () => {
  phone = await pairedPhone();
  await openApp(phone);
  await press(/^Check the sensor/);
  await press('Start the check');
});

test('chews show as they arrive', async () => {
  await sendChews(3, 41);

  expect(screen.getByText('3 of 10')).toBeVisible();
  expect(screen.getByLabelText('Strengths: 41, 41, 41')).toBeVisible();
});

test('the offered level is set with one tap', async () => {
  await sendChews(10, 40);
  expect(screen.getByLabelText('Your usual strength: 40')).toBeVisible();

  await press('Use Low');
  expect(storedLevel()).toBe('low');
});

test('the level never changes unasked', async () => {
  await sendChews(10, 40);
  await press('Keep Medium');

  expect(storedLevel()).toBe('medium');
});

test('a strong chewer is told that warnings will be frequent', async () => {
  await sendChews(10, 65);

  expect(screen.getByText(/warnings will be frequent/)).toBeVisible();
});

test('a weak signal gives placement help and a fresh try', async () => {
  await sendChews(10, 5);
  expect(screen.getByText('Find the muscle')).toBeVisible();

  await press('Try again');
  expect(screen.getByText('0 of 10')).toBeVisible();
});

test('going back stops the sensor', async () => {
  const write = jest.spyOn(phone.sensor.link, 'write');
  await press('Back');

  expect(write.mock.calls).toEqual([['stop']]);
});

test('a refused start says what to do next', async () => {
  await sendChews(10, 5);
  await phone.setSensor({ refusesWrites: true });
  await press('Try again');

  expect(
    screen.getByText('Switch it off and on, then try again.'),
  ).toBeVisible();
});
