import { foldText } from '@/shared/utils/text';
import type { LotStore } from '@/stock/ports/lots';
import type { ItemLotIdentity, Lot } from '@/stock/types';

import { asColumns, asJson, inBulk, insertedIds, jsonInBulk, jsonResult, jsonRows, type BulkRow, type Fields } from '../bulk';
import type { Sql } from '../connection';

const LOT_FIELDS: Fields<Lot> = {
  id: 'l.id',
  itemId: 'l.item_id',
  lotNo: 'l.lot_no',
  expiry: 'l.expiry',
  qty: 'l.qty',
  receivedOn: 'l.received_on',
  mergedInto: 'l.merged_into',
  held: 'l.id IN held_lots',
};

/** Selects a `Lot` from `lots l`. */
export const LOT_COLUMNS = asColumns(LOT_FIELDS);
const LOTS_AS_JSON = asJson(LOT_FIELDS);

/** `compareFefo` in SQL, over `lots l`. The index lots_fefo holds it. */
export const FEFO_ORDER = 'l.due, l.received_on, l.id';

/** `lots.due` of a lot with no expiry. */
export const NEVER_DUE = '9999-12-31';

/** A table `given` of the identities in `:rows`, as `identityValues` writes them. */
export const GIVEN_IDENTITIES = `${jsonRows('item_id, lot_no, expiry')} given`;
/** Joins `lots l` to `given`. */
export const HAS_GIVEN_IDENTITY = `l.item_id = given.item_id AND l.lot_no = given.lot_no AND l.due = ifnull(given.expiry, '${NEVER_DUE}')`;

export const identityValues = ({ itemId, lotNo, expiry }: ItemLotIdentity): BulkRow => [itemId, lotNo, expiry];

// Left to itself, SQLite reads an item's emptied lots too, through lots_by_identity.
const IN_STOCK = 'lots l INDEXED BY lots_fefo';

/** The expiry up to which an item's lots that are good on `:goodOn`, and not held, come to `given.qty`. */
const LAST_NEEDED = `(
  SELECT due FROM (
    SELECT l.due, sum(l.qty) OVER (ORDER BY ${FEFO_ORDER}) AS total FROM ${IN_STOCK}
    WHERE l.item_id = given.item_id AND l.qty > 0 AND l.due >= :goodOn AND l.id NOT IN held_lots)
  WHERE total >= given.qty LIMIT 1)`;

const AROUND = `
  WITH RECURSIVE named (id) AS (
    SELECT value FROM json_each(:lotIds) UNION SELECT merged_into FROM named CROSS JOIN lots USING (id) WHERE merged_into IS NOT NULL)
  SELECT ${LOTS_AS_JSON} FROM (
    SELECT id FROM named UNION SELECT l.id FROM ${jsonRows('item_id, qty')} given CROSS JOIN ${IN_STOCK}
      ON l.item_id = given.item_id AND l.qty > 0 AND l.due <= ifnull(iif(given.qty IS NULL, NULL, ${LAST_NEEDED}), '${NEVER_DUE}')
  ) wanted CROSS JOIN lots l ON l.id = wanted.id`;

const CHANGES_AFTER = `
  SELECT m.lot_id AS lotId, m.day, sum(m.qty) AS qty FROM json_each(:itemIds) j CROSS JOIN movements m ON m.item_id = j.value AND m.day > :day
  GROUP BY m.day, m.lot_id ORDER BY m.day`;

// The plus keeps SQLite on the lot's movements, of which there are fewer than a count of the whole shop has.
const netOf = (record: string, lot: string) =>
  `(SELECT ifnull(sum(qty), 0) FROM movements WHERE lot_id = ${lot} AND operation_id >= ${record} AND +record_id = ${record})`;

// Spares reading every count that a lot has ever had. The day before allows for the time zone.
const FIRST_SESSION =
  "(SELECT min(id) FROM count_sessions WHERE applied_at >= date(:day, '-1 day') OR operation_id > :operationId)";

const COUNTS_SINCE = `
  SELECT l.item_id AS itemId, l.id AS lotId, c.operation_id AS operationId, c.day, c.after_operation_id AS afterOperationId,
    c.qty - ${netOf('c.operation_id', 'l.id')} AS bookQty,
    (SELECT included FROM count_answers WHERE line_id = c.line_id AND record_id = :operationId) AS included
  FROM json_each(:itemIds) j CROSS JOIN lots l ON l.item_id = j.value CROSS JOIN lot_counts c ON c.lot_id = l.id AND c.session_id >= ${FIRST_SESSION}
  WHERE (c.day >= :day OR c.operation_id > :operationId) AND ifnull(c.found_for <> :operationId, true) ORDER BY c.day, c.operation_id`;

const MERGES_OF = `
  SELECT c.lot_id AS lotId, o.id AS operationId, o.day, -${netOf('o.id', 'c.lot_id')} AS bookQty
  FROM json_each(:rows) j CROSS JOIN lot_corrections c ON c.lot_id = j.value CROSS JOIN operations o ON o.id = c.operation_id
  WHERE o.kind = 'MERGE' AND o.undone_by IS NULL ORDER BY o.id`;

// Merges are followed by their records, since a merged lot that holds stock again no longer points to the lot that took it over.
const TRACED = `
  WITH RECURSIVE merges AS MATERIALIZED (
    SELECT c.lot_id, c.merged_into FROM lots own CROSS JOIN lot_corrections c ON c.item_id = own.item_id
      CROSS JOIN operations o ON o.id = c.operation_id
    WHERE own.id = :lotId AND o.kind = 'MERGE' AND o.undone_by IS NULL),
  traced (id) AS (
    SELECT l.id FROM lots own CROSS JOIN lots l ON l.item_id = own.item_id AND +l.lot_key = own.lot_key
    WHERE own.id = :lotId AND (l.lot_key <> '' OR l.id = own.id)
    UNION SELECT merges.lot_id FROM traced CROSS JOIN merges ON merges.merged_into = traced.id
    UNION SELECT merges.merged_into FROM traced CROSS JOIN merges ON merges.lot_id = traced.id)
  SELECT ${LOT_COLUMNS} FROM traced CROSS JOIN lots l ON l.id = traced.id ORDER BY ${FEFO_ORDER}`;

const HELD_NUMBERS = `
  SELECT given.item_id AS itemId, given.lot_no AS lotNo, given.expiry FROM ${jsonRows('item_id, lot_no, expiry, lot_key')} given
    CROSS JOIN holds h ON h.item_id = given.item_id AND h.lot_key = given.lot_key AND h.lot_id IS NULL AND h.released_at IS NULL`;

const NEW_LOT_COLUMNS = 'item_id, lot_no, expiry, lot_key, uuid, received_on';
const ADD_LOTS = `INSERT INTO lots (${NEW_LOT_COLUMNS}, received_at, is_sample)
  SELECT *, :at, (SELECT is_sample FROM items WHERE id = item_id) FROM ${jsonRows(NEW_LOT_COLUMNS)} RETURNING id`;

const keyedValues = (lot: ItemLotIdentity): BulkRow => [...identityValues(lot), foldText(lot.lotNo)];

export function lotStore(sql: Sql): LotStore {
  return {
    byIds: (ids) => jsonInBulk(sql, `SELECT ${LOTS_AS_JSON} FROM json_each(:rows) j CROSS JOIN lots l ON l.id = j.value`, ids),
    byIdentities: (identities) =>
      jsonInBulk(
        sql,
        `SELECT ${LOTS_AS_JSON} FROM ${GIVEN_IDENTITIES} CROSS JOIN lots l ON ${HAS_GIVEN_IDENTITY}`,
        identities.map(identityValues),
      ),
    inStock: (itemId, limit = -1) =>
      sql.all(`SELECT ${LOT_COLUMNS} FROM lots l WHERE l.item_id = :itemId AND l.qty > 0 ORDER BY ${FEFO_ORDER} LIMIT :limit`, {
        itemId,
        limit,
      }),
    around: (itemIds, lotIds, enough) =>
      jsonResult(sql, AROUND, {
        rows: JSON.stringify(itemIds.map((id) => [id, enough?.wanted.get(id)])),
        lotIds: JSON.stringify(lotIds),
        goodOn: enough?.goodOn ?? '',
      }),
    changesAfter: (itemIds, day) => sql.all(CHANGES_AFTER, { itemIds: JSON.stringify(itemIds), day }),
    countsSince: (itemIds, day, operationId) => sql.all(COUNTS_SINCE, { itemIds: JSON.stringify(itemIds), day, operationId }),
    mergesOf: (lotIds) => inBulk(sql, MERGES_OF, lotIds),
    async add(lots, at) {
      const rows = lots.map((lot) => [...keyedValues(lot), lot.uuid, lot.receivedOn]);
      return insertedIds(await inBulk(sql, ADD_LOTS, rows, { at }));
    },
    setIdentity: (id, { lotNo, expiry }) =>
      sql.run('UPDATE lots SET lot_no = :lotNo, lot_key = :key, expiry = :expiry WHERE id = :id', {
        id,
        lotNo,
        expiry,
        key: foldText(lotNo),
      }),
    setMergedInto: (id, target) => sql.run('UPDATE lots SET merged_into = :target WHERE id = :id', { id, target }),

    traced: (lotId) => sql.all(TRACED, { lotId }),
    heldNumbers: (identities) => inBulk(sql, HELD_NUMBERS, identities.map(keyedValues)),
    hold: (lotId, at) =>
      sql.run(
        `INSERT INTO holds (item_id, lot_key, lot_id, at) SELECT item_id, lot_key, iif(lot_key = '', id, NULL), :at
         FROM lots WHERE id = :lotId ON CONFLICT DO NOTHING`,
        { lotId, at },
      ),
    release: (lotId, at) =>
      sql.run(
        `UPDATE holds SET released_at = :at WHERE released_at IS NULL
           AND (lot_id = :lotId OR (lot_id IS NULL AND (item_id, lot_key) = (SELECT item_id, lot_key FROM lots WHERE id = :lotId)))`,
        { lotId, at },
      ),
  };
}
