/**
 * When to doubt the signal. These are our own guesses, untried on a real
 * sensor; tune them here.
 */
export const SIGNAL_LIMITS = {
  meal: {
    /** Active time without a chew before the plate hint. */
    silenceMs: 45_000,
    /** Chews in a row at 0 or 100 before the plate hint. */
    pinnedChews: 10,
    /** Unreadable packets in a row before saying so. */
    unreadablePackets: 10,
  },
  check: {
    chews: 10,
    withinMs: 30_000,
    /** A median under this means that the plate misses the muscle. */
    weakestMedian: 10,
    /** This many chews at 100 mean that the plate is loose. */
    saturatedChews: 8,
    /** The offered threshold is at least this share of the usual strength. */
    headroomPercent: 140,
  },
} as const;
