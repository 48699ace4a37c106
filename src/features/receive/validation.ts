import type { IdentityDraft } from '@/features/lots/components/LotIdentityFields';
import { readQuantityDraft, type QuantityDraft } from '@/features/lots/components/QuantityField';
import { expiryOfDraft } from '@/features/lots/expiryDraft';
import { readUnitCost } from '@/stock/rules/quantity';
import { valueOrFault } from '@/stock/refusal';
import type { Item } from '@/stock/types';

export interface ReceiptDraft extends IdentityDraft, QuantityDraft {
  unitCost: string;
  memo: string;
}

/** What each field says so far. A quantity of null has not been given, and nor has an undefined expiry. */
export function readReceiptDraft(draft: ReceiptDraft, item: Item) {
  const [qty, qtyError] = valueOrFault(readQuantityDraft(draft, item));
  const [unitCost, unitCostError] = valueOrFault(readUnitCost(draft.unitCost));
  return { expiry: expiryOfDraft(draft.expiry), qty, qtyError, unitCost, unitCostError };
}
