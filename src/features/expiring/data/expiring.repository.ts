import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { expiredOn } from '@/database/stockRules';
import { NEVER_DUE } from '@/database/stores/lots';
import { NAMED_LOTS, type NamedLot } from '@/features/lots/data/lots.repository';
import { addToDay, type Day } from '@/shared/utils/day';
import { lastDueDay, type ExpiryStatus } from '@/stock/rules/expiry';

export type ExpiringGroup = ExpiryStatus | 'all';

function dueRange(group: ExpiringGroup, today: Day, warnDays: number): [first: Day, last: Day] {
  const lastDue = lastDueDay(today, warnDays);
  if (group === 'expired') return ['', addToDay(today, -1)];
  if (group === 'due') return [today, lastDue];
  return [group === 'later' ? addToDay(lastDue, 1) : '', NEVER_DUE];
}

export interface ExpiringLot extends NamedLot {
  reduced: number;
}

export interface ExpiringQuery {
  group: ExpiringGroup;
  today: Day;
  warnDays: number;
  /** Each is somewhere in the item's name or codes, or the lot's number. */
  words?: readonly string[];
  /** Only lots with, or without, the "Reduced" mark. */
  reduced?: boolean;
}

/** Lots that hold stock, earliest expiry first. */
export function readExpiringPage(sql: Sql, query: ExpiringQuery, after: NamedLot | null): Promise<ExpiringLot[]> {
  const { words = [], reduced = null } = query;
  const [first, last] = dueRange(query.group, query.today, query.warnDays);
  // The plain test of the first word spares most lots the dearer test of them all.
  return sql.all(
    `SELECT *, id IN reduced_lots AS reduced FROM (
       ${NAMED_LOTS} WHERE l.qty > 0 AND l.due BETWEEN :first AND :last AND (l.due > :first OR l.id > :afterId)
         AND (:reduced IS NULL OR (l.id IN reduced_lots) = :reduced) AND (instr(i.search_key, :word) OR instr(l.lot_key, :word) OR :word = '')
         AND NOT EXISTS (SELECT 1 FROM json_each(:words) WHERE instr(i.search_key, value) = 0 AND instr(l.lot_key, value) = 0)
       ORDER BY l.due, l.id LIMIT ${PAGE_SIZE})`,
    {
      first: after ? (after.expiry ?? NEVER_DUE) : first,
      last,
      afterId: after?.id ?? 0,
      reduced,
      word: words[0] ?? '',
      words: JSON.stringify(words),
    },
  );
}

export async function readHasReduced(sql: Sql): Promise<boolean> {
  return (await sql.first('SELECT 1 FROM reduced_lots r CROSS JOIN lots l ON l.id = r.lot_id WHERE l.qty > 0 LIMIT 1')) !== null;
}

export function readAllExpired(sql: Sql, today: Day): Promise<NamedLot[]> {
  return sql.all(`${NAMED_LOTS} WHERE ${expiredOn(':today')} ORDER BY l.due, l.id`, { today });
}
