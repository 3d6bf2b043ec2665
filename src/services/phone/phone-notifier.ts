import type * as ExpoNotifications from 'expo-notifications';
import type { NotificationAccess, Notifier } from '../notifier';

type NotificationSystem = Pick<
  typeof ExpoNotifications,
  | 'AndroidImportance'
  | 'PermissionStatus'
  | 'getPermissionsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationChannelAsync'
>;

/** One identifier, so that a new warning replaces the last. */
const WARNING_ID = 'meal-warning';

// An Android channel's vibration is fixed once it is made, so there are two.
const VIBRATING_CHANNEL = 'warnings';
const QUIET_CHANNEL = 'quiet-warnings';

export function createPhoneNotifier(
  system: NotificationSystem,
  platform: string,
): Notifier {
  function accessOf(
    answer: ExpoNotifications.NotificationPermissionsStatus,
  ): NotificationAccess {
    if (answer.status === system.PermissionStatus.GRANTED) return 'allowed';
    // Android reports "denied" even before it has asked.
    return answer.canAskAgain ? 'askable' : 'blocked';
  }

  async function makeChannels() {
    if (platform !== 'android') return;
    await system.setNotificationChannelAsync(VIBRATING_CHANNEL, {
      name: 'Warnings',
      importance: system.AndroidImportance.HIGH,
      sound: null,
      enableVibrate: true,
      vibrationPattern: [0, 250, 150, 250],
    });
    await system.setNotificationChannelAsync(QUIET_CHANNEL, {
      name: 'Warnings without vibration',
      importance: system.AndroidImportance.HIGH,
      sound: null,
      enableVibrate: false,
    });
  }

  async function readAccess() {
    return accessOf(await system.getPermissionsAsync());
  }

  return {
    readAccess,

    async askAccess() {
      // Android 13 shows its prompt only once a channel exists.
      await makeChannels();
      const ios = { allowAlert: true, allowSound: true };
      return accessOf(await system.requestPermissionsAsync({ ios }));
    },

    async notifyWarning(title, body, { vibrate }) {
      if ((await readAccess()) !== 'allowed') return;
      await makeChannels();
      await system.scheduleNotificationAsync({
        identifier: WARNING_ID,
        // iOS vibrates only for a notification that has a sound.
        content: { title, body, sound: vibrate },
        trigger: { channelId: vibrate ? VIBRATING_CHANNEL : QUIET_CHANNEL },
      });
    },
  };
}
