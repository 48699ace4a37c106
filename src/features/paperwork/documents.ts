import { MAX_DELIVERY_NOTES } from '@/config/paperwork';
import type { Move } from '@/features/history/data/moves.repository';
import { listed } from '@/features/history/moveWords';
import { costWords, totalsOf } from '@/features/history/totals';
import { formatDay } from '@/shared/utils/day';
import { groupedBy } from '@/shared/utils/groups';
import { htmlText } from '@/shared/utils/html';
import { countOf, sumOf } from '@/shared/utils/numbers';
import { sortKey } from '@/shared/utils/text';
import { Refusal } from '@/stock/refusal';
import type { MoneyFormat } from '@/stock/rules/money';
import { formatAmount } from '@/stock/rules/quantity';
import { costOf } from '@/stock/rules/value';

import type { PrintedRecord } from './data/paperwork.repository';

export const DOCUMENT_TITLES = { note: 'Delivery note', pick: 'Pick list', received: 'Goods received' } as const;

export type DocumentKind = keyof typeof DOCUMENT_TITLES;

/** In points, on every side. */
export const PAGE_MARGIN = 42;

interface Shop {
  name: string | null;
  money: MoneyFormat;
}

const STYLE = `@page { size: A4; margin: ${PAGE_MARGIN}pt }
  body { margin: 0; font: 10.5pt/1.35 Helvetica, Arial, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: none }
  article + article { page-break-before: always }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; border-bottom: 2pt solid; padding-bottom: 6pt }
  h1 { margin: 0; font-size: 18pt; white-space: nowrap }
  header b { font-size: 14pt }
  h2 { margin: 18pt 0 2pt; font-size: 13pt; page-break-after: avoid }
  p { margin: 2pt 0; white-space: pre-line; page-break-after: avoid }
  table { width: 100%; margin: 10pt 0; border-collapse: collapse }
  tr { page-break-inside: avoid }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid #999; text-align: left; vertical-align: top }
  th { font-size: 9pt; text-transform: uppercase; white-space: nowrap }
  .date, .figure { white-space: nowrap }
  .figure, .total { text-align: right; padding-right: 0; padding-left: 12pt }
  .total { font-weight: bold }
  .tick { width: 18pt }
  td.tick::before { content: ''; display: block; width: 10pt; height: 10pt; border: 1pt solid }
  .signature { margin-top: 48pt; width: 50%; border-top: 0.5pt solid }`;

/** The only way in for users' text, so that it is always escaped. */
const tag = (name: string, text: string | null, style = '') =>
  text === null ? '' : `<${name}${style && ` class="${style}"`}>${htmlText(text)}</${name}>`;

interface Column {
  heading: string;
  style?: string;
  cell(line: Move): string;
}

const GOODS: Column[] = [
  { heading: 'Item', cell: (line) => line.itemName },
  { heading: 'Lot', cell: (line) => line.lotNo || '–' },
  { heading: 'Expiry', style: 'date', cell: (line) => (line.expiry === null ? '–' : formatDay(line.expiry)) },
  { heading: 'Quantity', style: 'figure', cell: (line) => formatAmount(Math.abs(line.qty), line) },
];

const TO_PICK: Column[] = [
  { heading: '', style: 'tick', cell: () => '' },
  ...GOODS,
  { heading: '', style: 'figure', cell: (line) => (line.held ? 'ON HOLD' : '') },
];

const costColumns = (money: MoneyFormat): Column[] => [
  { heading: 'Unit cost', style: 'figure', cell: ({ unitCost }) => (unitCost === null ? '–' : money.cost(unitCost)) },
  {
    heading: 'Cost',
    style: 'figure',
    cell: (line) => (line.unitCost === null ? '–' : money.amount(costOf(line.qty, line.unitCost, line))),
  },
];

function table(columns: readonly Column[], lines: readonly Move[]): string {
  const rows = lines.map((line) => `<tr>${columns.map(({ cell, style }) => tag('td', cell(line), style)).join('')}</tr>`);
  const headings = columns.map(({ heading, style }) => tag('th', heading, style));
  return `<table><thead><tr>${headings.join('')}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
}

const about = ({ party, day, reference }: PrintedRecord) =>
  tag('h2', party) + tag('p', listed(formatDay(day), reference && `Reference ${reference}`));

/** One line for each lot, so that the shelves are walked once. */
function allToPick(records: readonly PrintedRecord[]): Move[] {
  const lots = groupedBy(
    records.flatMap(({ lines }) => lines),
    (line) => line.lotId,
  );
  return [...lots.values()]
    .map((lines) => ({ ...lines[0], qty: sumOf(lines, (line) => line.qty), nameKey: sortKey(lines[0].itemName) }))
    .sort((a, b) => (a.nameKey === b.nameKey ? a.itemId - b.itemId : a.nameKey < b.nameKey ? -1 : 1));
}

/** The contents of each page that starts afresh. A record's note is the shop's own, so a customer's copy leaves it out. */
function articles(kind: DocumentKind, records: readonly PrintedRecord[], { money }: Shop): string[] {
  if (kind === 'note')
    return records.map((order) => about(order) + table(GOODS, order.lines) + tag('p', 'Received by', 'signature'));
  if (kind === 'received') {
    return records.map((delivery) => {
      const cost = costWords(totalsOf(delivery.lines), money);
      const columns = cost ? [...GOODS, ...costColumns(money)] : GOODS;
      return (
        about(delivery) + tag('p', delivery.note) + table(columns, delivery.lines) + tag('p', cost && `Total ${cost}`, 'total')
      );
    });
  }
  const orders = records.map((order) => about(order) + tag('p', order.note) + table(TO_PICK, order.lines)).join('');
  if (records.length === 1) return [orders];
  return [tag('h2', `All ${countOf(records.length, 'order')}`) + table(TO_PICK, allToPick(records)), orders];
}

/** The records as an HTML document. It refers to nothing outside itself. */
export function documentOf(kind: DocumentKind, records: readonly PrintedRecord[], shop: Shop): string | Refusal {
  if (records.length === 0) return new Refusal('not-found', 'There is nothing to print: every line was undone or removed.');
  if (kind === 'note' && records.length > MAX_DELIVERY_NOTES) {
    return new Refusal(
      'invalid-input',
      `A PDF can hold at most ${MAX_DELIVERY_NOTES} delivery notes. Share each from its order’s page.`,
    );
  }
  const header = `<header>${tag('h1', DOCUMENT_TITLES[kind])}${tag('b', shop.name)}</header>`;
  const pages = articles(kind, records, shop).map((article) => `<article>${header}${article}</article>`);
  return `<!doctype html><html lang="en"><meta charset="utf-8">${tag('title', DOCUMENT_TITLES[kind])}<style>${STYLE}</style><body>${pages.join('')}`;
}
