import { readPlan } from '@/features/import/data/plan.repository';
import { suggestedList } from '@/features/import/listFor';
import type { ListFile } from '@/features/import/reader/file';
import { Question } from '@/features/import/reader/types';
import { localDay } from '@/shared/utils/day';
import { openQuestion } from '@/stock/import/plan';
import { isGood } from '@/stock/import/planned';

import { memoryLedger, settableClock } from '../memoryLedger';

const PRINTED = ['name', 'sku', 'ean13', 'unit', 'unitsPerBox', 'safetyStock', 'lotNo', 'expiry', 'qty'];

/** Each data row of a file as the app understands it, against an empty ledger. Throws where the app would refuse or ask. */
export async function previewFile(file: ListFile, now: Date): Promise<object[]> {
  const ledger = await memoryLedger(settableClock(now));
  const list = await suggestedList(ledger, file);
  if (list instanceof Question) throw new Error([list.message, ...list.options.map((option) => `- ${option.label}`)].join('\n'));
  const plan = await ledger.database.read((sql) => readPlan(sql, list, {}, localDay(now)));
  const question = openQuestion(plan, {});
  if (question) throw question;
  return plan.rows.map((row) =>
    isGood(row)
      ? Object.fromEntries(Object.entries(row.values).filter(([field]) => PRINTED.includes(field)))
      : { error: row.reason },
  );
}
