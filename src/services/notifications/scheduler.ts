import * as Notifications from 'expo-notifications';

import type { NoticeAccess, NoticeList, PhoneNotice, Scheduler } from './types';

const CHANNEL_NAMES: Record<NoticeList, string> = { expiring: 'Expiry dates', low: 'Low stock' };

// Without this nothing shows while the app is open, which is exactly when stock runs low.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. iOS ignores this. */
async function createChannels(): Promise<void> {
  for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
  }
}

// Android says "denied" before it has ever asked, and can set `granted` while the app's notices are switched off.
function accessOf({ status, granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NoticeAccess {
  if (status === 'granted') return 'allowed';
  return canAskAgain && !granted ? 'askable' : 'denied';
}

const listOf = ({ data }: Notifications.NotificationContent): NoticeList => (data?.list === 'low' ? 'low' : 'expiring');

const contentOf = ({ title, body, list }: PhoneNotice, at?: number) => ({
  title,
  body,
  sound: true,
  data: { list, at: at ?? 0 },
});

export const scheduler: Scheduler = {
  async access() {
    await createChannels();
    return accessOf(await Notifications.getPermissionsAsync());
  },
  async askAccess() {
    await createChannels();
    return accessOf(await Notifications.requestPermissionsAsync());
  },
  // iOS gives a trigger back as an interval, so the time travels in the notice's own data.
  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      id: identifier,
      at: Number(content.data?.at),
      title: content.title ?? '',
      body: content.body ?? '',
      list: listOf(content),
    })),
  async schedule(notice) {
    // iOS rejects a time that has passed, and Android drops it. It can pass while the user answers the permission prompt.
    const channel = { channelId: notice.list };
    const timed = { ...channel, type: Notifications.SchedulableTriggerInputTypes.DATE, date: notice.at } as const;
    await Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: contentOf(notice, notice.at),
      trigger: notice.at > Date.now() + 1000 ? timed : channel,
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async showNow(notice) {
    await Notifications.scheduleNotificationAsync({ content: contentOf(notice), trigger: { channelId: notice.list } });
  },
  onTap(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(listOf(response.notification.request.content));
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
