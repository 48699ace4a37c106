import { readPlan } from '@/features/import/data/plan.repository';
import { effectWords } from '@/features/import/preview/words';
import { localDay } from '@/shared/utils/day';
import { importList } from '@/stock/commands/importList';
import { isGood } from '@/stock/import/planned';

/** A list as the reader gives it, from each row's values. */
export const listed = (kind, ...rows) => ({
  kind,
  rows: rows.map(({ faults, ...values }, index) => ({ line: index + 2, label: values.name ?? values.sku, values, faults })),
});

export const planOf = (shop, list, choices = {}) => shop.read((sql) => readPlan(sql, list, choices, localDay(shop.clock.now())));

/** Each row's status, with what the preview says under it. */
export const previewOf = async (shop, list, choices = {}) =>
  (await planOf(shop, list, choices)).rows.map(
    (row) => `${row.status}: ${isGood(row) ? effectWords(row).join('; ') : row.reason}`,
  );

export const apply = (shop, list, choices = {}) => importList(shop.ledger, { list, source: 'FILE', choices });

/** Each active item's total in steps, by its name. */
export const totals = async (shop) =>
  Object.fromEntries((await shop.rows('SELECT name, on_hand FROM items WHERE archived = 0')).map(Object.values));
