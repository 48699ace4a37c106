import { sumOf } from '@/shared/utils/numbers';

import { NAMING_ROLES, QUANTITY_ROLES, VARIANT_ROLES, type Role } from '../columns/roles';
import type { Table } from './table';
import { shownText, type SourceRow } from './types';

const TOTALS_LABEL =
  /^((grand |sub[- ]?)?totals?|sum)[\s:(]{0,9}((\d+ )?(items?|units?|lines?|rows?)|qty|quantity|stock)?[\s:)]{0,9}$/i;
/** Blank, or a line ruled with dashes and the like. */
const FILLER = /^[\s\-–—_=*.`~]*$/;
const CANCELLED_STATUS = /^(wc-)?(cancell?ed|void(ed)?|failed)\b/i;
const TIME = /[ T,]+\d\d?:\d\d.*/;
const NOT_CANCELLED = /^([-–—]?|0|no?|false|n\/a|none|null)$/i;

/** A row with none of these, such as one that only adds a picture or a remark, is about no goods. */
const GOODS_ROLES: readonly Role[] = [
  ...NAMING_ROLES,
  ...VARIANT_ROLES,
  ...QUANTITY_ROLES,
  'unit',
  'unitsPerBox',
  'safetyStock',
  'lotNo',
  'expiry',
  'unitCost',
];

/** Gives the test for a row that is not about goods: totals, the header again, rules, remarks and pictures. */
export function withoutGoods({ kind, headings, rows, columns, known, text, tester }: Table): (row: SourceRow) => boolean {
  const telling: Role[] = [...NAMING_ROLES, 'lotNo', 'expiry', ...(kind === 'items' ? (['unit'] as const) : [])];
  const goodsRoles = GOODS_ROLES.filter((role) => columns[role] !== undefined);
  const knownRules = (known?.passOver ?? []).map(tester);
  const sums = new Map<Role, number>();

  /** A spreadsheet's totals row also adds up codes that look like numbers. */
  function isSumOfColumn(figure: string, role: Role): boolean {
    const whole = sums.get(role) ?? sumOf(rows, (row) => Number(text(row, role)) || 0);
    sums.set(role, whole);
    return Number(figure) * 2 === whole;
  }

  /** "Total" is also a yoghurt, so the row must have nothing else that an item, a lot or a sale has. */
  function isTotals(row: SourceRow): boolean {
    if (!row.cells.some((cell) => typeof cell === 'string' && TOTALS_LABEL.test(cell.trim()))) return false;
    return [...telling, 'reference' as const, 'day' as const].every((role) => {
      const shown = text(row, role);
      return FILLER.test(shown) || TOTALS_LABEL.test(shown) || isSumOfColumn(shown, role);
    });
  }

  const isFiller = (row: SourceRow) => goodsRoles.every((role) => FILLER.test(text(row, role)));
  const repeatsHeader = ({ cells }: SourceRow) => headings.every((heading, index) => shownText(cells[index]) === heading);
  return (row) => isFiller(row) || isTotals(row) || repeatsHeader(row) || knownRules.some((applies) => applies(row));
}

/** Gives the test for a cancelled row. A web shop marks only an order's first row, which then speaks for those without a mark. */
export function cancelled({ rows, text }: Table): (row: SourceRow) => boolean {
  const says = (row: SourceRow) => CANCELLED_STATUS.test(text(row, 'status')) || !NOT_CANCELLED.test(text(row, 'cancelled'));
  // A till may start its numbers afresh each day. A row without a day has that of its order's row above.
  const days = new Map<string, string>();
  const firstOfOrder = new Map<string, SourceRow>();
  const firstFor = new Map<SourceRow, SourceRow>();
  for (const row of rows) {
    const reference = text(row, 'reference');
    if (!reference) continue;
    const day = text(row, 'day').replace(TIME, '') || (days.get(reference) ?? '');
    days.set(reference, day);
    const first = firstOfOrder.get(`${day}\n${reference}`) ?? row;
    firstOfOrder.set(`${day}\n${reference}`, first);
    firstFor.set(row, first);
  }
  return (row) => says(text(row, 'status') || text(row, 'cancelled') ? row : (firstFor.get(row) ?? row));
}
