import { pairedPhone, settle } from '../phone';

let phone;
const result = () => phone.app.check.getState().result;

beforeEach(async () => {
  phone = await pairedPhone();
  await phone.app.check.start();
});

test('a check records no meal and fires no warning', async () => {
  await phone.chewEvery(1000, 10, 90);

  expect(result()).toMatchObject({ kind: 'good', usualStrength: 90 });
  expect(phone.rows('meals')).toEqual([]);
  expect(phone.services.vibrate).not.toHaveBeenCalled();
});

test('a repeated packet is not one of the ten', () => {
  phone.sensor.sendChews(9, 40);
  phone.sensor.repeatLastChew();

  expect(phone.app.check.getState().raws).toHaveLength(9);
});

test('a check gives up after 30 seconds', async () => {
  phone.sensor.sendChews(9, 40);

  await phone.clock.advance(29_999);
  expect(result()).toBeNull();
  await phone.clock.advance(1);
  expect(result()).toEqual({ kind: 'tooFewChews' });
});

test('a tenth chew that comes too late does not pass, even if no timer ran', () => {
  phone.sensor.sendChews(9, 40);
  phone.clock.sleep(31_000);
  phone.sensor.sendChew(40);

  expect(result()).toEqual({ kind: 'tooFewChews' });
});

test.each([
  ['finishing', () => phone.sensor.sendChews(10, 40)],
  ['leaving', () => phone.app.check.leave()],
])('%s a check stops the sensor', async (_, act) => {
  const write = jest.spyOn(phone.sensor.link, 'write');
  act();
  await settle();

  expect(write.mock.calls).toEqual([['stop']]);
});

test('losing the link stops the check for good', async () => {
  await phone.drop();
  await phone.bringBack();
  await phone.chewEvery(4000, 10);

  expect(result()).toEqual({ kind: 'linkLost' });
});

test('a check gives way to a meal, and never stops it', async () => {
  await phone.startMeal();
  await phone.chewEvery(1000, 40);

  expect(phone.liveCount()).toBe(40);
});
