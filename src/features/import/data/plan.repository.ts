import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import type { Day } from '@/shared/utils/day';
import { sumOf } from '@/shared/utils/numbers';
import type { ImportChoices } from '@/stock/import/choices';
import { planImport } from '@/stock/import/plan';
import type { ImportPlan, OutdatedOrder } from '@/stock/import/planned';
import type { ImportList } from '@/stock/import/types';

export const readPlan = (sql: Sql, list: ImportList, choices: ImportChoices, today: Day): Promise<ImportPlan> =>
  planImport(repositoryOn(sql), list, choices, today);

export async function readIsUndone(sql: Sql, operationId: number | null): Promise<boolean> {
  return operationId !== null && Boolean((await repositoryOn(sql).records.byId(operationId))?.undoneBy);
}

/** The first `most` of these orders that have not been undone, or amended to what the list says. */
export async function readStillOutdated(sql: Sql, orders: readonly OutdatedOrder[], most: number): Promise<OutdatedOrder[]> {
  const { journal } = repositoryOn(sql);
  const open: OutdatedOrder[] = [];
  for (const order of orders) {
    if (open.length === most) break;
    const standing = await journal.standing(order.id);
    const shippedOf = (itemId: number) => -sumOf(standing, (movement) => (movement.itemId === itemId ? movement.qty : 0));
    const agrees =
      order.goods?.length === new Set(standing.map(({ itemId }) => itemId)).size &&
      order.goods.every(({ item, qty }) => shippedOf(item.id) === qty);
    if (standing.length > 0 && !agrees) open.push(order);
  }
  return open;
}
