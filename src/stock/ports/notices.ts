import type { Day } from '@/shared/utils/day';

/** The settings with which the pending expiry notices were scheduled. */
export interface NoticeSchedule {
  /** The earliest day whose notice is not known to have come. */
  firstDay: Day;
  notifyTime: string;
  warnDays: number;
}

/** A notice that has come: at the instant `at`, it covered the expiries `from` to `to`. */
export interface Announcement {
  at: string;
  from: Day;
  to: Day;
}

export interface NoticeStore {
  schedule(): Promise<NoticeSchedule | null>;
  setSchedule(schedule: NoticeSchedule | null): Promise<void>;
  /** Makes the announced lots those that it covered. */
  setAnnounced(announcement: Announcement): Promise<void>;
  addLowItems(itemIds: readonly number[]): Promise<void>;
  removeLowItems(itemIds: readonly number[]): Promise<void>;
}
