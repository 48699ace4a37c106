import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import type { Scan, Terms } from '@/features/recordForm/types';
import { shipmentFrom } from '@/features/scan/inForms';
import type { Match } from '@/features/scan/lookUp';
import { planOrderAmendment } from '@/stock/commands/amend';
import { planOrder } from '@/stock/commands/order';
import type { StockRepository } from '@/stock/ports';
import type { OrderRequest } from '@/stock/records/types';
import type { Shelf } from '@/stock/rules/fefo';
import type { Item } from '@/stock/types';
import type { ItemFacts } from '@/store/recordDraft';

export interface ShipFacts extends ItemFacts {
  /** The item's lots as this order may take them. */
  shelf: Shelf;
}

export function planOn(repository: StockRepository, request: OrderRequest, { amending, today }: Terms) {
  return amending === null
    ? planOrder(repository, request, today)
    : planOrderAmendment(repository, { ...request, recordId: amending }, today);
}

/** The shelves come from the command's own plan, so that they are those of the order's day, customer and counts. */
export async function readShipFacts(sql: Sql, itemIds: readonly number[], terms: Terms): Promise<ShipFacts[]> {
  if (itemIds.length === 0) return [];
  const { day, party, counted } = terms;
  const request = { day, party, counted: counted ?? undefined, lines: itemIds.map((itemId) => ({ itemId, qty: 1 })) };
  const { lines, countedOn } = await planOn(repositoryOn(sql), request, terms);
  return lines.flatMap(({ item, shelf }) => (item ? { item, shelf, countedOn } : []));
}

/** With `openItem`, another item's code is refused. */
export async function readShipScan(sql: Sql, match: Match, openItem?: Item): Promise<Scan> {
  return { ...(await shipmentFrom(sql, match, openItem?.id)), continues: match.kind !== 'label' && match.gtin === null };
}
