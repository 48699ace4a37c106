import type { IdentityDraft } from '@/features/lots/components/LotIdentityFields';
import { draftOfExpiry, expiryOfDraft, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { addedTo, asScanned, takesScannedQuantity, typedQuantity, withScanned } from '@/features/recordForm/lines';
import type { FormLine, Scan, Scanned } from '@/features/recordForm/types';
import type { ScannedFill } from '@/features/scan/inForms';
import type { Day } from '@/shared/utils/day';
import { cleanLine } from '@/shared/utils/text';
import { Refusal, valueOrFault } from '@/stock/refusal';
import { readQuantityDraft } from '@/features/lots/quantityDraft';
import { onePiece } from '@/stock/rules/packs';
import type { Item } from '@/stock/types';
import type { ItemFacts, RecordDraft } from '@/store/recordDraft';

/** A line of a delivery, as it was typed. */
export interface ReceiptLine extends FormLine, IdentityDraft {
  unitCost: string;
  /** It came from a lot's label or page, and goes into that lot. */
  locked: boolean;
  /** The date in a code, for an item that keeps no dates. */
  printedExpiry: Day | null;
  /** What an older receipt says of itself, kept through an amendment. */
  memo: string | null;
}

/** A cost as its field holds it. `String` would write the finest ones with an exponent. */
export const costText = (cost: number | null): string => (cost && cost < 1e-6 ? cost.toFixed(7) : String(cost ?? ''));

type LotParts = Pick<ScannedFill, 'lotNo' | 'expiry'>;

const PARTS = ['lotNo', 'expiry'] as const;

/** What a line says of its lot, in the form in which a code says it. */
const partsOf = (line: ReceiptLine): LotParts => ({
  lotNo: cleanLine(line.lotNo) || undefined,
  expiry: expiryOfDraft(line.expiry),
});
const given = ({ lotNo, expiry }: LotParts): LotParts => ({ lotNo: lotNo || undefined, expiry });
const sameParts = (a: LotParts, b: LotParts) => PARTS.every((part) => a[part] === b[part]);
const contradict = (a: LotParts, b: LotParts) =>
  PARTS.some((part) => a[part] !== undefined && b[part] !== undefined && a[part] !== b[part]);

/** A label may be split over two symbols. A code that contradicts the line is another case, and keeps nothing of the last one's. */
export function withParts(line: ReceiptLine, item: Item, code: LotParts): ReceiptLine {
  if (!item.lotTracking) return { ...line, printedExpiry: code.expiry ?? line.printedExpiry };
  const kept = contradict(partsOf(line), code) ? { lotNo: '', expiry: UNSET_EXPIRY } : line;
  return {
    ...line,
    lotNo: code.lotNo ?? kept.lotNo,
    expiry: code.expiry === undefined ? kept.expiry : draftOfExpiry(code.expiry),
  };
}

/** A scan on the line's own screen fills its fields. */
export function filledBy(line: ReceiptLine, item: Item, code: ScannedFill): ReceiptLine {
  const filled = withParts(line, item, code);
  if (!takesScannedQuantity(line)) return asScanned(filled);
  if (code.qty !== undefined) return withScanned(filled, typedQuantity(code.qty, item));
  // One case's weight says nothing of the next one's.
  return onePiece(item) === null && contradict(partsOf(line), code)
    ? withScanned(filled, { qty: '', boxes: null })
    : asScanned(filled);
}

/** Each symbol has the barcode and one half of the lot's identity. */
function isOtherHalf(line: ReceiptLine, scan: Scan): boolean {
  const [has, gives] = [partsOf(line), given(scan)];
  const halves = PARTS.filter((part) => (has[part] === undefined) !== (gives[part] === undefined));
  return line.itemId === scan.item.id && halves.length === 2 && (has.lotNo === undefined) !== (has.expiry === undefined);
}

/** A scan into a delivery adds to the line of its lot or starts one, or else completes the label that was scanned last. */
export function addReceiptScan(
  { lines, current, scannedQty }: Pick<RecordDraft<ReceiptLine, ItemFacts>, 'lines' | 'current' | 'scannedQty'>,
  scan: Scan,
  blank: ReceiptLine,
): Scanned<ReceiptLine> {
  const { item, qty = null } = scan;
  const twinOf = (line: ReceiptLine) =>
    lines.find((other) => other.number !== line.number && other.itemId === item.id && sameParts(partsOf(other), partsOf(line)));
  const last = lines.find((line) => line.number === current);

  if (!last || !(scan.continues || isOtherHalf(last, scan))) {
    const line = withParts(twinOf(withParts(blank, item, scan)) ?? blank, item, scan);
    return { line: withScanned(line, addedTo(line, item, qty)), qty };
  }
  if (item.lotTracking && contradict(partsOf(last), scan)) {
    throw new Refusal('invalid-input', 'This is part of another case’s label. Scan that case’s barcode first.');
  }
  const labelQty = scan.continues ? (qty ?? scannedQty) : (scannedQty ?? qty);
  const completed = withScanned(withParts(last, item, scan), addedTo(last, item, (labelQty ?? 0) - (scannedQty ?? 0)));
  const twin = sameParts(partsOf(completed), partsOf(last)) ? undefined : twinOf(completed);
  const [total] = valueOrFault(readQuantityDraft(completed, item));
  // A line that still lacks its quantity stays apart, or it would pass for counted.
  if (!twin || total === null || (twin.unitCost !== completed.unitCost && completed.unitCost !== ''))
    return { line: completed, qty: labelQty };
  return { line: withScanned(twin, addedTo(twin, item, total)), merged: last.number, qty: labelQty };
}
