import { localDay, type Day } from '@/shared/utils/day';
import type { RecordStore, Shipped } from '@/stock/ports/records';

import { inBulk, jsonRows } from '../bulk';
import type { Sql } from '../connection';
import { journalStore, WITH_IMPORTED } from './journal';
import { FEFO_ORDER } from './lots';
import { addParties, keyOf } from './parties';

const RETURNED = '(SELECT ifnull(sum(qty), 0) FROM standing_movements WHERE order_id = m.record_id AND +lot_id = m.lot_id)';
const SHIPPED_COLUMNS = `m.record_id AS orderId, m.item_id AS itemId, m.lot_id AS lotId, m.day, -sum(m.qty) AS taken, ${RETURNED} AS returned`;
const IS_SHIPMENT = "type = 'SHIP' AND order_id IS NULL";

// Steps back a day at a time until enough has been shipped and not returned, so that older history is not read.
const LAST_SHIPPED = `
  SELECT ${SHIPPED_COLUMNS} FROM ${jsonRows('item_id, qty, day')} wanted
    CROSS JOIN standing_movements m ON m.item_id = wanted.item_id AND m.day >= (
      WITH RECURSIVE back (day, missing) AS (
        SELECT date(wanted.day, '+1 day'), wanted.qty
        UNION ALL
        SELECT earlier.day, missing - (
          SELECT total(-m.qty - ${RETURNED}) FROM standing_movements m WHERE item_id = wanted.item_id AND day = earlier.day AND ${IS_SHIPMENT})
        FROM back CROSS JOIN movements earlier ON earlier.id = (
          SELECT id FROM movements WHERE item_id = wanted.item_id AND day < back.day ORDER BY day DESC LIMIT 1)
        WHERE missing > 0)
      SELECT min(day) FROM back)
    CROSS JOIN lots l ON l.id = m.lot_id
  WHERE ${IS_SHIPMENT} GROUP BY m.record_id, m.lot_id HAVING taken > returned ORDER BY m.day, m.record_id, ${FEFO_ORDER}`;

const BOOKED_REFERENCES = `
  SELECT given.reference, o.id FROM ${jsonRows('reference, key')} given CROSS JOIN operations o ON o.id = (
    SELECT id FROM operations WHERE reference_key = given.key AND +undone_by IS NULL AND +kind = :kind ORDER BY id DESC LIMIT 1)`;

const FIRST_RETURN_DAY = 'SELECT min(+day) AS day FROM standing_movements WHERE order_id = :orderId';

const HAS_RETURN = `
  SELECT 1 FROM ${WITH_IMPORTED} own CROSS JOIN standing_movements m ON m.order_id = own.id CROSS JOIN operations o ON o.id = m.record_id
  WHERE o.import_id IS NOT :id LIMIT 1`;

const TRACE = `
  SELECT o.id AS recordId, o.day, p.name AS party, o.reference, m.flow, m.reason, sum(m.qty) AS qty
  FROM json_each(:lotIds) j CROSS JOIN standing_movements m ON m.lot_id = j.value
    CROSS JOIN operations o ON o.id = ifnull(m.order_id, m.record_id) LEFT JOIN parties p ON p.id = o.party_id
  GROUP BY o.id, m.flow, m.reason HAVING sum(m.qty) <> 0 ORDER BY o.day, o.id`;

export function recordStore(sql: Sql): RecordStore {
  return {
    byId: (id) => journalStore(sql).operationById(id),
    async lastDay() {
      const newest = await sql.first<{ at: string }>('SELECT at FROM operations ORDER BY id DESC LIMIT 1');
      return newest && localDay(newest.at);
    },
    bookedReferences(kind, references) {
      const rows = references.map((reference) => [reference, keyOf(reference)]);
      return inBulk(sql, BOOKED_REFERENCES, rows, { kind });
    },
    async edit(id, { party, reference, note }, at) {
      await addParties(sql, [{ party }]);
      await sql.run(
        `INSERT INTO record_edits (operation_id, at, party, reference, note)
         SELECT id, :at, (SELECT name FROM parties WHERE id = party_id), reference, note FROM operations WHERE id = :id`,
        { id, at },
      );
      await sql.run(
        `UPDATE operations SET reference = :reference, reference_key = :referenceKey, note = :note,
           party_id = (SELECT id FROM parties WHERE name_key = :partyKey) WHERE id = :id`,
        { id, reference, note, referenceKey: keyOf(reference), partyKey: keyOf(party) },
      );
      // A return is from whoever got the order.
      await sql.run(
        `UPDATE operations SET party_id = (SELECT party_id FROM operations WHERE id = :id) WHERE parent_id = :id AND kind = 'RETURN'`,
        { id },
      );
    },
    setDay: (id, day, amendmentId) =>
      sql.run('UPDATE operations SET day = :day, dated_by = :amendmentId, is_late = 1 WHERE id = :id', { id, day, amendmentId }),
    setAnswer: (id, counted) => sql.run('UPDATE operations SET counted = :counted WHERE id = :id', { id, counted }),

    shippedBy: (orderId) =>
      sql.all(
        `SELECT ${SHIPPED_COLUMNS} FROM standing_movements m WHERE m.record_id = :orderId AND ${IS_SHIPMENT}
         GROUP BY +m.lot_id ORDER BY min(m.line), min(m.id)`,
        { orderId },
      ),
    lastShipped: (wanted) =>
      inBulk<Shipped>(
        sql,
        LAST_SHIPPED,
        wanted.map(({ itemId, qty, day }) => [itemId, qty, day]),
      ),
    firstReturnDay: async (orderId) => (await sql.first<{ day: Day | null }>(FIRST_RETURN_DAY, { orderId }))?.day ?? null,
    hasReturn: async (id) => (await sql.first(HAS_RETURN, { id })) !== null,
    trace: (lotIds) => sql.all(TRACE, { lotIds: JSON.stringify(lotIds) }),
  };
}
