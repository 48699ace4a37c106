import type { Database, Sql } from '@/database/connection';
import { FEFO_ORDER, LOT_COLUMNS, NEVER_DUE } from '@/database/stores/lots';
import { PAGE_SIZE } from '@/config/limits';
import type { Lot } from '@/stock/types';

import { sheetNamed, type LabelSheet } from '../sheets';

export interface LabelLot extends Lot {
  uuid: string;
}

/** An item's lots in stock, in FEFO order. */
export function readLabelLots(sql: Sql, itemId: number, after: Lot | null): Promise<LabelLot[]> {
  return sql.all(
    `SELECT ${LOT_COLUMNS}, l.uuid FROM lots l WHERE l.item_id = ? AND l.qty > 0 AND (${FEFO_ORDER}) > (?, ?, ?)
     ORDER BY ${FEFO_ORDER} LIMIT ${PAGE_SIZE}`,
    ...[itemId, after ? (after.expiry ?? NEVER_DUE) : '', after?.receivedAt ?? '', after?.id ?? 0],
  );
}

/** The paper last chosen. */
export async function readLabelSheet(sql: Sql): Promise<LabelSheet> {
  return sheetNamed((await sql.first<{ name: string | null }>('SELECT label_sheet AS name FROM settings'))?.name ?? null);
}

export function saveLabelSheet(database: Database, name: string): Promise<void> {
  return database.write((sql) => sql.run('UPDATE settings SET label_sheet = ?', name));
}
