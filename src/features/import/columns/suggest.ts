import type { ImportKind } from '@/stock/import/types';

import { headerIn, headingsAt } from '../reader/source';
import { shownText, type Answers, type Source } from '../reader/types';
import { isOrderHeading, isOwnHeading, isWeight, keyOf, kindIn, meaningOf } from './headings';
import { columnsUnder, knownLayoutOf } from './knownLayouts';
import { openPoint, roleAt, type Layout } from './layout';
import { recall, type Remembered } from './remembered';
import { hasAny, NAMING_ROLES, QUANTITY_ROLES, ROLES, type Columns, type Role } from './roles';

/** No figure hangs on these, so the first of several columns is taken. */
const HARMLESS: readonly Role[] = ['memo', 'category', 'supplier', 'customer'];
const SAMPLE_ROWS = 20;

type Claims = (role: Role) => number[];

/** Two headings mean different things on different lists, and only their values tell which. */
function meaningWith(heading: string, values: readonly string[]): ReturnType<typeof meaningOf> {
  const key = keyOf(heading);
  if (key === 'units' && values.some((value) => /^\p{L}/u.test(value))) return { role: 'unit', rank: 1 };
  const areLineNumbers = values.length > 0 && values.slice(0, 2).every((value, index) => Number(value) === index + 1);
  return key === 'item' && areLineNumbers ? undefined : meaningOf(heading);
}

function usualClaims({ rows }: Source, headerAt: number, headings: readonly string[]): Claims {
  const sample = rows.slice(headerAt + 1, headerAt + 1 + SAMPLE_ROWS);
  const meanings = headings.flatMap((heading, column) => {
    const values = sample.map(({ cells }) => shownText(cells[column])).filter(Boolean);
    const meaning = meaningWith(heading, values);
    return meaning ? { ...meaning, column } : [];
  });
  const has = (...roles: Role[]) => meanings.some(({ role }) => roles.includes(role));
  return (role) => {
    if (role === 'qty' && !has('qty', 'cases') && has('lotNo', 'expiry')) {
      return headings.flatMap((heading, column) => (isWeight(heading) ? column : []));
    }
    const named = meanings.filter((meaning) => meaning.role === role);
    return named.filter(({ rank }) => named.every((other) => rank <= other.rank)).map(({ column }) => column);
  };
}

/** Which way the goods went is never guessed: null where the headings do not say. */
function kindFrom(claims: Claims, headings: readonly string[]): ImportKind | null {
  const quantities = QUANTITY_ROLES.flatMap(claims);
  if (quantities.length === 0) return 'items';
  const [said, ...others] = quantities.flatMap((column) => kindIn(headings[column] ?? '') ?? []);
  if (said) return others.every((other) => other === said) ? said : null;
  const namesLots = claims('lotNo').length + claims('expiry').length > 0;
  return namesLots && claims('customer').length === 0 && !headings.some(isOrderHeading) ? 'in' : null;
}

/** What the headings in one row suggest, by themselves. */
export function layoutUnder(source: Source, headerAt: number): Layout {
  const headings = headingsAt(source, headerAt);
  const known = knownLayoutOf(headings);
  const keys = headings.map(keyOf);
  const claims: Claims = known
    ? (role) => (known.headings[role] ? columnsUnder(known.headings[role], keys) : [])
    : usualClaims(source, headerAt, headings);
  const columns: Columns = {};
  const doubts = ROLES.flatMap((role) => {
    const found = claims(role);
    if (found.length > 1 && !HARMLESS.includes(role)) return { role, columns: found };
    if (found.length > 0) columns[role] = found[0];
    return [];
  });
  const byHeadings = kindFrom(claims, headings);
  // With no quantity found, a list of lots or of unknown headings could still be anything.
  const isBlind =
    byHeadings === 'items' &&
    !known &&
    (hasAny(columns, ['lotNo', 'expiry']) ? !headings.every(isOwnHeading) : Object.keys(columns).length === 0);
  const suggested = isBlind ? null : byHeadings === 'items' ? byHeadings : (known?.kind ?? byHeadings);
  // The PC tool's payload calls both a delivery and opening stock "receipts".
  const kind = source.kind === 'in' && suggested === 'opening' ? suggested : (source.kind ?? suggested);
  return { headerAt, headings, kind, columns, doubts, origin: known?.name };
}

/** The app's own headings always mean the same, so they are neither asked about nor remembered. */
export function speaksForItself(source: Source, headerAt: number): boolean {
  const layout = layoutUnder(source, headerAt);
  return layout.headings.filter(Boolean).every(isOwnHeading) && openPoint(layout) === null;
}

const BARE_ROLES: readonly (Role | undefined)[] = [...NAMING_ROLES, ...QUANTITY_ROLES, 'unit', 'day'];

/** A list of only what and how many, such as "Barcode, Qty", comes from the till and from the stock room alike. */
const isBare = (layout: Layout) =>
  layout.headings.every((heading, column) => !heading || BARE_ROLES.includes(roleAt(layout, column)));

/** A column taken for one of these may mean something else the other way: “Date” is a delivery's expiry, and a sale's day. */
const ONE_WAY_ROLES: readonly Role[] = ['expiry', 'supplier', 'customer'];

export interface Suggestion {
  layout: Layout;
  /** Those given for earlier lists with these headings. */
  answers: Answers;
  /** The owner need not see the columns step. */
  settled: boolean;
  /** The columns are known, and the owner is only asked which way the goods went. */
  asksDirection?: boolean;
}

export function suggestLayout(source: Source, remembered: readonly Remembered[]): Suggestion {
  const { at } = headerIn(source.rows);
  if (speaksForItself(source, at)) return { layout: layoutUnder(source, at), answers: {}, settled: true };
  const recalled = recall(source, remembered);
  if (!recalled) return { layout: layoutUnder(source, at), answers: {}, settled: false };
  const layout = { ...recalled.layout, kind: source.kind ? layoutUnder(source, at).kind : recalled.layout.kind };
  const said = layoutUnder(source, layout.headerAt).kind;
  const saysDirection = said !== null && said !== 'items';
  const asksDirection =
    layout.kind === null ? !hasAny(layout.columns, ONE_WAY_ROLES) : layout.kind !== 'items' && !saysDirection && isBare(layout);
  return { layout, answers: recalled.answers, settled: !asksDirection && openPoint(layout) === null, asksDirection };
}
