import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { groupedBy } from '@/shared/utils/groups';
import { sumOf } from '@/shared/utils/numbers';
import type { Quantity } from '@/stock/types';

import { CORRECTED_COLUMNS, type Corrected } from './corrections.repository';
import { HEAD_COLUMNS, HEADS, type Head } from './heads.repository';
import { movesFrom, type Move } from './moves.repository';

/** What one operation did to an item, or to a lot. */
export interface HistoryEntry extends Head, Corrected {
  moves: Move[];
  change: Quantity;
  /** What the item or the lot held once it was entered. */
  balance: Quantity;
}

export type HistoryScope = { of: 'item' | 'lot'; id: number };

const SCOPES = {
  item: { column: 'item_id', holding: 'SELECT on_hand FROM items WHERE id = :id' },
  lot: { column: 'lot_id', holding: 'SELECT qty FROM lots WHERE id = :id' },
};

const newestOf = (table: string, column: string) => `SELECT * FROM (
  SELECT DISTINCT operation_id FROM ${table} WHERE ${column} = :id AND operation_id < :before ORDER BY 1 DESC LIMIT ${PAGE_SIZE})`;

/**
 * In the order of entry, newest first, so that each balance is one that the book really showed. Balances run back from
 * today's stock, which makes the last page cost what the first does.
 */
export async function readHistoryPage(
  sql: Sql,
  { of, id }: HistoryScope,
  after: Pick<HistoryEntry, 'id' | 'change' | 'balance'> | null,
): Promise<HistoryEntry[]> {
  const { column, holding } = SCOPES[of];
  const before = after?.id ?? Number.MAX_SAFE_INTEGER;
  const heads = await sql.all<Head & Corrected & { holding: Quantity }>(
    `SELECT ${HEAD_COLUMNS}, ${CORRECTED_COLUMNS}, (${holding}) AS holding FROM ${HEADS} LEFT JOIN lot_corrections c ON c.operation_id = o.id
     WHERE o.id IN (${newestOf('movements', column)} UNION ${newestOf('lot_corrections', column)}) ORDER BY o.id DESC LIMIT ${PAGE_SIZE}`,
    { id, before },
  );
  const moves = await sql.all<Move>(
    `${movesFrom()} WHERE m.${column} = :id AND m.operation_id >= :oldest AND m.operation_id < :before ORDER BY m.operation_id, m.id`,
    { id, before, oldest: heads.at(-1)?.id ?? before },
  );
  const byOperation = groupedBy(moves, (move) => move.operationId);
  let next = after ? after.balance - after.change : (heads[0]?.holding ?? 0);
  return heads.map((head) => {
    const own = byOperation.get(head.id) ?? [];
    const [balance, change] = [next, sumOf(own, (move) => move.qty)];
    next -= change;
    return { ...head, moves: own, change, balance };
  });
}
