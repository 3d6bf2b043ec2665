import { createStore } from 'zustand/vanilla';
import { localTime, type LocalTime } from '@/lib/calendar';
import type { Services } from '@/services/services';
import { createDeadline } from './deadline';

/**
 * The phone's date and time. It looks every minute, not just at midnight,
 * because the clock and the time zone can change.
 */
export function createTodayStore(services: Services) {
  const nextMinute = createDeadline(services, () => store.setState(look()));

  function look(): LocalTime {
    const { utcMs, utcOffsetMinutes } = services.clock.wallTime();
    nextMinute.setIn(60_000 - (utcMs % 60_000));
    return localTime(utcMs, utcOffsetMinutes);
  }

  const store = createStore<LocalTime>(look);
  services.presence.onChange(() => store.setState(look()));
  return store;
}
