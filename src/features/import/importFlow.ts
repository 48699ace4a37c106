import { router } from 'expo-router';
import { create } from 'zustand';

import type { SqlLedger } from '@/database/repository';
import { FORMAT } from '@/features/backup/file/format';
import { checkBackup } from '@/features/backup/restoreFlow';
import type { PickedFile } from '@/services/files/types';
import { localDay } from '@/shared/utils/day';
import { messageOf } from '@/shared/utils/errors';
import { letScreenDraw, showingProgress } from '@/shared/utils/progress';
import type { ImportSource } from '@/stock/import/types';
import type { Transfer } from '@/store/transfer.store';

import type { ReadList } from './reader/list';
import { Question, type Answers, type Table } from './reader/types';

export interface OpenList {
  /** Made once per opened list, so that it is applied once. */
  key: string;
  /** The file's name, or where else the list came from. */
  title: string;
  source: ImportSource;
  list: ReadList;
  /** Set where the user has answered a question: puts the questions again. */
  askAgain?(): void;
}

type ImportStep =
  | { step: 'choose'; refusal?: string }
  | { step: 'read'; share: number }
  | { step: 'ask'; title: string; question: Question; answer(value: string): void }
  | { step: 'review'; open: OpenList };

/** The one list that is being imported. Reading starts before its screen opens. */
export const useImportStep = create<{ current: ImportStep }>(() => ({ current: { step: 'choose' } }));

type Show = (step: ImportStep) => void;

let latest = 0;

/** Gives the way to show the steps of new work. Whatever older work still shows is dropped. */
function begin(first: ImportStep): Show {
  const own = ++latest;
  const show: Show = (current) => own === latest && useImportStep.setState({ current });
  show(first);
  return show;
}

export function dropImport(): void {
  begin({ step: 'choose' });
}

function start(work: (show: Show) => Promise<void>): void {
  const show = begin({ step: 'read', share: 0 });
  work(show).catch((error: unknown) => show({ step: 'choose', refusal: messageOf(error) }));
}

async function settle(ledger: SqlLedger, show: Show, origin: Pick<OpenList, 'title' | 'source'>, table: Table, answers: Answers) {
  const { readList } = await import('./reader/lazyReader');
  const onProgress = showingProgress((share) => show({ step: 'read', share }));
  const list = await readList(table, { today: localDay(ledger.clock.now()), answers, onProgress });
  const readWith = (given: Answers) => start((next) => settle(ledger, next, origin, table, given));
  if (list instanceof Question) {
    show({ step: 'ask', title: origin.title, question: list, answer: (value) => readWith({ ...answers, [list.id]: value }) });
  } else {
    const askAgain = Object.keys(answers).length > 0 ? () => readWith({}) : undefined;
    show({ step: 'review', open: { ...origin, key: ledger.newId(), list, askAgain } });
  }
}

async function isBackup(file: PickedFile): Promise<boolean> {
  const opening = `{"format":"${FORMAT}"`;
  for await (const chunk of file.chunks()) return String.fromCharCode(...chunk.subarray(0, opening.length)) === opening;
  return false;
}

/** A backup is handed on to Restore: a file from another app may come without its name. */
export function openFile(ledger: SqlLedger, getFile: () => Promise<PickedFile>): void {
  start(async (show) => {
    const file = await getFile();
    if (await isBackup(file)) {
      checkBackup(ledger.database, async () => file);
      return router.replace('/restore');
    }
    const { readTable } = await import('./reader/lazyReader');
    await letScreenDraw();
    const table = await readTable(file);
    await settle(ledger, show, { title: file.name ?? 'From another app', source: 'FILE' }, table, {});
  });
}

export function openTransfer(ledger: SqlLedger, transfer: Transfer | null): void {
  start(async (show) => {
    if (!transfer) throw new Error('The scanned list is no longer here. Scan its codes again.');
    const { readTransfer } = await import('./reader/lazyReader');
    await settle(ledger, show, { title: 'From the PC tool', source: 'QR' }, readTransfer(transfer), {});
  });
}
