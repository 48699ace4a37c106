import { required } from '@/shared/utils/errors';
import { formatNumber } from '@/shared/utils/numbers';

import type { Ledger, Transaction } from '../ports';
import { post, type Entry } from '../posting';
import { found, Refusal } from '../refusal';
import { lotName, sameIdentity } from '../rules/lotIdentity';
import type { Correction, Movement } from '../types';
import { needsConfirmation, planCorrection } from './correctLot';

async function refuseIfSettled(tx: Transaction, operationId: number): Promise<void> {
  const settlement = await tx.journal.settlementAfter(operationId);
  if (!settlement) return;
  const lot = found((await tx.lots.byIds([settlement.lotId]))[0], 'lot');
  const name = `${lotName(lot)} of ${found(await tx.items.byId(lot.itemId), 'item').name}`;
  throw new Refusal(
    'settled',
    settlement.by === 'COUNT'
      ? `A count has since settled the quantity of ${name}. Undo that count first, or count the lot again.`
      : `Since then, ${name} was merged into another lot. Undo the merge first.`,
  );
}

async function oppositesOf(tx: Transaction, movements: readonly Movement[]): Promise<Entry[]> {
  const net = new Map<number, number>();
  for (const { lotId, qty } of movements) net.set(lotId, (net.get(lotId) ?? 0) + qty);
  const lots = new Map((await tx.lots.byIds([...net.keys()])).map((lot) => [lot.id, lot]));
  for (const lot of lots.values()) {
    const added = net.get(lot.id) ?? 0;
    if (added > lot.qty) {
      const { name } = found(await tx.items.byId(lot.itemId), 'item');
      throw new Refusal(
        'already-used',
        `This added ${formatNumber(added)} to ${lotName(lot)} of ${name}, which has only ${formatNumber(lot.qty)} left. ` +
          'First undo what took the rest. If only the quantity was wrong, first receive the right quantity, then undo this.',
      );
    }
  }
  return movements.map(({ id, lotId, qty, type, source, unitCost, reason }) => ({
    lot: required(lots.get(lotId), 'moved lot'),
    qty: -qty,
    type,
    source,
    unitCost,
    reason,
    reversesId: id,
  }));
}

/** Gives a lot that was corrected in place its earlier number and expiry. */
async function restoreIdentity(tx: Transaction, undoId: number, correction: Correction): Promise<void> {
  const { lotId, from, to } = correction;
  const lot = found((await tx.lots.byIds([lotId]))[0], 'lot');
  if (!sameIdentity(lot, to)) throw new Refusal('settled', 'The lot has been corrected again since. Undo that first.');
  if (needsConfirmation(await planCorrection(tx, lotId, from))) {
    throw new Refusal('settled', 'Another lot now has the earlier number and expiry. Correct this lot to merge the two.');
  }
  await tx.counts.removeLines([{ itemId: lot.itemId, ...from }]);
  await tx.lots.setIdentity(lotId, from);
  await tx.journal.addCorrection(undoId, { ...correction, from: to, to: from });
}

/** Parts two merged lots again. As with the merge, what was counted for the pair no longer fits either. */
async function unmerge(tx: Transaction, lotId: number, targetId: number): Promise<void> {
  await tx.lots.setMergedInto(lotId, null);
  await tx.counts.removeLines(await tx.lots.byIds([lotId, targetId]));
}

/** Takes a whole operation back with linked opposite movements. Gives the id of the undo. */
export function undo(ledger: Ledger, operationId: number): Promise<number> {
  return ledger.transact(async (tx) => {
    const operation = found(await tx.journal.operationById(operationId), 'entry');
    if (operation.undoneBy !== null) throw new Refusal('already-undone', 'This has already been undone.');
    if (operation.kind === 'UNDO') throw new Refusal('already-undone', 'An undo cannot be undone. Book the entry again.');
    await refuseIfSettled(tx, operationId);

    const undoId = await post(tx, { kind: 'UNDO' }, await oppositesOf(tx, await tx.journal.movementsOf(operationId)));
    await tx.journal.markUndone(operationId, undoId);
    await tx.counts.shiftBaselines(operationId);

    const correction = await tx.journal.correctionOf(operationId);
    if (correction?.mergedInto) await unmerge(tx, correction.lotId, correction.mergedInto);
    else if (correction) await restoreIdentity(tx, undoId, correction);
    return undoId;
  });
}
