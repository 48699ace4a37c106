import type { DraftStore } from '@/stock/ports/drafts';

import { inBulk, jsonRows } from '../bulk';
import type { Sql } from '../connection';

const PUT_DRAFT = `
  INSERT INTO drafts (uuid, kind, typed) SELECT :key, :kind, :typed WHERE NOT EXISTS (SELECT 1 FROM operations WHERE uuid = :key)
  ON CONFLICT (uuid) DO UPDATE SET typed = excluded.typed RETURNING id`;
const PUT_LINES = `
  INSERT OR REPLACE INTO draft_lines (draft_id, number, item_id, typed) SELECT :id, * FROM ${jsonRows('number, item_id, typed')}`;
const REMOVE_LINES = 'DELETE FROM draft_lines WHERE draft_id = :id AND number IN (SELECT value FROM json_each(:rows))';

export function draftStore(sql: Sql): DraftStore {
  return {
    async put({ key, kind, heading, lines, removed }) {
      const draft = await sql.first<{ id: number }>(PUT_DRAFT, { key, kind, typed: JSON.stringify(heading) });
      if (!draft) return;
      const rows = lines.map((line) => [line.number, line.itemId, JSON.stringify(line)]);
      await inBulk(sql, PUT_LINES, rows, draft);
      await inBulk(sql, REMOVE_LINES, removed, draft);
    },
    hasItem: async (itemId) => (await sql.first('SELECT 1 FROM draft_lines WHERE item_id = :itemId', { itemId })) !== null,
    keepItemForm: (typed) => sql.run('INSERT OR REPLACE INTO kept_item_form VALUES (1, :typed)', { typed }),
    takeItemForm: async () => (await sql.first<{ typed: string }>('DELETE FROM kept_item_form RETURNING typed'))?.typed ?? null,
    remove: (key) => sql.run('DELETE FROM drafts WHERE uuid = :key', { key }),
  };
}
