import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs `npm run dev` on a free port. */
export async function startDevServer() {
  const port = await freePort();
  const server = spawn('npm', ['run', 'dev', '--', '--port', `${port}`], {
    // Its own process group, so that stopping it also stops Metro.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  await new Promise((resolve, reject) => {
    server.stdout.on('data', (text) => {
      if (String(text).includes('Waiting on')) resolve();
    });
    server.on('exit', () => reject(new Error('The dev server stopped')));
  });
  return {
    url: `http://localhost:${port}`,
    stop: () => process.kill(-server.pid),
  };
}
