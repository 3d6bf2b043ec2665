import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { withAndroidFile } from './android-file';

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` alone no longer keeps data on the phone. */
const withoutBackup: ConfigPlugin = (config) =>
  withAndroidManifest(
    withAndroidFile(config, {
      path: 'main/res/xml/data_extraction_rules.xml',
      text: RULES,
    }),
    (mod) => {
      const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
        mod.modResults,
      );
      app.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      return mod;
    },
  );

export default withoutBackup;
