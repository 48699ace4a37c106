import { useEffect, useState } from 'react';

import { useRead } from '@/providers/reads';
import { required } from '@/shared/utils/errors';
import type { ItemFacts, RecordDraft, RecordStore } from '@/store/recordDraft';

import type { FormKind, FormLine, LineEntry, Terms } from '../types';

/** Works a line out again only when it, its item's stock or the terms have changed, so a key costs the same in a long list. */
function entryCache<Line extends FormLine, Facts extends ItemFacts, Request>(kind: FormKind<Line, Facts, Request>) {
  const known = new WeakMap<Line, { entry: LineEntry<Line, Facts, Request>; termsKey: string }>();
  return ({ lines, facts: allFacts }: RecordDraft<Line, Facts>, terms: Terms) => {
    const termsKey = JSON.stringify(terms);
    return lines.map((line) => {
      const facts = required(allFacts.get(line.itemId), 'item of the line');
      const last = known.get(line);
      if (last?.entry.facts === facts && last.termsKey === termsKey) return last.entry;
      const entry = { line, facts, view: kind.view(line, facts, terms) };
      known.set(line, { entry, termsKey });
      return entry;
    });
  };
}

export function useEntries<Line extends FormLine, Facts extends ItemFacts, Request>(
  kind: FormKind<Line, Facts, Request>,
  draft: RecordDraft<Line, Facts>,
  terms: Terms,
): LineEntry<Line, Facts, Request>[] {
  const [entriesOf] = useState(() => entryCache(kind));
  return entriesOf(draft, terms);
}

/**
 * Reads all the lines' items again whenever the ledger or the terms change. A new line brings its own, so the lines are not in
 * the read's key. While `saving`, the form keeps the stock that it was made from.
 */
export function useFreshFacts<Line extends FormLine, Facts extends ItemFacts>(
  kind: FormKind<Line, Facts, unknown>,
  store: RecordStore<Line, Facts>,
  terms: Terms,
  saving: boolean,
): void {
  const fresh = useRead(
    ['formFacts', store.getState().key, terms],
    (sql) => kind.readFacts(sql, [...new Set(store.getState().lines.map((line) => line.itemId))], terms),
    { wanted: !saving },
  );
  useEffect(() => {
    if (fresh && !saving) store.getState().learn(fresh);
  }, [fresh, saving, store]);
}
