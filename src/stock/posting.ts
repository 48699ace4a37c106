import { MAX_QUANTITY } from '@/config/limits';
import type { Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';

import type { Ledger, Transaction } from './ports';
import type { NewOperation } from './ports/journal';
import { found, Refusal, withDetails } from './refusal';
import { onlyAvailable } from './rules/fefo';
import { identityKey, isBlankLot, lotName } from './rules/lotIdentity';
import { formatAmount } from './rules/quantity';
import type { Booking, Item, ItemLotIdentity, Lot, Movement, MovementDetails } from './types';
import { checkClock } from './wrongClock';

type StoredLot = ItemLotIdentity & Pick<Lot, 'id' | 'qty'>;

/** A movement to write: on a lot as read in this transaction, or on an identity that no lot has yet. */
export interface Entry extends MovementDetails {
  lot: StoredLot | ItemLotIdentity;
}

export interface OperationDraft extends Booking, Omit<NewOperation, 'uuid' | 'day'> {
  /** Today if absent. */
  day?: Day;
}

export interface Posting {
  draft: OperationDraft;
  entries: readonly Entry[];
}

/** From here on, a lot's id is provisional: a plan gave it to a lot that is not stored yet. Like a real one, it sorts after all others. */
export const FIRST_PROVISIONAL_ID = 2 ** 40;

/** Stands for the id of one of the operations that are posted together, in an entry's `orderId` or `offsetsId`. */
export const postingAt = (index: number): number => -1 - index;

export const isStored = (lot: Entry['lot']): lot is StoredLot => 'id' in lot && lot.id < FIRST_PROVISIONAL_ID;

/** What takes a movement back. It has the same day and record, so the two cancel in every report. */
export function reversalOf({ id, itemId: _item, lotId: _lot, ...movement }: Movement): MovementDetails {
  return { ...movement, qty: -movement.qty, memo: null, proposedLotId: null, reversesId: id };
}

/** Runs a command's transaction, unless its key has been booked already. Gives the operation's id. */
export function book(ledger: Ledger, { key }: Booking, work: (tx: Transaction) => Promise<number>): Promise<number> {
  return ledger.transact(async (tx) => {
    const earlier = key === undefined ? null : await tx.journal.operationByUuid(key);
    return earlier?.id ?? work(tx);
  });
}

/** Why `lot` of `item` may not take stock in, or null where it may. */
export function stockInRefusal(item: Pick<Item, 'name' | 'archived' | 'lotTracking'>, lot: ItemLotIdentity): Refusal | null {
  if (item.archived) return new Refusal('archived', `${item.name} is archived. Bring it back first.`);
  if (item.lotTracking || isBlankLot(lot)) return null;
  return new Refusal(
    'untracked',
    `${item.name} has lot tracking off, so it cannot hold ${lotName(lot)} with its own number or date. Turn lot tracking on first.`,
  );
}

export function tooMuchIn(lot: ItemLotIdentity, item: Item): Refusal {
  return new Refusal('invalid-quantity', `That would put more than ${formatAmount(MAX_QUANTITY, item)} in ${lotName(lot)}.`);
}

async function checkBalances(tx: Transaction, entries: readonly Entry[]): Promise<void> {
  const balances = new Map<number | string, number>();
  for (const { lot, qty } of entries) {
    const key = isStored(lot) ? lot.id : identityKey(lot);
    const before = balances.get(key) ?? (isStored(lot) ? lot.qty : 0);
    if (before + qty < 0 || before + qty > MAX_QUANTITY) {
      const item = found(await tx.items.byId(lot.itemId), 'item');
      if (qty > 0) throw tooMuchIn(lot, item);
      throw withDetails(onlyAvailable(before, isStored(lot) ? lot : undefined, item), { itemId: item.id });
    }
    balances.set(key, before + qty);
  }
}

async function checkItems(tx: Transaction, entries: readonly Entry[]): Promise<void> {
  const incoming = entries.filter((entry) => entry.qty > 0);
  const restricted = await tx.items.restricted([...new Set(incoming.map((entry) => entry.lot.itemId))]);
  const items = new Map(restricted.map((item) => [item.id, item]));
  for (const { lot } of incoming) {
    const item = items.get(lot.itemId);
    const refusal = item && stockInRefusal(item, lot);
    if (refusal) throw refusal;
  }
}

/** Gives the new lots' ids, by their identity and by any provisional id. */
async function addMissingLots(tx: Transaction, postings: readonly Posting[]): Promise<Map<string | number, number>> {
  const missing = new Map<string, Entry['lot'] & { uuid: string; receivedOn: Day }>();
  for (const { draft, entries } of postings) {
    for (const { lot, day = draft.day ?? tx.today } of entries) {
      if (!isStored(lot) && !missing.has(identityKey(lot)))
        missing.set(identityKey(lot), { ...lot, uuid: tx.newId(), receivedOn: day });
    }
  }
  const ids = await tx.lots.add([...missing.values()], tx.now);
  const newIds = new Map<string | number, number>();
  for (const [index, [key, lot]] of [...missing].entries()) {
    const id = required(ids[index], 'new lot');
    newIds.set(key, id).set('id' in lot ? lot.id : key, id);
  }
  return newIds;
}

/**
 * The only way that a lot's quantity changes. Writes operations with their movements, in the order given and in a number of
 * statements that does not depend on how many there are, and gives the operations' ids.
 */
export async function postAll(tx: Transaction, postings: readonly Posting[]): Promise<number[]> {
  const allEntries = postings.flatMap((posting) => posting.entries);
  await checkBalances(tx, allEntries);
  await checkItems(tx, allEntries);
  await checkClock(
    tx,
    postings.flatMap(({ draft, entries }) =>
      entries.flatMap(({ lot, qty, day = draft.day ?? tx.today }) => (isStored(lot) ? { lot, qty, day } : [])),
    ),
  );
  const newLotIds = await addMissingLots(tx, postings);
  const ids = await tx.journal.addOperations(
    postings.map(({ draft }) => ({ ...draft, uuid: draft.key ?? tx.newId(), day: draft.day ?? tx.today })),
    tx.now,
  );
  const idOf = (index: number) => required(ids[index], 'new operation');
  const resolved = (id: number | null | undefined) => (id && id < 0 ? idOf(postingAt(id)) : id);
  await tx.journal.addMovements(
    postings.flatMap(({ draft, entries }, index) =>
      entries.map((entry, line) => ({
        ...entry,
        uuid: tx.newId(),
        operationId: idOf(index),
        recordId: entry.recordId ?? idOf(index),
        day: entry.day ?? draft.day ?? tx.today,
        line: entry.line ?? line,
        itemId: entry.lot.itemId,
        lotId: isStored(entry.lot) ? entry.lot.id : required(newLotIds.get(identityKey(entry.lot)), 'new lot'),
        proposedLotId: entry.proposedLotId && (newLotIds.get(entry.proposedLotId) ?? entry.proposedLotId),
        orderId: resolved(entry.orderId),
        offsetsId: resolved(entry.offsetsId),
      })),
    ),
  );
  return ids;
}

/** Writes one operation, and gives its id. */
export async function post(tx: Transaction, draft: OperationDraft, entries: readonly Entry[]): Promise<number> {
  return required((await postAll(tx, [{ draft, entries }]))[0], 'new operation');
}
