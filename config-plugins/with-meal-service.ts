import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android 14 refuses a foreground service whose type is not in the manifest. */
const withMealService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    const others = (app.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE,
    );
    app.service = [
      ...others,
      {
        $: {
          'android:name': SERVICE,
          'android:foregroundServiceType': 'connectedDevice',
        },
      },
    ];
    return mod;
  });

export default withMealService;
