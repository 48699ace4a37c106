import { useLedger } from '@/providers/LedgerProvider';
import { attempt, confirm, tell } from '@/shared/components/dialog';
import { toast, toastWhileSlow } from '@/shared/components/toast';
import { countOf } from '@/shared/utils/numbers';
import { undo, type UndoPlan } from '@/stock/commands/undo';
import type { Refusal } from '@/stock/refusal';
import type { OperationKind } from '@/stock/types';

import { amendOpener } from '../amend';
import { UndoMoves } from '../components/UndoMoves';
import { readUndoPlan, readWhyNotReopened } from '../data/undo.repository';
import { OPERATION_LOOKS } from '../operationLooks';

export interface Undoable {
  id: number;
  kind: OperationKind;
}

/** What an undo does besides moving stock. */
const ALSO: Partial<Record<OperationKind, string>> = {
  CORRECT: 'The lot gets its earlier number and expiry back.',
  IMPORT: 'Item details that it changed go back too, and items that it added are archived unless you have used them.',
  MERGE: 'An open count’s figures for both lots are cleared.',
};

const REOPENS = 'The count can then be reopened with its figures, from Past counts.';

function reachWords({ moves }: UndoPlan): string {
  if (moves.length === 0) return 'No stock moves.';
  const items = new Set(moves.map(({ item }) => item.id)).size;
  return `This changes ${countOf(moves.length, 'lot')}${items > 1 ? ` of ${countOf(items, 'item')}` : ''}.`;
}

async function explain(refusal: Refusal, operation: Undoable): Promise<void> {
  const amend = refusal.code !== 'already-undone' && amendOpener(operation);
  if (!amend) return tell('Not undone', refusal.message);
  if (await confirm({ title: 'Not undone', message: refusal.message, action: 'Amend', cancel: 'OK' })) amend();
}

let isAsking = false;

export function useUndo() {
  const ledger = useLedger();

  async function askAndUndo({ id, kind }: Undoable, done?: string): Promise<void> {
    const { noun } = OPERATION_LOOKS[kind];
    const plan = await ledger.database.read((sql) => readUndoPlan(sql, id));
    if (plan.refusal) return explain(plan.refusal, { id, kind });
    const also = kind === 'COUNT' ? ((await ledger.database.read((sql) => readWhyNotReopened(sql, id))) ?? REOPENS) : ALSO[kind];
    const agreed = await confirm({
      title: `Undo this ${noun}?`,
      message: [reachWords(plan), also, 'History keeps both entries.'].filter(Boolean).join(' '),
      details: plan.moves.length > 0 && <UndoMoves moves={plan.moves} />,
      action: `Undo ${noun}`,
    });
    if (!agreed) return;
    await toastWhileSlow(`Undoing the ${noun}…`, undo(ledger, id));
    toast(done ? `Undone: ${done}` : `The ${noun} was undone.`);
  }

  /** Says what undoing an operation will move, over all items and lots, and undoes it if the owner agrees. */
  const askToUndo = (operation: Undoable, done?: string) => oneAtATime(() => askAndUndo(operation, done));

  return {
    askToUndo,
    /** Says that an operation was saved, with Undo beside it. */
    announce: (message: string, operation: Undoable) =>
      toast(message, { label: 'Undo', onPress: () => void askToUndo(operation, message) }),
  };
}

/** The question waits for a read, so a double tap would otherwise ask it twice. */
async function oneAtATime(work: () => Promise<void>): Promise<void> {
  if (isAsking) return;
  isAsking = true;
  await attempt('Not undone', work);
  isAsking = false;
}
