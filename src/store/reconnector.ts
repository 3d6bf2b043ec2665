import { RECONNECT_WINDOW_MS } from '@/lib/live-meal';
import type { Services } from '@/services/services';

export const CONNECT_TIMEOUT_MS = 15_000;
const RETRY_GAP_MS = 500;
/** A locked iPhone may never run the timer of a gap, so these few go without. */
const RETRIES_AT_ONCE = 3;

/**
 * Repeats `attempt`, one at a time, until it answers "done": for as long as the
 * app is in front, and in the background for 60 s after a drop.
 */
export function createReconnector(
  { clock, presence }: Pick<Services, 'clock' | 'presence'>,
  attempt: (timeoutMs: number) => Promise<'done' | 'failed'>,
) {
  let windowEnd = 0;
  let retriesAtOnce = 0;
  let running = false;
  let askedAgain = false;

  async function run() {
    // A drop or a radio change may overtake the attempt that is under way.
    askedAgain = true;
    if (running) return;

    running = true;
    while (askedAgain) {
      askedAgain = false;
      // A pending connect is all that can wake a locked iPhone, so it gets all
      // the time that is left.
      const left = windowEnd - clock.now();
      const result = await attempt(left > 0 ? left : CONNECT_TIMEOUT_MS);
      if (result === 'done') continue;

      if (!presence.isInFront() && retriesAtOnce > 0) retriesAtOnce -= 1;
      else await new Promise<void>((wake) => clock.after(RETRY_GAP_MS, wake));
      askedAgain ||= presence.isInFront() || clock.now() < windowEnd;
    }
    running = false;
  }

  return {
    start: () => void run(),
    startAfterDrop() {
      windowEnd = clock.now() + RECONNECT_WINDOW_MS;
      retriesAtOnce = RETRIES_AT_ONCE;
      void run();
    },
  };
}
