import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { NotificationAccess } from '@/services/notifier';
import { createSystemServices } from '@/services/phone/system-services';
import { holdNothing, type Services } from '@/services/services';
import { createSimulator } from './simulator/simulator';

function report(what: string) {
  console.info(`A phone would now ${what}`);
  return Promise.resolve();
}

/** What a browser cannot do is written to its console. */
function browserStandIns(): Partial<Services> {
  let access: NotificationAccess = 'askable';
  return {
    notifier: {
      notifyWarning: (title) => report(`notify: ${title}`),
      readAccess: () => Promise.resolve(access),
      askAccess: () => Promise.resolve((access = 'allowed')),
    },
    vibrate: () => report('vibrate'),
    openSystemSettings: () => report('open its settings'),
    keepScreenOn: holdNothing,
    onBackButton: holdNothing,
  };
}

export function createDevServices() {
  const system = createSystemServices();
  const simulator = createSimulator(system.clock, true);
  const services: Services = {
    ...system,
    link: simulator.link,
    // Its own file, so that simulated meals never mix with real ones.
    openConnection: () => openDatabaseAsync('chewell-dev.db'),
    // Android allows our foreground service only with Bluetooth permission.
    keepAppRunning: holdNothing,
    ...(Platform.OS === 'web' && browserStandIns()),
  };
  return { services, simulator };
}
