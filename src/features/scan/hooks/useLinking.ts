import { useState } from 'react';

import { readItem } from '@/features/items/data/items.repository';
import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { toast } from '@/shared/components/toast';
import { useAction } from '@/shared/hooks/useAction';
import { bringBackItem, linkBarcode } from '@/stock/commands/items';
import { isVariableMeasure } from '@/stock/rules/gtin';
import { isWeightOrVolume } from '@/stock/rules/units';
import type { Item, Pack } from '@/stock/types';

import type { UnclaimedMatch } from '../lookUp';

export type PackSize = Omit<Pack, 'gtin'>;

/** The steps of giving a scanned barcode to an item: choose the item, then say how much the pack holds. */
export function useLinking(match: UnclaimedMatch, openItemId: number | undefined, onLinked: (item: Item) => void) {
  const ledger = useLedger();
  const openItem = useRead(['itemToLink', openItemId], async (sql) =>
    openItemId === undefined ? null : readItem(sql, openItemId),
  );
  const [sizing, setSizing] = useState<Item | null>(null);

  const link = useAction(async (item: Item, pack: PackSize) => {
    if (item.archived) {
      await bringBackItem(ledger, item.id);
    } else {
      await linkBarcode(ledger, item.id, { ...pack, gtin: match.gtin });
      toast(`Barcode linked to ${item.name}`);
    }
    onLinked(item);
  });

  function choose(item: Item) {
    // Each such pack has its own weight on its label.
    const weighed = isVariableMeasure(match.gtin) && isWeightOrVolume(item.unit);
    if (item.archived || weighed) void link.run(item, { name: '', size: null });
    else setSizing(item);
  }

  function leaveSizing() {
    link.clear();
    setSizing(null);
  }

  return { offered: openItem ?? match.item ?? match.likelyItem, sizing, choose, leaveSizing, link };
}
