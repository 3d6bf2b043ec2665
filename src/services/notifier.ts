/** `askable` means that the system would still show its prompt. */
export type NotificationAccess = 'allowed' | 'askable' | 'blocked';

export interface Notifier {
  /** Shows a local notification in place of the last one. */
  notifyWarning: (
    title: string,
    body: string,
    options: { vibrate: boolean },
  ) => Promise<void>;
  readAccess: () => Promise<NotificationAccess>;
  askAccess: () => Promise<NotificationAccess>;
}
