import { router } from 'expo-router';
import { useState } from 'react';

import { useUndo } from '@/features/history/hooks/useUndo';
import { draftOfExpiry } from '@/features/lots/expiryDraft';
import type { ScannedFill } from '@/features/scan/inForms';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { formatNumber } from '@/shared/utils/numbers';
import { receive } from '@/stock/commands/receive';
import type { Item, Lot } from '@/stock/types';

import { readLotMatches } from '../data/receive.repository';
import { readReceiptDraft, type ReceiptDraft } from '../validation';

export interface ReceiptOptions {
  item: Item;
  lockedLot: Lot | null;
  initial: ReceiptDraft;
  /** The lot and date came from a code. */
  scanned: boolean;
  /** Starts the next form for the same item, with this memo. */
  onAnotherLot(memo: string): void;
}

export function useReceipt({ item, initial, scanned, onAnotherLot }: ReceiptOptions) {
  const ledger = useLedger();
  const key = useBookingKey();
  const { announce } = useUndo();
  const [draft, setDraft] = useState(initial);
  const [fromScan, setFromScan] = useState(scanned);
  const release = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(initial));
  const reading = readReceiptDraft(draft);
  const { expiry, qty, unitCost } = reading;
  const { lotNo, memo } = draft;
  const matches = useRead(['lotMatches', item.id, lotNo, String(expiry)], (sql) => readLotMatches(sql, item.id, lotNo, expiry), {
    keepPrevious: true,
  });

  const save = useAction(async (then: 'finish' | 'anotherLot' | 'nextItem') => {
    if (expiry === undefined || qty === null || reading.unitCostError) {
      throw new Error(reading.qtyError ?? reading.unitCostError ?? 'Type the quantity.');
    }
    const id = await receive(ledger, {
      key,
      itemId: item.id,
      lotNo,
      expiry,
      qty,
      unitCost,
      memo,
      source: fromScan ? 'SCAN' : 'MANUAL',
    });
    announce(`Received ${formatNumber(qty)} ${item.unit} of ${item.name}.`, { id, kind: 'RECEIVE', itemId: item.id });
    release();
    if (then === 'anotherLot') onAnotherLot(memo);
    else if (then === 'nextItem') router.replace({ pathname: '/receive', params: { memo } });
    else router.dismissTo(`/item/${item.id}`);
  });

  function change(changes: Partial<ReceiptDraft>) {
    setDraft((current) => ({ ...current, ...changes }));
    save.clear();
  }

  /** Takes what a code holds, and leaves the rest as typed. */
  function fill(code: ScannedFill) {
    change({ lotNo: code.lotNo ?? lotNo, expiry: code.expiry === undefined ? draft.expiry : draftOfExpiry(code.expiry) });
    setFromScan(true);
  }

  return { draft, change, reading, matches, save, fromScan, fill };
}
