import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { readItem } from '@/features/items/data/items.repository';
import type { Day } from '@/shared/utils/day';
import { idParam } from '@/shared/utils/navigation';
import { found } from '@/stock/refusal';
import type { Item, Quantity } from '@/stock/types';
import type { Heading, ItemFacts, RecordDraft } from '@/store/recordDraft';

import { baseLine, typedQuantity } from '../lines';
import type { FormKind, FormLine, LineParams, Terms } from '../types';
import { readDraft } from './drafts.repository';

/** `lines` is "<item id>:<steps>" for each line, joined by commas. */
export type FormParams = LineParams & Partial<Record<'draft' | 'amend' | 'party' | 'lines', string>>;

export const termsOf = ({ day, party, counted }: Heading, today: Day, amending: number | null): Terms => ({
  day: day ?? today,
  today,
  party,
  counted,
  amending,
});

/** The draft that a link opens: a stored one, a record to amend, a list, one item's line, or none yet. Null where that is gone. */
export async function readStart<Line extends FormLine, Facts extends ItemFacts>(
  sql: Sql,
  kind: FormKind<Line, Facts, unknown>,
  params: FormParams,
  today: Day,
): Promise<Omit<RecordDraft<Line, Facts>, 'key'> | null> {
  const amending = idParam(params.amend) ?? null;
  const itemId = idParam(params.itemId);
  const blank: Heading = { party: params.party ?? null, reference: '', note: '', day: null, counted: null, startedOn: today };
  let number = 0;
  const blankLine = (item: Item) => kind.blankLine(baseLine(++number, item), item, [], termsOf(blank, today, amending));
  const lineOf = (item: Item, qty: Quantity) => ({ ...blankLine(item), ...typedQuantity(qty, item) });
  const { items: stored, records, journal } = repositoryOn(sql);
  const itemsById = async (ids: number[]) => new Map((await stored.byIds([...new Set(ids)])).map((item) => [item.id, item]));

  async function booked(recordId: number) {
    const record = await records.byId(recordId);
    if (!record || !kind.amends.includes(record.kind) || record.undoneBy !== null) return null;
    const { party, reference, note, day } = record;
    const movements = await journal.standing(recordId);
    const items = await itemsById(movements.map((movement) => movement.itemId));
    const lines = await kind.bookedLines(sql, { record, movements, items }, (id, qty) =>
      lineOf(found(items.get(id), 'item'), qty),
    );
    return { heading: { ...blank, party, reference: reference ?? '', note: note ?? '', day }, lines };
  }

  async function linked(id: number) {
    const item = await readItem(sql, id);
    const line = item && (await kind.linkedLine(sql, blankLine(item), item, params));
    return line && { heading: blank, lines: [line] };
  }

  async function listed() {
    const given = [...(params.lines ?? '').matchAll(/(\d+):(\d+)/g)].map(([, id, qty]) => ({ id: Number(id), qty: Number(qty) }));
    const items = await itemsById(given.map(({ id }) => id));
    const lines = given.flatMap(({ id, qty }) => {
      const item = items.get(id);
      return item ? [lineOf(item, qty)] : [];
    });
    return { heading: blank, lines };
  }

  const start = await (params.draft !== undefined
    ? readDraft<Line>(sql, kind.kind, params.draft)
    : amending !== null
      ? booked(amending)
      : itemId !== undefined
        ? linked(itemId)
        : listed());
  if (!start) return null;

  const itemIds = [...new Set(start.lines.map((line) => line.itemId))];
  const read = await kind.readFacts(sql, itemIds, termsOf(start.heading, today, amending));
  const facts = new Map(read.map((one) => [one.item.id, one]));
  const { lines } = start;
  const isList = params.lines !== undefined || amending !== null || start.heading.waiting?.length;
  const only = lines.length === 1 && !isList ? lines[0] : undefined;
  const many = !only && (lines.length > 0 || amending !== null);
  return {
    heading: start.heading,
    lines,
    facts,
    step: only ? 'line' : many ? 'list' : 'choose',
    many,
    current: only?.number ?? null,
    untouched: params.draft === undefined ? (only ?? null) : null,
    scannedQty: null,
    nextNumber: (lines.at(-1)?.number ?? 0) + 1,
  };
}
