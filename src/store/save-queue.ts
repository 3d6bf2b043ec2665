import { createStore } from 'zustand/vanilla';
import { createListeners } from '@/lib/listeners';
import type { Services } from '@/services/services';
import { createDeadline } from './deadline';

const RETRY_MS = 2000;

interface Write {
  profileId: string;
  run: () => Promise<unknown>;
}

export type SaveQueue = ReturnType<typeof createSaveQueue>;

/** Runs a meal's writes in order, and keeps each one until it succeeds. */
export function createSaveQueue(services: Services) {
  const store = createStore(() => ({ failing: false }));
  const waiting = new Set<Write>();
  const retry = createDeadline(services, () => void drain());
  const emptied = createListeners();
  let draining = false;

  async function drain() {
    if (draining) return;
    draining = true;
    let failing = false;
    try {
      // Iterating a Set also visits what is added on the way.
      for (const write of waiting) {
        await write.run();
        waiting.delete(write);
      }
    } catch {
      failing = true;
      retry.setIn(RETRY_MS);
    }
    draining = false;
    if (failing !== store.getState().failing) store.setState({ failing });
    if (!failing) emptied.tell();
  }

  return {
    ...store,

    add(profileId: string, run: Write['run']) {
      waiting.add({ profileId, run });
      void drain();
    },

    retryNow: () => void drain(),
    isEmpty: () => waiting.size === 0,
    onEmpty: emptied.add,

    /** A deleted profile's writes can never succeed, and would block the rest. */
    dropWritesOf(profileId: string) {
      for (const write of waiting) {
        if (write.profileId === profileId) waiting.delete(write);
      }
      void drain();
    },
  };
}
