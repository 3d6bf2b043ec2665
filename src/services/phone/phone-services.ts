import { mkdir } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { BleManager } from 'react-native-ble-plx';
import { holdNothing, type Services } from '../services';
import { createBleSensorLink } from './ble-sensor-link';
import {
  androidBluetoothPermission,
  iosBluetoothPermission,
} from './bluetooth-permission';
import { createForegroundService } from './foreground-service';
import { createSystemServices } from './system-services';

async function openConnection() {
  // Android's backups are switched off in its manifest instead.
  if (Platform.OS === 'ios') {
    await mkdir(defaultDatabaseDirectory as string, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
  return openDatabaseAsync('chewell.db');
}

export function createPhoneServices(): Services {
  const system = createSystemServices();
  const permission =
    Platform.OS === 'android'
      ? androidBluetoothPermission(Platform.Version, PermissionsAndroid)
      : iosBluetoothPermission;
  return {
    ...system,
    openConnection,
    link: createBleSensorLink({
      createManager: () => new BleManager(),
      permission,
      clock: system.clock,
    }),
    // With the Bluetooth background mode, iOS wakes the app for each packet.
    keepAppRunning:
      Platform.OS === 'android'
        ? createForegroundService(BackgroundService)
        : holdNothing,
  };
}
