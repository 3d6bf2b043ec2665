import type { Permission, PermissionsAndroid } from 'react-native';

export interface BluetoothPermission {
  ask: () => Promise<void>;
  isGranted: () => Promise<boolean>;
}

/** iOS asks by itself, and reports a refusal as the adapter's state. */
export const iosBluetoothPermission: BluetoothPermission = {
  ask: () => Promise.resolve(),
  isGranted: () => Promise.resolve(true),
};

export function androidBluetoothPermission(
  apiLevel: number,
  system: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>,
): BluetoothPermission {
  const needed: Permission[] =
    apiLevel >= 31
      ? [
          'android.permission.BLUETOOTH_SCAN',
          'android.permission.BLUETOOTH_CONNECT',
        ]
      : ['android.permission.ACCESS_FINE_LOCATION'];
  return {
    async ask() {
      await system.requestMultiple(needed);
    },
    async isGranted() {
      const answers = await Promise.all(
        needed.map((name) => system.check(name)),
      );
      return answers.every(Boolean);
    },
  };
}
