import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { CORRECTED_COLUMNS, type Corrected } from '@/features/history/data/corrections.repository';
import { HEAD_COLUMNS, HEADS, readHead, type Head } from '@/features/history/data/heads.repository';
import { IS_LINE, movesFrom, type Move } from '@/features/history/data/moves.repository';
import { required } from '@/shared/utils/errors';
import { groupedBy } from '@/shared/utils/groups';
import { returnable, type Returnable } from '@/stock/commands/returnGoods';
import type { RecordDetails } from '@/stock/types';

/** A return or an amendment of a record, with the movements that it wrote. */
export interface Sequel extends Head {
  moves: Move[];
}

/** A record's details as they were until `at`. */
export interface EarlierDetails extends RecordDetails {
  id: number;
  at: string;
}

export interface BookedRecord extends Head, Corrected {
  /** The order that a return is from. */
  parentId: number | null;
  importId: number | null;
  undoneAt: string | null;
  /** How many of the records of an import are orders. Null unless it is an import that holds records. */
  importedOrders: number | null;
  /** The lot that it corrected. */
  lotId: number | null;
  lines: Move[];
  /** What it changed in counts that had already seen it. */
  countAdjustments: Move[];
  sequels: Sequel[];
  edits: EarlierDetails[];
}

const IS_SEQUEL = `o.parent_id = :id AND +o.kind <> 'UNDO'`;

/** The record that an operation is, amends or undoes. */
export async function readRecord(sql: Sql, operationId: number): Promise<BookedRecord | null> {
  const id = (await readHead(sql, operationId))?.recordId;
  if (id === undefined) return null;
  const record = await sql.first<BookedRecord>(
    `SELECT ${HEAD_COLUMNS}, ${CORRECTED_COLUMNS}, c.lot_id AS lotId, o.parent_id AS parentId, o.import_id AS importId,
       (SELECT at FROM operations WHERE id = o.undone_by) AS undoneAt,
       (SELECT sum(kind = 'SHIP') FROM operations WHERE import_id = o.id) AS importedOrders
     FROM ${HEADS} LEFT JOIN lot_corrections c ON c.operation_id = o.id WHERE o.id = :id`,
    { id },
  );
  const movesOf = (from: string, where: string) =>
    sql.all<Move>(`${movesFrom(from)} WHERE ${where} ORDER BY m.line, m.id`, { id });
  const sequels = await sql.all<Head>(`SELECT ${HEAD_COLUMNS} FROM ${HEADS} WHERE ${IS_SEQUEL} ORDER BY o.id DESC`, { id });
  const written = await movesOf('operations o CROSS JOIN movements m ON m.operation_id = o.id', IS_SEQUEL);
  const bySequel = groupedBy(written, (move) => move.operationId);
  return {
    ...required(record, 'record'),
    lines: await movesOf('operations r CROSS JOIN movements m', `r.id = :id AND ${IS_LINE}`),
    countAdjustments: await movesOf('standing_movements m', `m.offsets_id = :id AND m.flow = 'COUNT'`),
    sequels: sequels.map((head) => ({ ...head, moves: bySequel.get(head.id) ?? [] })),
    edits: await sql.all('SELECT id, at, party, reference, note FROM record_edits WHERE operation_id = :id ORDER BY id DESC', {
      id,
    }),
  };
}

/** An order with what it took from each lot, and how much of that is back. */
export async function readReturnable(sql: Sql, orderId: number): Promise<{ order: Head; lines: Returnable[] } | null> {
  const order = await readHead(sql, orderId);
  return order?.kind === 'SHIP' ? { order, lines: await returnable(repositoryOn(sql), orderId) } : null;
}
