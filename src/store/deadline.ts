import type { Services } from '@/services/services';

/**
 * A timer that is kept as a time. Timers stop in the background, so it also
 * fires on return to the front, and on `settle`, if its time has passed.
 */
export function createDeadline(
  { clock, presence }: Pick<Services, 'clock' | 'presence'>,
  onDue: () => void,
) {
  let pending: { at: number; cancel: () => void } | null = null;

  function clear() {
    pending?.cancel();
    pending = null;
  }

  function fire() {
    clear();
    onDue();
  }

  function settle() {
    if (pending && clock.now() >= pending.at) fire();
  }

  function setIn(ms: number) {
    clear();
    pending = { at: clock.now() + ms, cancel: clock.after(ms, fire) };
  }

  presence.onChange(settle);
  return { setIn, clear, settle };
}
