import { createStore } from 'zustand/vanilla';
import type { NotificationAccess } from '@/services/notifier';
import type { Services } from '@/services/services';

interface NotificationState {
  access: NotificationAccess | null;
  /** Android would prompt a second time, but one "no" is enough. */
  asked: boolean;
}

/** Whether warnings may be sent as notifications. */
export function createNotificationStore({ notifier, presence }: Services) {
  const store = createStore<NotificationState>(() => ({
    access: null,
    asked: false,
  }));

  async function refresh() {
    store.setState({ access: await notifier.readAccess() });
  }

  async function ask() {
    store.setState({ access: await notifier.askAccess(), asked: true });
  }

  presence.onChange((inFront) => {
    if (inFront) void refresh();
  });
  void refresh();

  return { ...store, ask };
}
