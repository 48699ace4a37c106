import { inBulk } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { countStore } from '@/database/stores/counts';
import type { EnteredLine, UncountedLot } from '@/stock/rules/count';

import { readProgress, type CountProgress } from './sheet.repository';

/** The cost of the latest receipt into `lots l` that has one and was not undone. The search starts at its last receipt. */
export const LOT_COST = `(SELECT m.unit_cost FROM movements m INDEXED BY movements_by_lot CROSS JOIN operations o ON o.id = m.operation_id
  WHERE m.lot_id = l.id AND m.operation_id <= ifnull((SELECT operation_id FROM movements WHERE id = l.last_receipt_id), 1e18)
    AND m.unit_cost IS NOT NULL AND m.qty > 0 AND o.undone_by IS NULL ORDER BY m.operation_id DESC LIMIT 1)`;

export interface ReviewFacts {
  progress: CountProgress;
  lines: EnteredLine[];
  /** Read only where the user has chosen to set them to zero. */
  uncounted: UncountedLot[];
  zeroing: boolean;
  uncountedLots: number;
  /** Counted lots whose book changed after the count began, but not after they were counted. */
  recomputedLots: number;
  items: Record<number, { name: string; unit: string; order: number } | undefined>;
  costs: Record<number, number | null | undefined>;
}

export async function readReviewFacts(sql: Sql, zeroing: boolean): Promise<ReviewFacts | null> {
  const progress = await readProgress(sql);
  if (!progress) return null;
  const lines = await countStore(sql).linesToSettle();
  const uncounted = zeroing ? await countStore(sql).uncountedLots() : [];
  const listed = [...lines, ...uncounted];
  const items = await sql.all<{ id: number; name: string; unit: string }>(
    'SELECT id, name, unit FROM items WHERE id IN (SELECT value FROM json_each(?)) ORDER BY name_key, id',
    JSON.stringify([...new Set(listed.map((line) => line.itemId))]),
  );
  const costs = await inBulk<{ id: number; cost: number | null }>(
    sql,
    `SELECT l.id, ${LOT_COST} AS cost FROM json_each(?1) j CROSS JOIN lots l ON l.id = j.value`,
    listed.map((line) => line.lotId),
  );
  const recomputed = await sql.first<{ lots: number }>(
    `SELECT count(DISTINCT m.lot_id) AS lots FROM count_sessions s CROSS JOIN movements m NOT INDEXED ON m.id > s.after_movement_id
       CROSS JOIN count_lines c ON c.lot_id = m.lot_id AND c.session_id = s.id CROSS JOIN lots l ON l.id = m.lot_id
     WHERE s.id = ? AND c.counted_qty IS NOT NULL AND c.book_qty = l.qty`,
    progress.id,
  );
  return {
    progress,
    lines,
    uncounted,
    zeroing,
    uncountedLots: progress.sheetLots - progress.countedLots - lines.filter((line) => line.unreadable !== null).length,
    recomputedLots: recomputed?.lots ?? 0,
    items: Object.fromEntries(items.map(({ id, name, unit }, order) => [id, { name, unit, order }])),
    costs: Object.fromEntries(costs.map(({ id, cost }) => [id, cost])),
  };
}
