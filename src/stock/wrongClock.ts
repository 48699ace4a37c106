import { formatDay, type Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import { groupedBy } from '@/shared/utils/groups';
import { sumOf } from '@/shared/utils/numbers';

import type { Transaction } from './ports';
import { found, Refusal } from './refusal';
import { lotName } from './rules/lotIdentity';
import type { ItemLotIdentity, Lot, Quantity } from './types';

interface Change {
  day: Day;
  qty: Quantity;
}

export interface LotChange extends Change {
  lot: ItemLotIdentity & Pick<Lot, 'id' | 'qty'>;
}

const netOf = (changes: readonly Change[], counts: (day: Day) => boolean) =>
  sumOf(changes, ({ day, qty }) => (counts(day) ? qty : 0));

async function datedAhead(tx: Transaction, lot: LotChange['lot'], shortOn: Day): Promise<Refusal> {
  const item = found(await tx.items.byId(lot.itemId), 'item');
  const { recordId, type, day } = required(await tx.journal.gainAfter(lot, shortOn), 'later gain');
  const goods = item.lotTracking ? `${item.name} in ${lotName(lot)}` : item.name;
  const cause = `Some ${goods} is booked in on ${formatDay(day)}, but the phone’s clock says ${formatDay(tx.today)}.`;
  const mend = type === 'RECEIVE' ? 'amend the day of that delivery' : 'undo that entry';
  const advice = `Put the clock right or, if it is right, ${mend} in Activity.`;
  return new Refusal('future', `${cause} ${advice}`, type === 'RECEIVE' ? { deliveryId: recordId } : {});
}

/**
 * Refuses to take goods that only come in after today, which would leave their lot below zero until then. The clock was wrong
 * either then or now, and only the owner knows which.
 */
export async function checkClock(tx: Transaction, changes: readonly LotChange[]): Promise<void> {
  const lowered = [...new Set(changes.flatMap(({ lot, qty }) => (qty < 0 ? lot.itemId : [])))];
  const ahead = lowered.length > 0 ? await tx.lots.changesAfter(lowered, tx.today) : [];
  if (ahead.length === 0) return;
  const byLot = groupedBy(changes, ({ lot }) => lot.id);
  for (const [lotId, later] of groupedBy(ahead, (change) => change.lotId)) {
    const own = byLot.get(lotId) ?? [];
    const lot = own[0]?.lot;
    if (!lot) continue;
    const shortOn = [tx.today, ...later.map(({ day }) => day)].find((end) => {
      const [stillToCome, change] = [netOf(later, (day) => day > end), netOf(own, (day) => day <= end)];
      return stillToCome > 0 && change < 0 && lot.qty - stillToCome + change < 0;
    });
    if (shortOn) throw await datedAhead(tx, lot, shortOn);
  }
}
