import { MAX_SHELF_LIFE_DAYS } from '@/config/limits';
import { formatNumber } from '@/shared/utils/numbers';

import type { Ledger } from '../ports';
import { detailsWith, storeDetails } from '../records/amendment';
import { checkDetail, checkDetails } from '../records/heading';
import { accepted, found, Refusal } from '../refusal';
import type { Party, RecordDetails } from '../types';

export function checkMinDays(days: number | null): number | null | Refusal {
  if (days === null || (Number.isInteger(days) && days >= 0 && days <= MAX_SHELF_LIFE_DAYS)) return days || null;
  return new Refusal('invalid-input', `Type a whole number of days, up to ${formatNumber(MAX_SHELF_LIFE_DAYS)}.`, {
    field: 'minDays',
  });
}

/** Changes the party with this id. Without one, it changes the party of that name, or adds it. Gives the id. */
export function saveParty(ledger: Ledger, given: Omit<Party, 'id'> & { id?: number }): Promise<number> {
  return ledger.transact(async (tx) => {
    const name = accepted(checkDetail('party', given.name) ?? new Refusal('invalid-input', 'Type a name.', { field: 'party' }));
    const minDays = accepted(checkMinDays(given.minDays));
    const [namesake] = await tx.parties.byNames([name]);
    const id = given.id === undefined ? namesake?.id : found(await tx.parties.byId(given.id), 'party').id;
    if (namesake && namesake.id !== id) {
      throw new Refusal('duplicate', `${namesake.name} is already in the list. Merge the two if they are the same.`, {
        field: 'party',
      });
    }
    return tx.parties.save({ id, name, minDays });
  });
}

/** Gives one party's records to another, which keeps the longer of their least shelf lives. */
export function mergeParties(ledger: Ledger, fromId: number, intoId: number): Promise<void> {
  return ledger.transact(async (tx) => {
    if (fromId === intoId) throw new Refusal('invalid-input', 'Choose another name to merge with.');
    const from = found(await tx.parties.byId(fromId), 'party');
    const into = found(await tx.parties.byId(intoId), 'party');
    await tx.parties.replace(fromId, intoId);
    await tx.parties.save({ ...into, minDays: Math.max(from.minDays ?? 0, into.minDays ?? 0) || null });
  });
}

/** Changes those of a record's party, reference and note that are given. The earlier values are kept. */
export function editRecord(ledger: Ledger, recordId: number, changes: Partial<RecordDetails>): Promise<void> {
  return ledger.transact(async (tx) => {
    const record = found(await tx.journal.operationById(recordId), 'entry');
    await storeDetails(tx, record, accepted(checkDetails(detailsWith(record, changes))));
  });
}
