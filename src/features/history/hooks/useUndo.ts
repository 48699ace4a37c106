import { router } from 'expo-router';

import { useLedger } from '@/providers/LedgerProvider';
import { attempt, confirm } from '@/shared/components/dialog';
import { toast, toastWhileSlow } from '@/shared/components/toast';
import { undo } from '@/stock/commands/undo';
import type { OperationKind } from '@/stock/types';

import { OPERATION_LOOKS } from '../operationLooks';

export interface Undoable {
  id: number;
  kind: OperationKind;
  /** For a receipt or a shipment: lets its form be offered again. */
  itemId?: number;
}

const FORMS: Partial<Record<OperationKind, '/receive' | '/ship'>> = { RECEIVE: '/receive', SHIP: '/ship' };

export function useUndo() {
  const ledger = useLedger();

  const takeBack = ({ id, kind, itemId }: Undoable, done?: string) =>
    attempt('Not undone', async () => {
      await toastWhileSlow(`Undoing the ${OPERATION_LOOKS[kind].noun}…`, undo(ledger, id));
      const pathname = FORMS[kind];
      const again = pathname && itemId ? () => router.push({ pathname, params: { itemId, redo: id } }) : undefined;
      toast(
        done ? `Undone: ${done}` : `The ${OPERATION_LOOKS[kind].noun} was undone.`,
        again && { label: 'Edit and redo', onPress: again },
      );
    });

  return {
    /** Says that an operation was saved, with Undo beside it. */
    announce: (message: string, operation: Undoable) =>
      toast(message, { label: 'Undo', onPress: () => void takeBack(operation, message) }),
    /** Undoes an older operation, after asking. `which` tells it from its neighbours in a list, which the question covers. */
    async askToUndo(operation: Undoable, which?: string) {
      const { noun, undoing } = OPERATION_LOOKS[operation.kind];
      const message = [which, `${undoing} History keeps both entries.`].filter(Boolean).join('\n\n');
      if (await confirm({ title: `Undo this ${noun}?`, message, action: `Undo ${noun}` })) await takeBack(operation);
    },
  };
}
