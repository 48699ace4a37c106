import { cleanLine } from '@/shared/utils/text';
import { FIELD_NAMES, type ImportRow, type RowValues } from '@/stock/import/types';
import { Refusal } from '@/stock/refusal';
import { checkMemo, ITEM_RULES } from '@/stock/rules/itemDetails';
import { checkIdentity } from '@/stock/rules/lotIdentity';
import { checkQuantity, checkUnitCost } from '@/stock/rules/quantity';

import { readBarcode, readCode } from './codes';
import { FIELDS, NAMING_FIELDS, type Columns, type Field } from './columns';
import { expiryReader, type DateStyle } from './dates';
import { readAmount, readNumber, type DecimalMark } from './numbers';
import { shownText, type Cell, type Table, type TableRow } from './types';

/** What the list as a whole has settled about its rows. */
interface Layout {
  columns: Columns;
  mark: DecimalMark;
  dates: DateStyle;
  needsQty: boolean;
  /** Opening stock may list an item that has none. */
  leastQty: 0 | 1;
}

const SPREADSHEET_ERROR = /^#(#{2,}|N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!)$/;
const PLACEHOLDER = /^([-–—]|n\/?a|none|null)$/i;
/** In a name or a code, a placeholder could be meant. In these it cannot. */
const PLACEHOLDER_FIELDS: readonly Field[] = ['ean13', 'gtin14', 'unitsPerBox', 'safetyStock', 'unitCost'];

type CellReaders = { [Name in Field]: (cell: Cell) => RowValues[Name] | null | Refusal };

function checked<Value, Result>(value: Value | Refusal, rule: (value: Value) => Result): Result | Refusal {
  return value instanceof Refusal ? value : rule(value);
}

function cellReaders({ mark, dates, leastQty }: Layout): CellReaders {
  return {
    name: (cell) => ITEM_RULES.name(shownText(cell)),
    sku: (cell) => checked(readCode(cell), ITEM_RULES.sku),
    ean13: (cell) => checked(readBarcode(cell), ITEM_RULES.ean13),
    gtin14: (cell) => checked(readBarcode(cell), ITEM_RULES.gtin14),
    unit: (cell) => ITEM_RULES.unit(shownText(cell)),
    unitsPerBox: (cell) => checked(readNumber(cell, mark), ITEM_RULES.unitsPerBox),
    safetyStock: (cell) => checked(readNumber(cell, mark), ITEM_RULES.safetyStock),
    lotNo: (cell) => checked(readCode(cell), (lotNo) => checked(checkIdentity({ lotNo, expiry: null }), (lot) => lot.lotNo)),
    expiry: expiryReader(dates),
    qty: (cell) => checked(readNumber(cell, mark), (qty) => checkQuantity(qty, leastQty)),
    unitCost: (cell) => checked(readAmount(cell, mark), checkUnitCost),
    memo: (cell) => checkMemo(shownText(cell)),
  };
}

/** Gives the reader of one table's rows. It knows nothing of the ledger, so the PC tool can use it too. */
export function rowReader({ headings, separator }: Table, layout: Layout): (row: TableRow) => ImportRow {
  const readers = cellReaders(layout);
  const present = FIELDS.flatMap((field) => {
    const column = layout.columns[field];
    return column === undefined ? [] : [{ field, column }];
  });
  const naming = present.filter(({ field }) => NAMING_FIELDS.includes(field));

  function valuesOf(cells: TableRow['cells']): RowValues | string {
    if (separator && cells.slice(headings.length).some(shownText)) {
      return `This row has more cells than the header has headings. Put quotes around a value that holds “${separator}”.`;
    }
    const values: Record<string, unknown> = {};
    for (const { field, column } of present) {
      const cell = cells[column] ?? '';
      const text = shownText(cell);
      if (text === '' || (PLACEHOLDER.test(text) && PLACEHOLDER_FIELDS.includes(field))) continue;
      if (SPREADSHEET_ERROR.test(text)) return `${FIELD_NAMES[field]}: The cell shows ${text} in place of a value.`;
      const value = readers[field](cell);
      if (value instanceof Refusal) return `${FIELD_NAMES[field]}: ${value.message}`;
      if (value !== null || field === 'expiry') values[field] = value;
    }
    if (!naming.some(({ field }) => field in values)) return 'The row needs a name, a SKU or a barcode.';
    return layout.needsQty && !('qty' in values) ? 'The quantity is missing.' : values;
  }

  return ({ line, cells }) => {
    const label = cleanLine(naming.map(({ column }) => shownText(cells[column])).find(Boolean) ?? '');
    const values = valuesOf(cells);
    return typeof values === 'string' ? { line, label, values: {}, faults: [{ message: values }] } : { line, label, values };
  };
}
