import { assign, usedColumns, type Layout } from '../columns/layout';
import { Question, shownText, type Answers, type Source } from './types';

const NAMES_A_CASE = /case|box|carton/i;

/** Beside a number of cases, "Unit cost" is the case's on one supplier's list and the bottle's on another's. */
export function withCostSettled({ rows }: Source, layout: Layout, answers: Answers): Layout | Question {
  const { cases, qty, unitCost, singleCost } = usedColumns(layout);
  if (cases === undefined || unitCost === undefined || (qty ?? singleCost) !== undefined) return layout;
  const example = rows.slice(layout.headerAt + 1).find(({ cells }) => /[1-9]/.test(shownText(cells[unitCost])));
  if (!example || answers.costOf === 'case' || NAMES_A_CASE.test(layout.headings[unitCost] ?? '')) return layout;
  if (answers.costOf === 'single') return assign(layout, unitCost, 'singleCost');
  return new Question(
    'costOf',
    `Row ${example.line} counts in cases, and has the cost ${shownText(example.cells[unitCost])}. What is that the cost of?`,
    [
      { value: 'case', label: 'A whole case' },
      { value: 'single', label: 'One unit in the case' },
    ],
    'case',
  );
}
