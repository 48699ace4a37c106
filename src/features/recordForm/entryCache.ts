import { required } from '@/shared/utils/errors';
import type { ItemFacts, RecordDraft } from '@/store/recordDraft';

import type { FormKind, FormLine, LineEntry, Terms } from './types';

/**
 * Works a line out again only when it, its item's stock, that item's earlier lines or the terms have changed, so a key costs the
 * same in a long list.
 */
export function entryCache<Line extends FormLine, Facts extends ItemFacts, Request>(kind: FormKind<Line, Facts, Request>) {
  type Entry = LineEntry<Line, Facts, Request>;
  const known = new WeakMap<Line, { entry: Entry; termsKey: string; previous: Entry | undefined }>();
  return ({ lines, facts: allFacts }: RecordDraft<Line, Facts>, terms: Terms): Entry[] => {
    const termsKey = JSON.stringify(terms);
    const byItem = new Map<number, Entry[]>();

    function entryOf(line: Line, earlier: readonly Entry[]): Entry {
      const facts = required(allFacts.get(line.itemId), 'item of the line');
      const [last, previous] = [known.get(line), earlier.at(-1)];
      if (last?.entry.facts === facts && last.termsKey === termsKey && last.previous === previous) return last.entry;
      const requests = earlier.map(({ view }) => view.request).filter((request) => request !== null);
      const entry = { line, facts, view: kind.view(line, facts, terms, requests) };
      known.set(line, { entry, termsKey, previous });
      return entry;
    }

    return lines.map((line) => {
      const earlier = byItem.get(line.itemId) ?? [];
      const entry = entryOf(line, earlier);
      earlier.push(entry);
      byItem.set(line.itemId, earlier);
      return entry;
    });
  };
}
