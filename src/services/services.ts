import type { Unsubscribe } from '@/lib/listeners';
import type { Clock } from './clock';
import type { Notifier } from './notifier';
import type { SensorLink } from './sensor-link';
import type { SqlConnection } from './storage/database';

/** Whether the app is on screen. */
export interface Presence {
  isInFront: () => boolean;
  onChange: (listener: (inFront: boolean) => void) => Unsubscribe;
}

/** Takes hold of something, and returns the way to let it go. */
export type Hold = () => () => void;

export const holdNothing: Hold = () => () => undefined;

/** All that the app needs from the phone. An entry point hands these in. */
export interface Services {
  link: SensorLink;
  openConnection: () => Promise<SqlConnection>;
  clock: Clock;
  presence: Presence;
  notifier: Notifier;
  vibrate: () => Promise<void>;
  keepScreenOn: Hold;
  keepAppRunning: Hold;
  newId: () => string;
  openSystemSettings: () => Promise<void>;
  /** Takes over Android's back button until it is unsubscribed. */
  onBackButton: (listener: () => void) => Unsubscribe;
}
