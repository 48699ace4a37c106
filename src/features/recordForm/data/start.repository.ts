import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { readItem } from '@/features/items/data/items.repository';
import { readQuantityDraft } from '@/features/lots/quantityDraft';
import type { Day } from '@/shared/utils/day';
import { idParam } from '@/shared/utils/navigation';
import { found } from '@/stock/refusal';
import { convertQuantity } from '@/stock/rules/units';
import type { Item } from '@/stock/types';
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

/** A line in its item's measure of today. A quantity that cannot be converted is left for the owner. */
function restate<Line extends FormLine>(kind: FormKind<Line, ItemFacts, unknown>, line: Line, item: Item): Line {
  const { measure } = baseLine(line.number, item);
  if (measure.unit === line.measure.unit && measure.fractional === line.measure.fractional) return line;
  const typed = readQuantityDraft(line, { ...line.measure, unitsPerBox: null, packs: [] });
  const qty = typeof typed === 'number' ? convertQuantity(typed, line.measure, item) : null;
  const quantity = typeof qty === 'number' ? typedQuantity(qty, item) : { qty: '', boxes: null };
  return { ...line, ...kind.restated(line, item), ...quantity, measure };
}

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

  async function booked(recordId: number) {
    const record = await repositoryOn(sql).records.byId(recordId);
    if (!record || !kind.amends.includes(record.kind) || record.undoneBy !== null) return null;
    const { party, reference, note, day } = record;
    const lines = await kind.bookedLines(sql, recordId, async (id) => {
      const item = found(await readItem(sql, id), 'item');
      return [blankLine(item), item];
    });
    return { heading: { ...blank, party, reference: reference ?? '', note: note ?? '', day }, lines };
  }

  async function linked(id: number) {
    const item = await readItem(sql, id);
    const line = item && (await kind.linkedLine(sql, blankLine(item), item, params));
    return line && { heading: blank, lines: [line] };
  }

  async function listed() {
    const lines: Line[] = [];
    for (const [, id, qty] of (params.lines ?? '').matchAll(/(\d+):(\d+)/g)) {
      const item = await readItem(sql, Number(id));
      if (item) lines.push({ ...blankLine(item), ...typedQuantity(Number(qty), item) });
    }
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
  const lines = start.lines.map((line) => restate(kind, line, found(facts.get(line.itemId), 'item').item));
  const only = lines.length === 1 && params.lines === undefined && amending === null ? lines[0] : undefined;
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
