import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useUndo } from '@/features/history/hooks/useUndo';
import { useFinish } from '@/features/items/hooks/useFinish';
import { useToday } from '@/providers/CalendarProvider';
import { useBookingKey, useLedger } from '@/providers/LedgerProvider';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { formatNumber } from '@/shared/utils/numbers';
import { ship } from '@/stock/commands/ship';
import type { Item, Lot } from '@/stock/types';
import { createSplitStore, type SplitDraft } from '@/store/shipSplit';

import { viewSplit } from '../splitView';

export interface ShipmentOptions {
  item: Item;
  /** The item's lots that hold stock, in FEFO order. */
  lots: readonly Lot[];
  initial: SplitDraft;
}

export function useShipment({ item, lots, initial }: ShipmentOptions) {
  const ledger = useLedger();
  const today = useToday();
  const { announce } = useUndo();
  const [store] = useState(() => createSplitStore(initial));
  const draft = useStore(store);
  const key = useBookingKey(draft);
  const leave = useFinish(item.id);
  // Once the shipment is on its way, the screen keeps the lots that it was made from until it has gone.
  const [shipped, setShipped] = useState<{ key: string; lots: readonly Lot[] }>();
  const view = viewSplit(shipped?.key === key ? shipped.lots : lots, today, draft);
  const typed = ({ qty, memo, setRows }: SplitDraft) => JSON.stringify([qty, memo, setRows]);
  const release = useLeaveGuard(typed(draft) !== typed(initial));

  const confirm = useAction(async (then: 'finish' | 'nextItem') => {
    const { qty, takes } = view;
    if (qty === null || takes === null) return;
    const { includeExpired, memo } = draft;
    const id = await ship(ledger, {
      key,
      itemId: item.id,
      qty,
      takes,
      includeExpired,
      memo,
      source: draft.scanned ? 'SCAN' : 'MANUAL',
    });
    setShipped({ key, lots });
    announce(`Shipped ${formatNumber(qty)} ${item.unit} of ${item.name}.`, { id, kind: 'SHIP', itemId: item.id });
    release();
    if (then === 'nextItem') router.replace({ pathname: '/ship', params: { memo } });
    else leave();
  });

  return { draft, view, confirm };
}

export type ShipmentState = ReturnType<typeof useShipment>;
