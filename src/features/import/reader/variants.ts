import type { Cell } from '@/features/spreadsheet/types';

import { spelling } from '../columns/headings';
import { VARIANT_ROLES, type Role } from '../columns/roles';
import type { Table } from './table';
import type { SourceRow } from './types';

/** What tills and web shops call the only variant of a product. */
const STAND_IN = /^(default( title)?|regular( price)?)$/i;
const SKU_IN_NAME = /^\[([^\]]+)\] (.+)$/;
/** Only a product's first row has these. */
const SHARED_ROLES: readonly Role[] = ['name', 'category', 'fractional'];

/** "Olive oil - 500 ml / Tin" has the variants "500 ml" and "Tin". */
function splitName(name: string): string[] {
  const at = name.lastIndexOf(' - ');
  return at < 0 ? [name] : [name.slice(0, at), ...name.slice(at + 3).split(' / ')];
}

/** Gives the way to a row's cells by role, in which a variant is an item of its own: "Olive oil, 500 ml". */
export function itemCells(table: Table): (row: SourceRow) => Partial<Record<Role, Cell>> {
  const { rows, columns, known, text } = table;
  const handleOf = (row: SourceRow) => spelling(text(row, 'handle'));
  const products = new Map(
    rows
      .filter((row) => handleOf(row) && text(row, 'name'))
      .reverse()
      .map((row) => [handleOf(row), row]),
  );
  const hasVariantInName = known?.variantInName && table.tester(known.variantInName);
  const byName = new Map(hasVariantInName ? rows.map((row) => [text(row, 'name'), row]) : []);
  const productOf = (row: SourceRow) =>
    (hasVariantInName?.(row) ? byName.get(splitName(text(row, 'name'))[0] ?? '') : products.get(handleOf(row))) ?? row;
  const places = Object.entries(columns) as [Role, number][];

  return (row) => {
    const product = productOf(row);
    const rowWith = (role: Role) => (SHARED_ROLES.includes(role) && !text(row, role) ? product : row);
    const cells: Partial<Record<Role, Cell>> = Object.fromEntries(
      places.map(([role, column]) => [role, rowWith(role).cells[column]]),
    );
    const written = text(rowWith('name'), 'name');
    const [, sku, name = written] = (known?.skuInName && SKU_IN_NAME.exec(written)) || [];
    const [title = '', ...inName] = hasVariantInName?.(row) ? splitName(name) : [name];
    const variants = [...inName, ...VARIANT_ROLES.map((role) => text(row, role))].filter(
      (variant) => variant && !STAND_IN.test(variant),
    );
    return { ...cells, name: title && [title, ...variants].join(', '), sku: text(row, 'sku') ? cells.sku : sku };
  };
}
