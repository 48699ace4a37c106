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

/** Lots that hold stock, earliest expiry first. */
export function readExpiringPage(
  sql: Sql,
  query: { group: ExpiringGroup; today: Day; warnDays: number },
  after: NamedLot | null,
): Promise<NamedLot[]> {
  const [first, last] = dueRange(query.group, query.today, query.warnDays);
  return sql.all(
    `${NAMED_LOTS} WHERE l.qty > 0 AND l.due BETWEEN ?1 AND ?2 AND (l.due > ?1 OR l.id > ?3) ORDER BY l.due, l.id LIMIT ${PAGE_SIZE}`,
    ...[after ? (after.expiry ?? NEVER_DUE) : first, last, after?.id ?? 0],
  );
}

export function readAllExpired(sql: Sql, today: Day): Promise<NamedLot[]> {
  return sql.all(`${NAMED_LOTS} WHERE ${expiredOn(':today')} ORDER BY l.due, l.id`, { today });
}
