export function fakeNotifier() {
  const notifier = {
    sent: [],
    access: 'allowed',
    /** What the wearer answers to the system's prompt. */
    answer: 'allowed',
    notifyWarning: async (title, body, { vibrate }) => {
      notifier.sent.push({ title, body, vibrate });
    },
    readAccess: async () => notifier.access,
    askAccess: async () => (notifier.access = notifier.answer),
  };
  return notifier;
}

export function fakeHold() {
  function hold() {
    hold.count += 1;
    return () => (hold.count -= 1);
  }
  hold.count = 0;
  return hold;
}

export function fakeBackButton() {
  const listeners = new Set();
  function onBackButton(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }
  onBackButton.press = () => [...listeners].at(-1)();
  return onBackButton;
}
