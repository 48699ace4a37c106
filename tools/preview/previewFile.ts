import { repositoryOn } from '@/database/repository';
import { readTable } from '@/features/import/reader/file';
import { readList } from '@/features/import/reader/list';
import { Question } from '@/features/import/reader/types';
import { localDay } from '@/shared/utils/day';
import { isGood, planImport } from '@/stock/import/plan';

import { memoryLedger, settableClock } from '../memoryLedger';

const PRINTED = ['name', 'sku', 'ean13', 'unit', 'unitsPerBox', 'safetyStock', 'lotNo', 'expiry', 'qty'];

/** Each data row of a file as the app understands it, against an empty ledger. Throws where the app would refuse or ask. */
export async function previewFile(file: Parameters<typeof readTable>[0], now: Date): Promise<object[]> {
  const list = await readList(await readTable(file), { today: localDay(now) });
  if (list instanceof Question) throw new Error(`${list.message} (${list.options.map((option) => option.label).join(' / ')})`);
  const { database } = await memoryLedger(settableClock(now));
  const rows = await database.read((sql) => planImport(repositoryOn(sql), list));
  return rows.map((row) =>
    isGood(row)
      ? Object.fromEntries(Object.entries(row.values).filter(([field]) => PRINTED.includes(field)))
      : { error: row.reason },
  );
}
