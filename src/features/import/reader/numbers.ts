import type { Cell, GridRow } from '@/features/spreadsheet/types';
import { mapInSteps, type OnProgress } from '@/shared/utils/progress';
import { Refusal } from '@/stock/refusal';

import type { Columns, Role } from '../columns/roles';
import { withoutExponent } from './codes';
import { Question, shownText, type Answers } from './types';

export type DecimalMark = '.' | ',';

const NUMBER_ROLES: readonly Role[] = ['unitsPerBox', 'safetyStock', 'qty', 'cases', 'unitCost', 'singleCost'];

const CURRENCY = /^(?:[A-Z]{0,2}[$€£¥₩₹₺₽]|[A-Z]{3} )\s*|\s*(?:[$€£¥₩₹₺₽]| [A-Z]{3})$/g;
const LONGEST_NUMBER = 40;
/** (12) and 12-. */
const BOOKKEEPERS_MINUS = /^(?:\(([\d.,' ]+)\)|([\d.,' ]+)-)$/;
const TWO_WAYS = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
// Groups of two are India's: 1,20,000.
const SHAPES: Record<DecimalMark, RegExp> = {
  '.': /^[-+]?(?:(?:\d+|[1-9]\d{0,2}(?:[ ']\d{3})+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d*)?|\.\d+)$/,
  ',': /^[-+]?(?:(?:\d+|[1-9]\d{0,2}(?:[ ']\d{3})+|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?|,\d+)$/,
};

const plain = (text: string) =>
  shownText(text)
    .slice(0, LONGEST_NUMBER)
    .normalize('NFKC')
    .replace('−', '-')
    .replace(BOOKKEEPERS_MINUS, '-$1$2')
    .replaceAll('’', "'");
const amountIn = (text: string) => plain(text).replace(CURRENCY, '');

/** The decimal mark that this text can only be read with, if any. 05.2027 could be a date, so it shows nothing. */
function markShownBy(text: string): DecimalMark | null {
  if (text.length > LONGEST_NUMBER || !/\d[.,]\d/.test(text) || /\d\.\d{4}|^\d{4}\.\d\d$/.test(text)) return null;
  const amount = amountIn(text);
  const point = SHAPES['.'].test(amount);
  return point === SHAPES[','].test(amount) ? null : point ? '.' : ',';
}

/** The mark that the list's numbers show, those in ignored columns included. It is asked for only where a figure depends on it. */
export async function findDecimalMark(
  rows: readonly GridRow[],
  columns: Columns,
  answers: Answers,
  onProgress: OnProgress,
): Promise<DecimalMark | Question> {
  const numberColumns = new Set(NUMBER_ROLES.map((role) => columns[role]));
  const wordColumns = new Set(Object.values(columns).filter((index) => !numberColumns.has(index)));
  const marks = new Set<DecimalMark | null>();
  let open: { line: number; amount: string } | undefined;
  function look({ line, cells }: GridRow) {
    cells.forEach((cell, index) => {
      if (typeof cell !== 'string' || wordColumns.has(index) || !/[.,，．]/.test(cell)) return;
      marks.add(markShownBy(cell));
      if (numberColumns.has(index) && TWO_WAYS.test(amountIn(cell))) open ??= { line, amount: amountIn(cell) };
    });
  }
  await mapInSteps(rows, look, onProgress);
  if (!open || marks.has('.') !== marks.has(',')) return marks.has(',') ? ',' : '.';
  if (answers.decimalMark === '.' || answers.decimalMark === ',') return answers.decimalMark;
  const { line, amount } = open;
  const [grouping, other] = amount.includes(',') ? [',', '.'] : ['.', ','];
  return new Question(
    'decimalMark',
    `Row ${line} has the number ${amount}, and the rest of the list does not settle whether “${grouping}” marks thousands or decimals. Which is it?`,
    [
      { value: other, label: `Thousands: ${amount.replace(grouping, '')}` },
      { value: grouping, label: `Decimals: ${Number(amount.replace(grouping, '.'))}` },
    ],
  );
}

function numberIn(cell: Cell, text: (cell: string) => string, listMark: DecimalMark): number | Refusal {
  if (typeof cell !== 'string') {
    // A formula can leave 3.0000000000000004 where the spreadsheet itself holds 3.
    return cell.isDate
      ? new Refusal('invalid-quantity', `${cell.shown} is a date, not a number.`)
      : Number(cell.value.toPrecision(15));
  }
  const digits = withoutExponent(text(cell));
  if (digits instanceof Refusal) return digits;
  const mark = ([listMark, '.', ','] as const).find((candidate) => SHAPES[candidate].test(digits));
  if (!mark) return new Refusal('invalid-quantity', `“${plain(cell)}” is not a number. Use digits only.`);
  return Number(digits.replace(mark === '.' ? /[ ',]/g : /[ '.]/g, '').replace(',', '.')) || 0;
}

export const readNumber = (cell: Cell, mark: DecimalMark): number | Refusal => numberIn(cell, plain, mark);

/** As `readNumber`, with or without a currency. */
export const readAmount = (cell: Cell, mark: DecimalMark): number | Refusal => numberIn(cell, amountIn, mark);
