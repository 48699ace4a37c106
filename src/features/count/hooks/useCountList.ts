import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useLedger } from '@/providers/LedgerProvider';
import { useEditedPages } from '@/providers/reads';
import { attempt } from '@/shared/components/dialog';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { typeFigures } from '@/stock/commands/countEntry';

import { readListPage, readPositionBefore, type ListedLine, type ListFilter } from '../data/countList.repository';
import type { CountProgress } from '../data/progress.repository';
import { figureQueue } from '../figureQueue';

export interface ListView {
  filter: ListFilter;
  search: string;
  /** The lot at which the list is opened. */
  atLotId?: number;
}

/** The open count's rows in the place that is being counted. Mount it anew for another place. */
export function useCountList(progress: CountProgress, firstLotId: number | undefined) {
  const ledger = useLedger();
  const { scopeItemId, scopeCategory, placeId } = progress;
  const [view, setView] = useState<ListView>({ filter: 'all', search: '', atLotId: firstLotId });
  const [queue] = useState(() => figureQueue((typed) => typeFigures(ledger, typed, placeId)));
  const failure = useSyncExternalStore(queue.subscribe, queue.failure);
  useLeaveGuard(failure !== null);
  // A phone stops timers in the background, and may end the app there with the 1 of 18 stored.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', queue.flush);
    return () => subscription.remove();
  }, [queue]);

  const query = { ...view, scopeItemId, scopeCategory, placeId };
  const pages = useEditedPages<ListedLine>(
    ['countList', query],
    async (sql, after) => {
      const start = after ?? (view.atLotId === undefined ? null : await readPositionBefore(sql, view.atLotId));
      const lines = await readListPage(sql, query, start);
      queue.noteRead(lines);
      return lines;
    },
    `${progress.newestOperation} ${progress.extraLots}`,
  );

  /** Runs `work` once every typed figure is stored, and not at all if one cannot be. */
  const whenStored = (failureTitle: string, work: () => unknown) =>
    attempt(failureTitle, async () => (await queue.flush()) && work());

  return { view, setView, pages, queue, failure, whenStored };
}

export type WhenStored = ReturnType<typeof useCountList>['whenStored'];
