import { inBulk } from '@/database/bulk';
import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { planCount, type CountPlan } from '@/stock/commands/applyCount';

import type { PlaceFigure } from '../types';
import { readProgress, type CountProgress } from './progress.repository';

export interface ReviewFacts {
  progress: CountProgress;
  plan: CountPlan;
  zeroing: boolean;
  uncountedLots: number;
  /** Counted lots whose book changed after the count began, but not after they were counted. */
  recomputedLots: number;
  /** By line id. Empty where there is only one place. */
  placeFigures: Map<number, PlaceFigure[]>;
}

/** The figures of the line `c`, as a JSON list of `PlaceFigure`. */
export const PLACE_FIGURES = `(SELECT json_group_array(json_object('place', p.name, 'qty', f.qty))
  FROM count_figures f CROSS JOIN count_places p ON p.id = f.place_id WHERE f.line_id = c.id AND f.qty IS NOT NULL)`;

// NOT INDEXED makes SQLite read only the movements since the start, by their ids.
const CHANGED_LOTS = `
  SELECT count(DISTINCT m.lot_id) AS lots FROM count_sessions s CROSS JOIN movements m NOT INDEXED ON m.id > s.after_movement_id
    CROSS JOIN count_lines c ON c.lot_id = m.lot_id AND c.session_id = s.id
  WHERE s.id = :id AND c.counted_qty IS NOT NULL AND m.source <> 'COUNT' AND m.reverses_id IS NULL AND m.reversed_by IS NULL`;

export async function readReviewFacts(sql: Sql, zeroing: boolean): Promise<ReviewFacts | null> {
  const progress = await readProgress(sql);
  if (!progress) return null;
  const plan = await planCount(repositoryOn(sql), { zeroUncounted: zeroing });
  const changed = await sql.first<{ lots: number }>(CHANGED_LOTS, { id: progress.id });
  const figures = await inBulk<{ id: number; places: string }>(
    sql,
    `SELECT c.id, ${PLACE_FIGURES} AS places FROM json_each(:rows) j CROSS JOIN count_lines c ON c.id = j.value`,
    progress.places.length > 0 ? plan.lines.map((line) => line.id) : [],
  );
  return {
    progress,
    plan,
    zeroing,
    uncountedLots: progress.listedLots - progress.countedLots - plan.lines.filter((line) => line.counted === null).length,
    recomputedLots: (changed?.lots ?? 0) - plan.lines.filter((line) => line.later.length > 0).length,
    placeFigures: new Map(figures.map(({ id, places }) => [id, JSON.parse(places) as PlaceFigure[]])),
  };
}
