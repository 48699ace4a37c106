import type { Cell } from '@/features/spreadsheet/types';
import { cleanLine } from '@/shared/utils/text';
import { isCaseWord, isSingleWord } from '@/stock/import/amounts';
import { asReturn } from '@/stock/import/choices';
import { FIELD_NAMES, type Field, type ImportRow, type RowFault, type RowValues } from '@/stock/import/types';
import { checkDetail } from '@/stock/records/heading';
import { Refusal } from '@/stock/refusal';
import { checkMemo, ITEM_RULES } from '@/stock/rules/itemDetails';
import { checkIdentity } from '@/stock/rules/lotIdentity';
import { sameUnit } from '@/stock/rules/units';

import { isMeasure, unitIn } from '../columns/headings';
import { NAMING_ROLES, partyRole, QUANTITY_ROLES, type Role } from '../columns/roles';
import { readBarcode, readCode, readReference } from './codes';
import { dayReader, expiryReader, type DateStyle } from './dates';
import { readAmount, readNumber, type DecimalMark } from './numbers';
import type { Table } from './table';
import { shownText, type SourceRow } from './types';
import { itemCells } from './variants';

/** What the list as a whole has settled about its cells. */
export interface CellStyle {
  mark: DecimalMark;
  expiry: DateStyle;
  day: DateStyle;
}

const SPREADSHEET_ERROR = /^#(#{2,}|N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!)$/;
const PLACEHOLDER = /^([-–—]|n\/?a|none|null)$/i;
/** In a name, a code, a date or a quantity, a placeholder could be meant, or hide a mistake. */
const TAKEN_AS_WRITTEN: readonly Field[] = ['name', 'sku', 'lotNo', 'expiry', 'qty', 'memo'];
const YES = /^(y|yes|true|1|x)$/i;
const NO = /^(n|no|false|0)$/i;
/** Square writes "kg (0.000)". */
const PRECISION = / ?\([\d.]+\)$/;
const HAS_DECIMALS = /\(\d?\.\d+\)$/;
/** WooCommerce writes "Pantry > Oils". */
const PARENT_CATEGORIES = /^.* > /;
const REFUND = /^((partial|sales?|customer|item) )?(refund|return)(s|ed)?\b|^credit (note|memo)$/i;
const LABEL_LENGTH = 100;

type CellReaders = { [Name in Field]: (cell: Cell) => RowValues[Name] | null | Refusal };

function checked<Value, Result>(value: Value | Refusal, rule: (value: Value) => Result): Result | Refusal {
  return value instanceof Refusal ? value : rule(value);
}

function readYesOrNo(text: string): boolean | Refusal {
  return YES.test(text) || (NO.test(text) ? false : new Refusal('invalid-input', 'Write “yes” or “no”.'));
}

/** Under "Quantity (kg)", 25 with the unit "sack" is 25 kg on one supplier's list and 25 sacks on another's. */
function unitConflict(own: string, heading: string): RowFault[] {
  const differ = isMeasure(heading) ? !sameUnit(own, heading) : isSingleWord(heading) && isCaseWord(own);
  const message = `The quantity’s heading says “${heading}”, and the row says “${own}”. Say which it counts, or change the columns so that the unit is not read.`;
  return differ ? [{ field: 'unit', message, units: [heading, own] }] : [];
}

function cellReaders({ mark, expiry, day }: CellStyle, table: Table): CellReaders {
  const delimited = Boolean(table.delimited);
  const trimmed = (cell: Cell, extra: RegExp) => (table.known ? shownText(cell).replace(extra, '') : shownText(cell));
  const rewritten = (cell: Cell, role: 'name' | 'category') =>
    (table.known?.rewrite?.[role] ?? []).reduce((text, [from, to]) => text.replace(from, to), shownText(cell));
  const number = (cell: Cell) => readNumber(cell, mark);
  const code = (cell: Cell) => readCode(cell, delimited);
  return {
    name: (cell) => ITEM_RULES.name(rewritten(cell, 'name')),
    sku: (cell) => checked(code(cell), ITEM_RULES.sku),
    ean13: (cell) => checked(readBarcode(cell), ITEM_RULES.ean13),
    gtin14: (cell) => checked(readBarcode(cell), ITEM_RULES.gtin14),
    unit: (cell) => ITEM_RULES.unit(trimmed(cell, PRECISION)),
    fractional: (cell) => readYesOrNo(shownText(cell)),
    category: (cell) => ITEM_RULES.category(trimmed(rewritten(cell, 'category'), PARENT_CATEGORIES)),
    unitsPerBox: number,
    safetyStock: number,
    lotNo: (cell) => checked(code(cell), (lotNo) => checked(checkIdentity({ lotNo, expiry: null }), (lot) => lot.lotNo)),
    expiry: expiryReader(expiry),
    qty: number,
    cases: number,
    unitCost: (cell) => readAmount(cell, mark),
    singleCost: (cell) => readAmount(cell, mark),
    memo: (cell) => checkMemo(shownText(cell)),
    party: (cell) => checkDetail('party', shownText(cell)),
    reference: (cell) => checked(readReference(cell, delimited), (text) => checkDetail('reference', text)),
    day: dayReader(day),
  };
}

/** Gives the reader of one table's rows. It knows nothing of the ledger, so the PC tool can use it too. */
export function rowReader(table: Table, style: CellStyle): (row: SourceRow) => ImportRow {
  const { kind, headings, columns, known, delimited } = table;
  const readers = cellReaders(style, table);
  const cellsOf = itemCells(table);
  const roleOf = (field: Field): Role => (field !== 'party' ? field : partyRole(kind));
  const fields = (Object.keys(readers) as Field[]).filter((field) => field === 'sku' || roleOf(field) in columns);
  const headingUnit = known || columns.qty === undefined ? undefined : unitIn(headings[columns.qty] ?? '');

  function readCells(cells: ReturnType<typeof cellsOf>) {
    const values: Record<string, unknown> = {};
    const faults: RowFault[] = [];
    for (const field of fields) {
      const cell = cells[roleOf(field)] ?? '';
      const text = shownText(cell);
      if (text === '' || (PLACEHOLDER.test(text) && !TAKEN_AS_WRITTEN.includes(field))) continue;
      const value = SPREADSHEET_ERROR.test(text)
        ? new Refusal('malformed', `The cell shows ${text} in place of a value.`)
        : readers[field](cell);
      if (value instanceof Refusal) faults.push({ field, message: `${FIELD_NAMES[field]}: ${value.message}` });
      else if (value !== null || field === 'expiry') values[field] = value;
    }
    return { values: values as RowValues, faults };
  }

  return (row) => {
    const cells = cellsOf(row);
    const label = cleanLine(
      NAMING_ROLES.map((role) => shownText(cells[role]))
        .find(Boolean)
        ?.slice(0, LABEL_LENGTH) ?? '',
    );
    const { values, faults: found } = readCells(cells);
    if (delimited && row.cells.length > delimited.width) {
      const message = `This row has more cells than the header has headings. Put quotes around a value that holds “${delimited.separator}”.`;
      return { line: row.line, label, values: { reference: values.reference }, faults: [{ message }] };
    }
    const faults = [...(row.faults ?? []), ...found];
    const lacks = (wanted: readonly Field[]) =>
      !wanted.some((field) => field in values || faults.some((fault) => fault.field === field));
    if (headingUnit) faults.push(...unitConflict((values.unit ??= headingUnit), headingUnit));
    if (known && kind !== 'out' && HAS_DECIMALS.test(shownText(cells.unit))) values.fractional ??= true;
    // A till writes 0.00 where no cost was entered.
    if (known && values.unitCost === 0) delete values.unitCost;
    if (lacks(NAMING_ROLES)) faults.push({ field: 'name', message: 'The row needs a name, a SKU or a barcode.' });
    if (kind !== 'items' && lacks(QUANTITY_ROLES)) {
      // Tills and web shops leave the stock blank for what they do not count.
      if (known && kind === 'opening') values.qty = 0;
      else faults.push({ field: 'qty', message: 'The quantity is missing.' });
    }
    // Some tills write a refund's quantity as negative, and others only say so in a column.
    if (REFUND.test(shownText(cells.saleType))) {
      Object.assign(values, asReturn(values));
      for (const fault of faults) if (QUANTITY_ROLES.some((role) => role === fault.field)) fault.refund = true;
    }
    return { line: row.line, label, values, ...(faults.length > 0 && { faults }) };
  };
}
