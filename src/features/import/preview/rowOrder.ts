import { groupedBy } from '@/shared/utils/groups';
import type { PlannedRow } from '@/stock/import/planned';

const SECTIONS = { error: 0, new: 1, update: 1, unchanged: 2, leftOut: 3 };

/** Rows with the same key share a card. */
export const groupKey = (row: PlannedRow): string => `${SECTIONS[row.status]} ${row.record?.key}`;

const waits = (row: PlannedRow) => Number('heldBack' in row);

/** What needs the owner comes first, and what is left out last. An order's rows stay together, with the one at fault on top. */
export function inPreviewOrder(rows: readonly PlannedRow[]): PlannedRow[] {
  const bySection = [...rows].sort((a, b) => SECTIONS[a.status] - SECTIONS[b.status] || a.line - b.line);
  return [...groupedBy(bySection, groupKey).values()].flatMap((group) =>
    group.sort((a, b) => waits(a) - waits(b) || a.line - b.line),
  );
}
