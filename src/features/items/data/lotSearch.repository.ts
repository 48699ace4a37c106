import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { NAMED_LOTS, type NamedLot } from '@/features/lots/data/lots.repository';
import { foldText } from '@/shared/utils/text';

import { searchWords, type ItemFilter, type ItemQuery } from './items.repository';

/** Each word is a test on every lot, and no lot needs more to be found. */
const MAX_WORDS = 6;

/** Over `items i`. "All" includes the lots of archived items, since a recall may name one. */
const FILTERS: Record<ItemFilter, string> = {
  active: 'true',
  low: 'i.id IN (SELECT id FROM low_items)',
  archived: 'i.archived = 1',
};

/** From the best match down. A lot is in one rank at most. */
export type LotRank = 'exact' | 'starting' | 'holding' | 'renumbered';

export interface FoundLot extends NamedLot {
  /** The number that was searched for, where the lot has since been given another. */
  formerNo?: string;
}

/** Conditions on `lot_key`. A search may name the item too, and may call the lot a lot: "Pesto lot L2407". */
function conditionsFor(search: string) {
  const typed = searchWords(search);
  const words = (typed.length > 1 ? typed.filter((word) => word !== 'lot') : typed).slice(0, MAX_WORDS);
  const names = words.map((_, index) => `:word${index}`);
  const anyWordIn = (text: string) => `(${names.map((name) => `instr(${text}, ${name})`).join(' OR ')})`;
  return {
    values: {
      whole: foldText(search),
      key: words.join(' '),
      ...Object.fromEntries(words.map((word, index) => [`word${index}`, word])),
    },
    hasWords: words.length > 0,
    exact: `lot_key IN (:whole, :key, ${names.join(', ')})`,
    starting: 'lot_key >= :key AND lot_key < :key || char(1114111)',
    anyWordIn,
    allWordsIn: (text: string) => names.map((name) => `(instr(${text}, ${name}) OR instr(i.search_key, ${name}))`).join(' AND '),
  };
}

/** The lots of one rank whose number matches, emptied ones included, in order of number. */
export async function searchLots(sql: Sql, query: ItemQuery, rank: LotRank, after: NamedLot | null): Promise<FoundLot[]> {
  const { values, hasWords, exact, starting, anyWordIn, allWordsIn } = conditionsFor(query.search);
  if (!hasWords) return [];
  const place = { ...values, afterKey: foldText(after?.lotNo ?? ''), afterId: after?.id ?? 0 };
  const page = `${FILTERS[query.filter]} AND (l.lot_key, l.id) > (:afterKey, :afterId)`;
  const order = `ORDER BY l.lot_key, l.id LIMIT ${PAGE_SIZE}`;
  if (rank === 'renumbered') {
    // Corrections keep no folded number, so only the case of plain letters is ignored.
    const former = 'lower(c.old_lot_no)';
    return sql.all(
      `SELECT l.*, formerNo FROM (
         SELECT l.id, l.lot_key, max(c.old_lot_no) AS formerNo FROM lot_corrections c
           CROSS JOIN lots l ON l.id = c.lot_id CROSS JOIN items i ON i.id = l.item_id
         WHERE ${anyWordIn(former)} AND ${allWordsIn(former)} AND NOT (${anyWordIn('l.lot_key')} AND ${allWordsIn('l.lot_key')}) AND ${page}
         GROUP BY l.id ${order}) found
       CROSS JOIN (${NAMED_LOTS}) l ON l.id = found.id ORDER BY found.lot_key, found.id`,
      place,
    );
  }
  const match = {
    exact,
    starting: `${starting} AND NOT ${exact}`,
    holding: `${anyWordIn('lot_key')} AND NOT ${exact} AND NOT (${starting})`,
  }[rank];
  return sql.all(`${NAMED_LOTS} WHERE ${match} AND ${allWordsIn('l.lot_key')} AND ${page} ${order}`, place);
}
