import { CFB, utils, write } from 'xlsx';

import { suggestLayout } from '@/features/import/columns/suggest';
import { changedLayout, readSource } from '@/features/import/listFor';
import { readList } from '@/features/import/reader/list';
import { fakeFile } from '@/services/files/fake';
import { importList } from '@/stock/commands/importList';

import { TODAY } from './shop';

/** A file's list as the app suggests it, or the question that it leaves open. `kind` and `columns` are the owner's changes. */
export async function listOf(content, { kind = undefined, columns = undefined, ...answers } = {}) {
  const source = await readSource(fakeFile('list', content));
  return readList(source, changedLayout(source, suggestLayout(source, []).layout, { kind, columns }), { today: TODAY, answers });
}

/** Each row's values, or its error. */
export const rowsOf = async (content, answers = {}) =>
  (await listOf(content, answers)).rows.map((row) => row.faults?.[0].message ?? row.values);

export const importInto = async (shop, content, options = {}) =>
  importList(shop.ledger, { list: await listOf(content), source: 'FILE', ...options });

/** An xlsx file from rows by sheet name. A cell is a value or a SheetJS cell; `edit` may change the workbook before it is written. */
export function workbook(sheets, edit = (_book) => {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows, { dense: true }), name);
  edit(book);
  return new Uint8Array(write(book, { type: 'array', compression: true }));
}

/** A workbook with the XML of its first sheet rewritten. */
export function withSheetXml(bytes, rewrite) {
  const zip = CFB.read(Buffer.from(bytes), { type: 'buffer' });
  const sheet = CFB.find(zip, '/xl/worksheets/sheet1.xml');
  sheet.content = Buffer.from(rewrite(Buffer.from(sheet.content).toString()));
  return new Uint8Array(CFB.write(zip, { fileType: 'zip', type: 'buffer' }));
}

/** A receiving list with a lot of 2 on each row, spread over 100 items. */
export function longList(rows) {
  const lines = Array.from({ length: rows }, (_, row) => `Item ${row % 100},S${row % 100},L${row},2027-05-31,2`);
  return ['name,sku,lotNo,expiry,qty', ...lines].join('\n');
}
