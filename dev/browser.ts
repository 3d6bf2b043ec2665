// All that only the browser preview needs.
import type { NotificationAccess } from '@/services/notifier';
import { holdNothing, type Services } from '@/services/services';

function report(what: string) {
  console.info(`A phone would now ${what}`);
  return Promise.resolve();
}

/** On a phone, a multi-line field grows with its text by itself. */
function letTextAreasGrow() {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content }';
  document.head.append(style);
}

/** What a browser cannot do is written to its console. */
export function adaptToBrowser(services: Services): Services {
  let access: NotificationAccess = 'askable';
  letTextAreasGrow();
  return {
    ...services,
    async openConnection() {
      const connection = await services.openConnection();
      // A browser is slow for each page that it writes, whatever the size.
      await connection.execAsync('PRAGMA page_size = 65536');
      return connection;
    },
    notifier: {
      notifyWarning: (title) => report(`notify: ${title}`),
      readAccess: () => Promise.resolve(access),
      askAccess: () => Promise.resolve((access = 'allowed')),
    },
    vibrate: () => report('vibrate'),
    openSystemSettings: () => report('open its settings'),
    keepScreenOn: holdNothing,
    onBackButton: holdNothing,
  };
}
