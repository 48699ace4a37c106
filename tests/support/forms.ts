import { lookUp } from '@/features/scan/lookUp';
import { readStart, termsOf } from '@/features/recordForm/data/start.repository';
import { entryCache } from '@/features/recordForm/entryCache';
import { lineActions } from '@/features/recordForm/lineActions';
import { localDay } from '@/shared/utils/day';
import { createRecordStore } from '@/store/recordDraft';

/** Receive (`DELIVERY`) or Ship (`ORDER`) on a shop, with all of the form but its screens. */
export async function openForm(shop, kind, params = {}) {
  const today = () => localDay(shop.clock.now());
  const start = await shop.read((sql) => readStart(sql, kind, params, today()));
  const store = createRecordStore({ ...start, key: params.draft ?? shop.ledger.newId() });
  const now = store.getState;
  const terms = () => termsOf(now().heading, today(), params.amend ? Number(params.amend) : null);
  const actions = () => lineActions(shop.ledger.database, kind, store, terms());
  const factsOf = (line) => now().facts.get(line.itemId);
  const entriesOf = entryCache(kind);
  const views = () => entriesOf(now(), terms()).map(({ view }) => view);
  return {
    now,
    views,
    factsOf,
    choose: (itemId) => actions().choose(itemId),
    async scan(...codes) {
      let remark;
      for (const text of codes)
        remark = await shop.read(async (sql) => actions().scan(sql, await lookUp(sql, { type: 'typed', text }, today())));
      return remark;
    },
    /** Changes the line at `index`, given the changes or a function of the line and its facts. */
    edit(change, index = 0) {
      const line = now().lines[index];
      now().put(typeof change === 'function' ? change(line, factsOf(line)) : { ...line, ...change });
    },
    /** As the screen does after a change of the ledger, the day or the party. */
    refresh: async () => now().learn(await shop.read((sql) => kind.readFacts(sql, [...now().facts.keys()], terms()))),
    save() {
      const { party, day, counted } = now().heading;
      const request = { key: now().key, party, day: day ?? undefined, counted: counted ?? undefined };
      return kind.book(shop.ledger, { ...request, lines: views().map((view) => view.request) }, terms());
    },
  };
}
