import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { expo, scratchFolder } from './expo-cli';

const output = scratchFolder();

// Hermes' compiler does not run on Arm Linux, and adds no module.
before(() =>
  expo('export', '--no-bytecode', '--source-maps', '--output-dir', output),
);

function modulesIn(platform) {
  const folder = join(output, '_expo/static/js', platform);
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(join(folder, map), 'utf8')).sources;
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle holds the real Bluetooth link`, () => {
    const modules = modulesIn(platform);
    assert.ok(modules.includes('/src/services/phone/ble-sensor-link.ts'));
    assert.ok(
      modules.includes('/node_modules/react-native-ble-plx/src/BleManager.js'),
    );
  });

  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    const strays = modulesIn(platform).filter((path) =>
      /^\/(dev|test)\/|^\/src\/.*\.test\./.test(path),
    );
    assert.deepEqual(strays, []);
  });
}
