import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { journalStore } from '@/database/stores/journal';
import { lotStore } from '@/database/stores/lots';
import type { Day } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import type { Lot, Movement, OperationKind, Source, WriteOffReason } from '@/stock/types';

/** One movement, or one change of a lot's number or expiry. */
export interface HistoryLine {
  operationId: number;
  kind: OperationKind;
  at: string;
  undoneBy: number | null;
  /** On an undo: what it took back. */
  undoneKind: OperationKind | null;
  /** 0 on the line of a correction. */
  movementId: number;
  itemId: number;
  lotId: number;
  lotNo: string;
  expiry: Day | null;
  qty: number;
  /** What the item, or the lot, held after this line. */
  balance: number;
  memo: string | null;
  unitCost: number | null;
  source: Source | null;
  reason: WriteOffReason | null;
  /** The lot that FEFO proposed, or the lot's identity before a correction. */
  otherLotNo: string | null;
  otherExpiry: Day | null;
}

export type HistoryScope = { of: 'item' | 'lot'; id: number };

const SCOPES = {
  item: { column: 'item_id', holding: 'SELECT on_hand AS qty FROM items WHERE id = ?' },
  lot: { column: 'lot_id', holding: 'SELECT qty FROM lots WHERE id = ?' },
};

const pageOf = (column: string) => `
  WITH page (operation_id, movement_id, lot_id) AS (
    SELECT * FROM (SELECT operation_id, id, lot_id FROM movements
      WHERE ${column} = ?1 AND operation_id <= ?2 AND (operation_id < ?2 OR id < ?3) ORDER BY operation_id DESC, id DESC LIMIT ${PAGE_SIZE})
    UNION ALL
    SELECT * FROM (SELECT operation_id, 0, lot_id FROM lot_corrections
      WHERE ${column} = ?1 AND operation_id <= ?2 AND (operation_id < ?2 OR 0 < ?3) ORDER BY operation_id DESC LIMIT ${PAGE_SIZE})
    ORDER BY 1 DESC, 2 DESC LIMIT ${PAGE_SIZE})
  SELECT o.id AS operationId, o.kind, o.at, o.undone_by AS undoneBy, (SELECT kind FROM operations WHERE undone_by = o.id) AS undoneKind,
    page.movement_id AS movementId, l.item_id AS itemId, l.id AS lotId,
    iif(c.lot_id IS NULL, l.lot_no, c.new_lot_no) AS lotNo, iif(c.lot_id IS NULL, l.expiry, c.new_expiry) AS expiry,
    ifnull(m.qty, 0) AS qty, m.memo, m.unit_cost AS unitCost, m.source, m.reason,
    ifnull(c.old_lot_no, proposed.lot_no) AS otherLotNo, ifnull(c.old_expiry, proposed.expiry) AS otherExpiry
  FROM page CROSS JOIN operations o ON o.id = page.operation_id CROSS JOIN lots l ON l.id = page.lot_id
    LEFT JOIN movements m ON m.id = page.movement_id
    LEFT JOIN lots proposed ON proposed.id = m.proposed_lot_id
    LEFT JOIN lot_corrections c ON page.movement_id = 0 AND c.operation_id = o.id
  ORDER BY page.operation_id DESC, page.movement_id DESC`;

/** Newest first. Balances run back from today's stock, so the last page costs what the first does. */
export async function readHistoryPage(sql: Sql, scope: HistoryScope, after: HistoryLine | null): Promise<HistoryLine[]> {
  const { column, holding } = SCOPES[scope.of];
  let balance = after ? after.balance - after.qty : ((await sql.first<{ qty: number }>(holding, scope.id))?.qty ?? 0);
  const lines = await sql.all<HistoryLine>(
    pageOf(column),
    scope.id,
    after?.operationId ?? Number.MAX_SAFE_INTEGER,
    after?.movementId ?? 0,
  );
  for (const line of lines) {
    line.balance = balance;
    balance -= line.qty;
  }
  return lines;
}

export type BookedLine = Movement & { lot: Lot };

/** What an operation booked on an item, for filling its form in again. */
export async function readBookedLines(sql: Sql, operationId: number | undefined, itemId: number): Promise<BookedLine[]> {
  if (operationId === undefined) return [];
  const movements = (await journalStore(sql).movementsOf(operationId)).filter((movement) => movement.itemId === itemId);
  const lots = new Map((await lotStore(sql).byIds(movements.map((movement) => movement.lotId))).map((lot) => [lot.id, lot]));
  return movements.map((movement) => ({ ...movement, lot: required(lots.get(movement.lotId), 'moved lot') }));
}
