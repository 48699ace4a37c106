import { readQuantityDraft } from '@/features/lots/quantityDraft';
import { expiryOfDraft } from '@/features/lots/expiryDraft';
import type { LineView, Terms } from '@/features/recordForm/types';
import { daysBetween, formatDay, type Day } from '@/shared/utils/day';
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

/** How much more of the item will expire unsold with this receipt: in its own lot, or in the later ones that it pushes back. */
function willBeLeft({ lots, rate }: ReceiptFacts, expiry: Day, qty: Quantity, today: Day): Quantity {
  const shelf = lots
    .filter((lot) => mayShip({ today, includeExpired: false }, lot))
    .map((lot) => ({ qty: lot.qty, daysLeft: lot.expiry === null ? null : daysBetween(today, lot.expiry) }));
  return addedRisk(shelf, { qty, daysLeft: daysBetween(today, expiry) }, rate);
}

/** The one thing about a receipt that is most worth a second look. */
function warningOf(line: ReceiptLine, facts: ReceiptFacts, lot: LotIdentity, qty: Quantity | null, terms: Terms): string | null {
  const { item } = facts;
  if (facts.held.some((held) => holdCovers(held, lot))) return 'This lot is on hold. It can be received, but not shipped.';
  if (line.printedExpiry && isExpired(line.printedExpiry, terms.day)) {
    return `The scanned date, ${formatDay(line.printedExpiry)}, has passed. With lot tracking off, no date is kept.`;
  }
  if (lot.expiry === null) return null;
  const doubt = expiryWarning(lot.expiry, terms.day);
  if (doubt || qty === null || terms.amending !== null || isExpired(lot.expiry, terms.today)) return doubt;
  const left = willBeLeft(facts, lot.expiry, qty, terms.today);
  return left > 0
    ? `More than will sell in time: at the present rate, about ${formatQuantity(left, item)} of ${formatAmount(qty, item)} will expire unsold.`
    : null;
}

export function viewReceipt(line: ReceiptLine, facts: ReceiptFacts, terms: Terms): LineView<DeliveryLine> {
  const { item } = facts;
  const { lotNo, expiry, qty, qtyError, unitCost, unitCostError, lotError } = readReceipt(line, item);
  const fault = lotError ?? qtyError ?? unitCostError;
  const lot = expiry === undefined ? null : { lotNo, expiry };
  return {
    qty,
    summary: item.lotTracking || line.locked ? [lotTitle({ lotNo }), ...(lot ? [formatExpiry(lot.expiry)] : [])] : [],
    missing: !lot ? 'Give the expiry, or choose No expiry.' : qty === null && !qtyError ? 'Type the quantity.' : null,
    fault,
    warning: lot && warningOf(line, facts, lot, qty, terms),
    cost: qty === null || unitCost === null ? null : costOf(qty, unitCost, item),
    request: lot && qty !== null && !fault ? { itemId: item.id, ...lot, qty, unitCost, memo: line.memo } : null,
  };
}
