import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { createLaunchStore } from '@/store/launch-store';
import { createDevServices } from './dev-services';
import { DevFrame } from './panel/dev-frame';

const { services, simulator } = createDevServices();
const launch = createLaunchStore(services);

registerRootComponent(() => (
  <DevFrame simulator={simulator} launch={launch}>
    <Root launch={launch} />
  </DevFrame>
));
