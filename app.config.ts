// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { UNUSED_PERMISSIONS } from './config-plugins/unused-permissions';
import { version } from './package.json';
import { BRAND_COLOR, DARK, LIGHT } from './src/theme/palette';

const APP_ID = 'app.chewell';

const config: ExpoConfig = {
  name: 'Chewell',
  slug: 'chewell',
  scheme: 'chewell',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['FOREGROUND_SERVICE_CONNECTED_DEVICE', 'WAKE_LOCK'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT.page,
        dark: { image: './assets/splash.png', backgroundColor: DARK.page },
      },
    ],
    [
      'react-native-ble-plx',
      {
        isBackgroundEnabled: true,
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Chewell uses Bluetooth to get your chews from the sensor, even while the screen is locked.',
      },
    ],
    // Plugins change native files last to first, so this one sees the next one's work.
    './config-plugins/without-push.ts',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR },
    ],
    './config-plugins/with-meal-service.ts',
    './config-plugins/without-backup.ts',
    './config-plugins/without-release-network.ts',
  ],
};

export default config;
