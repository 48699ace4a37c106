import type { Day } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { foldText } from '@/shared/utils/text';

import type { ImportChoices } from './choices';
import type { ListedRecord } from './planned';
import type { ImportKind, ImportRow, RowValues } from './types';

export interface ListedRow extends ImportRow {
  record?: ListedRecord;
}

type Details = Pick<RowValues, 'party' | 'reference' | 'day'>;

/** A delivery note often gives its supplier, number or day on one row only. */
function detailsOfAll(rows: readonly ImportRow[]): Details {
  const only = (field: keyof Details) => {
    const [value, another] = new Set(rows.flatMap(({ values }) => values[field] ?? []));
    return another === undefined ? value : undefined;
  };
  return { party: only('party'), reference: only('reference'), day: only('day') };
}

const isReturn = ({ qty, cases }: RowValues): boolean => (qty ?? cases ?? 0) < 0;

/** A refund may carry the number of its sale, and a till may start its numbers afresh, so goods out are told apart by day too. */
function recordKey({ party = '', reference, day = '' }: Details, kind: ImportKind, returns: boolean): string {
  if (reference === undefined) return `${returns ? 'returns' : 'goods'} ${day} ${foldText(party)}`;
  if (kind === 'in') return `delivery ${foldText(party)}\n${foldText(reference)}`;
  return `${returns ? 'return' : 'order'} ${day} ${foldText(reference)}`;
}

/** Gives each row its delivery or order: one for each number, else one for each day and party. */
export function withRecords(
  kind: ImportKind,
  rows: readonly ImportRow[],
  { record: given = {} }: ImportChoices,
  today: Day,
): ListedRow[] {
  if (kind === 'items') return [...rows];
  if (kind === 'opening') {
    const record = { key: 'opening', day: given.day ?? today };
    return rows.map((row) => ({ ...row, record }));
  }
  const shared = kind === 'in' ? detailsOfAll(rows) : {};
  const partyOf = new Map(rows.flatMap(({ values: { reference, party } }) => (reference && party ? [[reference, party]] : [])));
  // An order may give its day on one row only. The others take that of the nearest row above, or else of the first.
  const dayOf = new Map(
    rows.flatMap(({ values: { reference, day } }) => (reference && day ? [[reference, day] as const] : [])).reverse(),
  );
  const detailed = rows.map((row) => {
    const { reference = shared.reference, day = dayOf.get(reference ?? '') ?? shared.day } = row.values;
    if (reference && day) dayOf.set(reference, day);
    const returns = kind === 'out' && isReturn(row.values);
    const byNumber = kind === 'in' || returns ? partyOf.get(reference ?? '') : undefined;
    const details = { party: row.values.party ?? byNumber ?? shared.party, reference, day };
    return { row, details, returns, key: recordKey(details, kind, returns) };
  });
  const records = new Map<string, ListedRecord>();
  for (const [key, group] of groupedBy(detailed, (entry) => entry.key)) {
    const first = (field: keyof Details) => group.find(({ details }) => details[field] !== undefined)?.details[field];
    const day = first('day') ?? given.day ?? today;
    const reference = first('reference') ?? (kind === 'in' ? given.reference : undefined);
    records.set(key, { key, party: first('party') ?? given.party, reference, day, returns: group[0]?.returns });
  }
  return detailed.map(({ row, key }) => ({ ...row, record: records.get(key) }));
}
