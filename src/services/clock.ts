export interface Clock {
  /**
   * Whole ms for measuring durations. It never steps back, and goes on while
   * the phone sleeps.
   */
  now: () => number;
  /** The phone's date and time, which its owner can change at any moment. */
  wallTime: () => { utcMs: number; utcOffsetMinutes: number };
  /** Returns a way to cancel. In the background the call may come very late. */
  after: (ms: number, run: () => void) => () => void;
}
