import type { Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import type { Ledger, StockRepository } from '../ports';
import { book, post, postingAt } from '../posting';
import { Draft } from '../records/draft';
import { headingOf, noLines, operationOf } from '../records/heading';
import { Projection } from '../records/projection';
import { takeIn } from '../records/receipts';
import { firstRefusal, notFound, onLine, Refusal } from '../refusal';
import { lotName } from '../rules/lotIdentity';
import { checkQuantity, formatAmount } from '../rules/quantity';
import type { Booking, Item, Lot, Quantity } from '../types';

export interface ReturnRequest extends Booking {
  orderId: number;
  /** With `bin`, the goods are also written off as damaged. */
  lines: readonly { lotId: number; qty: Quantity; bin?: boolean }[];
  note?: string | null;
}

export interface Returnable {
  item: Item;
  lot: Lot;
  taken: Quantity;
  returned: Quantity;
}

async function readOrder(repository: StockRepository, orderId: number, today: Day) {
  const shipped = await repository.records.shippedBy(orderId);
  const projection = await Projection.read(repository, { lots: shipped, since: today, late: false });
  const rows = shipped.map(({ itemId, lotId, taken, returned }): Returnable => {
    return { item: required(projection.item(itemId), 'item'), lot: projection.position(lotId).lot, taken, returned };
  });
  return { projection, rows };
}

/** What the order took from each lot, in the order of its lines, and how much of that has come back. */
export async function returnable(repository: StockRepository, orderId: number): Promise<Returnable[]> {
  // No goods move, so the day does not matter.
  return (await readOrder(repository, orderId, '')).rows;
}

async function draftReturn(repository: StockRepository, request: ReturnRequest, today: Day) {
  const { orderId } = request;
  const order = await repository.journal.operationById(orderId);
  const heading = headingOf({ party: order?.party, note: request.note }, today);
  const { projection, rows } = await readOrder(repository, orderId, today);
  const draft = new Draft(projection);

  const lineRefusals = request.lines.map(({ lotId, qty, bin }, line) => {
    const row = rows.find(({ lot }) => lot.id === lotId);
    if (!row) return new Refusal('too-many', 'This order took nothing from that lot.', { available: 0 });
    const available = row.taken - row.returned;
    const message = `At most ${formatAmount(available, row.item)} of ${row.item.name} can still come back from ${lotName(row.lot)}.`;
    const position = projection.position(lotId);
    const refusal =
      firstRefusal(checkQuantity(qty, 1, row.item), qty > available && new Refusal('too-many', message, { available })) ??
      takeIn(draft, { position, details: { type: 'SHIP', qty, orderId, line, source: 'MANUAL' } }, heading.timing);
    if (refusal) return refusal;
    row.returned += qty;
    if (bin) draft.add(position, heading.timing, { type: 'ADJUST', qty: -qty, reason: 'DAMAGED', line, source: 'MANUAL' });
    return null;
  });
  const lines = lineRefusals.map((refusal, index) => ({ refusal: onLine(index, refusal) }));
  const refusal = firstRefusal(
    order?.kind !== 'SHIP' && notFound('entry'),
    order?.undoneBy && new Refusal('already-undone', 'This order was undone, so its goods are back already.'),
    heading.refusal,
    noLines(lines),
    ...lines.map((line) => line.refusal),
  );
  return { heading, draft, plan: { lines, refusal } };
}

export async function planReturn(repository: StockRepository, request: ReturnRequest, today: Day) {
  return (await draftReturn(repository, request, today)).plan;
}

/** Takes goods of an order back into the lots that they came from, today. Gives the return's id. */
export function returnGoods(ledger: Ledger, request: ReturnRequest): Promise<number> {
  return book(ledger, request, async (tx) => {
    const { heading, draft, plan } = await draftReturn(tx, request, tx.today);
    if (plan.refusal) throw plan.refusal;
    const operation = { ...operationOf(heading, null), parentId: request.orderId, key: request.key };
    return post(tx, { ...operation, kind: 'RETURN' }, draft.entries(postingAt(0)));
  });
}
