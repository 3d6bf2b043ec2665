import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { before, test } from 'node:test';
import { expo, scratchFolder } from './expo-cli';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const project = scratchFolder();
const read = (path) => readFileSync(join(project, path), 'utf8');

// In a copy, so that a developer's own android/ and ios/ are left alone.
before(() => {
  for (const path of [
    'package.json',
    'app.config.ts',
    'config-plugins',
    'assets',
    'src',
  ]) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  expo('prebuild', project, '--no-install');
});

test('an Android release asks only for what it uses, and not for the internet', () => {
  const manifests =
    read(MANIFEST) + read('android/app/src/release/AndroidManifest.xml');
  const tags = [
    ...manifests.matchAll(/<uses-permission[^>]*name="([^"]+)"[^>]*>/g),
  ];
  const removed = tags
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  const asked = tags
    .map(([, name]) => name)
    .filter((name) => !removed.includes(name));

  assert.deepEqual(
    asked.map((name) => name.replace('android.permission.', '')).sort(),
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'VIBRATE',
      'WAKE_LOCK',
    ],
  );
});

test('Android backs nothing up', () => {
  assert.match(read(MANIFEST), /allowBackup="false"/);
  assert.match(
    read(MANIFEST),
    /dataExtractionRules="@xml\/data_extraction_rules"/,
  );
  assert.match(
    read('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<cloud-backup>\s*<exclude domain="root"/,
  );
});

test('Android’s foreground service has its type and its icon', () => {
  assert.match(
    read(MANIFEST),
    /RNBackgroundActionsTask" android:foregroundServiceType="connectedDevice"/,
  );
  assert.ok(
    existsSync(
      join(
        project,
        'android/app/src/main/res/drawable-hdpi/notification_icon.png',
      ),
    ),
  );
});

test('iOS runs in the background for Bluetooth alone', () => {
  assert.match(
    read('ios/Chewell/Info.plist'),
    /UIBackgroundModes<\/key>\s*<array>\s*<string>bluetooth-central<\/string>\s*<\/array>/,
  );
});

test('iOS has no push entitlement', () => {
  assert.doesNotMatch(
    read('ios/Chewell/Chewell.entitlements'),
    /aps-environment/,
  );
});
