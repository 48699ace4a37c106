import { MAX_PRINTED_LINES } from '@/config/paperwork';
import type { Sql } from '@/database/connection';
import { HEAD_COLUMNS, HEADS, type Head } from '@/features/history/data/heads.repository';
import { movesFrom, type Move } from '@/features/history/data/moves.repository';
import { groupedBy } from '@/shared/utils/groups';
import { formatNumber } from '@/shared/utils/numbers';
import { Refusal } from '@/stock/refusal';

export interface PrintedRecord extends Head {
  lines: Move[];
}

const CHOSEN = `SELECT :id AS id UNION ALL SELECT id FROM operations WHERE import_id = :id AND kind = 'SHIP'`;

/** A record with the goods that it stands for, or all the orders of an import. Undone and emptied ones are left out. */
export async function readPrintedRecords(sql: Sql, id: number): Promise<PrintedRecord[]> {
  const moves = await sql.all<Move>(
    `${movesFrom(`(${CHOSEN}) chosen CROSS JOIN standing_movements m ON m.record_id = chosen.id`)}
     WHERE m.type <> 'ADJUST' ORDER BY m.record_id, m.line, m.id LIMIT ${MAX_PRINTED_LINES + 1}`,
    { id },
  );
  if (moves.length > MAX_PRINTED_LINES) {
    throw new Refusal(
      'invalid-input',
      `A PDF can hold at most ${formatNumber(MAX_PRINTED_LINES)} lines. Share each order from its page.`,
    );
  }
  const lines = groupedBy(moves, (move) => move.recordId);
  const heads = await sql.all<Head>(`SELECT ${HEAD_COLUMNS} FROM ${HEADS} WHERE o.id IN (${CHOSEN}) ORDER BY o.id`, { id });
  return heads.map((head) => ({ ...head, lines: lines.get(head.id) ?? [] })).filter((record) => record.lines.length > 0);
}
