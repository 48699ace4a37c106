export type NoticeList = 'expiring' | 'low';

export interface PhoneNotice {
  title: string;
  body: string;
  /** What a tap opens. */
  list: NoticeList;
}

export interface TimedNotice extends PhoneNotice {
  /** Scheduling a notice replaces a pending one with the same id. */
  id: string;
  /** Milliseconds since 1970. */
  at: number;
}

/** `askable` is not allowed yet, but the system would still ask the user. */
export type NoticeAccess = 'allowed' | 'askable' | 'denied';

export interface Scheduler {
  access(): Promise<NoticeAccess>;
  askAccess(): Promise<NoticeAccess>;
  pending(): Promise<TimedNotice[]>;
  schedule(notice: TimedNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  showNow(notice: PhoneNotice): Promise<void>;
  /** Calls `listener` for each tap on a notice, the one that started the app included. Gives the way to stop. */
  onTap(listener: (list: NoticeList) => void): () => void;
}
