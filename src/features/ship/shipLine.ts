import { readQuantityDraft } from '@/features/lots/quantityDraft';
import { addedTo, asScanned, takesScannedQuantity, typedQuantity, withScanned } from '@/features/recordForm/lines';
import type { FormLine, Scan, Scanned } from '@/features/recordForm/types';
import type { Day } from '@/shared/utils/day';
import { foundLotId } from '@/stock/records/foundStock';
import { valueOrFault } from '@/stock/refusal';
import type { Take } from '@/stock/rules/fefo';
import { sameIdentity } from '@/stock/rules/lotIdentity';
import { quantityText } from '@/stock/rules/quantity';
import type { Item, Lot, LotIdentity, Quantity } from '@/stock/types';
import type { ItemFacts, RecordDraft } from '@/store/recordDraft';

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

/** A scan on the line's own screen chooses a lot. It counts towards the quantity unless the owner has typed one. */
export function pickScanned(line: ShipLine, { item, lotId, qty = 0 }: Scan): ShipLine {
  if (!takesScannedQuantity(line)) return asScanned(withPick(line, lotId, 0));
  return withScanned(withPick(line, lotId, qty), addedTo(line, item, qty));
}

/** A scan into an order adds to its item's line. A label's second symbol only names the lot, or the weight, of the last scan. */
export function addShipScan(
  { lines, current, scannedQty }: Pick<RecordDraft<ShipLine, ItemFacts>, 'lines' | 'current' | 'scannedQty'>,
  scan: Scan,
  blank: ShipLine,
): Scanned<ShipLine> {
  const { item, lotId } = scan;
  const line = lines.find((other) => other.itemId === item.id) ?? blank;
  const counted = scan.continues && line.number === current ? scannedQty : null;
  const qty = scan.qty ?? counted;
  const more = (qty ?? 0) - (counted ?? 0);
  const namedBefore = counted !== null && line.picks.some((pick) => pick.lotId === lotId);
  const picked = withPick(line, lotId, namedBefore ? more : (qty ?? 0));
  const locked = line.locked && picked.picks.length === line.picks.length;
  const [total] = valueOrFault(readQuantityDraft(line, item, 0));
  const before = line.picks.length === 0 ? (total ?? 0) : line.unpicked;
  const unpicked = Math.max(0, before + (lotId === undefined ? more : namedBefore ? 0 : -(counted ?? 0)));
  return { line: withScanned({ ...picked, unpicked, locked }, addedTo(line, item, more)), qty };
}

/** The whole line comes from one lot, as far as the lot goes. Without a quantity yet, all of the lot is shipped. */
export function takeAllFrom(line: ShipLine, lot: Lot, item: Item, qty: Quantity | null): ShipLine {
  return { ...line, ...(qty === null && typedQuantity(lot.qty, item)), ...AS_PROPOSED, picks: [{ lotId: lot.id, qty: lot.qty }] };
}

/** A lot that the book lacks, and that is in hand for this order. It goes first. */
export function pickFound(line: ShipLine, found: Found, stocked: readonly Lot[]): ShipLine {
  const lotId = stocked.find((lot) => sameIdentity(lot, found))?.id ?? foundLotId(line.found.length);
  return withPick({ ...line, found: [...line.found, found] }, lotId, found.qty);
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
