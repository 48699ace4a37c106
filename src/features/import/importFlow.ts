import { router } from 'expo-router';
import { create } from 'zustand';

import type { SqlLedger } from '@/database/repository';
import { FORMAT } from '@/features/backup/file/format';
import { checkBackup } from '@/features/backup/restoreFlow';
import type { PickedFile } from '@/services/files/types';
import { messageOf } from '@/shared/utils/errors';
import { letScreenDraw, showingProgress, type OnProgress } from '@/shared/utils/progress';
import type { ImportKind, ImportSource } from '@/stock/import/types';
import type { Transfer } from '@/store/transfer.store';

import type { Layout } from './columns/layout';
import type { Suggestion } from './columns/suggest';
import { KIND_WORDS } from './kinds';
import type { ReadList } from './reader/list';
import { Question, type Source } from './reader/types';

export interface OpenList {
  /** Made once per reading of a list, so that it is applied once. */
  key: string;
  /** The file's name, or where else the list came from. */
  title: string;
  source: ImportSource;
  list: ReadList;
  /** Opens the columns step, after which any questions are put again. */
  askAgain(): void;
  /** Notes what a list with these headings has been booked as. */
  noteBooked(): Promise<void>;
}

export interface ColumnsStep {
  step: 'columns';
  title: string;
  found: Source;
  layout: Layout;
  /** Why the list could not be read in the way that was last confirmed. */
  refusal?: string;
  /** What the app suggests where another row is the header. */
  layoutUnder(headerAt: number): Layout;
  confirm(layout: Layout): void;
  /** Set where the step was opened from the preview. */
  back?(): void;
}

export interface WorksheetStep {
  step: 'worksheet';
  title: string;
  worksheets: readonly string[];
  choose(worksheet: string): void;
}

type ImportStep =
  | { step: 'choose'; refusal?: string }
  | { step: 'read'; share: number }
  | WorksheetStep
  | ColumnsStep
  | { step: 'ask'; title: string; question: Question; answer(value: string): void; back(): void }
  | { step: 'review'; open: OpenList };

/** The one list that is being imported. Reading starts before its screen opens. */
export const useImportStep = create<{ current: ImportStep }>(() => ({ current: { step: 'choose' } }));

let running = new AbortController();

/** Shows a step, and stops whatever work was under way. */
function show(current: ImportStep): void {
  running.abort();
  useImportStep.setState({ current });
}

const choose = (refusal?: string): ImportStep => ({ step: 'choose', refusal });

export const dropImport = (): void => show(choose());

/** Shows the work's progress, then the step that it leads to. */
function start(work: (onProgress: OnProgress) => Promise<ImportStep | void>, refused = choose): void {
  show({ step: 'read', share: 0 });
  const { signal } = (running = new AbortController());
  work(showingProgress((share) => useImportStep.setState({ current: { step: 'read', share } }), signal))
    .catch((error: unknown) => refused(messageOf(error)))
    .then((next) => next && !signal.aborted && show(next));
}

const DIRECTION = new Question(
  'kind',
  'Its headings do not say whether the goods came in or went out.',
  (['opening', 'in', 'out'] as const).map((value) => ({ value, label: KIND_WORDS[value].name })),
);

const loadReader = () => import('./listFor');

/** Takes a list that has been found through its columns step and its questions, to the preview. */
async function firstStep(ledger: SqlLedger, origin: Pick<OpenList, 'title' | 'source'>, found: Source, onProgress: OnProgress) {
  const { layoutUnder, readConfirmed, remember, suggestionFor } = await loadReader();
  const { title } = origin;

  function columnsStep(layout: Layout, more?: Pick<ColumnsStep, 'refusal' | 'back'>): ColumnsStep {
    const confirm = (chosen: Layout) => read({ layout: chosen, answers: {}, settled: false });
    return { step: 'columns', title, found, layout, layoutUnder: (at) => layoutUnder(found, at), confirm, ...more };
  }

  function read(reading: Suggestion): void {
    start(
      (progress) => stepAfter(reading, progress),
      (refusal) => columnsStep(reading.layout, { refusal }),
    );
  }

  async function stepAfter(reading: Suggestion, progress: OnProgress): Promise<ImportStep> {
    const { layout, answers } = reading;
    const list = await readConfirmed(ledger, found, reading, progress);
    if (list instanceof Question) {
      const answer = (value: string) => read({ layout, answers: { ...answers, [list.id]: value }, settled: false });
      return { step: 'ask', title, question: list, answer, back: () => show(columnsStep(layout)) };
    }
    const askAgain = () => show(columnsStep(layout, { back: () => show(review) }));
    const noteBooked = () => remember(ledger, found, reading, true);
    const review: ImportStep = { step: 'review', open: { ...origin, key: ledger.newId(), list, askAgain, noteBooked } };
    return review;
  }

  function directionStep({ layout, answers }: Suggestion): ImportStep {
    // The remembered answers are those for the owner's own sales.
    const answer = (kind: ImportKind) =>
      read({ layout: { ...layout, kind }, answers: kind === 'out' ? answers : {}, settled: false });
    return { step: 'ask', title, question: DIRECTION, answer, back: () => show(columnsStep(layout)) };
  }

  const suggestion = await suggestionFor(ledger, found);
  if (suggestion.asksDirection) return directionStep(suggestion);
  return suggestion.settled ? stepAfter(suggestion, onProgress) : columnsStep(suggestion.layout);
}

async function isBackup(file: PickedFile): Promise<boolean> {
  const opening = `{"format":"${FORMAT}"`;
  for await (const chunk of file.chunks()) return String.fromCharCode(...chunk.subarray(0, opening.length)) === opening;
  return false;
}

async function readFile(ledger: SqlLedger, file: PickedFile, onProgress: OnProgress, worksheet?: string): Promise<ImportStep> {
  const { readSource } = await loadReader();
  await letScreenDraw();
  const title = file.name ?? 'From another app';
  const found = await readSource(file, worksheet);
  if (!found.worksheets || worksheet !== undefined) return firstStep(ledger, { title, source: 'FILE' }, found, onProgress);
  const choose = (name: string) => start((progress) => readFile(ledger, file, progress, name));
  return { step: 'worksheet', title, worksheets: found.worksheets, choose };
}

/** A backup is handed on to Restore: a file from another app may come without its name. */
export function openFile(ledger: SqlLedger, getFile: () => Promise<PickedFile>): void {
  start(async (onProgress) => {
    const file = await getFile();
    if (await isBackup(file)) {
      checkBackup(ledger.database, async () => file);
      return router.replace('/restore');
    }
    return readFile(ledger, file, onProgress);
  });
}

export function openTransfer(ledger: SqlLedger, transfer: Transfer | null): void {
  start(async (onProgress) => {
    if (!transfer) throw new Error('The scanned list is no longer here. Scan its codes again.');
    const { readTransfer } = await loadReader();
    return firstStep(ledger, { title: 'From the PC tool', source: 'QR' }, readTransfer(transfer), onProgress);
  });
}
