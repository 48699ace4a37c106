import { foldText } from '@/shared/utils/text';
import type { LotStore } from '@/stock/ports/lots';
import type { ItemLotIdentity } from '@/stock/types';

import { inBulk, insertedIds, jsonRows, type BulkRow } from '../bulk';
import type { Sql } from '../connection';

/** Selects a `Lot` from `lots l`. */
export const LOT_COLUMNS =
  'l.id, l.item_id AS itemId, l.lot_no AS lotNo, l.expiry, l.qty, l.received_at AS receivedAt, l.merged_into AS mergedInto';

/** The one definition of FEFO order, over `lots l`. The index lots_fefo holds it. */
export const FEFO_ORDER = 'l.due, l.received_at, l.id';

/** `lots.due` of a lot with no expiry. */
export const NEVER_DUE = '9999-12-31';

/** A table `given` of the identities in `?1`, as `identityValues` writes them. */
export const GIVEN_IDENTITIES = `${jsonRows('item_id, lot_no, expiry')} given`;
/** Joins `lots l` to `given`. */
export const HAS_GIVEN_IDENTITY = `l.item_id = given.item_id AND l.lot_no = given.lot_no AND l.due = ifnull(given.expiry, '${NEVER_DUE}')`;

export const identityValues = ({ itemId, lotNo, expiry }: ItemLotIdentity): BulkRow => [itemId, lotNo, expiry];

// Each lot holds at least one, so no more lots than the quantity need be added up.
const ENOUGH_FOR = `
  WITH front AS (
    SELECT l.id, sum(l.qty) OVER (ORDER BY ${FEFO_ORDER}) - l.qty AS ahead FROM lots l INDEXED BY lots_fefo
    WHERE l.item_id = ?1 AND l.qty > 0 AND l.due >= ?3 ORDER BY ${FEFO_ORDER} LIMIT ?2)
  SELECT ${LOT_COLUMNS} FROM (SELECT id FROM front WHERE ahead < ?2 UNION SELECT value FROM json_each(?4)) wanted
    CROSS JOIN lots l ON l.id = wanted.id
  WHERE l.item_id = ?1 AND l.qty > 0 ORDER BY ${FEFO_ORDER}`;

export function lotStore(sql: Sql): LotStore {
  return {
    byIds: (ids) => inBulk(sql, `SELECT ${LOT_COLUMNS} FROM json_each(?1) j CROSS JOIN lots l ON l.id = j.value`, ids),
    byIdentities: (identities) =>
      inBulk(
        sql,
        `SELECT ${LOT_COLUMNS} FROM ${GIVEN_IDENTITIES} CROSS JOIN lots l ON ${HAS_GIVEN_IDENTITY}`,
        identities.map(identityValues),
      ),
    inStock: (itemId, limit = -1) =>
      sql.all(
        `SELECT ${LOT_COLUMNS} FROM lots l WHERE l.item_id = ? AND l.qty > 0 ORDER BY ${FEFO_ORDER} LIMIT ?`,
        itemId,
        limit,
      ),
    enoughFor: (itemId, qty, goodOn, alsoIds) => sql.all(ENOUGH_FOR, itemId, qty, goodOn ?? '', JSON.stringify(alsoIds)),
    async add(lots, at) {
      const columns = 'item_id, lot_no, expiry, uuid, lot_key';
      const statement = `INSERT INTO lots (${columns}, received_at, is_sample)
        SELECT *, ?2, (SELECT is_sample FROM items WHERE id = item_id) FROM ${jsonRows(columns)} RETURNING id`;
      return insertedIds(
        await inBulk(
          sql,
          statement,
          lots.map((lot) => [...identityValues(lot), lot.uuid, foldText(lot.lotNo)]),
          at,
        ),
      );
    },
    setIdentity: (id, { lotNo, expiry }) =>
      sql.run('UPDATE lots SET lot_no = ?, lot_key = ?, expiry = ? WHERE id = ?', lotNo, foldText(lotNo), expiry, id),
    setMergedInto: (id, target) => sql.run('UPDATE lots SET merged_into = ? WHERE id = ?', target, id),
  };
}
