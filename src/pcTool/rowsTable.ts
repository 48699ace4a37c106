import { formatDay } from '@/shared/utils/day';
import { formatNumber } from '@/shared/utils/numbers';
import { FIELD_NAMES, type Field, type ImportRow, type RowValues } from '@/stock/import/types';
import { formatExpiry } from '@/stock/rules/expiry';

import { element } from './dom';

const SHOWN_ROWS = 200;

function cellText(values: RowValues, field: Field): string {
  if (field === 'day' && values.day) return formatDay(values.day);
  if (field === 'fractional') return values.fractional ? 'Yes' : '';
  return field === 'expiry' && values.expiry !== undefined ? formatExpiry(values.expiry) : String(values[field] ?? '');
}

/** The rows as they were understood, bad ones first. */
export function rowsTable(rows: readonly ImportRow[]): HTMLElement {
  const fields = (Object.keys(FIELD_NAMES) as Field[]).filter(
    (field) => field === 'name' || rows.some((row) => field in row.values),
  );
  const shown = [...rows.filter((row) => row.faults), ...rows.filter((row) => !row.faults)].slice(0, SHOWN_ROWS);
  const body = shown.map((row) =>
    element(
      'tr',
      { className: row.faults ? 'danger' : '' },
      element('th', { scope: 'row' }, String(row.line)),
      ...(row.faults
        ? [
            element(
              'td',
              { colSpan: fields.length },
              [row.label, ...row.faults.map((fault) => fault.message)].filter(Boolean).join(' — '),
            ),
          ]
        : fields.map((field) => element('td', {}, cellText(row.values, field)))),
    ),
  );
  const headings = ['Row', ...fields.map((field) => FIELD_NAMES[field])].map((name) => element('th', { scope: 'col' }, name));
  const caption =
    shown.length < rows.length ? `${SHOWN_ROWS} of ${formatNumber(rows.length)} rows, as understood` : 'The rows, as understood';
  const table = element(
    'table',
    {},
    element('caption', {}, caption),
    element('thead', {}, element('tr', {}, ...headings)),
    element('tbody', {}, ...body),
  );
  return element('div', { className: 'rows', tabIndex: 0 }, table);
}
