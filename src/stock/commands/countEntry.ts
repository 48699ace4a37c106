import { required } from '@/shared/utils/errors';
import { cleanLine } from '@/shared/utils/text';

import type { Ledger, Transaction } from '../ports';
import { stockInRefusal } from '../posting';
import { accepted, found, Refusal } from '../refusal';
import { asksOnRetyping, type Answer, type Figure, type LaterMovement, type PlacedLine, type RetypedAs } from '../rules/count';
import { checkIdentity, identityKey } from '../rules/lotIdentity';
import { checkQuantity, readQuantity, type Scale } from '../rules/quantity';
import type { ItemLotIdentity, Quantity } from '../types';
import { inOpenCount } from './countSession';

/** A lot in a place; without one, in the place that is being counted. An identity that no lot has is a found lot. */
export type LotInPlace = ItemLotIdentity & { placeId?: number };

/** With `afresh`, the lot is known to have been counted just now, so nothing is asked. */
function withFigure(line: PlacedLine, figure: Figure, afresh: boolean): PlacedLine {
  const asks = !afresh && asksOnRetyping(line);
  return { ...line, ...figure, moved: Number(asks), retyped: asks ? 'unanswered' : null };
}

async function save(tx: Transaction, lines: readonly PlacedLine[]): Promise<PlacedLine[]> {
  const lineIds = await tx.counts.saveFigures(lines, tx.today);
  return lines.map((line, index) => ({ ...line, lineId: required(lineIds[index], 'count line') }));
}

async function lineIn(tx: Transaction, lot: ItemLotIdentity, placeId: number): Promise<PlacedLine> {
  return found((await tx.counts.inPlace([lot], placeId))[0], 'item');
}

export interface Change {
  line: PlacedLine;
  /** The figure that it had; null where there was none. */
  before: Quantity | null;
}

function enter(ledger: Ledger, lot: LotInPlace, next: (earlier: Quantity) => Quantity | null, afresh: boolean): Promise<Change> {
  return inOpenCount(ledger, async (tx, count) => {
    const placeId = lot.placeId ?? count.placeId;
    const asGiven = await lineIn(tx, lot, placeId);
    const line = asGiven.lotId === null ? await lineIn(tx, { ...lot, ...accepted(checkIdentity(lot)) }, placeId) : asGiven;
    const counted = next(line.counted ?? 0);
    if (counted !== null) accepted(checkQuantity(counted, 0, line));
    const refusal = stockInRefusal(found(await tx.items.byId(line.itemId), 'item'), line);
    if (refusal && (counted ?? 0) > line.bookQty) throw refusal;
    const [saved] = await save(tx, [withFigure(line, { counted, unreadable: null }, afresh)]);
    return { line: required(saved, 'count line'), before: line.counted };
  });
}

/** A new count of the lot, made now. Null makes it "not counted". */
export async function enterCount(ledger: Ledger, lot: LotInPlace, counted: Quantity | null): Promise<PlacedLine> {
  return (await enter(ledger, lot, () => counted, true)).line;
}

/** Adds to the lot's figure, as for more cases or a scanned pack. */
export function addToCount(ledger: Ledger, lot: LotInPlace, more: Quantity): Promise<Change> {
  return enter(ledger, lot, (earlier) => earlier + more, false);
}

/** Gives the lot the figure that it had before an addition. */
export async function takeBackAddition(ledger: Ledger, lot: LotInPlace, before: Quantity | null): Promise<PlacedLine> {
  return (await enter(ledger, lot, () => before, false)).line;
}

/** Text that is no quantity is kept in place of the figure: otherwise "1.5" would leave the 1 that was typed on the way to it. */
function readFigure(text: string, scale: Scale): Figure {
  const reading = readQuantity(text, scale, 0);
  return reading instanceof Refusal ? { counted: null, unreadable: cleanLine(text) } : { counted: reading, unreadable: null };
}

/** A 4.35 that was refused for a whole item is its figure once the item is sold by weight, as its row then shows. */
export function rereadFigures(tx: Transaction, itemId: number, scale: Scale): Promise<void> {
  return tx.counts.rereadFigures(itemId, (text) => readFigure(text, scale).counted);
}

export interface TypedFigure {
  lot: ItemLotIdentity;
  text: string;
}

/** Stores what was typed for any number of lots in a place, in a fixed number of statements. A lot's last text counts. */
export function typeFigures(ledger: Ledger, typed: readonly TypedFigure[], placeId?: number): Promise<PlacedLine[]> {
  const latest = new Map(typed.map((figure) => [identityKey(figure.lot), figure]));
  const lots = [...latest.values()].map(({ lot }) => lot);
  const textOf = (line: PlacedLine) => required(latest.get(identityKey(line)), 'typed figure').text;
  return inOpenCount(ledger, async (tx, count) => {
    const lines = await tx.counts.inPlace(lots, placeId ?? count.placeId);
    return save(
      tx,
      lines.map((line) => withFigure(line, readFigure(textOf(line), line), false)),
    );
  });
}

/** Says what a new figure on a lot that had moved is. The answer can be changed. */
export function answerRetyped(ledger: Ledger, lot: Required<LotInPlace>, retyped: RetypedAs): Promise<PlacedLine> {
  return inOpenCount(ledger, async (tx) => {
    const { lineId } = await lineIn(tx, lot, lot.placeId);
    if (lineId !== null) await tx.counts.setRetyped(lineId, lot.placeId, retyped);
    return lineIn(tx, lot, lot.placeId);
  });
}

export function answerMovements(ledger: Ledger, movements: readonly LaterMovement[], answer: Answer): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.saveAnswers(movements.map((movement) => ({ ...movement, answer }))));
}

/** "Count again": makes these lines "not counted" in every place, or only where they cannot be read. They stay on the list. */
export function clearFigures(ledger: Ledger, lineIds: readonly number[], { unreadableOnly = false } = {}): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.clearFigures(lineIds, unreadableOnly));
}

/** Takes a found lot off the list. */
export function removeLine(ledger: Ledger, lot: ItemLotIdentity): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.removeLines([lot]));
}

/** Makes sure that a lot is on the list, though it is empty or outside the count's scope. */
export function listLot(ledger: Ledger, lotId: number): Promise<void> {
  return inOpenCount(ledger, async (tx) => {
    const lot = found((await tx.lots.byIds([lotId]))[0], 'lot');
    if (!(await tx.counts.lineFor(lot))) await tx.counts.addLines([{ ...lot, lotId }]);
  });
}
