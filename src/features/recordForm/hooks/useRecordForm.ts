import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { attempt } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { idParam } from '@/shared/utils/navigation';
import { createRecordStore, type ItemFacts, type RecordDraft } from '@/store/recordDraft';

import { termsOf, type FormParams } from '../data/start.repository';
import { lineActions } from '../lineActions';
import { FORM_LOOKS } from '../looks';
import type { FormKind, FormLine } from '../types';
import { useBooking } from './useBooking';
import { useCodeEntry } from './useCodeEntry';
import { useEntries, useFreshFacts } from './useEntries';
import { useLeaving } from './useLeaving';

/** One delivery or order, from its first line to its booking. */
export function useRecordForm<Line extends FormLine, Facts extends ItemFacts, Request>(
  kind: FormKind<Line, Facts, Request>,
  start: Omit<RecordDraft<Line, Facts>, 'key'>,
  params: FormParams,
) {
  const { database, newId } = useLedger();
  const [opened] = useState(params);
  const [store] = useState(() => createRecordStore({ ...start, key: opened.draft ?? newId() }));
  const draft = useStore(store);
  const terms = termsOf(draft.heading, useToday(), idParam(opened.amend) ?? null);
  const entries = useEntries(kind, draft, terms);
  const origin = terms.amending !== null ? 'record' : opened.draft === undefined ? 'new' : 'stored';
  const { finish, ...leaving } = useLeaving(kind.kind, store, draft, origin);
  const booking = useBooking(kind, draft, entries, terms, finish);
  const actions = lineActions(database, kind, store, terms);
  // Here, and not in the list, so that codes which were not added are still named after a line has been opened.
  const codes = useCodeEntry(actions, draft.heading, terms.today);
  useFreshFacts(kind, store, terms, booking.save.busy);

  const forgetFailure = useEffectEvent(booking.save.clear);
  useEffect(() => store.subscribe((now, last) => now.facts === last.facts && forgetFailure()), [store]);

  // A code that named no item has its lot and date in the link, for the item that is chosen first.
  const choose = (itemId: number) => attempt('The line was not added', () => actions.choose(itemId, draft.many ? {} : opened));

  // An item that was made in the middle of a delivery comes back to it in the link.
  const madeItem = params.itemId === opened.itemId ? undefined : idParam(params.itemId);
  const addMade = useEffectEvent((itemId: number) =>
    attempt('The line was not added', async () => (await codes.addWaitingOf(itemId)) || actions.choose(itemId, params)),
  );
  useEffect(() => void (madeItem !== undefined && addMade(madeItem)), [madeItem]);

  function remove(number: number) {
    const { item, putBack } = actions.remove(number);
    toast(`${item.name} was taken off the list.`, { label: 'Put back', onPress: putBack });
  }

  return { look: FORM_LOOKS[kind.kind], draft, terms, entries, ...leaving, ...booking, ...actions, codes, choose, remove };
}

export type RecordForm<Line extends FormLine, Facts extends ItemFacts> = ReturnType<typeof useRecordForm<Line, Facts, unknown>>;

/** A form as the parts that Receive and Ship share see it. */
export type AnyForm = RecordForm<FormLine, ItemFacts>;
