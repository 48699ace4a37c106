import { required } from '@/shared/utils/errors';
import { foldText, sortKey } from '@/shared/utils/text';
import type { PartyStore } from '@/stock/ports/records';

import { inBulk, jsonRows } from '../bulk';
import type { Sql } from '../connection';

/** Selects a `Party` from `parties p`. */
export const PARTY_COLUMNS = 'p.id, p.name, p.min_days AS minDays';

/** The form in which a party's name or a reference is matched. */
export const keyOf = (text: string | null | undefined): string | null => (text ? foldText(text) : null);

/** Adds the parties that these records name for the first time. */
export async function addParties(sql: Sql, records: readonly { party?: string | null; isSample?: boolean }[]): Promise<void> {
  const columns = 'name, name_key, sort_key, is_sample';
  await inBulk(
    sql,
    `INSERT INTO parties (${columns}) SELECT * FROM ${jsonRows(columns)} WHERE true ON CONFLICT DO NOTHING`,
    records.flatMap(({ party, isSample = false }) => (party ? [[party, keyOf(party), sortKey(party), isSample]] : [])),
  );
}

/** An unfinished record names its party in words. Left with the old name, it would make that party anew, with no minimum shelf life. */
async function renameInDrafts(sql: Sql, id: number, name: string): Promise<void> {
  const drafts = await sql.all<{ id: number; party: string | null; nameKey: string }>(
    `SELECT d.id, d.typed ->> 'party' AS party, p.name_key AS nameKey FROM parties p CROSS JOIN drafts d WHERE p.id = :id`,
    { id },
  );
  await inBulk(
    sql,
    `UPDATE drafts SET typed = json_set(typed, '$.party', :name) WHERE id IN (SELECT value FROM json_each(:rows))`,
    drafts.flatMap((draft) => (keyOf(draft.party) === draft.nameKey ? draft.id : [])),
    { name },
  );
}

export function partyStore(sql: Sql): PartyStore {
  return {
    byId: (id) => sql.first(`SELECT ${PARTY_COLUMNS} FROM parties p WHERE p.id = :id`, { id }),
    byNames: (names) =>
      inBulk(sql, `SELECT ${PARTY_COLUMNS} FROM json_each(:rows) j CROSS JOIN parties p ON p.name_key = j.value`, [
        ...new Set(names.map(foldText)),
      ]),
    async save({ id = null, name, minDays }) {
      if (id !== null) await renameInDrafts(sql, id, name);
      const saved = await sql.first<{ id: number }>(
        `INSERT INTO parties (id, name, name_key, sort_key, min_days) VALUES (:id, :name, :key, :sortKey, :minDays)
         ON CONFLICT (id) DO UPDATE SET name = :name, name_key = :key, sort_key = :sortKey, min_days = :minDays, is_sample = 0
         RETURNING id`,
        { id, name, key: keyOf(name), sortKey: sortKey(name), minDays },
      );
      return required(saved, 'saved party').id;
    },
    async replace(id, byId) {
      await renameInDrafts(sql, id, required(await partyStore(sql).byId(byId), 'party').name);
      await sql.run('UPDATE operations SET party_id = :byId WHERE party_id = :id', { id, byId });
      await sql.run('DELETE FROM parties WHERE id = :id', { id });
    },
  };
}
