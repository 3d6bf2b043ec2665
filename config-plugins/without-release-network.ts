import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './android-file';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
</manifest>
`;

/** For releases only: a development build needs the network to reach Metro. */
const withoutReleaseNetwork: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    path: 'release/AndroidManifest.xml',
    text: RELEASE_MANIFEST,
  });

export default withoutReleaseNetwork;
