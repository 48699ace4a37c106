import { useEffect, useState } from 'react';

import { useRead } from '@/providers/reads';
import type { ItemFacts, RecordDraft, RecordStore } from '@/store/recordDraft';

import { entryCache } from '../entryCache';
import type { FormKind, FormLine, LineEntry, Terms } from '../types';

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
