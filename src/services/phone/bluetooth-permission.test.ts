import { androidBluetoothPermission } from './bluetooth-permission';

test.each([
  [
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('Android API %i is asked for %j', async (apiLevel, names) => {
  const requestMultiple = jest.fn();
  await androidBluetoothPermission(apiLevel, { requestMultiple }).ask();

  expect(requestMultiple).toHaveBeenCalledWith(names);
});

test('one permission of two is not enough', async () => {
  const check = async (name) => name.endsWith('SCAN');

  expect(await androidBluetoothPermission(34, { check }).isGranted()).toBe(
    false,
  );
});
