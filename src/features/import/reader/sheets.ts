import { read, type CellObject, type WorkBook, type WorkSheet } from 'xlsx';

import { SLICE_LENGTH } from '@/config/import';
import { Refusal } from '@/stock/refusal';

import { PREFIX, xmlRuns } from './xmlRuns';
import { zipOf, type Zip } from './zip';

// SheetJS reads a workbook in one call, during which the screen stands still. So it is given an xlsx as many small
// workbooks, each with a run of one sheet's rows or of the shared strings. It alone says what a cell or a string holds.

export interface Book {
  date1904: boolean;
  /** The visible ones. A slice has some of a sheet's rows, each at its own place; the last has the merged ranges. */
  sheets: { name: string; slices(): Iterable<WorkSheet> | AsyncIterable<WorkSheet> }[];
}

/** With what SheetJS's types leave out. */
type ReadBook = WorkBook & { Directory: { sst?: string; style?: string }; Strings: { t?: string }[] };

/** The parts that name the sheets and say where they are. */
const INDEX_PART = /^(\[Content_Types\]\.xml|xl[\\/]workbook\.xml|xl[\\/]_rels[\\/]workbook\.xml\.rels)$/i;
const NUMBER_FORMATS = new RegExp(`<(${PREFIX}(?:numFmts|cellXfs))\\b[\\s\\S]*?</\\1>`, 'g');
const STRING_TAG = new RegExp(`<${PREFIX}si(?:\\s[^<>]*?)?(/?)>`, 'g');
const ROW_TAG = new RegExp(`<${PREFIX}row(?=[\\s/>])([^<>]*)>`, 'g');
const MERGE_TAG = new RegExp(`<${PREFIX}mergeCell\\s[^<>]*>`, 'g');
const SHARED_TYPE = new RegExp(`(<${PREFIX}c\\s(?:[^<>]*?\\s)?t\\s*=\\s*["'])s(?=["'])`, 'g');
/** A cell of a type that SheetJS does not know keeps its stored value: here, the number of a shared string. */
const SHARED: string = 'shared';

const SPREADSHEET = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const CONTENT_TYPES = `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">
<Override PartName="/xl/styles.xml" ContentType="${SPREADSHEET}.styles+xml"/>
<Override PartName="/xl/sharedStrings.xml" ContentType="${SPREADSHEET}.sharedStrings+xml"/></Types>`;

const sheetXml = (rows: string, after = '') => `<worksheet><sheetData>${rows}</sheetData>${after}</worksheet>`;

const damaged = (name: string) => new Refusal('malformed', `The sheet “${name}” is damaged. Save the workbook again as xlsx.`);

// With `nodim` and `dense`, only the cells that exist are visited, whatever range the sheet declares.
const open = (bytes: Uint8Array, sheetRows = 0) =>
  read(bytes, { dense: true, nodim: true, cellNF: true, cellHTML: false, cellFormula: false, sheetRows }) as ReadBook;

function openSlice({ rows = '', merges = '', strings = '', formats = '', date1904 = false }): ReadBook {
  return open(
    zipOf({
      '[Content_Types].xml': CONTENT_TYPES,
      'xl/workbook.xml': `<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">
<workbookPr date1904="${Number(date1904)}"/><sheets><sheet name="Slice" sheetId="1"/></sheets></workbook>`,
      'xl/styles.xml': `<styleSheet>${formats}</styleSheet>`,
      'xl/sharedStrings.xml': `<sst>${strings}</sst>`,
      'xl/worksheets/sheet1.xml': sheetXml(rows, merges),
    }),
  );
}

function visibleSheets({ SheetNames, Sheets, Workbook }: WorkBook) {
  const sheets = SheetNames.flatMap((name, index) => {
    const sheet = Sheets[name];
    if (!sheet) throw damaged(name);
    return Workbook?.Sheets?.[index]?.Hidden ? [] : [{ name, sheet }];
  });
  return { sheets, date1904: Boolean(Workbook?.WBProps?.date1904) };
}

/** Any workbook, in one call. `sheetRows` is the number of rows to stop at. */
export function wholeBook(bytes: Uint8Array, sheetRows?: number): Book {
  const { sheets, date1904 } = visibleSheets(open(bytes, sheetRows));
  return { date1904, sheets: sheets.map(({ name, sheet }) => ({ name, slices: () => [sheet] })) };
}

/** Gives the way to put their text into a slice's shared cells. The strings are read once, and only as far as they are needed. */
function sharedStrings(zip: Zip, part: string | undefined) {
  const texts: (string | undefined)[] = [];
  const runs = part ? xmlRuns(zip.pieces(part), { parent: 'sst', child: 'si', length: SLICE_LENGTH }) : undefined;

  async function readMore(): Promise<void> {
    const next = await runs?.next();
    if (!next || next.done || !('run' in next.value)) throw new Error('it is damaged');
    // SheetJS does not count an empty `<si/>`, which would shift every later string, and it adds one string at the end.
    const strings = next.value.run.replace(STRING_TAG, (_, empty) => (empty ? '<si></si>' : '<si>'));
    for (const { t: text } of openSlice({ strings }).Strings.slice(0, -1)) texts.push(text);
  }

  return async (slice: WorkSheet) => {
    for (const cells of Object.values((slice['!data'] ?? []) as CellObject[][])) {
      for (let column = 0; column < cells.length; column++) {
        if (cells[column]?.t !== SHARED) continue;
        const stored = cells[column]?.v;
        delete cells[column];
        if (stored === undefined) continue;
        while (!(Number(stored) in texts)) await readMore();
        cells[column] = { t: 's', v: texts[Number(stored)] };
      }
    }
  };
}

/** Gives the way to number the rows of one run after another. A row without a number follows the one before it. */
function rowNumbering() {
  let line = 0;
  return (rows: string) =>
    rows.replace(ROW_TAG, (tag, attributes: string) => {
      const stated = /\sr\s*=\s*["'](\d+)/.exec(attributes);
      line = stated ? Number(stated[1]) : line + 1;
      return stated ? tag : `<row r="${line}"${attributes}>`;
    });
}

export const isXlsx = (zip: Zip): boolean => zip.names.some((name) => /^xl[\\/]workbook\.xml$/i.test(name));

export async function slicedBook(zip: Zip): Promise<Book> {
  // Every other part is replaced by a sheet that holds the part's number, so SheetJS tells which part each sheet is in.
  const outline: Record<string, string> = {};
  for (const [index, name] of zip.names.entries()) {
    if (INDEX_PART.test(name)) outline[name] = await zip.text(name);
    else if (!/\.rels$/i.test(name)) outline[name] = sheetXml(`<row><c><v>${index}</v></c></row>`);
  }
  const book = open(zipOf(outline));
  const { sheets, date1904 } = visibleSheets(book);
  const partAt = (path = '') =>
    zip.names.find((name) => `/${name}`.replaceAll('\\', '/').toLowerCase() === path.replace(/^\/?/, '/').toLowerCase());
  const styles = partAt(book.Directory.style);
  const formats = (styles && (await zip.text(styles)).match(NUMBER_FORMATS)?.join('')) ?? '';
  const fillShared = sharedStrings(zip, partAt(book.Directory.sst));

  async function* slicesOf(name: string, part: string | undefined): AsyncGenerator<WorkSheet> {
    // A chart on a sheet of its own has no cells.
    if (!part) return;
    const numbered = rowNumbering();
    // The formats are read again with each slice, which is kept from costing more than the rows themselves.
    const length = Math.max(SLICE_LENGTH, formats.length);
    for await (const next of xmlRuns(zip.pieces(part), { parent: 'sheetData', child: 'row', length })) {
      const content =
        'run' in next
          ? { rows: numbered(next.run).replace(SHARED_TYPE, `$1${SHARED}`), formats, date1904 }
          : { merges: next.after.match(MERGE_TAG)?.join('') };
      const slice = openSlice(content).Sheets.Slice;
      if (!slice) throw damaged(name);
      await fillShared(slice);
      yield slice;
    }
  }

  return {
    date1904,
    sheets: sheets.map(({ name, sheet }) => ({
      name,
      slices: () => slicesOf(name, zip.names[Number(sheet['!data']?.[0]?.[0]?.v)]),
    })),
  };
}
