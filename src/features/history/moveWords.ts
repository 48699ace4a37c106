import { formatDay } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { sumOf } from '@/shared/utils/numbers';
import { formatExpiry } from '@/stock/rules/expiry';
import { isBlankLot, lotCaption, lotName } from '@/stock/rules/lotIdentity';
import type { MoneyFormat } from '@/stock/rules/money';
import { formatQuantity } from '@/stock/rules/quantity';
import type { LotIdentity, OperationKind, Quantity } from '@/stock/types';

import type { Corrected } from './data/corrections.repository';
import type { Head } from './data/heads.repository';
import type { Move } from './data/moves.repository';
import { REASON_WORDS } from './operationLooks';

/** Joins the facts that there are. */
export const listed = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ');

/** Nothing for the only lot of an item without lot tracking. */
export const lotWords = (lot: LotIdentity): string => (isBlankLot(lot) ? '' : lotCaption(lot));

/** Why a movement is in a record of another sort. Null for the record's own lines. */
export function sideEffectWords(move: Move, recordKind: OperationKind): string | null {
  if (move.flow === 'MERGE' && recordKind !== 'MERGE') return 'Passed on to the lot it was merged into';
  if (move.flow !== 'COUNT' || recordKind === 'COUNT') return null;
  return move.isLate ? `Already in the count of ${formatDay(move.day)}` : 'Found on the shelf';
}

/** What there is to say about a line, besides its lot and quantity. */
export function lineFacts(move: Move, recordKind: OperationKind, money: MoneyFormat): string {
  const { reason, unitCost, proposedLotNo: lotNo } = move;
  return (
    sideEffectWords(move, recordKind) ??
    listed(
      reason && (recordKind === 'RETURN' ? 'Binned' : REASON_WORDS[reason]),
      unitCost !== null && `${money.cost(unitCost)} per ${move.unit}`,
      lotNo !== null && `Taken instead of ${lotName({ lotNo })} · ${formatExpiry(move.proposedExpiry)}`,
      move.memo,
    )
  );
}

function amendedFacts(moves: readonly Move[], sample: Move, money: MoneyFormat): string {
  const sides = [moves.filter((move) => move.isReversal), moves.filter((move) => !move.isReversal)];
  const [wasQty, nowQty] = sides.map((side) => formatQuantity(Math.abs(sumOf(side, (move) => move.qty)), sample));
  const changed = (what: string, words: (move: Move) => string) => {
    const [was, now] = sides.map((side) => [...new Set(side.map(words))].join(', '));
    return Boolean(was && now) && was !== now && `${what} ${was} → ${now}`;
  };
  return listed(
    wasQty !== nowQty && `${wasQty} → ${nowQty} ${sample.unit}`,
    changed('Cost', ({ unitCost }) => (unitCost === null ? 'none' : money.cost(unitCost))),
    changed('Day', ({ day }) => formatDay(day)),
    changed('Memo', ({ memo }) => `“${memo ?? ''}”`),
  );
}

/** What an operation did to one lot, for one cause. */
export interface LotChange {
  /** One of its movements, for the item and the lot. */
  sample: Move;
  qty: Quantity;
  facts: string;
}

/** An operation's movements by lot. An amendment reverses lines and writes them anew, which is told as one change. */
export function lotChanges(head: Pick<Head, 'kind' | 'recordKind'>, moves: readonly Move[], money: MoneyFormat): LotChange[] {
  const isSideEffect = (move: Move) => sideEffectWords(move, head.recordKind) !== null;
  const amended = (move: Move) => head.kind === 'AMEND' && !isSideEffect(move);
  const changesRecord = head.kind !== head.recordKind;
  function factsOf(move: Move) {
    // An amendment or an undo may just as well take goods out of what a count had seen.
    if (changesRecord && move.isLate && move.flow === 'COUNT' && isSideEffect(move))
      return `Corrects the count of ${formatDay(move.day)}`;
    return head.kind === 'UNDO' && !isSideEffect(move) ? '' : lineFacts(move, head.recordKind, money);
  }
  const ownFirst = [...moves.filter((move) => !isSideEffect(move)), ...moves.filter(isSideEffect)];
  const groups = groupedBy(ownFirst, (move) => `${move.lotId} ${amended(move) || factsOf(move)}`);
  return [...groups.values()]
    .map((group) => {
      const [sample] = group;
      const facts = amended(sample) ? amendedFacts(group, sample, money) : factsOf(sample);
      return { sample, qty: sumOf(group, (move) => move.qty), facts };
    })
    .filter(({ sample, qty, facts }) => qty !== 0 || (amended(sample) && facts !== ''));
}

/** "Now Lot A1 · 31 May 2027" and "Was …", or nothing for an operation that corrected no lot. */
export function correctionWords({ oldLotNo, oldExpiry, newLotNo, newExpiry }: Corrected): string[] {
  if (oldLotNo === null || newLotNo === null) return [];
  return [
    `Now ${lotCaption({ lotNo: newLotNo, expiry: newExpiry })}`,
    `Was ${lotCaption({ lotNo: oldLotNo, expiry: oldExpiry })}`,
  ];
}
