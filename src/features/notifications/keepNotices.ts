import { REPLAN_DELAY_MS } from '@/config/notifications';
import type { SqlLedger } from '@/database/repository';
import type { NoticeAccess, Scheduler } from '@/services/notifications/types';
import { messageOf } from '@/shared/utils/errors';
import { turns } from '@/shared/utils/turns';

import { syncNotices } from './syncNotices';

export interface NoticeStatus {
  access?: NoticeAccess;
  /** Why the last attempt failed. */
  fault: string | null;
}

/** Syncs notices shortly after every change to the ledger. A failure is only reported: the change is already stored. */
export function keepNotices(ledger: SqlLedger, scheduler: Scheduler, report: (status: NoticeStatus) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const inTurn = turns();
  let asked = false;
  let armed = false;

  /** True once: after that, only Settings asks. */
  function mayAsk(): boolean {
    const first = !asked;
    asked = true;
    return first;
  }

  function syncNow(): Promise<void> {
    clearTimeout(timer);
    return inTurn(() => syncNotices(ledger, scheduler, { mayAsk, armed })).then(
      (access) => {
        armed = true;
        report({ access, fault: null });
      },
      (error) => report({ fault: messageOf(error) }),
    );
  }

  function syncSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(syncNow, REPLAN_DELAY_MS);
  }

  const stopListening = ledger.database.onChange(syncSoon);
  syncSoon();
  return {
    syncNow,
    stop() {
      clearTimeout(timer);
      stopListening();
    },
  };
}
