import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { reopenRefusal } from '@/stock/commands/countSession';
import { planUndo } from '@/stock/commands/undo';

/** What undoing an operation would move, or why it cannot be undone. */
export const readUndoPlan = (sql: Sql, operationId: number) => planUndo(repositoryOn(sql), operationId);

/** Why a count cannot be reopened once it is undone, or null where it can. */
export async function readWhyNotReopened(sql: Sql, operationId: number): Promise<string | null> {
  const refusal = await reopenRefusal(repositoryOn(sql), operationId);
  return refusal && `It cannot be reopened with its figures. ${refusal.message}`;
}
