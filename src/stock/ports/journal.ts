import type { Correction, Movement, MovementDetails, Operation, OperationKind } from '../types';

export interface NewOperation {
  uuid: string;
  kind: OperationKind;
  at: string;
  isSample: boolean;
}

export interface NewMovement {
  uuid: string;
  itemId: number;
  lotId: number;
  details: MovementDetails;
}

/** A lot whose quantity was fixed by an applied count, or which was merged away. */
export interface Settlement {
  lotId: number;
  by: 'COUNT' | 'MERGE';
}

export interface JournalStore {
  operationById(id: number): Promise<Operation | null>;
  operationByUuid(uuid: string): Promise<Operation | null>;
  addOperation(operation: NewOperation): Promise<number>;
  markUndone(id: number, undoId: number): Promise<void>;
  /** Adding a movement is what changes its lot's quantity. Only posting.ts calls this. */
  addMovements(operationId: number, movements: readonly NewMovement[]): Promise<void>;
  movementsOf(operationId: number): Promise<Movement[]>;
  addCorrection(operationId: number, correction: Correction): Promise<void>;
  correctionOf(operationId: number): Promise<Correction | null>;
  /** A settlement, later than the operation and not undone, of a lot that the operation moved or corrected. */
  settlementAfter(operationId: number): Promise<Settlement | null>;
}
