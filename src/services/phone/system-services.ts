import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { AppState, BackHandler, Platform } from 'react-native';
import type { Presence, Services } from '../services';
import { createPhoneClock } from './phone-clock';
import { createPhoneNotifier } from './phone-notifier';

const KEEP_AWAKE_TAG = 'meal';

// iOS is "inactive" under a system prompt or Control Centre, yet still running.
const presence: Presence = {
  isInFront: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};

function keepScreenOn() {
  // Both reject on Android once the activity is gone, and its screen with it.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
}

function onBackButton(listener: () => void) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** The services that have nothing to do with the sensor or the database. */
export function createSystemServices(): Omit<
  Services,
  'link' | 'openConnection' | 'keepAppRunning'
> {
  return {
    presence,
    clock: createPhoneClock(presence),
    notifier: createPhoneNotifier(Notifications, Platform.OS),
    vibrate: () => notificationAsync(NotificationFeedbackType.Warning),
    keepScreenOn,
    newId: randomUUID,
    openSystemSettings: openSettings,
    onBackButton,
  };
}
