import type { Ledger, StockRepository, Transaction } from '../ports';
import { book, post, stockInRefusal, type Entry } from '../posting';
import { accepted, found, Refusal } from '../refusal';
import { hasEntry, type CountLine } from '../rules/count';
import { checkIdentity, lotName, sameIdentity } from '../rules/lotIdentity';
import type { Booking, ItemLotIdentity, Lot, LotIdentity } from '../types';

export interface CorrectionPlan {
  lot: Lot;
  to: ItemLotIdentity;
  /** The lot that already has the new identity, and so takes the stock over. */
  target: Lot | null;
  /** Entries of the open count that the correction makes meaningless. */
  clearedEntries: CountLine[];
}

/** What correcting a lot would do. The screen confirms this, and the command works it out again. */
export async function planCorrection(repository: StockRepository, lotId: number, identity: LotIdentity): Promise<CorrectionPlan> {
  const lot = found((await repository.lots.byIds([lotId]))[0], 'lot');
  const to = { itemId: lot.itemId, ...accepted(checkIdentity(identity)) };
  if (sameIdentity(lot, to)) throw new Refusal('invalid-input', 'The lot already has this number and expiry.');
  if (lot.mergedInto !== null) throw new Refusal('settled', 'This lot was merged into another. Correct that one.');
  const refusal = stockInRefusal(found(await repository.items.byId(lot.itemId), 'item'), to);
  if (refusal) throw refusal;

  const [target = null] = await repository.lots.byIdentities([to]);
  const own = await repository.counts.lineFor(lot);
  const other = await repository.counts.lineFor(to);
  const joinsTwoLines = target !== null || hasEntry(other);
  return { lot, to, target, clearedEntries: joinsTwoLines ? [own, other].filter(hasEntry) : [] };
}

export function needsConfirmation(plan: CorrectionPlan): boolean {
  return plan.target !== null || plan.clearedEntries.length > 0;
}

function transfer(from: Lot, to: Lot): Entry[] {
  if (from.qty === 0) return [];
  return [
    { lot: from, type: 'ADJUST', qty: -from.qty, source: 'MANUAL' },
    { lot: to, type: 'ADJUST', qty: from.qty, source: 'MANUAL' },
  ];
}

/** Gives a lot another number and expiry. A hold follows it, and stays on the earlier number too, which is what was recalled. */
export async function renameLot(tx: Transaction, lotId: number, identity: LotIdentity): Promise<void> {
  const lot = found((await tx.lots.byIds([lotId]))[0], 'lot');
  if (lot.held && lot.lotNo === '') await tx.lots.release(lotId, tx.now);
  await tx.lots.setIdentity(lotId, identity);
  if (lot.held) await tx.lots.hold(lotId, tx.now);
}

export interface CorrectionRequest extends Booking {
  lotId: number;
  to: LotIdentity;
  /** The user has agreed to a merge, and to the loss of count entries. */
  confirmed?: boolean;
}

export function correctLot(ledger: Ledger, request: CorrectionRequest): Promise<number> {
  return book(ledger, request, async (tx) => {
    const plan = await planCorrection(tx, request.lotId, request.to);
    const { lot, to, target } = plan;
    if (needsConfirmation(plan) && !request.confirmed) {
      throw new Refusal('unconfirmed', `This would join the lot with ${lotName(to)}, which needs your confirmation.`);
    }
    await tx.counts.removeLines(needsConfirmation(plan) ? [lot, to] : [to]);
    const operationId = await post(
      tx,
      { kind: target ? 'MERGE' : 'CORRECT', key: request.key },
      target ? transfer(lot, target) : [],
    );
    if (target) {
      // The target may itself have been merged away before; clearing that keeps the chain free of loops.
      await tx.lots.setMergedInto(target.id, null);
      await tx.lots.setMergedInto(lot.id, target.id);
      if (lot.held) await tx.lots.hold(target.id, tx.now);
    } else {
      await renameLot(tx, lot.id, to);
    }
    await tx.journal.addCorrection(operationId, {
      itemId: lot.itemId,
      lotId: lot.id,
      from: lot,
      to,
      mergedInto: target?.id ?? null,
    });
    return operationId;
  });
}
