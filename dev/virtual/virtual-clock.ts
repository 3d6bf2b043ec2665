import { setImmediate } from 'node:timers/promises';
import type { Clock } from '@/services/clock';

interface Timer {
  at: number;
  run: () => void;
}

/** Lets every promise that can finish do so. */
export async function settle() {
  await setImmediate();
}

/** A clock that moves only when told to. */
export function createVirtualClock(utcMs: number) {
  const timers = new Set<Timer>();
  let now = 0;
  let wall = { atZero: utcMs, utcOffsetMinutes: 0 };

  function takeTimerDueBy(end: number) {
    const [first] = [...timers]
      .filter((timer) => timer.at <= end)
      .sort((a, b) => a.at - b.at);
    if (first) timers.delete(first);
    return first;
  }

  const clock: Clock = {
    now: () => now,
    wallTime: () => ({
      utcMs: wall.atZero + now,
      utcOffsetMinutes: wall.utcOffsetMinutes,
    }),
    after(ms, run) {
      const timer = { at: now + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  return {
    ...clock,

    /** Time passes, and each timer runs at its moment. */
    async advance(ms: number) {
      const end = now + ms;
      await settle();
      for (
        let timer = takeTimerDueBy(end);
        timer;
        timer = takeTimerDueBy(end)
      ) {
        now = Math.max(now, timer.at);
        timer.run();
        await settle();
      }
      now = end;
    },

    /** Time passes and no timer runs, as in a suspended app. */
    sleep(ms: number) {
      now += ms;
    },

    setWallTime(newUtcMs: number, utcOffsetMinutes = 0) {
      wall = { atZero: newUtcMs - now, utcOffsetMinutes };
    },

    cancelAllTimers: () => timers.clear(),
  };
}
