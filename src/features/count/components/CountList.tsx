import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard, type FlatList } from 'react-native';

import { useLedger } from '@/providers/LedgerProvider';
import { Button, IconButton } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Chip } from '@/shared/components/Chip';
import { Line } from '@/shared/components/layout';
import { Screen } from '@/shared/components/Screen';
import { useStable } from '@/shared/hooks/useStable';
import { answerRetyped, listLot, removeLine } from '@/stock/commands/countEntry';
import { changeCount } from '@/stock/commands/countSession';
import type { PlacedLine } from '@/stock/rules/count';
import { identityKey } from '@/stock/rules/lotIdentity';

import { confirmClearing } from '../confirmations';
import type { ListedLine } from '../data/countList.repository';
import type { CountProgress } from '../data/progress.repository';
import { useCountList, type ListView } from '../hooks/useCountList';
import { useRowFocus } from '../hooks/useRowFocus';
import { COUNT_LOOK } from '../types';
import { fullName, headerOf, progressWords } from '../words';
import { AddToFigure } from './AddToFigure';
import { CountOptions } from './CountOptions';
import type { RowActions } from './CountRow';
import { CountRows, type ListActions } from './CountRows';
import { CountScanButton } from './CountScanButton';
import { FoundLot, type FoundLotStart } from './FoundLot';
import { ListHeader, type HeaderActions } from './ListHeader';
import { ListSearch } from './ListSearch';

/** This many rows are kept read beyond the one in focus, since fast typing can leave no time at all to read a page. */
const ROWS_AHEAD = 120;
/** A busy list draws only the rows that are in view, so the next few must be, before the focus gets there. */
const ROWS_SHOWN_AHEAD = 3;

/** The open count's lots, with a field for each in the place that is being counted. */
export function CountList({ progress, firstLotId }: { progress: CountProgress; firstLotId?: number }) {
  const ledger = useLedger();
  const { view, setView, pages, queue, failure, whenStored } = useCountList(progress, firstLotId);
  const focus = useRowFocus(firstLotId);
  const list = useRef<FlatList<ListedLine>>(null);
  const rowsInView = useRef<(number | null)[]>([]);
  const [adding, setAdding] = useState<PlacedLine | null>(null);
  const [finding, setFinding] = useState<FoundLotStart | null>(null);
  const [choosing, setChoosing] = useState(false);
  const { rows } = pages;
  const place = progress.places.find(({ id }) => id === progress.placeId);
  const shows = progress.blind ? 'nothing' : place ? 'quantity' : 'difference';
  const latest = (line: PlacedLine) => queue.storedLine(identityKey(line)) ?? line;

  /** Scrolling for every row would cost a slow phone a third of its time. */
  function reveal(index: number) {
    const hasRoom = [index, index + ROWS_SHOWN_AHEAD].every((row) => rowsInView.current.includes(row));
    if (!hasRoom) list.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
  }

  function next(index: number) {
    const [line, following] = [rows?.[index], rows?.[index + 1]];
    if (focus.focusNow(following)) reveal(index + 1);
    else if (!following && pages.complete) focus.stop({ tone: 'neutral', message: 'That was the last lot on the list.' });
    else if (line) halt(`The list could not keep up. Nothing typed after ${fullName(line)} was entered.`);
  }

  const halt = (cause: string) => focus.stop({ tone: 'warning', message: `${cause} Tap a field to go on.` });

  function show(nextView: ListView) {
    focus.settle();
    setView(nextView);
  }

  const actions = useStable<RowActions & HeaderActions & ListActions>({
    register: focus.register,
    focused(index) {
      focus.settle();
      if (index + ROWS_AHEAD >= (rows?.length ?? 0)) pages.loadMore();
    },
    loadMore: pages.loadMore,
    inView: ({ viewableItems }) => void (rowsInView.current = viewableItems.map((row) => row.index)),
    next,
    show,
    strayKey: (line) => halt(`A key came too soon after ${fullName(line)}, and was not entered. Check the lot below it.`),
    startAdding: (line) => whenStored('The lot could not be opened', () => setAdding(latest(line))),
    answerRetyped: (line, retyped) =>
      whenStored('The answer was not saved', async () => queue.show([await answerRetyped(ledger, line, retyped)])),
    remove: (line) =>
      whenStored('The lot was not removed', async () => {
        const { counted, elsewhere } = latest(line);
        const whole = { ...latest(line), counted: (counted ?? 0) + (elsewhere ?? 0) };
        if (await confirmClearing([whole], 'Remove this found lot?', 'Remove')) await removeLine(ledger, line);
      }),
    moveTo: (placeId) => whenStored('The place was not changed', () => changeCount(ledger, { placeId })),
  });

  async function openAt(lotId: number) {
    await listLot(ledger, lotId);
    setView({ filter: 'all', search: '', atLotId: lotId });
    focus.focusLot(lotId);
  }

  function review() {
    // On a phone, a tap on a button leaves the focus in its field.
    Keyboard.dismiss();
    void whenStored('The review could not be opened', () => router.navigate('/count/review'));
  }

  const counted = progressWords(place?.countedLots ?? progress.countedLots, progress);
  const foundLot = <Chip icon="plus" label="Found lot" onPress={() => setFinding({ itemId: progress.scopeItemId })} />;
  return (
    <Screen
      list
      {...COUNT_LOOK}
      {...headerOf(COUNT_LOOK.title, progress.scopeName, ...(place ? [place.name] : []), counted)}
      action={<IconButton onHeader icon="dots-vertical" label="Count options" onPress={() => setChoosing(true)} />}
      toolbar={
        <ListSearch value={view.search} onChange={(search) => show({ filter: view.filter, search })} accessory={foundLot} />
      }
      error={failure}
      footer={
        <>
          {focus.halt && <Callout {...focus.halt} />}
          {failure && <Button compact variant="secondary" label="Save it again" onPress={queue.flush} />}
          <Line gap="sm">
            <CountScanButton progress={progress} queue={queue} onLot={openAt} onFound={setFinding} />
            <Button grow label="Review" disabled={failure !== null} onPress={review} />
          </Line>
        </>
      }>
      <CountRows
        listRef={list}
        rows={rows}
        view={view}
        shows={shows}
        queue={queue}
        actions={actions}
        header={<ListHeader view={view} withDifferences={shows === 'difference'} loadedLots={rows?.length} actions={actions} />}
      />
      {adding && <AddToFigure line={adding} onAdded={(line) => queue.show([line])} onClose={() => setAdding(null)} />}
      {finding && <FoundLot start={finding} progress={progress} queue={queue} onClose={() => setFinding(null)} />}
      {choosing && (
        <CountOptions
          progress={progress}
          whenStored={whenStored}
          onChanged={() => show({ filter: 'all', search: '' })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
