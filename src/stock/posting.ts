import { MAX_QUANTITY } from '@/config/limits';
import { required } from '@/shared/utils/errors';
import { formatNumber } from '@/shared/utils/numbers';

import type { Ledger, Transaction } from './ports';
import { Refusal } from './refusal';
import { onlyAvailable } from './rules/fefo';
import { identityKey, isBlankLot, lotName } from './rules/lotIdentity';
import type { Booking, Item, ItemLotIdentity, Lot, MovementDetails, OperationKind } from './types';

type StoredLot = ItemLotIdentity & Pick<Lot, 'id' | 'qty'>;

/** A movement to write: on a lot as read in this transaction, or on an identity that no lot has yet. */
export interface Entry extends MovementDetails {
  lot: StoredLot | ItemLotIdentity;
}

export interface OperationDraft extends Booking {
  kind: OperationKind;
  isSample?: boolean;
}

const isStored = (lot: Entry['lot']): lot is StoredLot => 'id' in lot;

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

function checkBalances(entries: readonly Entry[]): void {
  const balances = new Map<number | string, number>();
  for (const { lot, qty } of entries) {
    const key = isStored(lot) ? lot.id : identityKey(lot);
    const before = balances.get(key) ?? (isStored(lot) ? lot.qty : 0);
    if (before + qty < 0) throw onlyAvailable(before, isStored(lot) ? lot : undefined);
    if (before + qty > MAX_QUANTITY) {
      throw new Refusal('invalid-quantity', `That would put more than ${formatNumber(MAX_QUANTITY)} in ${lotName(lot)}.`);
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

async function addMissingLots(tx: Transaction, entries: readonly Entry[]): Promise<Map<string, number | undefined>> {
  const missing = new Map(entries.filter(({ lot }) => !isStored(lot)).map(({ lot }) => [identityKey(lot), lot]));
  const lots = [...missing.values()].map(({ itemId, lotNo, expiry }) => ({ itemId, lotNo, expiry, uuid: tx.newId() }));
  const ids = await tx.lots.add(lots, tx.now);
  return new Map([...missing.keys()].map((key, index) => [key, ids[index]]));
}

/**
 * The only way that a lot's quantity changes. Writes one operation with its movements, in a number of statements
 * that does not depend on how many there are, and gives the operation's id.
 */
export async function post(tx: Transaction, draft: OperationDraft, entries: readonly Entry[]): Promise<number> {
  checkBalances(entries);
  await checkItems(tx, entries);
  const newLotIds = await addMissingLots(tx, entries);
  const operationId = await tx.journal.addOperation({
    uuid: draft.key ?? tx.newId(),
    kind: draft.kind,
    at: tx.now,
    isSample: draft.isSample ?? false,
  });
  await tx.journal.addMovements(
    operationId,
    entries.map((entry) => ({
      uuid: tx.newId(),
      itemId: entry.lot.itemId,
      lotId: isStored(entry.lot) ? entry.lot.id : required(newLotIds.get(identityKey(entry.lot)), 'new lot'),
      details: entry,
    })),
  );
  return operationId;
}
