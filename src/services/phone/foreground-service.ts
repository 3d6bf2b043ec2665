import type BackgroundService from 'react-native-background-actions';
import { BRAND_COLOR } from '@/theme/palette';
import type { Hold } from '../services';

/** Without a foreground service, Android freezes the app behind a locked screen. */
export function createForegroundService(
  service: Pick<typeof BackgroundService, 'start'>,
): Hold {
  return () => {
    let endTask: () => void;
    // The library stops the service when this ends. Stopping it ourselves
    // before it has come up would crash the app.
    const task = new Promise<void>((resolve) => (endTask = resolve));
    service
      .start(() => task, {
        taskName: 'meal',
        taskTitle: 'Measuring a meal',
        taskDesc: 'Chewell keeps counting while the screen is off.',
        // Made by the expo-notifications plugin in app.config.ts.
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        color: BRAND_COLOR,
        foregroundServiceType: ['connectedDevice'],
      })
      // If Android refuses, the meal still runs for as long as the app does.
      .catch(() => undefined);
    return () => endTask();
  };
}
