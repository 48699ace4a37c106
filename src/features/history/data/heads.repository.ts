import type { Sql } from '@/database/connection';
import type { Day } from '@/shared/utils/day';
import type { OperationKind, RecordDetails } from '@/stock/types';

/**
 * An operation as a list names it. An amendment or an undo goes by the party and reference of the record that it changed,
 * and a return by those of its order.
 */
export interface Head extends RecordDetails {
  id: number;
  kind: OperationKind;
  day: Day;
  at: string;
  undoneBy: number | null;
  /** The operation whose page tells the whole story: itself, or what it amended or undid. */
  recordId: number;
  recordKind: OperationKind;
}

/** Selects a `Head` from `HEADS`. */
export const HEAD_COLUMNS = `o.id, o.kind, o.day, o.at, o.undone_by AS undoneBy,
  r.id AS recordId, r.kind AS recordKind, p.name AS party, ifnull(r.reference, (SELECT reference FROM operations WHERE id = r.parent_id)) AS reference, r.note`;

/** Joins `operations o` to its record `r` and party `p`. */
export const HEADS = `operations o
  CROSS JOIN operations r ON r.id = iif(o.kind = 'AMEND' OR o.kind = 'UNDO', o.parent_id, o.id)
  LEFT JOIN parties p ON p.id = r.party_id`;

export function readHead(sql: Sql, id: number): Promise<Head | null> {
  return sql.first(`SELECT ${HEAD_COLUMNS} FROM ${HEADS} WHERE o.id = :id`, { id });
}
