import { registerRootComponent } from 'expo';
import { Root } from '@/root';
import { createPhoneServices } from '@/services/phone/phone-services';
import { createLaunchStore } from '@/store/launch-store';

const launch = createLaunchStore(createPhoneServices());

registerRootComponent(() => <Root launch={launch} />);
