import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';
import { PARTY_COLUMNS } from '@/database/stores/parties';
import { foldText } from '@/shared/utils/text';
import type { Party } from '@/stock/types';

export type PartyRole = 'supplier' | 'customer';

const LAST_RECORD: Record<PartyRole, string> = { supplier: 'last_delivery_id', customer: 'last_order_id' };

/** A page of the parties whose name holds `search`: the exact name first, then those last dealt with in this role. */
export function readPartyChoices(sql: Sql, role: PartyRole, search: string): Promise<Party[]> {
  return sql.all(
    `SELECT ${PARTY_COLUMNS} FROM parties p WHERE instr(p.name_key, :key) > 0
     ORDER BY p.name_key = :key DESC, p.${LAST_RECORD[role]} DESC, p.sort_key LIMIT ${PAGE_SIZE}`,
    { key: foldText(search) },
  );
}
