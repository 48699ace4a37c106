import type { IconName } from '@/shared/components/Icon';
import type { HueName } from '@/shared/constants/theme';
import type { OperationKind, WriteOffReason } from '@/stock/types';

interface OperationLook {
  /** As history tells it. */
  title: string;
  /** Inside a sentence. */
  noun: string;
  icon: IconName;
  hue: HueName;
}

export const OPERATION_LOOKS: Record<OperationKind, OperationLook> = {
  RECEIVE: { title: 'Received', noun: 'delivery', icon: 'tray-arrow-down', hue: 'orange' },
  SHIP: { title: 'Shipped', noun: 'order', icon: 'tray-arrow-up', hue: 'emerald' },
  OPENING: { title: 'Opening stock', noun: 'opening stock', icon: 'flag-outline', hue: 'orange' },
  RETURN: { title: 'Returned', noun: 'return', icon: 'keyboard-return', hue: 'emerald' },
  AMEND: { title: 'Amended', noun: 'amendment', icon: 'pencil-outline', hue: 'slate' },
  WRITE_OFF: { title: 'Written off', noun: 'write-off', icon: 'delete-outline', hue: 'violet' },
  CORRECT: { title: 'Lot corrected', noun: 'correction', icon: 'pencil-outline', hue: 'sky' },
  MERGE: { title: 'Lots merged', noun: 'merge', icon: 'call-merge', hue: 'sky' },
  COUNT: { title: 'Counted', noun: 'count', icon: 'clipboard-check-outline', hue: 'sky' },
  IMPORT: { title: 'Imported', noun: 'import', icon: 'file-import-outline', hue: 'blue' },
  UNDO: { title: 'Undo', noun: 'undo', icon: 'undo', hue: 'slate' },
};

/** "Delivery", "Order". */
export const kindName = (kind: OperationKind): string => OPERATION_LOOKS[kind].noun.replace(/./, (first) => first.toUpperCase());

/** "Shipped", "Order amended", "Undo of order". */
export function operationTitle({ kind, recordKind }: { kind: OperationKind; recordKind: OperationKind }): string {
  if (kind === 'AMEND') return `${kindName(recordKind)} amended`;
  return kind === 'UNDO' ? `Undo of ${OPERATION_LOOKS[recordKind].noun}` : OPERATION_LOOKS[kind].title;
}

/** Where a record is read in full. */
export const recordPath = (id: number, kind: OperationKind) =>
  kind === 'COUNT' ? (`/count/${id}` as const) : (`/record/${id}` as const);

export const REASON_WORDS: Record<WriteOffReason, string> = {
  EXPIRED: 'Expired',
  DAMAGED: 'Damaged',
  OWN_USE: 'Own use',
  RETURNED: 'Back to supplier',
  RECALL: 'Recall',
};
