import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

export function expo(...args) {
  execFileSync('npx', ['expo', ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'chewell-'));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}
