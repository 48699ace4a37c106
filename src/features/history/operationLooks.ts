import type { IconName } from '@/shared/components/Icon';
import type { Tone } from '@/shared/constants/theme';
import type { OperationKind, WriteOffReason } from '@/stock/types';

interface OperationLook {
  title: string;
  noun: string;
  /** What undoing it does. */
  undoing: string;
  icon: IconName;
  tone?: Tone;
}

export const OPERATION_LOOKS: Record<OperationKind, OperationLook> = {
  RECEIVE: {
    title: 'Received',
    noun: 'receipt',
    undoing: 'Its quantity is taken off the lot again.',
    icon: 'tray-arrow-down',
    tone: 'good',
  },
  SHIP: {
    title: 'Shipped',
    noun: 'shipment',
    undoing: 'The stock returns to the lots that it came from.',
    icon: 'tray-arrow-up',
    tone: 'warning',
  },
  OPENING: {
    title: 'Opening stock',
    noun: 'opening stock',
    undoing: 'Its quantities are taken off the lots again.',
    icon: 'tray-arrow-down',
  },
  RETURN: { title: 'Returned', noun: 'return', undoing: 'Its quantities are taken off the lots again.', icon: 'keyboard-return' },
  AMEND: { title: 'Amended', noun: 'amendment', undoing: '', icon: 'pencil-outline' },
  WRITE_OFF: {
    title: 'Written off',
    noun: 'write-off',
    undoing: 'The stock returns to every lot in it, for all items.',
    icon: 'delete-outline',
    tone: 'danger',
  },
  CORRECT: {
    title: 'Lot corrected',
    noun: 'correction',
    undoing: 'The lot gets its earlier number and expiry back.',
    icon: 'pencil-outline',
  },
  MERGE: {
    title: 'Lots merged',
    noun: 'merge',
    undoing: 'The stock returns to the lot that it came from, and an open count forgets both lots.',
    icon: 'call-merge',
  },
  COUNT: {
    title: 'Counted',
    noun: 'count',
    undoing: 'Every difference that it booked is taken back, for all items.',
    icon: 'clipboard-check-outline',
  },
  IMPORT: {
    title: 'Imported',
    noun: 'import',
    undoing: 'Every receipt in it is taken back, for all items.',
    icon: 'file-import-outline',
    tone: 'good',
  },
  UNDO: { title: 'Undo', noun: 'undo', undoing: '', icon: 'undo', tone: 'neutral' },
};

export const REASON_WORDS: Record<WriteOffReason, string> = {
  EXPIRED: 'Expired',
  DAMAGED: 'Damaged',
  OWN_USE: 'Own use',
  RETURNED: 'Back to supplier',
  RECALL: 'Recall',
};
