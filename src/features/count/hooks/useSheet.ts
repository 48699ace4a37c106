import { useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { useEditedPages } from '@/providers/reads';
import { messageOf } from '@/shared/utils/errors';
import { addToCount, enterCount, typeCount } from '@/stock/commands/countEntry';
import type { CountLine } from '@/stock/rules/count';
import { identityKey, lotName } from '@/stock/rules/lotIdentity';

import { readPlaceBefore, readSheetPage, type CountProgress, type SheetFilter, type SheetLine } from '../data/sheet.repository';

interface SheetView {
  filter: SheetFilter;
  search: string;
  /** The lot at which the sheet is opened. */
  atLotId?: number;
}

/** The open count's rows, and the ways to enter a figure. Every entry is stored at once. */
export function useSheet(progress: CountProgress, firstLotId: number | undefined) {
  const ledger = useLedger();
  const [view, setView] = useState<SheetView>({ filter: 'all', search: '', atLotId: firstLotId });
  /** Entries that could not be stored, by lot, with the cause. */
  const [unsaved, setUnsaved] = useState<Record<string, { message: string; retry(): void } | undefined>>({});
  const query = { ...view, scopeItemId: progress.scopeItemId };
  const { pages, replace, refresh } = useEditedPages<SheetLine>(
    ['countSheet', query],
    async (sql, after) =>
      readSheetPage(sql, query, after ?? (view.atLotId === undefined ? null : await readPlaceBefore(sql, view.atLotId))),
    `${progress.newestOperation} ${progress.extraLots}`,
    identityKey,
  );

  function store(row: SheetLine, save: () => Promise<CountLine>) {
    const key = identityKey(row);
    save().then(
      (line) => {
        replace({ ...row, ...line });
        setUnsaved((current) => (current[key] ? { ...current, [key]: undefined } : current));
      },
      (error: unknown) => {
        const message = `The figure for ${lotName(row)} was not saved. ${messageOf(error)}`;
        setUnsaved((current) => ({ ...current, [key]: { message, retry: () => store(row, save) } }));
      },
    );
  }

  return {
    view,
    setView,
    pages,
    unsaved,
    refresh,
    type: (row: SheetLine, text: string, midEdit: boolean) => store(row, () => typeCount(ledger, row, text, { midEdit })),
    add: (row: SheetLine, more: number) => store(row, () => addToCount(ledger, row, more)),
    match: (row: SheetLine) => store(row, () => enterCount(ledger, row, row.book)),
  };
}
