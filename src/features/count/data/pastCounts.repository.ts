import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { FEFO_ORDER } from '@/database/stores/lots';
import type { Quantity } from '@/stock/types';

import type { CountResult, PlaceFigure } from '../types';
import { SCOPE_NAME } from './progress.repository';
import { PLACE_FIGURES } from './review.repository';

/** An applied count. Screens know it by its operation. */
export interface CountRecord {
  sessionId: number;
  operationId: number;
  appliedAt: string;
  scopeName: string | null;
  countedLots: number;
  differences: number;
  undoneBy: number | null;
  /** 1 where it has figures beyond the first place. */
  hasPlaces: number;
}

const RECORDS = `
  SELECT s.id AS sessionId, o.id AS operationId, o.at AS appliedAt, ${SCOPE_NAME} AS scopeName, s.counted_lots AS countedLots,
    (SELECT count(*) FROM count_lines WHERE session_id = s.id AND difference <> 0) AS differences, o.undone_by AS undoneBy,
    EXISTS (SELECT 1 FROM count_figures WHERE session_id = s.id AND place_id > 1 AND qty IS NOT NULL) AS hasPlaces
  FROM count_sessions s CROSS JOIN operations o ON o.id = s.operation_id`;

export function readCountRecord(sql: Sql, operationId: number): Promise<CountRecord | null> {
  return sql.first(`${RECORDS} WHERE s.operation_id = :operationId`, { operationId });
}

export function readCountRecordPage(sql: Sql, after: CountRecord | null): Promise<CountRecord[]> {
  return sql.all(`${RECORDS} WHERE s.operation_id < :before ORDER BY s.operation_id DESC LIMIT ${PAGE_SIZE}`, {
    before: after?.operationId ?? Number.MAX_SAFE_INTEGER,
  });
}

export type RecordedLine = CountResult & { lineId: number; sku: string | null };

const RECORDED_LINES = `
  SELECT c.id AS lineId, 'line ' || c.id AS key, i.id AS itemId, i.name AS itemName, i.sku, i.unit, i.fractional, l.lot_no AS lotNo,
    l.expiry, c.book_qty AS bookQty, (SELECT sum(qty) FROM count_figures WHERE line_id = c.id) AS counted, c.difference, c.value,
    c.new_lot_no IS NOT NULL AND c.book_qty = 0 AS found, iif(:hasPlaces, ${PLACE_FIGURES}, '[]') AS places,
    (SELECT json_group_array(qty) FROM count_answers WHERE line_id = c.id AND NOT included) AS allowedFor
  FROM count_lines c CROSS JOIN lots l ON l.id = c.lot_id CROSS JOIN items i ON i.id = l.item_id WHERE c.session_id = :sessionId`;

async function recordedLines(sql: Sql, { sessionId, hasPlaces }: CountRecord, rest: string, after = 0): Promise<RecordedLine[]> {
  type Stored = Omit<RecordedLine, 'places' | 'allowedFor'> & { places: string; allowedFor: string };
  const rows = await sql.all<Stored>(`${RECORDED_LINES} ${rest}`, { sessionId, hasPlaces, after });
  return rows.map((row) => ({
    ...row,
    places: JSON.parse(row.places) as PlaceFigure[],
    allowedFor: JSON.parse(row.allowedFor) as Quantity[],
  }));
}

/** By item name. */
export function readRecordedLines(sql: Sql, record: CountRecord, which: 'all' | 'differences'): Promise<RecordedLine[]> {
  return recordedLines(sql, record, `${which === 'all' ? '' : 'AND c.difference <> 0'} ORDER BY i.name_key, i.id, ${FEFO_ORDER}`);
}

/** Every counted lot, in the order in which they were counted. */
export function readRecordedLinePage(sql: Sql, record: CountRecord, after: RecordedLine | null): Promise<RecordedLine[]> {
  return recordedLines(sql, record, `AND c.id > :after ORDER BY c.id LIMIT ${PAGE_SIZE}`, after?.lineId);
}

export interface LastCounted {
  operationId: number;
  day: string;
  counted: Quantity;
  unit: string;
  fractional: number;
}

/** The latest count of a lot that was not undone. */
export function readLastCounted(sql: Sql, lotId: number): Promise<LastCounted | null> {
  return sql.first(
    `SELECT k.operation_id AS operationId, k.day, k.qty AS counted, i.unit, i.fractional
     FROM lot_counts k CROSS JOIN items i ON i.id = k.item_id WHERE k.lot_id = :lotId ORDER BY k.operation_id DESC LIMIT 1`,
    { lotId },
  );
}
