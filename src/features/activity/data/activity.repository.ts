import { PAGE_SIZE } from '@/config/limits';
import type { Sql, SqlParams } from '@/database/connection';
import { HEAD_COLUMNS, HEADS, type Head } from '@/features/history/data/heads.repository';
import { IS_LINE } from '@/features/history/data/moves.repository';
import { matchesSearch, searchWords } from '@/features/items/data/items.repository';
import { foldText } from '@/shared/utils/text';
import type { OperationKind, Quantity } from '@/stock/types';

export interface ActivityQuery {
  search: string;
  /** All kinds where it is empty. */
  kinds: readonly OperationKind[];
}

/** An operation with a summary of its record's first `SUMMED_LINES` lines. */
export interface ActivityEntry extends Head {
  lines: number;
  items: number;
  qty: Quantity;
  /** Of the first line, or of the lot that was corrected. */
  itemName: string | null;
  unit: string;
  fractional: 0 | 1;
}

/** A count or an import can have thousands of lines, and a row needs only to say that they are many. */
export const SUMMED_LINES = 100;

const LAST_ID = Number.MAX_SAFE_INTEGER;

// Stock that an order found, and what a return binned, are not lines of their record.
const SUMMARY = `(
  SELECT json_array(count(*), count(DISTINCT item_id), total(qty), item_id, min(id)) FROM (
    SELECT m.id, m.item_id, m.qty FROM movements m
    WHERE ${IS_LINE} AND (m.type <> 'ADJUST' OR r.kind NOT IN ('RECEIVE', 'SHIP', 'RETURN')) LIMIT ${SUMMED_LINES}))`;

function readEntries(sql: Sql, ids: string, order: string, params: SqlParams): Promise<ActivityEntry[]> {
  return sql.all(
    `WITH page AS MATERIALIZED (
       SELECT ${HEAD_COLUMNS}, ${SUMMARY} AS summary FROM ${HEADS}
       WHERE o.id IN (SELECT id FROM operations WHERE id IN (${ids}) ORDER BY ${order} LIMIT ${PAGE_SIZE}))
     SELECT * FROM (
       SELECT page.*, summary ->> 0 AS lines, summary ->> 1 AS items, summary ->> 2 AS qty, i.name AS itemName, i.unit, i.fractional
       FROM page LEFT JOIN items i ON i.id = ifnull(summary ->> 3, (SELECT item_id FROM lot_corrections WHERE operation_id = recordId)))
     ORDER BY ${order}`,
    params,
  );
}

/** By day, and within a day by the order of entry. Each kind is read from its own stretch of an index. */
function readByDay(sql: Sql, kinds: readonly OperationKind[], after: Head | null): Promise<ActivityEntry[]> {
  // SQLite seeks by the first half of a row value only, which would walk all of a busy day.
  const stretches = (ofKind: string) =>
    [`day = :day AND id < :before ORDER BY id DESC`, `day < :day ORDER BY day DESC, id DESC`].map(
      (rest) => `SELECT * FROM (SELECT id FROM operations WHERE ${ofKind} ${rest} LIMIT ${PAGE_SIZE})`,
    );
  const ids = (kinds.length > 0 ? kinds.map((kind) => `kind = '${kind}' AND`) : ['']).flatMap(stretches).join(' UNION ALL ');
  return readEntries(sql, ids, 'day DESC, id DESC', { day: after?.day ?? '9999', before: after?.id ?? LAST_ID });
}

const IS_WANTED = '(:anyKind OR +o.kind IN (SELECT value FROM json_each(:kinds)))';

/**
 * The newest operations of the parties, items or lots that `subjects` selects. `entries` gives those of the subject `s`,
 * newest first. Only subjects whose newest one makes the page are read any further, so a busy one costs no more than a quiet one.
 */
const newestOf = (subjects: string, entries: string) => `SELECT * FROM (
  WITH newest AS MATERIALIZED (SELECT s.id, (${entries} LIMIT 1) AS operation_id FROM (${subjects}) s)
  SELECT own.id FROM newest s CROSS JOIN operations own ON own.id IN (${entries} LIMIT ${PAGE_SIZE})
  WHERE s.operation_id >= ifnull((SELECT DISTINCT operation_id FROM newest ORDER BY 1 DESC LIMIT 1 OFFSET ${PAGE_SIZE - 1}), 0))`;

const movedBy = (
  column: string,
) => `SELECT DISTINCT m.operation_id FROM movements m CROSS JOIN operations o ON o.id = m.operation_id
  WHERE m.${column} = s.id AND m.operation_id < :before AND ${IS_WANTED} ORDER BY 1 DESC`;

/** One or two characters are in nearly every lot number and reference, so they must be the whole of it. */
const LEAST_PART = 3;

const matchOf = (column: string, name: string, text: string) =>
  text.length < LEAST_PART ? `${column} = :${name}` : `instr(${column}, :${name}) > 0`;

const ITEMS = `SELECT i.id FROM items i WHERE ${matchesSearch(':words')}`;

// Corrections keep no folded number, so in a lot's former one only the case of plain letters is ignored.
const lotsNumbered = (text: string) => `SELECT id FROM lots WHERE ${matchOf('lot_key', 'lotText', text)}
  UNION ALL SELECT lot_id FROM lot_corrections WHERE merged_into IS NULL AND ${matchOf('lower(old_lot_no)', 'lotText', text)}`;

// A correction in place, and the merge of an empty lot, write no movement. Corrections are few, so each is tested.
const corrections = (text: string) => `SELECT * FROM (
  SELECT o.id FROM lot_corrections c CROSS JOIN operations o ON o.id = c.operation_id
    CROSS JOIN items i ON i.id = c.item_id CROSS JOIN lots l ON l.id = c.lot_id
  WHERE o.id < :before AND ${IS_WANTED} AND (${matchesSearch(':words')}
    OR ${['l.lot_key', 'lower(c.old_lot_no)', 'lower(c.new_lot_no)'].map((column) => matchOf(column, 'lotText', text)).join(' OR ')})
  ORDER BY 1 DESC LIMIT ${PAGE_SIZE})`;

const matches = (text: string, lotText: string) =>
  [
    newestOf(
      'SELECT id FROM parties WHERE instr(name_key, :text) > 0',
      `SELECT o.id FROM operations o WHERE o.party_id = s.id AND o.id < :before AND ${IS_WANTED} ORDER BY 1 DESC`,
    ),
    newestOf(ITEMS, movedBy('item_id')),
    newestOf(lotsNumbered(lotText), movedBy('lot_id')),
    corrections(lotText),
    // The hint keeps SQLite to the references, where it would otherwise read every operation by its id.
    `SELECT * FROM (SELECT o.id FROM operations o INDEXED BY operations_by_reference
     WHERE o.reference_key IS NOT NULL AND ${matchOf('o.reference_key', 'text', text)} AND o.id < :before AND ${IS_WANTED} ORDER BY 1 DESC LIMIT ${PAGE_SIZE})`,
  ].join(' UNION ALL ');

/** Everything booked, newest first: by day, or for a search by the order of entry. */
export function readActivityPage(sql: Sql, { search, kinds }: ActivityQuery, after: Head | null): Promise<ActivityEntry[]> {
  const text = foldText(search);
  if (text === '') return readByDay(sql, kinds, after);
  const lotText = text.replace(/^lot +/, '');
  return readEntries(sql, matches(text, lotText), 'id DESC', {
    text,
    lotText,
    words: JSON.stringify(searchWords(search)),
    anyKind: kinds.length === 0,
    kinds: JSON.stringify(kinds),
    before: after?.id ?? LAST_ID,
  });
}

/** The records that an import booked, in its order. */
export function readImportedPage(sql: Sql, importId: number, after: Head | null): Promise<ActivityEntry[]> {
  const ids = `SELECT id FROM operations WHERE import_id = :importId AND id > :afterId ORDER BY id LIMIT ${PAGE_SIZE}`;
  return readEntries(sql, ids, 'id', { importId, afterId: after?.id ?? 0 });
}
