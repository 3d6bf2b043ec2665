import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { Root } from '@/root';
import { createSystemServices } from '@/services/phone/system-services';
import { holdNothing, type Services } from '@/services/services';
import { createLaunchStore } from '@/store/launch-store';
import { adaptToBrowser } from './browser';
import { DevFrame } from './panel/dev-frame';
import { createSimulator } from './simulator/simulator';

const system = createSystemServices();
const simulator = createSimulator(system.clock, { chewsByItself: true });
const services: Services = {
  ...system,
  link: simulator.link,
  // Its own file, so that simulated meals never mix with real ones.
  openConnection: () => openDatabaseAsync('chewell-dev.db'),
  // Android allows our foreground service only with Bluetooth permission.
  keepAppRunning: holdNothing,
};
const launch = createLaunchStore(
  Platform.OS === 'web' ? adaptToBrowser(services) : services,
);

registerRootComponent(() => (
  <DevFrame simulator={simulator} launch={launch}>
    <Root launch={launch} />
  </DevFrame>
));
