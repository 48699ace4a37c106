import { readQuantityDraft } from '@/features/lots/quantityDraft';
import type { LineView, Terms } from '@/features/recordForm/types';
import { addToDay, daysBetween, formatDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { countOf, sumOf } from '@/shared/utils/numbers';
import { foundLotId } from '@/stock/records/foundStock';
import type { OrderLine } from '@/stock/records/types';
import { firstRefusal, Refusal, valueOrFault } from '@/stock/refusal';
import { formatExpiry, isExpired } from '@/stock/rules/expiry';
import {
  availableOn,
  checkShipment,
  compareFefo,
  leftOutOf,
  leftOutWords,
  mayShip,
  onlyAvailable,
  splitShipment,
  withinLock,
  type Shelf,
} from '@/stock/rules/fefo';
import { lotName, lotTitle, sameIdentity } from '@/stock/rules/lotIdentity';
import { formatAmount, formatQuantity, quantityText, readQuantity } from '@/stock/rules/quantity';
import type { Item } from '@/stock/types';

import type { ShipFacts } from './data/ship.repository';
import type { RowTake, ShipLine } from './shipLine';

export interface SplitRow extends RowTake {
  /** What the row's input shows. */
  text: string;
  setByUser: boolean;
  error: string | null;
}

/** The shelf with what was found. A lot that it lacks goes by the id that the command knows it by. */
function withFound(shelf: Shelf, { found, itemId }: ShipLine): Shelf {
  if (found.length === 0) return shelf;
  const lots = [...shelf.lots];
  found.forEach(({ qty, ...identity }, index) => {
    const place = lots.findIndex((lot) => sameIdentity(lot, identity));
    const lot = lots[place] ?? {
      ...identity,
      itemId,
      id: foundLotId(index),
      qty: 0,
      receivedOn: shelf.today,
      held: 0,
      mergedInto: null,
    };
    lots.splice(place < 0 ? lots.length : place, 1, { ...lot, qty: lot.qty + qty });
  });
  return { ...shelf, lots: lots.sort(compareFefo) };
}

/** The shelf as it was when the line's lots were proposed. */
function asProposed(shelf: Shelf, { proposedOn }: ShipLine): Shelf {
  const since = daysBetween(proposedOn, shelf.today);
  return since <= 0 ? shelf : { ...shelf, today: proposedOn, goodUntil: shelf.goodUntil && addToDay(shelf.goodUntil, -since) };
}

function notInBook({ unbooked: [first] }: ShipLine): Refusal | null {
  if (!first) return null;
  const lot = [first.lotNo && ` of ${lotName({ lotNo: first.lotNo })}`, first.expiry && ` dated ${formatExpiry(first.expiry)}`]
    .filter(Boolean)
    .join('');
  return new Refusal('not-found', `The book has no stock${lot}. Add it as found, or take another lot.`);
}

/** Everything that Ship shows of a line, worked out by the rules that the command runs. */
export function viewSplit(line: ShipLine, { item, shelf: stocked }: ShipFacts) {
  const { includeExpired, includeShort, picks, unpicked, locked } = line;
  const shelf: Shelf = { ...withFound(stocked, line), includeExpired, includeShort };
  const proposing = asProposed(shelf, line);
  const lotsById = new Map(shelf.lots.map((lot) => [lot.id, lot]));
  const [qty, qtyError] = valueOrFault(readQuantityDraft(line, item));
  const typed = new Map(Object.entries(line.setRows).map(([lotId, text]) => [Number(lotId), readQuantity(text, item, 0) ?? 0]));
  const fixed = [...typed].map(([lotId, reading]) => ({ lotId, qty: reading instanceof Refusal ? 0 : reading }));
  const steering = { fixed, picks, unpicked, locked };

  const takes = splitShipment(proposing, qty ?? 0, steering);
  // Before there is a quantity, the lot that would go first is still worth showing: it is the one to fetch.
  const next = picks.length > 0 || locked ? undefined : shelf.lots.find((lot) => mayShip(proposing, lot));
  const shown = takes.length === 0 && next ? [{ lotId: next.id, qty: 0 }] : takes;
  const rows = shown.map(({ lotId, qty: taken }): SplitRow => {
    const lot = required(lotsById.get(lotId), 'lot');
    const reading = typed.get(lotId);
    const fault = reading instanceof Refusal ? reading : taken > lot.qty ? onlyAvailable(lot.qty, lot, item) : null;
    const text = line.setRows[lotId] ?? (taken === 0 ? '' : quantityText(taken, item));
    return { lot, qty: taken, text, setByUser: reading !== undefined, error: fault?.message ?? null };
  });

  const chosenIds = [...picks.map((pick) => pick.lotId), ...fixed.flatMap((take) => (take.qty > 0 ? take.lotId : []))];
  const gone = chosenIds.some((lotId) => !lotsById.has(lotId)) ? new Refusal('stale', 'A chosen lot has no stock left.') : null;
  const unreadable = rows.map((row) => typed.get(row.lot.id));
  const refusal =
    notInBook(line) ?? (qty === null ? null : firstRefusal(...unreadable, gone, checkShipment(shelf, qty, takes, steering)));
  const taken = rows.filter((row) => row.qty > 0);
  return {
    shelf,
    qty,
    qtyError,
    rows,
    taken,
    available: availableOn(withinLock(shelf, steering)),
    /** What FEFO passes over now. */
    leftOut: leftOutOf(shelf),
    /** What each of the two switches decides on. */
    barred: leftOutOf({ ...shelf, includeExpired: false, includeShort: false }),
    expiredTaken: sumOf(taken, (row) => (isExpired(row.lot.expiry, shelf.today) ? row.qty : 0)),
    /** A lot of the proposal that could be shipped when it was proposed, and can no longer. */
    lapsed: rows.find(({ lot }) => mayShip(proposing, lot) && !mayShip(shelf, lot))?.lot ?? null,
    refusal,
    /** What Confirm ships; null while it is blocked. */
    takes: qty === null || refusal ? null : takes.filter((take) => take.qty > 0),
  };
}

export type SplitView = ReturnType<typeof viewSplit>;

const LOTS_NAMED = 3;

/** "5 from lot P", "3 from lot Q". */
export function splitParts(taken: readonly RowTake[], item: Item): string[] {
  const nameOf = ({ lot }: RowTake) => (lot.lotNo === '' && lot.expiry ? formatExpiry(lot.expiry) : lotName(lot));
  const named = taken.slice(0, LOTS_NAMED).map((row) => `${formatQuantity(row.qty, item)} from ${nameOf(row)}`);
  return [...named, ...(taken.length > LOTS_NAMED ? [countOf(taken.length - LOTS_NAMED, 'more lot')] : [])];
}

/** For an order that is dated before some of today's stock. Adding that stock as found would book it twice. */
export function laterStockWords({ shelf, refusal }: SplitView, item: Item, today: Day): string | null {
  const isLess = item.onHand > sumOf(shelf.lots, (lot) => lot.qty - (shelf.kept?.get(lot.id)?.qty ?? 0));
  if (refusal?.code !== 'insufficient' || (shelf.kept && shelf.today >= today) || !isLess) return null;
  const day = formatDay(shelf.today, 'D MMM');
  return `That is as of ${day}; the book has ${formatAmount(item.onHand, item)} now. If more had arrived by then, amend the day of that delivery in Activity.`;
}

export function viewShipLine(line: ShipLine, facts: ShipFacts, { today }: Terms): LineView<OrderLine> {
  const { item } = facts;
  const split = viewSplit(line, facts);
  const { qty, qtyError, taken, takes, refusal } = split;
  const { includeExpired, includeShort, found, memo, picks, locked } = line;
  const [only, another] = taken;
  return {
    qty,
    summary:
      !item.lotTracking || !only || line.unbooked.length > 0
        ? []
        : another
          ? splitParts(taken, item)
          : [lotTitle(only.lot), formatExpiry(only.lot.expiry)],
    missing: qty === null && !qtyError ? 'Type the quantity.' : null,
    fault: qtyError ?? (refusal && [refusal.message, laterStockWords(split, item, today)].filter(Boolean).join('. ')),
    warning:
      includeExpired && split.expiredTaken > 0
        ? `Takes ${formatAmount(split.expiredTaken, item)} of expired stock.`
        : split.leftOut.shortDated > 0
          ? leftOutWords(split.leftOut, item)
          : null,
    cost: null,
    request:
      takes && qty !== null ? { itemId: item.id, qty, takes, picks, locked, includeExpired, includeShort, found, memo } : null,
  };
}

/** What finding more would be about: a scanned lot that the book lacks, else the lot that is short, else the last one taken. */
export function shortLot({ unbooked: [scanned] }: ShipLine, { rows, qty, available }: SplitView): ShipLine['unbooked'][number] {
  if (scanned) return { ...scanned, qty: scanned.qty || (qty ?? 0) };
  const overdrawn = rows.find((row) => row.qty > row.lot.qty);
  const lot = (overdrawn ?? rows.at(-1))?.lot;
  return {
    lotNo: lot?.lotNo ?? '',
    expiry: lot?.expiry,
    qty: overdrawn ? overdrawn.qty - overdrawn.lot.qty : (qty ?? 0) - available,
  };
}
