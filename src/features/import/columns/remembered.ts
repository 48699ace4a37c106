import { HEADER_SEARCH_ROWS } from '@/config/import';
import type { ImportKind } from '@/stock/import/types';

import { headingsAt } from '../reader/source';
import { shownText, type Answers, type Source } from '../reader/types';
import { spelling } from './headings';
import { knownLayoutOf } from './knownLayouts';
import type { Layout } from './layout';
import type { Role } from './roles';

/** The owner's choice for one set of headings, in whatever order they come. It holds no cell of any row. */
export interface Remembered {
  headings: string;
  kind: ImportKind;
  /** What lists with these headings have been booked as. "Barcode, Qty" can come from the till and from the stock room. */
  booked?: readonly ImportKind[];
  /** Each role's column, by its tag. */
  columns: Partial<Record<Role, string>>;
  answers: Answers;
}

/** A heading's spelling, numbered where it repeats or is blank. */
function tagsOf(headings: readonly string[]): string[] {
  const spellings = headings.map(spelling);
  return spellings.map((text, index) => `${text}#${spellings.slice(0, index).filter((other) => other === text).length}`);
}

const setOf = (headings: readonly string[]) => headings.map(spelling).filter(Boolean).sort().join(' ');

/** Null where there is nothing new to keep, and for a list without headings, which nothing would tell from the next one. */
export function rememberedOf(
  { layout, answers }: { layout: Layout; answers: Answers },
  remembered: readonly Remembered[],
  isBooked: boolean,
): Remembered | null {
  const { kind } = layout;
  const [headings, tags] = [setOf(layout.headings), tagsOf(layout.headings)];
  if (!kind || !headings) return null;
  const columns = Object.fromEntries(Object.entries(layout.columns).map(([role, column]) => [role, tags[column]]));
  const earlier = remembered.find((choice) => choice.headings === headings);
  const booked = [...new Set([...(earlier?.booked ?? []), ...(isBooked ? [kind] : [])])];
  // The owner's own till always writes dates and numbers alike. Two suppliers with the same headings may not.
  const choice = { headings, kind, booked, columns, answers: kind === 'out' ? answers : {} };
  return JSON.stringify(choice) === JSON.stringify({ headings, ...earlier }) ? null : choice;
}

/** The earlier choice for the first row near the top whose headings have one. The kind stays open where they have had two. */
export function recall(source: Source, remembered: readonly Remembered[]): { layout: Layout; answers: Answers } | undefined {
  if (remembered.length === 0) return undefined;
  const bySet = new Map(remembered.map((choice) => [choice.headings, choice]));
  const top = source.rows.slice(0, HEADER_SEARCH_ROWS);
  const headerAt = top.findIndex(({ cells }) => bySet.has(setOf(cells.map(shownText))));
  const headings = headingsAt(source, headerAt);
  const choice = bySet.get(setOf(headings));
  if (!choice) return undefined;
  const tags = tagsOf(headings);
  const found = Object.entries(choice.columns).filter(([, tag]) => tags.includes(tag));
  const columns = Object.fromEntries(found.map(([role, tag]) => [role, tags.indexOf(tag)]));
  const origin = knownLayoutOf(headings)?.name;
  const kind = choice.booked?.some((other) => other !== choice.kind) ? null : choice.kind;
  return { layout: { headerAt, headings, kind, columns, doubts: [], origin }, answers: choice.answers };
}
