import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';

import type { CountResult } from '../types';
import { LOT_COST } from './review.repository';

/** An applied count. Screens know it by its operation. */
export interface CountRecord {
  sessionId: number;
  operationId: number;
  appliedAt: string;
  scopeName: string | null;
  countedLots: number;
  differences: number;
  undoneBy: number | null;
}

const RECORDS = `
  SELECT s.id AS sessionId, o.id AS operationId, o.at AS appliedAt, (SELECT name FROM items WHERE id = s.scope_item_id) AS scopeName,
    s.counted_lots AS countedLots, (SELECT count(*) FROM movements WHERE operation_id = o.id) AS differences, o.undone_by AS undoneBy
  FROM count_sessions s CROSS JOIN operations o ON o.id = s.operation_id`;

export function readCountRecord(sql: Sql, operationId: number): Promise<CountRecord | null> {
  return sql.first(`${RECORDS} WHERE s.operation_id = ?`, operationId);
}

export function readCountRecordPage(sql: Sql, after: CountRecord | null): Promise<CountRecord[]> {
  return sql.all(`${RECORDS} WHERE s.id < ? ORDER BY s.id DESC LIMIT ${PAGE_SIZE}`, after?.sessionId ?? Number.MAX_SAFE_INTEGER);
}

export type RecordedLine = CountResult & { lineId: number };

const recordedLines = (unitCost: string) => `
  SELECT c.id AS lineId, 'line ' || c.id AS key, i.id AS itemId, i.name AS itemName, i.unit, l.lot_no AS lotNo, l.expiry,
    c.book_qty AS book, c.counted_qty AS counted, c.counted_qty - c.book_qty AS difference, ${unitCost} AS unitCost,
    c.new_lot_no IS NOT NULL AND c.book_qty = 0 AS found
  FROM count_lines c CROSS JOIN lots l ON l.id = c.lot_id CROSS JOIN items i ON i.id = l.item_id WHERE c.session_id = ?`;

/** By item name. */
export function readRecordedDifferences(sql: Sql, { sessionId }: CountRecord): Promise<RecordedLine[]> {
  return sql.all(`${recordedLines(LOT_COST)} AND c.counted_qty <> c.book_qty ORDER BY i.name_key, i.id, l.due`, sessionId);
}

/** Every counted lot, in the order in which they were counted. */
export function readRecordedLinePage(sql: Sql, { sessionId }: CountRecord, after: RecordedLine | null): Promise<RecordedLine[]> {
  return sql.all(`${recordedLines('NULL')} AND c.id > ? ORDER BY c.id LIMIT ${PAGE_SIZE}`, sessionId, after?.lineId ?? 0);
}

/** The latest count of a lot that was not undone. */
export function readLastCounted(sql: Sql, lotId: number): Promise<{ operationId: number; at: string; counted: number } | null> {
  return sql.first(
    `SELECT o.id AS operationId, o.at, c.counted_qty AS counted FROM count_lines c
       CROSS JOIN count_sessions s ON s.id = c.session_id CROSS JOIN operations o ON o.id = s.operation_id
     WHERE c.lot_id = ? AND o.undone_by IS NULL ORDER BY c.session_id DESC LIMIT 1`,
    lotId,
  );
}
