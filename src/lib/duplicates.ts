import type { ChewPacket } from './packets';

const REMEMBERED_CHEWS = 1024;

/**
 * Tells new chews from repeats. `seq` alone cannot: it wraps, and it starts
 * again when the sensor restarts. A restart always drops the link, so a known
 * seq can only be a new chew on a later connection, with another strength.
 */
export function createRepeatFilter() {
  // A Map keeps its order, so the first key is the oldest chew.
  const seen = new Map<number, { raw: number; connection: number }>();
  let connection = 0;

  function forgetEarlierConnections() {
    seen.forEach((chew, seq) => {
      if (chew.connection !== connection) seen.delete(seq);
    });
  }

  function remember({ seq, raw }: ChewPacket) {
    seen.set(seq, { raw, connection });
    if (seen.size <= REMEMBERED_CHEWS) return;
    const oldest = seen.keys().next();
    if (!oldest.done) seen.delete(oldest.value);
  }

  return {
    noteNewConnection() {
      connection += 1;
    },

    /** Remembers the chew, and says whether this is its first arrival. */
    admit(chew: ChewPacket): boolean {
      const known = seen.get(chew.seq);
      if (known?.connection === connection) return false;
      if (known?.raw === chew.raw) {
        known.connection = connection;
        return false;
      }
      if (known) forgetEarlierConnections();
      remember(chew);
      return true;
    },
  };
}
