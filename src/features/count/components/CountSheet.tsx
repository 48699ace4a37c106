import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard, type FlatList } from 'react-native';

import { ScanButton } from '@/features/scan/components/ScanButton';
import { countedFrom } from '@/features/scan/inForms';
import { useLedger } from '@/providers/LedgerProvider';
import { Button, IconButton } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { attempt } from '@/shared/components/dialog';
import { Line, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { toast } from '@/shared/components/toast';
import { useStable } from '@/shared/hooks/useStable';
import { goBack } from '@/shared/utils/navigation';
import { listLot, removeLine } from '@/stock/commands/countEntry';
import { discardCount } from '@/stock/commands/countSession';
import { identityKey } from '@/stock/rules/lotIdentity';
import type { Lot } from '@/stock/types';

import { confirmDiscard } from '../confirmDiscard';
import type { CountProgress, SheetFilter, SheetLine } from '../data/sheet.repository';
import { progressWords } from '../hooks/useCountProgress';
import { useRowFocus } from '../hooks/useRowFocus';
import { useSheet } from '../hooks/useSheet';
import { COUNT_LOOK } from '../types';
import { AddToFigure } from './AddToFigure';
import { FoundLot, type FoundLotStart } from './FoundLot';
import { SheetRow, type RowActions } from './SheetRow';
import { SheetSearch } from './SheetSearch';

/** Next asks for another page this many rows before it is needed. */
const ROWS_AHEAD = 15;

const FILTERS: { value: SheetFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'uncounted', label: 'Not counted' },
  { value: 'differences', label: 'Differences' },
];

const BLANKS: Record<SheetFilter | 'search', { title: string; message: string }> = {
  all: { title: 'No lot holds stock', message: 'If there is stock on the shelf, add it as a found lot.' },
  uncounted: { title: 'Every lot is counted', message: 'Tap Review to see the differences.' },
  differences: { title: 'No differences so far', message: 'Lots whose count differs from the book show here.' },
  search: { title: 'Nothing found', message: 'If it is on the shelf, add it as a found lot.' },
};

/** On a phone a tap on a button leaves the focus where it is, and a row that has it goes on showing what was typed there. */
function openReview() {
  Keyboard.dismiss();
  router.push('/count/review');
}

export function CountSheet({ progress, firstLotId }: { progress: CountProgress; firstLotId?: number }) {
  const ledger = useLedger();
  const { view, setView, pages, unsaved, refresh, type, add, match } = useSheet(progress, firstLotId);
  const [addingTo, setAddingTo] = useState<string | null>(null);
  const adding = addingTo !== null && pages.rows?.find((line) => identityKey(line) === addingTo);
  const [finding, setFinding] = useState<FoundLotStart | null>(null);
  const list = useRef<FlatList<SheetLine>>(null);
  const { register, focusOn, forget } = useRowFocus(firstLotId);
  const { filter, search, atLotId } = view;

  const failure = Object.values(unsaved).find(Boolean);

  function focusAfter(index: number) {
    const loaded = pages.rows?.length ?? 0;
    if (index + ROWS_AHEAD >= loaded) pages.loadMore();
    focusOn((_, place) => place === index + 1);
    list.current?.scrollToIndex({ index: Math.min(index + 1, loaded - 1), viewPosition: 0.4, animated: false });
  }

  const actions = useStable<RowActions>({
    register,
    type,
    match,
    focusAfter,
    startAdding: (line) => setAddingTo(identityKey(line)),
    remove: (line) => void attempt('The lot was not removed', () => removeLine(ledger, line)),
  });

  function show(next: typeof view) {
    forget();
    setView(next);
  }

  const openAt = (lot: Lot) =>
    attempt('The lot could not be opened', async () => {
      await listLot(ledger, lot.id);
      setView({ filter: 'all', search: '', atLotId: lot.id });
      focusOn((line) => line.lotId === lot.id);
    });

  const discard = () =>
    attempt('The count was not discarded', async () => {
      if (!(await confirmDiscard(progress))) return;
      await discardCount(ledger);
      toast('The count was discarded.');
      goBack();
    });

  return (
    <Screen
      list
      {...COUNT_LOOK}
      subtitle={`${progress.scopeName ?? 'All items'} · ${progressWords(progress)}`}
      action={<IconButton onHeader icon="delete-outline" label="Discard count" onPress={discard} />}
      toolbar={<SheetSearch value={search} onChange={(text) => show({ filter, search: text })} />}
      error={failure?.message}
      footer={
        <>
          {failure && <Button compact variant="secondary" label="Save it again" onPress={failure.retry} />}
          <Line gap="sm">
            <ScanButton
              label="Scan a lot"
              resolve={countedFrom}
              onResult={(lot) => void ('id' in lot ? openAt(lot) : setFinding(lot))}
            />
            <Button grow variant="secondary" label="Found lot" onPress={() => setFinding({ itemId: progress.scopeItemId })} />
            <Button grow label="Review" disabled={failure !== undefined} onPress={openReview} />
          </Line>
        </>
      }>
      <PagedList<SheetLine>
        {...pages}
        ref={list}
        startOver={`${filter} ${atLotId} ${search}`}
        header={
          <>
            <ChipChoice label="Show" options={FILTERS} value={filter} onChange={(next) => show({ filter: next, search })} />
            {atLotId !== undefined && (pages.rows?.length ?? Infinity) < progress.sheetLots && (
              <Button
                compact
                variant="quiet"
                icon="arrow-up"
                label="Show the sheet from its top"
                onPress={() => show({ filter, search })}
              />
            )}
          </>
        }
        keyOf={identityKey}
        groupOf={(line) => line.itemId}
        renderGroupTitle={(line) => <SectionTitle>{line.itemName}</SectionTitle>}
        renderRow={(line, index) => (
          <SheetRow
            line={line}
            showItem={pages.rows?.[index - 1]?.itemId === line.itemId}
            unsaved={unsaved[identityKey(line)] !== undefined}
            index={index}
            actions={actions}
          />
        )}
        empty={<Blank icon={COUNT_LOOK.icon} {...BLANKS[search.trim() ? 'search' : filter]} />}
      />
      {adding && <AddToFigure line={adding} onAdd={(more) => add(adding, more)} onClose={() => setAddingTo(null)} />}
      {finding && <FoundLot start={finding} onCounted={refresh} onClose={() => setFinding(null)} />}
    </Screen>
  );
}
