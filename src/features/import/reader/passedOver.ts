import { sumOf } from '@/shared/utils/numbers';
import { mapInSteps, type OnProgress } from '@/shared/utils/progress';

import type { Columns } from './columns';
import { shownText, type Table, type TableRow } from './types';

const TOTALS_LABEL = /^((grand |sub[- ]?)?totals?|sum)[\s:(]*((\d+ )?(items?|units?|lines?|rows?)|qty|quantity|stock)?[\s:)]*$/i;
/** Blank, or a line ruled with dashes and the like. */
const FILLER = /^[\s\-–—_=*.`~]*$/;

/** The rows under the header that are not about an item: totals, the header again, rules and remarks. */
export async function rowsWithoutData(
  { headings, rows, kind }: Table,
  { memo, ...columns }: Columns,
  onProgress: OnProgress,
): Promise<Set<TableRow>> {
  // A transfer holds only rows that were meant as data.
  if (kind) return new Set();
  const { name, sku, ean13, gtin14, lotNo, expiry, unit, qty } = columns;
  const readColumns = Object.values(columns);
  const telling = [name, sku, ean13, gtin14, lotNo, expiry, qty === undefined ? unit : undefined].flatMap(
    (column) => column ?? [],
  );
  const sums = new Map<number, number>();

  /** A spreadsheet's totals row also adds up codes that look like numbers. */
  function isSumOfColumn(text: string, column: number): boolean {
    const whole = sums.get(column) ?? sumOf(rows, ({ cells }) => Number(shownText(cells[column])) || 0);
    sums.set(column, whole);
    return Number(text) * 2 === whole;
  }

  /** "Total" is also a yoghurt, so the row must have nothing else that an item or a lot has. */
  function isTotals({ cells }: TableRow): boolean {
    if (!cells.some((cell) => typeof cell === 'string' && TOTALS_LABEL.test(cell.trim()))) return false;
    return telling.every((column) => {
      const text = shownText(cells[column]);
      return FILLER.test(text) || TOTALS_LABEL.test(text) || isSumOfColumn(text, column);
    });
  }

  const isFiller = ({ cells }: TableRow) => readColumns.every((column) => FILLER.test(shownText(cells[column])));
  const repeatsHeader = ({ cells }: TableRow) => headings.every((heading, index) => shownText(cells[index]) === heading);
  const passed = await mapInSteps(rows, (row) => isTotals(row) || isFiller(row) || repeatsHeader(row), onProgress);
  return new Set(rows.filter((_, index) => passed[index]));
}
