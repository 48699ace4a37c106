import { readQuantityDraft } from '@/features/lots/quantityDraft';
import { expiryOfDraft } from '@/features/lots/expiryDraft';
import type { LineView, Terms } from '@/features/recordForm/types';
import { daysBetween, formatDay } from '@/shared/utils/day';
import type { DeliveryLine } from '@/stock/records/types';
import { valueOrFault } from '@/stock/refusal';
import { expiryWarning, formatExpiry, isExpired } from '@/stock/rules/expiry';
import { mayShip } from '@/stock/rules/fefo';
import { holdCovers } from '@/stock/rules/hold';
import { BLANK_LOT, checkIdentity, lotTitle } from '@/stock/rules/lotIdentity';
import { addedRisk } from '@/stock/rules/outlook';
import { formatAmount, formatQuantity, readUnitCost } from '@/stock/rules/quantity';
import { costOf } from '@/stock/rules/value';
import type { Item, LotIdentity, Quantity } from '@/stock/types';

import type { ReceiptFacts } from './data/receive.repository';
import type { ReceiptLine } from './receiptLine';

/** What each field says so far. A quantity of null has not been given, and nor has an undefined expiry. */
export function readReceipt(line: ReceiptLine, item: Item) {
  const { lotNo, expiry } =
    item.lotTracking || line.locked ? { lotNo: line.lotNo, expiry: expiryOfDraft(line.expiry) } : BLANK_LOT;
  const [qty, qtyError] = valueOrFault(readQuantityDraft(line, item));
  const [unitCost, unitCostError] = valueOrFault(readUnitCost(line.unitCost, item.unit));
  const [identity, lotError] = valueOrFault(checkIdentity({ lotNo, expiry: expiry ?? null }));
  return { lotNo: identity?.lotNo ?? lotNo, expiry, qty, qtyError, unitCost, unitCostError, lotError };
}

type Goods = LotIdentity & { qty: Quantity };

const isHeld = ({ held }: ReceiptFacts, lot: LotIdentity) => held.some((each) => holdCovers(each, lot));

/** Says how much more of the item will expire unsold with these goods: in their own lot, or in the later ones that they push back. */
function surplusWarning(goods: Goods, facts: ReceiptFacts, earlier: readonly Goods[], terms: Terms): string | null {
  const { item, lots, rate } = facts;
  const { today } = terms;
  if (terms.amending !== null || isExpired(goods.expiry, today)) return null;
  const sellable = ({ qty, expiry }: Goods) => ({ qty, daysLeft: expiry === null ? null : daysBetween(today, expiry) });
  const shelf = [...lots, ...earlier.map((line) => ({ ...line, held: Number(isHeld(facts, line)) }))]
    .filter((lot) => mayShip({ today, includeExpired: false }, lot))
    .map(sellable);
  const left = addedRisk(shelf, sellable(goods), rate);
  return left > 0
    ? `More than will sell in time: at the present rate, about ${formatQuantity(left, item)} of ${formatAmount(goods.qty, item)} will expire unsold.`
    : null;
}

/** What about a receipt's lot is most worth a second look. */
function lotWarning(line: ReceiptLine, facts: ReceiptFacts, lot: LotIdentity, terms: Terms): string | null {
  if (isHeld(facts, lot)) return 'This lot is on hold. It can be received, but not shipped.';
  if (line.printedExpiry && isExpired(line.printedExpiry, terms.day)) {
    return `The scanned date, ${formatDay(line.printedExpiry)}, has passed. With lot tracking off, no date is kept.`;
  }
  return lot.expiry === null ? null : expiryWarning(lot.expiry, terms.day);
}

export function viewReceipt(
  line: ReceiptLine,
  facts: ReceiptFacts,
  terms: Terms,
  earlier: readonly DeliveryLine[],
): LineView<DeliveryLine> {
  const { item } = facts;
  const { lotNo, expiry, qty, qtyError, unitCost, unitCostError, lotError } = readReceipt(line, item);
  const fault = lotError ?? qtyError ?? unitCostError;
  const lot = expiry === undefined ? null : { lotNo, expiry };
  return {
    qty,
    summary: item.lotTracking || line.locked ? [lotTitle({ lotNo }), ...(lot ? [formatExpiry(lot.expiry)] : [])] : [],
    missing: !lot ? 'Give the expiry, or choose No expiry.' : qty === null && !qtyError ? 'Type the quantity.' : null,
    fault,
    warning:
      lot &&
      (lotWarning(line, facts, lot, terms) ?? (qty === null ? null : surplusWarning({ ...lot, qty }, facts, earlier, terms))),
    cost: qty === null || unitCost === null ? null : costOf(qty, unitCost, item),
    request: lot && qty !== null && !fault ? { itemId: item.id, ...lot, qty, unitCost, memo: line.memo } : null,
  };
}
