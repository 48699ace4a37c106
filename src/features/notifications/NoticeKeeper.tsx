import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLedger } from '@/providers/LedgerProvider';
import { scheduler } from '@/services/notifications/scheduler';
import type { NoticeList } from '@/services/notifications/types';

import { keepNotices } from './keepNotices';
import { useNoticeStatus } from './noticeStatus';

const LISTS: Record<NoticeList, Href> = { expiring: '/expiring', low: '/items?filter=low' };

/** The lists are tabs, so any screens over the tabs are closed. A form with unsaved typing asks first. */
function openList(list: NoticeList): void {
  if (router.canDismiss()) router.dismissTo(LISTS[list]);
  else router.navigate(LISTS[list]);
}

/** Keeps the phone's notices current, and opens the list of one that is tapped. Mount it once. */
export function NoticeKeeper() {
  const ledger = useLedger();
  useEffect(() => {
    const { syncNow, stop } = keepNotices(ledger, scheduler, useNoticeStatus.setState);
    useNoticeStatus.setState({ syncNow });
    // On return, days have passed and permission may have changed. On leaving, timers stop, so a waiting change goes now.
    const subscription = AppState.addEventListener('change', syncNow);
    return () => {
      stop();
      subscription.remove();
    };
  }, [ledger]);
  useEffect(() => scheduler.onTap(openList), []);
  return null;
}
