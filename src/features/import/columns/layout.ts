import type { ImportKind } from '@/stock/import/types';

import { hasAny, NAMING_ROLES, QUANTITY_ROLES, ROLE_NAMES, rolesOf, type Columns, type Role } from './roles';

/** How a list is to be read: what the app suggests, and the owner confirms or changes. */
export interface Layout {
  /** The header's place among the source's rows, or NO_HEADER. */
  headerAt: number;
  headings: readonly string[];
  /** Null until something settles which way the goods went. */
  kind: ImportKind | null;
  /** May hold roles that the kind does not read, so that changing the kind back loses nothing. */
  columns: Columns;
  /** Roles that several columns have an equal claim to, such as "Best before" and "Use by". */
  doubts: readonly { role: Role; columns: readonly number[] }[];
  /** The known layout that it was filled in from. */
  origin?: string;
}

export const NO_HEADER = -1;

/** "Price", or "Column 6" for one without a heading. */
export const columnName = ({ headings }: Layout, column: number): string => headings[column] || `Column ${column + 1}`;

/** The columns that the list's kind reads. */
export function usedColumns({ kind, columns }: Layout): Columns {
  return Object.fromEntries(rolesOf(kind).flatMap((role) => (columns[role] === undefined ? [] : [[role, columns[role]]])));
}

export const roleAt = ({ kind, columns }: Layout, column: number): Role | undefined =>
  rolesOf(kind).find((role) => columns[role] === column);

/** Takes a column for a role, or for nothing. The column that had the role loses it. */
export function assign(layout: Layout, column: number, role: Role | null): Layout {
  const others = Object.entries(layout.columns).filter(([, index]) => index !== column);
  const doubts = layout.doubts
    .map((doubt) => ({ ...doubt, columns: doubt.columns.filter((index) => index !== column) }))
    .filter((doubt) => doubt.role !== role && doubt.columns.length > 0);
  return { ...layout, columns: { ...Object.fromEntries(others), ...(role && { [role]: column }) }, doubts };
}

/** What the owner must still say before the list can be read. */
export function openPoint(layout: Layout): string | null {
  const { kind, headings } = layout;
  const columns = usedColumns(layout);
  const doubt = layout.doubts.find(({ role }) => rolesOf(kind).includes(role));
  if (doubt) {
    const names = doubt.columns.map((column) => `“${headings[column]}”`).join(' or ');
    return `${ROLE_NAMES[doubt.role]} could be ${names}. Choose the column to read.`;
  }
  if (!hasAny(columns, NAMING_ROLES)) return 'Choose the column that has the name, SKU or barcode.';
  if (!kind) return 'Choose what this list is. Its headings do not say whether the goods came in or went out.';
  return kind === 'items' || hasAny(columns, QUANTITY_ROLES) ? null : 'Choose the column that has the quantity.';
}
