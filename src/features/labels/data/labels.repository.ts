import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { FEFO_ORDER, LOT_COLUMNS } from '@/database/stores/lots';
import type { NamedLot } from '@/features/lots/data/lots.repository';

export interface LabelLot extends NamedLot {
  uuid: string;
}

const LABEL_LOTS = `SELECT ${LOT_COLUMNS}, l.uuid, i.name AS itemName, i.unit, i.fractional
  FROM lots l CROSS JOIN items i ON i.id = l.item_id`;

/** An item's lots in stock, in FEFO order. */
export function readLabelLots(sql: Sql, itemId: number, after: LabelLot | null): Promise<LabelLot[]> {
  const following = after ? `AND (${FEFO_ORDER}) > (SELECT ${FEFO_ORDER} FROM lots l WHERE l.id = :afterId)` : '';
  return sql.all(`${LABEL_LOTS} WHERE l.item_id = :itemId AND l.qty > 0 ${following} ORDER BY ${FEFO_ORDER} LIMIT ${PAGE_SIZE}`, {
    itemId,
    afterId: after?.id ?? 0,
  });
}

/** The lots of a delivery that still hold stock. */
export function readDeliveredLots(sql: Sql, recordId: number, after: LabelLot | null): Promise<LabelLot[]> {
  return sql.all(
    `${LABEL_LOTS} WHERE l.id IN (SELECT lot_id FROM standing_movements WHERE record_id = :recordId AND type = 'RECEIVE')
       AND l.id > :afterId AND l.qty > 0 ORDER BY l.id LIMIT ${PAGE_SIZE}`,
    { recordId, afterId: after?.id ?? 0 },
  );
}
