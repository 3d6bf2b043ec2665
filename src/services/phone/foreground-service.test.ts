import { settle } from '../../../dev/virtual/virtual-clock';
import { createForegroundService } from './foreground-service';

/** Like the library: the task starts a little later, and the service lives until it ends. */
function backgroundActions() {
  const service = {
    running: false,
    async start(task, options) {
      service.running = true;
      service.options = options;
      settle()
        .then(task)
        .then(() => (service.running = false));
    },
  };
  return service;
}

test('a connectedDevice service runs until it is let go', async () => {
  const service = backgroundActions();
  const letGo = createForegroundService(service)();
  await settle();
  expect(service).toMatchObject({
    running: true,
    options: { foregroundServiceType: ['connectedDevice'] },
  });

  letGo();
  await settle();
  expect(service.running).toBe(false);
});

test('a service that is let go before its task began still stops', async () => {
  const service = backgroundActions();
  const letGo = createForegroundService(service)();
  letGo();
  await settle();

  expect(service.running).toBe(false);
});
