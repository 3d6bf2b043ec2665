import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { createDeadline } from './deadline';

// These reach the lock screen, so they hold no name, note or reading.
export const ALERT_WORDS = {
  strongChew: {
    title: 'That chew was too strong',
    detail: 'Relax your jaw and chew more softly.',
  },
  lowBattery: {
    title: 'Sensor battery is low',
    detail: 'Charge it right after this meal.',
  },
  interruption: {
    title: 'Your meal was interrupted',
    detail: 'The sensor was out of reach for a minute.',
  },
} as const;

const BANNER_MS = { strongChew: 5000, lowBattery: 10_000 } as const;

export type Warning = keyof typeof BANNER_MS;
export type AlertStore = ReturnType<typeof createAlertStore>;

/** Gets the wearer's attention: banners, vibration and notifications. */
export function createAlertStore(
  services: Services,
  wantsVibration: () => boolean,
) {
  const { presence, notifier } = services;
  const store = createStore<{ showing: Warning[] }>(() => ({ showing: [] }));
  const expiry = {
    strongChew: createDeadline(services, () => hide('strongChew')),
    lowBattery: createDeadline(services, () => hide('lowBattery')),
  };
  let batteryBannerOwed = false;

  function others(warning: Warning) {
    return store.getState().showing.filter((shown) => shown !== warning);
  }

  function hide(warning: Warning) {
    store.setState({ showing: others(warning) });
  }

  function show(warning: Warning) {
    store.setState({ showing: [...others(warning), warning] });
    expiry[warning].setIn(BANNER_MS[warning]);
  }

  function signal(alert: keyof typeof ALERT_WORDS) {
    const { title, detail } = ALERT_WORDS[alert];
    const vibrate = wantsVibration();
    const signals = vibrate ? [services.vibrate()] : [];
    if (!presence.isInFront()) {
      signals.push(notifier.notifyWarning(title, detail, { vibrate }));
    }
    // The banner stands whether or not the phone lets these through.
    void Promise.allSettled(signals);
  }

  function raise(warning: Warning) {
    show(warning);
    signal(warning);
    // It comes only once a meal, so it must not pass unseen.
    if (warning === 'lowBattery') batteryBannerOwed = !presence.isInFront();
  }

  function clear() {
    batteryBannerOwed = false;
    store.setState({ showing: [] });
  }

  presence.onChange((inFront) => {
    if (!inFront || !batteryBannerOwed) return;
    batteryBannerOwed = false;
    show('lowBattery');
  });

  return {
    ...store,
    raise,
    clear,
    raiseInterruption: () => signal('interruption'),
  };
}
