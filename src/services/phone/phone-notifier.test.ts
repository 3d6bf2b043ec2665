import { createPhoneNotifier } from './phone-notifier';

/** Like Android: a notification needs its channel, and replaces one of the same identifier. */
function androidPhone(permission = { status: 'granted', canAskAgain: true }) {
  const channels = new Map();
  const shade = new Map();
  const notifier = createPhoneNotifier(
    {
      AndroidImportance: { HIGH: 6 },
      PermissionStatus: { GRANTED: 'granted' },
      getPermissionsAsync: async () => permission,
      requestPermissionsAsync: async () =>
        channels.size > 0 ? { status: 'granted' } : permission,
      setNotificationChannelAsync: async (id, channel) =>
        channels.set(id, channel),
      scheduleNotificationAsync: async ({
        identifier = Symbol(),
        content,
        trigger,
      }) =>
        shade.set(identifier, {
          ...content,
          vibrates: channels.get(trigger.channelId).enableVibrate,
        }),
    },
    'android',
  );
  return { notifier, shown: () => [...shade.values()] };
}

test('a new warning replaces the last notification', async () => {
  const { notifier, shown } = androidPhone();
  await notifier.notifyWarning('First', '', { vibrate: true });
  await notifier.notifyWarning('Second', '', { vibrate: true });

  expect(shown()).toMatchObject([{ title: 'Second' }]);
});

test.each([true, false])(
  'vibration %s picks Android’s channel and iOS’s sound',
  async (vibrate) => {
    const { notifier, shown } = androidPhone();
    await notifier.notifyWarning('Warning', '', { vibrate });

    expect(shown()).toMatchObject([{ vibrates: vibrate, sound: vibrate }]);
  },
);

test('nothing is sent without permission', async () => {
  const { notifier, shown } = androidPhone({
    status: 'denied',
    canAskAgain: false,
  });
  await notifier.notifyWarning('Warning', '', { vibrate: true });

  expect(shown()).toEqual([]);
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (permission, access) => {
  expect(await androidPhone(permission).notifier.readAccess()).toBe(access);
});

test('channels are made before asking, or Android 13 would show no prompt', async () => {
  const { notifier } = androidPhone({ status: 'denied', canAskAgain: true });

  expect(await notifier.askAccess()).toBe('allowed');
});
