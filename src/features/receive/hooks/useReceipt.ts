import { router } from 'expo-router';
import { useState } from 'react';

import { useUndo } from '@/features/history/hooks/useUndo';
import { useFinish } from '@/features/items/hooks/useFinish';
import { draftOfExpiry, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { useLotMatches } from '@/features/lots/hooks/useLotMatches';
import type { ScannedFill } from '@/features/scan/inForms';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { formatNumber } from '@/shared/utils/numbers';
import { receive } from '@/stock/commands/receive';
import type { Item, Lot } from '@/stock/types';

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
  const { announce } = useUndo();
  const [draft, setDraft] = useState(initial);
  const key = useBookingKey(draft);
  const leave = useFinish(item.id);
  const [scans, setScans] = useState(0);
  const fromScan = scanned || scans > 0;
  const release = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(initial));
  const reading = readReceiptDraft(draft, item);
  const { expiry, qty, unitCost } = reading;
  const { lotNo, memo } = draft;
  const matches = useLotMatches(item.id, lotNo, expiry);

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
    else leave();
  });

  function change(changes: Partial<ReceiptDraft>) {
    setDraft((current) => ({ ...current, ...changes }));
    save.clear();
  }

  /** Takes what a code holds. A label may be split over two codes, but another lot number is another case, with its own date. */
  function fill(code: ScannedFill) {
    const anotherCase = lotNo !== '' && code.lotNo !== undefined && code.lotNo !== lotNo;
    const kept = anotherCase ? UNSET_EXPIRY : draft.expiry;
    change({ lotNo: code.lotNo ?? lotNo, expiry: code.expiry === undefined ? kept : draftOfExpiry(code.expiry) });
    setScans(scans + 1);
  }

  return { draft, change, reading, matches, save, fromScan, scans, fill };
}

export type ReceiptState = ReturnType<typeof useReceipt>;
