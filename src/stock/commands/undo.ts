import { required } from '@/shared/utils/errors';

import { takeBackItems } from '../import/takeBack';
import type { Ledger, StockRepository, Transaction } from '../ports';
import { post, reversalOf, stockInRefusal, type Entry } from '../posting';
import { earliest } from '../records/draft';
import { shift, shiftCheckpoint, shortfallOf } from '../records/position';
import { Projection } from '../records/projection';
import { firstRefusal, found, Refusal } from '../refusal';
import { lotName, sameIdentity } from '../rules/lotIdentity';
import { formatAmount } from '../rules/quantity';
import type { Correction, Item, Lot, Movement, Operation, OperationKind, Quantity } from '../types';
import { needsConfirmation, planCorrection, renameLot } from './correctLot';

export interface UndoPlan {
  operation: Operation;
  /** How each lot's quantity will change, over all items. A lot that stays as it is has no row. */
  moves: { item: Item; lot: Lot; qty: Quantity }[];
  refusal: Refusal | null;
}

const AMEND_IT = 'Use Amend instead, which can also remove lines.';

/** The way on where an undo is refused, beside undoing what stands in its way. */
const ADVICE: Partial<Record<OperationKind, string>> = {
  RECEIVE: AMEND_IT,
  OPENING: AMEND_IT,
  SHIP: AMEND_IT,
  IMPORT: 'You can also amend the records that it brought.',
  RETURN: 'If the goods are not there, count the lot.',
  WRITE_OFF: 'If the goods are still there, count the lot.',
  COUNT: 'If its figure was wrong, count the lot again.',
  MERGE: 'To separate the two lots as they are now, count them.',
};

const advised = (text: string, { kind }: Operation) => [text, ADVICE[kind]].filter(Boolean).join(' ');

function ruledOut(operation: Operation): Refusal | null {
  if (operation.undoneBy !== null) return new Refusal('already-undone', 'This has already been undone.');
  if (operation.kind === 'UNDO') return new Refusal('already-undone', 'An undo cannot be undone. Book the entry again.');
  return operation.kind === 'AMEND'
    ? new Refusal('invalid-input', 'An amendment cannot be undone. Amend the record again.')
    : null;
}

async function settled(
  repository: StockRepository,
  operation: Operation,
  movements: readonly Movement[],
): Promise<Refusal | null> {
  const settlement = await repository.journal.settlementAfter(operation.id, [...new Set(movements.map(({ lotId }) => lotId))]);
  if (!settlement) return null;
  const lot = found((await repository.lots.byIds([settlement.lotId]))[0], 'lot');
  const name = `${lotName(lot)} of ${found(await repository.items.byId(lot.itemId), 'item').name}`;
  const text =
    settlement.by === 'COUNT'
      ? `A count has since settled the quantity of ${name}, and would have to be undone first.`
      : `Since then, ${name} was merged into another lot, and that would have to be undone first.`;
  return new Refusal('settled', advised(text, operation));
}

async function returned(repository: StockRepository, { id, kind }: Operation): Promise<Refusal | null> {
  if ((kind !== 'SHIP' && kind !== 'IMPORT') || !(await repository.records.hasReturn(id))) return null;
  return new Refusal('returned', 'Some of these goods have been returned. Undo the return first, or amend the order.');
}

function alreadyUsed(projection: Projection, operation: Operation): Refusal | null {
  const position = projection.positions().find((each) => shortfallOf(each) > 0);
  if (!position) return null;
  const item = required(projection.item(position.lot.itemId), 'item');
  const text =
    `Without this, ${lotName(position.lot)} of ${item.name} would be ${formatAmount(shortfallOf(position), item)} short of ` +
    'what has since gone from it, and that would have to be undone first.';
  return new Refusal('already-used', advised(text, operation));
}

/** Why a lot that was corrected in place cannot have its earlier number and expiry back. */
async function cannotRestore(repository: StockRepository, { lotId, from, to }: Correction): Promise<Refusal | null> {
  const lot = found((await repository.lots.byIds([lotId]))[0], 'lot');
  if (!sameIdentity(lot, to)) return new Refusal('settled', 'The lot has been corrected again since. Undo that first.');
  const plan = await planCorrection(repository, lotId, from).catch((error) => firstRefusal(error) ?? Promise.reject(error));
  if (plan instanceof Refusal) return plan;
  if (!needsConfirmation(plan)) return null;
  return new Refusal('settled', 'Another lot now has the earlier number and expiry. Correct this lot to merge the two.');
}

async function draftUndo(repository: StockRepository, operationId: number) {
  const operation = found(await repository.journal.operationById(operationId), 'entry');
  const movements = ruledOut(operation) ? [] : await repository.journal.toUndo(operationId);
  const projection = await Projection.read(repository, {
    lots: movements,
    lowered: movements.flatMap(({ itemId, qty }) => (qty > 0 ? itemId : [])),
    since: earliest(
      movements.map(({ day }) => day),
      operation.day,
    ),
    late: movements.some(({ offsetsId }) => offsetsId !== null),
  });
  // Stock comes back before any goes, so that no lot is below zero on the way.
  const entries = [...movements.filter(({ qty }) => qty < 0), ...movements.filter(({ qty }) => qty > 0)].map(
    (movement): Entry => {
      const position = projection.position(movement.lotId);
      shift(position, movement.day, -movement.qty);
      const count = position.counts.find((each) => each.operationId === movement.recordId && each.operationId !== operationId);
      if (count) shiftCheckpoint(position, count, movement.qty);
      return { ...reversalOf(movement), lot: position.lot };
    },
  );
  const moves = [...new Set(movements.map(({ lotId }) => projection.position(lotId)))]
    .map(({ lot, qty }) => ({ item: required(projection.item(lot.itemId), 'item'), lot, qty: qty - lot.qty }))
    .filter(({ qty }) => qty !== 0);
  const correction = ['CORRECT', 'MERGE'].includes(operation.kind) ? await repository.journal.correctionOf(operationId) : null;
  const refusal =
    ruledOut(operation) ??
    (await settled(repository, operation, movements)) ??
    (await returned(repository, operation)) ??
    alreadyUsed(projection, operation) ??
    entries
      .map(({ lot, qty }) => (qty > 0 ? stockInRefusal(required(projection.item(lot.itemId), 'item'), lot) : null))
      .find(Boolean) ??
    (correction && !correction.mergedInto ? await cannotRestore(repository, correction) : null);
  return { entries, correction, plan: { operation, moves, refusal } };
}

/** What undoing an operation would move, and why it cannot be done. */
export async function planUndo(repository: StockRepository, operationId: number): Promise<UndoPlan> {
  return (await draftUndo(repository, operationId)).plan;
}

/** `undo` as a part of another command's transaction. */
export async function undoIn(tx: Transaction, operationId: number): Promise<number> {
  const { entries, correction, plan } = await draftUndo(tx, operationId);
  if (plan.refusal) throw plan.refusal;
  const undoId = await post(tx, { kind: 'UNDO', parentId: operationId }, entries);
  await tx.journal.markUndone(operationId, undoId);
  if (plan.operation.kind === 'IMPORT') await takeBackItems(tx, operationId);
  if (!correction) return undoId;

  const { itemId, lotId, from, to, mergedInto } = correction;
  if (mergedInto) {
    await tx.lots.setMergedInto(lotId, null);
    // As with the merge, what was counted for the pair no longer fits either lot.
    await tx.counts.removeLines(await tx.lots.byIds([lotId, mergedInto]));
  } else {
    await tx.counts.removeLines([{ itemId, ...from }]);
    await renameLot(tx, lotId, from);
    await tx.journal.addCorrection(undoId, { ...correction, from: to, to: from });
  }
  return undoId;
}

/** Takes a whole operation back with linked opposite movements, each on the day of the one that it reverses. Gives the id of the undo. */
export function undo(ledger: Ledger, operationId: number): Promise<number> {
  return ledger.transact((tx) => undoIn(tx, operationId));
}
