import type { Sql } from '@/database/connection';
import type { DraftKind, DraftLine } from '@/stock/ports/drafts';
import type { Heading } from '@/store/recordDraft';

export interface StoredDraft<Line> {
  heading: Heading;
  lines: Line[];
}

export async function readDraft<Line extends DraftLine>(
  sql: Sql,
  kind: DraftKind,
  key: string,
): Promise<StoredDraft<Line> | null> {
  const rows = await sql.all<{ heading: string; line: string }>(
    `SELECT d.typed AS heading, l.typed AS line FROM drafts d CROSS JOIN draft_lines l ON l.draft_id = d.id
     WHERE d.uuid = :key AND d.kind = :kind ORDER BY l.number`,
    { key, kind },
  );
  return rows[0] ? { heading: JSON.parse(rows[0].heading), lines: rows.map((row) => JSON.parse(row.line)) } : null;
}

export interface UnfinishedRecord extends Pick<Heading, 'party' | 'startedOn'> {
  key: string;
  kind: DraftKind;
  lines: number;
  firstItem: string;
}

/** Newest first. */
export function readUnfinished(sql: Sql): Promise<UnfinishedRecord[]> {
  // With min(), SQLite takes the other bare columns from the row that has the least value.
  return sql.all(
    `SELECT d.uuid AS key, d.kind, d.typed ->> 'party' AS party, d.typed ->> 'startedOn' AS startedOn,
       count(*) AS lines, i.name AS firstItem, min(l.number) AS firstLine
     FROM drafts d CROSS JOIN draft_lines l ON l.draft_id = d.id CROSS JOIN items i ON i.id = l.item_id
     GROUP BY d.id ORDER BY d.id DESC`,
  );
}
