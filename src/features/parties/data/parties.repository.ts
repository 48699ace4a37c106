import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { PARTY_COLUMNS, partyStore } from '@/database/stores/parties';
import { foldText, sortKey } from '@/shared/utils/text';
import type { Party } from '@/stock/types';

export interface ListedParty extends Party {
  isSupplier: 0 | 1;
  isCustomer: 0 | 1;
}

/** Parties by name. */
export function readPartyPage(sql: Sql, search: string, after: Party | null): Promise<ListedParty[]> {
  return sql.all(
    `SELECT ${PARTY_COLUMNS}, p.last_delivery_id > 0 AS isSupplier, p.last_order_id > 0 AS isCustomer FROM parties p
     WHERE (p.sort_key, p.id) > (:after, :id) AND instr(p.name_key, :key) > 0 ORDER BY p.sort_key, p.id LIMIT ${PAGE_SIZE}`,
    { after: sortKey(after?.name ?? ''), id: after?.id ?? 0, key: foldText(search) },
  );
}

export async function readPartyNamed(sql: Sql, name: string): Promise<Party | null> {
  return (await partyStore(sql).byNames([name]))[0] ?? null;
}
