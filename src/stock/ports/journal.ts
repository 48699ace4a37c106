import type { Day } from '@/shared/utils/day';

import type { Correction, CountAnswer, Movement, MovementDetails, Operation, OperationKind, RecordDetails } from '../types';

export interface NewOperation extends Partial<RecordDetails> {
  uuid: string;
  kind: OperationKind;
  day: Day;
  isLate?: boolean;
  counted?: CountAnswer | null;
  parentId?: number;
  importId?: number;
  isSample?: boolean;
}

export interface NewMovement extends MovementDetails {
  uuid: string;
  operationId: number;
  itemId: number;
  lotId: number;
}

/** A lot whose quantity was fixed by an applied count, or which was merged away. */
export interface Settlement {
  lotId: number;
  by: 'COUNT' | 'MERGE';
}

export interface JournalStore {
  operationById(id: number): Promise<Operation | null>;
  operationByUuid(uuid: string): Promise<Operation | null>;
  /** Gives the new ids, in the order of `operations`. A party that is named for the first time is added. */
  addOperations(operations: readonly NewOperation[], at: string): Promise<number[]>;
  /** Marks the operation, its amendments and, for an import, its records. */
  markUndone(id: number, undoId: number): Promise<void>;
  /** Adding a movement is what changes its lot's quantity. Only posting.ts calls this. */
  addMovements(movements: readonly NewMovement[]): Promise<void>;
  /** The movements that the operation wrote. */
  movementsOf(operationId: number): Promise<Movement[]>;
  hasMovements(operationId: number): Promise<boolean>;
  /** The movements that count for the record now, after its amendments, in the order of its lines. */
  standing(recordId: number): Promise<Movement[]>;
  /** A standing movement into the lot after `day`: its first delivery, if it has one. */
  gainAfter(lot: { id: number; itemId: number }, day: Day): Promise<Movement | null>;
  /** What undoing the operation takes back: all that stands for it or for the records that it imported, with their late adjustments. */
  toUndo(operationId: number): Promise<Movement[]>;
  addCorrection(operationId: number, correction: Correction): Promise<void>;
  correctionOf(operationId: number): Promise<Correction | null>;
  /** A settlement of one of these lots that is later than the operation, and not undone. */
  settlementAfter(operationId: number, lotIds: readonly number[]): Promise<Settlement | null>;
}
