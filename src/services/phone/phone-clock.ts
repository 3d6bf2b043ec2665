import type { Clock } from '../clock';
import type { Presence } from '../services';

interface TimeSources {
  /** Steady, but stands still while the phone sleeps. */
  awakeMs: () => number;
  /** Goes on during sleep, but jumps when the clock is set. */
  wallMs: () => number;
}

const SYSTEM_TIME: TimeSources = {
  awakeMs: () => performance.now(),
  wallMs: () => Date.now(),
};

/** Adds up awake time in front, and the wall clock's steps in the background. */
export function createPhoneClock(
  presence: Presence,
  { awakeMs, wallMs } = SYSTEM_TIME,
): Clock {
  let inFront = presence.isInFront();
  let last = { awake: awakeMs(), wall: wallMs() };
  let elapsed = 0;

  function now() {
    const next = { awake: awakeMs(), wall: wallMs() };
    const wallStep = next.wall - last.wall;
    elapsed += inFront || wallStep < 0 ? next.awake - last.awake : wallStep;
    last = next;
    return Math.round(elapsed);
  }

  presence.onChange((nowInFront) => {
    // The time until now belongs to the side that we are leaving.
    now();
    inFront = nowInFront;
  });

  return {
    now,
    wallTime() {
      const utcMs = wallMs();
      return { utcMs, utcOffsetMinutes: -new Date(utcMs).getTimezoneOffset() };
    },
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  };
}
