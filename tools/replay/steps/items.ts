import { readItemPage } from '@/features/items/data/items.repository';
import { localDay } from '@/shared/utils/day';
import { editItem } from '@/stock/commands/items';
import { accepted } from '@/stock/refusal';
import { isRetail, readGtin } from '@/stock/rules/gtin';
import { inUnits, stepsOf } from '@/stock/rules/quantity';
import type { ItemDetails } from '@/stock/types';

import type { Steps } from '../stage';

interface ItemStep extends Partial<
  Pick<ItemDetails, 'sku' | 'unit' | 'fractional' | 'category' | 'lotTracking' | 'unitsPerBox' | 'safetyStock'>
> {
  do: 'item';
  item: string;
  barcode?: string;
  packs?: [name: string, size: number | null, barcode: string | null][];
}

function barcodeField(barcode: string): Partial<ItemDetails> {
  const gtin = accepted(readGtin(barcode));
  return isRetail(gtin) ? { ean13: gtin } : { gtin14: gtin };
}

export const steps: Steps = {
  async item(stage, { item: name, barcode, unitsPerBox, safetyStock, packs, ...given }: ItemStep) {
    const { id, fractional } = await stage.item(name);
    const scale = { fractional: given.fractional ?? fractional };
    const inSteps = (amount: number | null) => (amount === null ? null : accepted(stepsOf(amount, scale, 0)));
    await editItem(stage.ledger, id, {
      ...given,
      ...(barcode !== undefined && barcodeField(barcode)),
      ...(unitsPerBox !== undefined && { unitsPerBox: inSteps(unitsPerBox) }),
      ...(safetyStock !== undefined && { safetyStock: inSteps(safetyStock) ?? 0 }),
      ...(packs && { packs: packs.map(([name, size, gtin = null]) => ({ name, size: inSteps(size), gtin })) }),
    });
  },
  async items({ ledger }) {
    const query = { filter: 'active', search: '', today: localDay(ledger.clock.now()) } as const;
    const items = await ledger.database.read(async (sql) => {
      const all = [];
      for (
        let page = await readItemPage(sql, query, null);
        page.length > 0;
        page = await readItemPage(sql, query, page.at(-1)!)
      ) {
        all.push(...page);
      }
      return all;
    });
    return { items: items.map((item) => [item.name, item.unit, inUnits(item.onHand, item)]) };
  },
};
