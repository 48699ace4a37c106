import { create } from 'zustand';

import type { NoticeStatus } from './keepNotices';

/** What `NoticeKeeper` last found, for Settings to show, and its way to try again. */
export const useNoticeStatus = create<NoticeStatus & { syncNow?(): Promise<void> }>(() => ({ fault: null }));
