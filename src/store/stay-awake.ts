import type { Hold, Services } from '@/services/services';
import { isMealRunning, type MealStore } from './meal-store';
import type { SaveQueue } from './save-queue';

function asSwitch(hold: Hold) {
  let letGo: (() => void) | null = null;
  return (on: boolean) => {
    if (!on) letGo?.();
    letGo = on ? (letGo ?? hold()) : null;
  };
}

/** Keeps the screen on during a meal, and the app running until the meal is stored. */
export function stayAwakeForMeals(
  services: Services,
  live: MealStore,
  saveQueue: SaveQueue,
) {
  const keepScreenOn = asSwitch(services.keepScreenOn);
  const keepAppRunning = asSwitch(services.keepAppRunning);

  function follow() {
    const running = isMealRunning(live.getState());
    // Taken anew on each return, because Android may have made a new window.
    keepScreenOn(running && services.presence.isInFront());
    // From the Measure tap: Android starts a foreground service only from the front.
    if (running) keepAppRunning(true);
    else if (saveQueue.isEmpty()) keepAppRunning(false);
  }

  live.subscribe(follow);
  saveQueue.onEmpty(follow);
  services.presence.onChange(follow);
}
