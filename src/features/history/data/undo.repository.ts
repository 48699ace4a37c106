import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { planUndo } from '@/stock/commands/undo';

/** What undoing an operation would move, or why it cannot be undone. */
export const readUndoPlan = (sql: Sql, operationId: number) => planUndo(repositoryOn(sql), operationId);
