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

/** Reads a list as the owner has confirmed it. Once no question is left, that is remembered for its headings. */
export async function readConfirmed(
  { database, clock }: SqlLedger,
  source: Source,
  { layout, answers, settled }: Suggestion,
  onProgress?: OnProgress,
): Promise<ReadList | Question> {
  const list = await readList(source, layout, { today: localDay(clock.now()), answers, onProgress });
  const choice =
    !settled && !(list instanceof Question) && !speaksForItself(source, layout.headerAt) && rememberedOf(layout, answers);
  if (choice) await keepListLayout(database, choice);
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
  return readConfirmed(ledger, source, { layout: changedLayout(source, layout, changes), answers, settled: false });
}
