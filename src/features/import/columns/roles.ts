import { FIELD_NAMES, type ImportKind } from '@/stock/import/types';

const { party: _party, ...VALUE_NAMES } = FIELD_NAMES;

/** What a column can be taken for. Most are a row's values; the rest shape the name, or say whether and how a row counts. */
export const ROLE_NAMES = {
  ...VALUE_NAMES,
  reference: 'Order number or reference',
  supplier: 'Supplier',
  customer: 'Customer',
  variant: 'Variant',
  variant2: 'Second variant',
  variant3: 'Third variant',
  handle: 'Code shared by variants',
  status: 'Order status',
  cancelled: 'Cancelled',
  saleType: 'Sale or refund',
};

export type Role = keyof typeof ROLE_NAMES;

/** Where each role is among a row's cells. */
export type Columns = Partial<Record<Role, number>>;

export const NAMING_ROLES = ['name', 'sku', 'ean13', 'gtin14'] as const;
export const VARIANT_ROLES = ['variant', 'variant2', 'variant3'] as const;
export const QUANTITY_ROLES = ['qty', 'cases'] as const;

const PACKING = ['unit', 'unitsPerBox'] as const;
const DETAILS = ['safetyStock', 'category', 'fractional', ...VARIANT_ROLES, 'handle'] as const;
const LOTS = [...NAMING_ROLES, 'qty', 'lotNo', 'expiry', 'cases', ...PACKING, 'unitCost', 'singleCost', 'memo'] as const;
const RECORDS = ['reference', 'day', 'status', 'cancelled'] as const;

/** The roles that each kind of list reads, the most usual first. */
const ROLES_OF: Record<ImportKind, readonly Role[]> = {
  items: [...NAMING_ROLES, ...PACKING, ...DETAILS],
  in: [...LOTS, 'supplier', ...RECORDS, ...DETAILS],
  out: [...NAMING_ROLES, 'qty', 'customer', ...RECORDS, 'saleType', 'cases', ...PACKING, 'memo', ...VARIANT_ROLES],
  opening: [...LOTS, ...DETAILS],
};

export const ROLES: readonly Role[] = [...new Set([...ROLES_OF.in, ...ROLES_OF.out])];

/** All of them, while the kind is still open. */
export const rolesOf = (kind: ImportKind | null): readonly Role[] => (kind ? ROLES_OF[kind] : ROLES);

/** What the owner can take a column for. The blank value is nothing. */
export const roleChoices = (kind: ImportKind | null): { value: Role | ''; label: string }[] => [
  ...rolesOf(kind).map((role) => ({ value: role, label: ROLE_NAMES[role] })),
  { value: '', label: 'Do not read' },
];

export const partyRole = (kind: ImportKind | null): Role => (kind === 'out' ? 'customer' : 'supplier');

export const hasAny = (columns: Columns, roles: readonly Role[]): boolean => roles.some((role) => columns[role] !== undefined);
