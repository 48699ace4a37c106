import { cleanLine } from '@/shared/utils/text';

import type { Ledger } from '../ports';
import { stockInRefusal } from '../posting';
import { accepted, found, Refusal } from '../refusal';
import { hasEntry, type CountLine, type EnteredLine } from '../rules/count';
import { checkIdentity } from '../rules/lotIdentity';
import { checkQuantity, readQuantity, WHOLE } from '../rules/quantity';
import type { ItemLotIdentity } from '../types';
import { inOpenCount } from './countSession';

type Figure = Pick<CountLine, 'counted' | 'unreadable'>;

/** When an entry keeps its line's baseline: never, where the line has an entry, or even where it is blank for the moment. */
type Keeping = 'never' | 'ifEntered' | 'always';

/** Stores a line's figure. An identity that no lot has is a found lot. */
function enter(
  ledger: Ledger,
  given: ItemLotIdentity,
  figureAfter: (earlier: number) => Figure,
  keeping: Keeping,
): Promise<CountLine> {
  return inOpenCount(ledger, async (tx) => {
    const identity = { itemId: given.itemId, ...accepted(checkIdentity(given)) };
    const [lot] = await tx.lots.byIdentities([identity]);
    const book = lot?.qty ?? 0;
    const earlier = await tx.counts.lineFor(identity);
    const figure = figureAfter(earlier?.counted ?? 0);
    if (figure.counted !== null) accepted(checkQuantity(figure.counted, 0));
    const refusal = stockInRefusal(found(await tx.items.byId(identity.itemId), 'item'), identity);
    if (refusal && (figure.counted ?? 0) > book) throw refusal;

    const kept = keeping === 'always' || (keeping === 'ifEntered' && hasEntry(earlier)) ? earlier : null;
    const line = { ...identity, ...figure, lotId: lot?.id ?? null, book, baseline: kept?.baseline ?? book };
    if (earlier) await tx.counts.updateLines([{ ...line, id: earlier.id }], kept === null);
    else await tx.counts.addLines([line]);
    return line;
  });
}

/** A new count of the lot, made now. Null makes it "not counted". */
export function enterCount(ledger: Ledger, lot: ItemLotIdentity, counted: number | null): Promise<CountLine> {
  return enter(ledger, lot, () => ({ counted, unreadable: null }), 'never');
}

/** Adds to the lot's figure, as for a second place where it sits, and keeps the line's baseline. */
export function addToCount(ledger: Ledger, lot: ItemLotIdentity, more: number): Promise<CountLine> {
  return enter(ledger, lot, (earlier) => ({ counted: earlier + more, unreadable: null }), 'ifEntered');
}

/**
 * Stores a row's text as it is typed, keeping the line's baseline. Text that is no quantity is stored too, in place of
 * the figure: otherwise "1.5" would leave the 1 that was typed on the way to it. With `midEdit`, the field has not been
 * left since the last key, so a blank on the way from 18 to 19 is an edit and not "Count again".
 */
export function typeCount(ledger: Ledger, lot: ItemLotIdentity, text: string, { midEdit = false } = {}): Promise<CountLine> {
  const reading = readQuantity(text, WHOLE, 0);
  const figure =
    reading instanceof Refusal ? { counted: null, unreadable: cleanLine(text) } : { counted: reading, unreadable: null };
  return enter(ledger, lot, () => figure, midEdit ? 'always' : 'ifEntered');
}

/** "Count again": blanks these lines, and leaves them on the sheet. */
export function blankLines(ledger: Ledger, lines: readonly EnteredLine[]): Promise<void> {
  return inOpenCount(ledger, (tx) =>
    tx.counts.updateLines(
      lines.map(({ id, book }) => ({ id, baseline: book, counted: null, unreadable: null })),
      true,
    ),
  );
}

/** Takes a found lot off the sheet. */
export function removeLine(ledger: Ledger, lot: ItemLotIdentity): Promise<void> {
  return inOpenCount(ledger, (tx) => tx.counts.removeLines([lot]));
}

/** Makes sure that a lot is on the sheet, though it is empty or outside the count's scope. */
export function listLot(ledger: Ledger, lotId: number): Promise<void> {
  return inOpenCount(ledger, async (tx) => {
    const lot = found((await tx.lots.byIds([lotId]))[0], 'lot');
    if (await tx.counts.lineFor(lot)) return;
    await tx.counts.addLines([{ ...lot, lotId, baseline: lot.qty, counted: null, unreadable: null }]);
  });
}
