import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { openDatabase, type Database } from '@/services/storage/database';
import { NewerFormatError } from '@/services/storage/migrations';
import { createStores, type Stores } from './stores';

interface LaunchState {
  db: Database | null;
  stores: Stores | null;
  opening: boolean;
  fault: 'unreadable' | 'newerFormat' | null;
}

export type LaunchStore = ReturnType<typeof createLaunchStore>;

/**
 * Opens the database and makes the stores, once. An entry point makes it outside
 * React: Android can rebuild the screens while a meal goes on in the background.
 */
export function createLaunchStore(services: Services) {
  const store = createStore<LaunchState>(() => ({
    db: null,
    stores: null,
    opening: false,
    fault: null,
  }));
  const { getState: get, setState: set } = store;

  async function open() {
    if (get().opening || get().stores) return;
    set({ opening: true });
    try {
      const db =
        get().db ?? (await openDatabase(await services.openConnection()));
      set({ db });
      set({ stores: await createStores(services, db), fault: null });
    } catch (error) {
      set({
        fault: error instanceof NewerFormatError ? 'newerFormat' : 'unreadable',
      });
    }
    set({ opening: false });
  }

  return { ...store, services, open };
}
