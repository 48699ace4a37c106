import type { Ledger } from '../ports';
import type { Announcement, NoticeSchedule } from '../ports/notices';

/** Records how expiry notices are now scheduled, and the latest one that has come since they last were. */
export function recordNoticeSchedule(ledger: Ledger, schedule: NoticeSchedule | null, came: Announcement | null): Promise<void> {
  return ledger.transact(async (tx) => {
    if (came) await tx.notices.setAnnounced(came);
    await tx.notices.setSchedule(schedule);
  });
}

/** These items are not announced as low again until they have recovered. */
export function recordLowStockNotice(ledger: Ledger, itemIds: readonly number[]): Promise<void> {
  return ledger.transact((tx) => tx.notices.addLowItems(itemIds));
}

export function recordRecoveries(ledger: Ledger, itemIds: readonly number[]): Promise<void> {
  return ledger.transact((tx) => tx.notices.removeLowItems(itemIds));
}
