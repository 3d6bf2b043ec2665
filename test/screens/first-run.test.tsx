import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { newPhone } from '../phone';
import { button, happen, measureButton, openApp, press, type } from '../render';

let phone;

beforeEach(async () => {
  phone = await newPhone();
});

test.each(['/settings', '/nowhere'])(
  'a link to %s on a fresh install opens onboarding',
  async (path) => {
    await openApp(phone, path);

    expect(screen.getByText('Charge your sensor')).toBeVisible();
  },
);

describe('onboarding', () => {
  beforeEach(async () => {
    await openApp(phone);
    for (let lesson = 0; lesson < 3; lesson += 1) await press('Continue');
  });

  test('stores the profile as it was meant', async () => {
    await type('Name', '  Mia ');
    await type('Birth year (optional)', ' ２０１７');
    await press(/^Low: warns from 60, The most warnings/, 'radio');
    await press('Save profile');

    expect(phone.rows('profiles')).toMatchObject([
      { name: 'Mia', birthYear: 2017, warningLevel: 'low' },
    ]);
  });

  test('leads to pairing', async () => {
    await type('Name', 'Mia');
    await press('Save profile');

    expect(screen.getByText('Find your sensor')).toBeVisible();
  });

  test('names each bad field and keeps the typing', async () => {
    await type('Birth year (optional)', '19');
    await press('Save profile');

    expect(screen.getByText('Type a name.')).toBeVisible();
    expect(screen.getByText(/A year has four digits/)).toBeVisible();
    expect(screen.getByDisplayValue('19')).toBeVisible();
  });

  test('steps back with Android’s back button, and keeps the typing', async () => {
    await type('Name', 'Mia');
    await happen(phone.services.onBackButton.press);
    expect(screen.getByText('Keep Bluetooth on')).toBeVisible();

    await press('Continue');
    expect(screen.getByDisplayValue('Mia')).toBeVisible();
  });

  test('makes one profile from a double tap', async () => {
    await type('Name', 'Mia');
    await happen(() => {
      fireEvent.press(button('Save profile'));
      fireEvent.press(button('Save profile'));
    });

    expect(phone.rows('profiles')).toHaveLength(1);
  });

  test('cannot be reached again once it is finished', async () => {
    await type('Name', 'Mia');
    await press('Save profile');
    await press('Back');
    await happen(() => router.navigate('/onboarding'));

    expect(screen.getByText('No sensor yet')).toBeVisible();
    expect(router.canGoBack()).toBe(false);
  });
});

describe('pairing', () => {
  async function openPairing(sensorSettings = {}) {
    await phone.addProfile('Mia');
    await phone.setSensor(sensorSettings);
    await openApp(phone, '/settings');
    await press(/^Pair a sensor/);
    await happen(() => phone.clock.advance(1000));
  }

  test('saves the tapped sensor and returns to Measure', async () => {
    await openPairing();
    await press('Chew sensor 91C7, Weak signal');

    expect(phone.rows('devices')).toMatchObject([
      {
        name: 'Chew sensor 91C7',
        firmware: '1.4.0',
        batteryPct: 82,
        state: 'connected',
      },
    ]);
    expect(measureButton()).toBeEnabled();
  });

  test('offers tips and a retry after 15 seconds of nothing, and not before', async () => {
    await openPairing({ inRange: false });
    await happen(() => phone.clock.advance(13_999));
    expect(screen.queryByText('Try again')).toBeNull();

    await happen(() => phone.clock.advance(1));
    expect(screen.getByText('Attach it at your temple')).toBeVisible();
    expect(button('Try again')).toBeVisible();
  });

  test('asks for Bluetooth, and scans once it is on', async () => {
    await openPairing({ radio: 'off' });
    expect(screen.getByText('Turn on Bluetooth')).toBeVisible();

    await happen(() => phone.setSensor({ radio: 'ready' }));
    expect(screen.getByText('Looking for 15 more seconds')).toBeVisible();
  });

  test('explains a failed connect and keeps the list', async () => {
    await openPairing();
    jest
      .spyOn(phone.sensor.link, 'connect')
      .mockRejectedValueOnce(new Error('GATT 133'));
    await press(/4F2A/);

    expect(screen.getByText('The sensor did not connect')).toBeVisible();
    expect(button(/4F2A/)).toBeEnabled();
  });

  test('stops scanning on "Pair later"', async () => {
    const stopScan = jest.fn();
    jest.spyOn(phone.sensor.link, 'scan').mockReturnValue(stopScan);
    await openPairing();
    await press('Pair later');

    expect(stopScan).toHaveBeenCalledTimes(1);
  });
});
