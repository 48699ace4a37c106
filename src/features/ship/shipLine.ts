import { readQuantityDraft } from '@/features/lots/quantityDraft';
import { addedTo, asScanned, takesScannedQuantity, typedQuantity, withScanned } from '@/features/recordForm/lines';
import type { FormLine, Scan, Scanned } from '@/features/recordForm/types';
import type { UnbookedLot } from '@/features/scan/inForms';
import type { Day } from '@/shared/utils/day';
import { foundLotId } from '@/stock/records/foundStock';
import { valueOrFault } from '@/stock/refusal';
import type { Take } from '@/stock/rules/fefo';
import { sameIdentity } from '@/stock/rules/lotIdentity';
import { quantityText } from '@/stock/rules/quantity';
import type { Item, Lot, LotIdentity, Quantity } from '@/stock/types';
import type { RecordDraft } from '@/store/recordDraft';

import type { ShipFacts } from './data/ship.repository';

/** Stock on the shelf that the book lacks. */
export interface Found extends LotIdentity {
  qty: Quantity;
}

/** A line of an order, as it was typed. An order has one line for each item. */
export interface ShipLine extends FormLine {
  /** The lots that the owner chose, in order. They give before any other, whatever the quantity becomes. */
  picks: Take[];
  /** What was on the line, or was scanned, without a lot. It stays with FEFO when a lot is scanned beside it. */
  unpicked: Quantity;
  /** Only those lots may be used. */
  locked: boolean;
  /** What was typed in each row that the owner set, by lot id. */
  setRows: Record<number, string>;
  includeExpired: boolean;
  includeShort: boolean;
  found: Found[];
  /** Scanned lots that the book has no stock of, with how much was scanned. The line waits for the owner's word on each. */
  unbooked: (UnbookedLot & { qty: Quantity })[];
  /** The proposal stays that of this day, so that it never changes lots under the owner's hand at midnight. */
  proposedOn: Day;
  /** What an older shipment says of itself, kept through an amendment. */
  memo: string | null;
}

export interface RowTake {
  lot: Lot;
  qty: Quantity;
}

export const AS_PROPOSED = { picks: [], unpicked: 0, setRows: {} } satisfies Partial<ShipLine>;

function without(setRows: ShipLine['setRows'], lotId: number) {
  const { [lotId]: _, ...others } = setRows;
  return others;
}

/** A scanned lot comes after those scanned before it, and gives at least what was scanned of it. */
function withPick(line: ShipLine, lotId: number | undefined, qty: Quantity): ShipLine {
  if (lotId === undefined) return line;
  const picks = line.picks.some((pick) => pick.lotId === lotId)
    ? line.picks.map((pick) => (pick.lotId === lotId ? { lotId, qty: pick.qty + qty } : pick))
    : [...line.picks, { lotId, qty }];
  // A lot that was only put first, as from Expiring, gives way to the ones that are in hand.
  const inHand = picks.filter((pick) => pick.qty > 0 || pick.lotId === lotId || line.scanned !== null || line.locked);
  return { ...line, picks: inHand, setRows: without(line.setRows, lotId) };
}

const fits = (lot: UnbookedLot, { lotNo, expiry }: UnbookedLot) =>
  lot.lotNo === lotNo && (expiry === undefined || lot.expiry === expiry);

/** A scan's lot: an id, one that the book lacks, or none. What this order has taken or found is on its shelf all the same. */
function lotOf({ lotId, unbooked }: Scan, line: ShipLine, stocked: readonly Lot[]): number | UnbookedLot | undefined {
  if (!unbooked) return lotId;
  const place = line.found.findIndex((lot) => fits(lot, unbooked));
  return stocked.find((lot) => fits(lot, unbooked))?.id ?? (place < 0 ? unbooked : foundLotId(place));
}

function withLot(line: ShipLine, lot: ReturnType<typeof lotOf>, qty: Quantity): ShipLine {
  if (typeof lot !== 'object') return withPick(line, lot, qty);
  const earlier = line.unbooked.find((other) => fits(other, lot));
  const others = line.unbooked.filter((other) => other !== earlier);
  return { ...line, unbooked: [{ ...lot, ...earlier, qty: qty + (earlier?.qty ?? 0) }, ...others] };
}

/** A scan on the line's own screen chooses a lot. It counts towards the quantity unless the owner has typed one. */
export function pickScanned(line: ShipLine, scan: Scan, stocked: readonly Lot[]): ShipLine {
  const { item, qty = 0 } = scan;
  const lot = lotOf(scan, line, stocked);
  if (!takesScannedQuantity(line)) return asScanned(withLot(line, lot, 0));
  return withScanned(withLot(line, lot, qty), addedTo(line, item, qty));
}

/** A scan into an order adds to its item's line. A label's second symbol only names the lot, or the weight, of the last scan. */
export function addShipScan(
  { lines, current, scannedQty, facts }: RecordDraft<ShipLine, ShipFacts>,
  scan: Scan,
  blank: ShipLine,
): Scanned<ShipLine> {
  const { item } = scan;
  const line = lines.find((other) => other.itemId === item.id) ?? blank;
  const lot = lotOf(scan, line, facts.get(item.id)?.shelf.lots ?? []);
  const counted = scan.continues && line.number === current ? scannedQty : null;
  const qty = scan.qty ?? counted;
  const more = (qty ?? 0) - (counted ?? 0);
  const isOnLine =
    typeof lot === 'object' ? line.unbooked.some((other) => fits(other, lot)) : line.picks.some((pick) => pick.lotId === lot);
  const namedBefore = counted !== null && isOnLine;
  const picked = withLot(line, lot, namedBefore ? more : (qty ?? 0));
  const locked = line.locked && picked.picks.length === line.picks.length && picked.unbooked.length === 0;
  const [total] = valueOrFault(readQuantityDraft(line, item, 0));
  const before = line.picks.length + line.unbooked.length === 0 ? (total ?? 0) : line.unpicked;
  const unpicked = Math.max(0, before + (lot === undefined ? more : namedBefore ? 0 : -(counted ?? 0)));
  return { line: withScanned({ ...picked, unpicked, locked }, addedTo(line, item, more)), qty };
}

/** The whole line comes from one lot, as far as the lot goes. Without a quantity yet, all of the lot is shipped. */
export function takeAllFrom(line: ShipLine, lot: Lot, item: Item, qty: Quantity | null): ShipLine {
  return { ...line, ...(qty === null && typedQuantity(lot.qty, item)), ...AS_PROPOSED, picks: [{ lotId: lot.id, qty: lot.qty }] };
}

/** A lot that the book lacks, and that is in hand for this order. It goes first. */
export function pickFound(line: ShipLine, found: Found, stocked: readonly Lot[], qty = found.qty): ShipLine {
  const lotId = stocked.find((lot) => sameIdentity(lot, found))?.id ?? foundLotId(line.found.length);
  return withPick({ ...line, found: [...line.found, found] }, lotId, qty);
}

/** Settles the first unbooked lot: it is added as `found`, or without that its goods are left to FEFO. */
export function settleUnbooked(line: ShipLine, found: Found | null, stocked: readonly Lot[]): ShipLine {
  const [first, ...unbooked] = line.unbooked;
  if (!first) return line;
  const rest = { ...line, unbooked };
  return found ? pickFound(rest, found, stocked, first.qty) : { ...rest, unpicked: line.unpicked + first.qty };
}

/** Only the last can go, since the rows know a found lot by its place. */
export function withoutLastFound(line: ShipLine): ShipLine {
  const lotId = foundLotId(line.found.length - 1);
  const picks = line.picks.filter((pick) => pick.lotId !== lotId);
  return { ...line, found: line.found.slice(0, -1), picks, setRows: without(line.setRows, lotId) };
}

/** Puts another lot in a row's place. The other rows keep what they give, and the lot that was passed over gives nothing. */
export function swapLot(line: ShipLine, rows: readonly RowTake[], from: Lot, to: Lot, item: Item): ShipLine {
  const given = (lot: Lot) => rows.find((row) => row.lot.id === lot.id)?.qty ?? 0;
  const moved = Math.min(given(from) + given(to), to.qty);
  if (moved === 0) return { ...line, ...AS_PROPOSED, picks: [{ lotId: to.id, qty: 0 }] };
  const picks = rows
    .filter(({ lot }) => lot.id !== to.id)
    .map(({ lot, qty }) => (lot.id === from.id ? { lotId: to.id, qty: moved } : { lotId: lot.id, qty }));
  const typed = from.id in line.setRows ? { [to.id]: quantityText(moved, item) } : {};
  return { ...line, picks, unpicked: 0, setRows: { ...without(line.setRows, to.id), ...typed, [from.id]: '0' } };
}
