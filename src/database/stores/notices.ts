import type { NoticeStore } from '@/stock/ports/notices';

import { inBulk } from '../bulk';
import type { Sql } from '../connection';

// A lot that got its stock or its date only after the notice was not in it. One that was named earlier stays named, even while empty.
const SET_ANNOUNCED = `
  WITH later AS MATERIALIZED (SELECT id FROM operations WHERE at > :at),
    gained AS MATERIALIZED (SELECT lot_id, sum(qty) AS qty FROM movements WHERE operation_id IN later GROUP BY lot_id)
  INSERT OR REPLACE INTO announced_lots
  SELECT l.id, l.expiry FROM lots l LEFT JOIN gained g ON g.lot_id = l.id
  WHERE l.qty > 0 AND l.due BETWEEN :from AND :to AND l.qty > ifnull(g.qty, 0)
    AND l.id NOT IN (SELECT lot_id FROM lot_corrections WHERE operation_id IN later AND old_expiry IS NOT new_expiry)`;

const GIVEN = '(SELECT value FROM json_each(:rows))';

export function noticeStore(sql: Sql): NoticeStore {
  return {
    schedule: () =>
      sql.first('SELECT first_day AS firstDay, notify_time AS notifyTime, warn_days AS warnDays FROM notice_schedule'),
    setSchedule: (schedule) =>
      schedule
        ? sql.run('INSERT OR REPLACE INTO notice_schedule VALUES (1, :firstDay, :notifyTime, :warnDays)', { ...schedule })
        : sql.run('DELETE FROM notice_schedule'),
    async setAnnounced({ at, from, to }) {
      await sql.run('DELETE FROM announced_lots WHERE expiry NOT BETWEEN :from AND :to', { from, to });
      await sql.run(SET_ANNOUNCED, { at, from, to });
    },
    async addLowItems(itemIds) {
      await inBulk(sql, `INSERT OR IGNORE INTO low_stock_notices SELECT id FROM items WHERE id IN ${GIVEN}`, itemIds);
    },
    async removeLowItems(itemIds) {
      await inBulk(sql, `DELETE FROM low_stock_notices WHERE item_id IN ${GIVEN}`, itemIds);
    },
  };
}
