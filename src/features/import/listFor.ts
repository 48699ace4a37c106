import type { SqlLedger } from '@/database/repository';
import { keepListLayout, readListLayouts } from '@/database/stores/listLayouts';
import { localDay } from '@/shared/utils/day';
import { required } from '@/shared/utils/errors';
import type { OnProgress } from '@/shared/utils/progress';
import type { ImportKind } from '@/stock/import/types';

import { assign, type Layout } from './columns/layout';
import { rememberedOf, type Remembered } from './columns/remembered';
import { partyRole, type Role } from './columns/roles';
import { layoutUnder, speaksForItself, suggestLayout, type Suggestion } from './columns/suggest';
import { readSource, type ListFile } from './reader/file';
import { readList, type ReadList } from './reader/list';
import { Question, shownText, type Source } from './reader/types';

// The screens load the reader on first use, through this one module.
export { layoutUnder, readSource };
export { readTransfer } from './reader/transfer';

export async function suggestionFor({ database }: SqlLedger, source: Source): Promise<Suggestion> {
  return suggestLayout(source, await database.read(readListLayouts<Remembered>));
}

/** Keeps the owner's choice for a list's headings, and with `booked` that such a list has been booked so. */
export async function remember({ database }: SqlLedger, source: Source, reading: Suggestion, booked = false): Promise<void> {
  if (speaksForItself(source, reading.layout.headerAt)) return;
  const choice = rememberedOf(reading, await database.read(readListLayouts<Remembered>), booked);
  if (choice) await keepListLayout(database, choice);
}

/** Reads a list as the owner has confirmed it. Once no question is left, that is remembered for its headings. */
export async function readConfirmed(
  ledger: SqlLedger,
  source: Source,
  reading: Suggestion,
  onProgress?: OnProgress,
): Promise<ReadList | Question> {
  const { layout, answers, settled } = reading;
  const list = await readList(source, layout, { today: localDay(ledger.clock.now()), answers, onProgress });
  if (!settled && !(list instanceof Question)) await remember(ledger, source, reading);
  return list;
}

/** What the owner would change in the columns step. */
export interface LayoutChanges {
  kind?: ImportKind;
  /** Each role's heading. `party` is the supplier or the customer, as the kind has it. */
  columns?: Partial<Record<Role | 'party', string>>;
}

export function changedLayout(source: Source, suggested: Layout, { kind, columns = {} }: LayoutChanges): Layout {
  const named = Object.entries(columns) as [Role | 'party', string][];
  const headerAt = source.rows.findIndex(({ cells }) => named.every(([, heading]) => cells.map(shownText).includes(heading)));
  let layout = named.length === 0 || headerAt === suggested.headerAt ? suggested : layoutUnder(source, headerAt);
  layout = { ...layout, kind: kind ?? layout.kind };
  for (const [role, heading] of named) {
    const column = required(layout.headings.includes(heading) ? layout.headings.indexOf(heading) : null, `column “${heading}”`);
    layout = assign(layout, column, role !== 'party' ? role : partyRole(layout.kind));
  }
  return layout;
}

/** The screens' steps without the screens: accepts what the app suggests, with `changes` on top. */
export async function suggestedList(
  ledger: SqlLedger,
  file: ListFile,
  changes: LayoutChanges = {},
): Promise<ReadList | Question> {
  const source = await readSource(file);
  const { layout, answers } = await suggestionFor(ledger, source);
  const reading = { layout: changedLayout(source, layout, changes), answers, settled: false };
  const list = await readConfirmed(ledger, source, reading);
  if (!(list instanceof Question && list.suggested)) return list;
  return readConfirmed(ledger, source, { ...reading, answers: { ...answers, [list.id]: list.suggested } });
}
