import type { Day } from '@/shared/utils/day';
import { foldText } from '@/shared/utils/text';

import type { CountAnswer } from '../types';
import type { Decimal, ImportRow, RowValues } from './types';

/** What the owner has settled in the preview. */
export interface ImportChoices {
  /** Values that replace a row's own, by its line. Undefined leaves that cell unread. */
  mends?: Readonly<Record<number, RowValues | undefined>>;
  /** Rows that are not to be imported this time, by their line. */
  skipped?: Readonly<Record<number, boolean>>;
  /** Rows that an earlier Apply of this same preview has booked or left out as booked, by their line. No answer books them again. */
  applied?: Readonly<Record<number, boolean>>;
  /** The item that rows mean, by their `namingKey`; null for what is not stock. Apply remembers these. */
  items?: Readonly<Record<string, number | null>>;
  /** How much one pack holds, in the item's unit, by `packKey`. Apply adds the pack to the item. */
  packSizes?: Readonly<Record<string, Decimal | undefined>>;
  /** For rows that do not give their own. */
  record?: { party?: string; reference?: string; day?: Day };
  /** What becomes of opening stock without a date. */
  undated?: 'noExpiry' | 'itemsOnly';
  /** What becomes of rows that look like an earlier import's. */
  repeats?: 'leaveOut' | 'book';
  /** Whether a count on the same day came before or after the goods moved. */
  counted?: CountAnswer;
}

/** All that a row says about which item it means. A code alone would not do, since two suppliers can use the same one. */
export function namingKey({ name, sku, ean13, gtin14 }: RowValues): string {
  return [foldText(name ?? ''), foldText(sku ?? ''), ean13 ?? '', gtin14 ?? ''].join('\n');
}

export const isNamed = ({ name, sku, ean13, gtin14 }: RowValues): boolean => Boolean(name ?? sku ?? ean13 ?? gtin14);

export const packKey = (values: RowValues, pack: string): string => `${namingKey(values)}\n${foldText(pack)}`;

/** A return is a negative quantity, whichever sign its list gave it. */
export function asReturn(values: RowValues): RowValues {
  const { qty, cases } = values;
  return { ...values, ...(qty ? { qty: -Math.abs(qty) } : {}), ...(cases ? { cases: -Math.abs(cases) } : {}) };
}

export function mendedRow(row: ImportRow, mend: RowValues | undefined): ImportRow {
  if (!mend) return row;
  const faults = row.faults?.filter(({ field }) => !field || !(field in mend));
  const values = { ...row.values, ...mend };
  const isRefund = row.faults?.some(({ refund }) => refund);
  return { ...row, values: isRefund ? asReturn(values) : values, faults: faults?.length ? faults : undefined };
}
