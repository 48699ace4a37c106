import { useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { useEditedPages } from '@/providers/reads';
import { messageOf } from '@/shared/utils/errors';
import { enterCount, typeCount } from '@/stock/commands/countEntry';
import type { CountLine } from '@/stock/rules/count';
import { identityKey, lotName, sameIdentity } from '@/stock/rules/lotIdentity';
import type { ItemLotIdentity } from '@/stock/types';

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
  const [unsaved, setUnsaved] = useState<Record<string, string | undefined>>({});
  const query = { ...view, scopeItemId: progress.scopeItemId };
  const { patch, ...pages } = useEditedPages<SheetLine>(
    ['countSheet', query],
    async (sql, after) =>
      readSheetPage(sql, query, after ?? (view.atLotId === undefined ? null : await readPlaceBefore(sql, view.atLotId))),
    `${progress.newestOperation} ${progress.extraLots}`,
  );

  function showStored(line: CountLine) {
    const key = identityKey(line);
    patch((row) => (row.itemId === line.itemId && sameIdentity(row, line) ? { ...row, ...line } : row));
    setUnsaved((current) => (current[key] ? { ...current, [key]: undefined } : current));
  }

  function store(lot: ItemLotIdentity, saving: Promise<CountLine>) {
    saving.then(showStored, (error: unknown) =>
      setUnsaved((current) => ({
        ...current,
        [identityKey(lot)]: `The figure for ${lotName(lot)} was not saved. ${messageOf(error)}`,
      })),
    );
  }

  return {
    view,
    setView,
    pages,
    unsaved,
    showStored,
    /** Stores typed text, or a figure that was added to. Either keeps the line's baseline. */
    type: (lot: ItemLotIdentity, text: string) => store(lot, typeCount(ledger, lot, text)),
    /** Stores a count that was made just now. */
    countAnew: (lot: ItemLotIdentity, counted: number) => store(lot, enterCount(ledger, lot, counted)),
  };
}
