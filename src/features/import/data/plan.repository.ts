import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import type { Day } from '@/shared/utils/day';
import type { ImportChoices } from '@/stock/import/choices';
import { planImport } from '@/stock/import/plan';
import type { ImportPlan } from '@/stock/import/planned';
import type { ImportList } from '@/stock/import/types';

export const readPlan = (sql: Sql, list: ImportList, choices: ImportChoices, today: Day): Promise<ImportPlan> =>
  planImport(repositoryOn(sql), list, choices, today);

export async function readIsUndone(sql: Sql, operationId: number | null): Promise<boolean> {
  return operationId !== null && Boolean((await repositoryOn(sql).records.byId(operationId))?.undoneBy);
}
