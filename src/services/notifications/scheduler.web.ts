import { signal } from '@/shared/utils/signal';

import type { NoticeAccess, NoticeList, PhoneNotice, Scheduler, TimedNotice } from './types';

const ACCESS: Record<NotificationPermission, NoticeAccess> = { granted: 'allowed', default: 'askable', denied: 'denied' };
const LOOK_EVERY_MS = 30_000;

const waiting = new Map<string, TimedNotice>();
const taps = signal<NoticeList>();

async function showNow({ title, body, list }: PhoneNotice): Promise<void> {
  new Notification(title, { body }).onclick = () => {
    window.focus();
    taps.send(list);
  };
}

setInterval(() => {
  for (const notice of waiting.values()) if (notice.at <= Date.now() && waiting.delete(notice.id)) void showNow(notice);
}, LOOK_EVERY_MS);

/** A browser cannot schedule, so these notices come only while the app's tab is open. */
export const scheduler: Scheduler = {
  access: async () => ('Notification' in window ? ACCESS[Notification.permission] : 'denied'),
  askAccess: async () => ACCESS[await Notification.requestPermission()],
  pending: async () => [...waiting.values()],
  schedule: async (notice) => void waiting.set(notice.id, notice),
  cancel: async (id) => void waiting.delete(id),
  showNow,
  onTap: taps.listen,
};
