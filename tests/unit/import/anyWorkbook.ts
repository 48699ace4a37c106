import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { utils } from 'xlsx';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const CONTENT = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const FORMATS = [0, 14, 49, 164, 165, 3];

const tricky = [
  'a',
  '7',
  ' ',
  '\n',
  'é',
  '김',
  '🍅',
  '&',
  '<',
  '>',
  '_x0041_',
  '<row r="9">',
  '</sheetData>',
  '<si>',
  '<c t="s">',
  '<!--',
];
const texts = fc.array(fc.constantFrom(...tricky), { maxLength: 3 }).map((parts) => parts.join(''));
const strings = fc.record({ text: texts, form: fc.constantFrom('plain', 'rich', 'phonetic', 'cdata', 'empty') });
const cells = fc.record({
  type: fc.constantFrom(
    's',
    's',
    's',
    'n',
    'formula',
    'sharedFormula',
    'inlineStr',
    'str',
    'b',
    'e',
    'd',
    'blank',
    'blankShared',
  ),
  number: fc.nat(50_000),
  string: strings,
  style: fc.nat(FORMATS.length - 1),
  skip: fc.constantFrom(0, 0, 0, 2),
  named: fc.boolean(),
});
const rows = fc.record({
  skip: fc.constantFrom(0, 0, 1, 500),
  named: fc.boolean(),
  hidden: fc.boolean(),
  cells: fc.array(cells, { maxLength: 4 }),
});
export const books = fc.record({
  sheets: fc.array(
    fc.record({
      state: fc.constantFrom('visible', 'visible', 'hidden', 'veryHidden'),
      rows: fc.array(rows, { maxLength: 30, size: 'max' }),
      merges: fc.subarray(['A1:A3', 'B2:C9']),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  shared: fc.array(strings, { minLength: 1, maxLength: 25, size: 'max' }),
  prefix: fc.constantFrom('', 'x:'),
  quote: fc.constantFrom('"', "'"),
  between: fc.constantFrom('', '\n  ', '<!-- <row r="2"><c t="s"><v>0</v></c></row> <si> -->'),
  folder: fc.constantFrom('worksheets', 'other'),
  date1904: fc.boolean(),
  styled: fc.boolean(),
  level: fc.constantFrom(0, 6),
});

/**
 * A workbook in the many ways that the format allows. SheetJS by itself misreads comments, CDATA, an empty `<si/>` and an
 * empty row without a number, so the `plain` file says the same without those.
 */
export function xlsxOf({ sheets, shared, prefix, quote, between, folder, date1904, styled, level }, plain) {
  const gap = plain ? between.replace(/<!--.*/, '') : between;
  const tag = (name, attributes, ...content) => {
    const given = Object.entries(attributes).flatMap(([key, value]) =>
      value === undefined ? [] : ` ${key}=${quote}${value}${quote}`,
    );
    const inner = content.flat().join('');
    return `<${prefix}${name}${given.join('')}${inner ? `>${inner}</${prefix}${name}>` : '/>'}`;
  };
  const root = (name, ...content) => `<?xml version="1.0"?>\n${tag(name, { [prefix ? 'xmlns:x' : 'xmlns']: MAIN }, ...content)}`;
  const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  const t = (xml) => `<${prefix}t xml:space="preserve">${xml}</${prefix}t>`;
  const stringXml = ({ text, form }) =>
    ({
      plain: t(escaped(text)),
      rich: tag('r', {}, tag('rPr', {}, tag('b', {})), t(escaped(text))) + tag('r', {}, t('!')),
      phonetic: t(escaped(text)) + tag('rPh', {}, t('ヨミ')),
      cdata: t(plain ? escaped(text) : `<![CDATA[${text}]]>`),
      empty: plain ? t('') : '',
    })[form];
  const v = (value) => tag('v', {}, String(value));

  function cellXml({ type, number, string, style }, r) {
    const [t, ...content] = {
      s: ['s', v(number % shared.length)],
      n: [undefined, v(number / 4)],
      formula: ['n', tag('f', {}, 'A1&amp;B1'), v(number)],
      sharedFormula: ['s', tag('f', { t: 'shared', si: 0 }), v(number % shared.length)],
      // Without a reference, SheetJS takes an r="…" in the text for one.
      inlineStr: ['inlineStr', tag('is', {}, stringXml({ ...string, text: string.text.replaceAll('r=', '') }))],
      str: ['str', tag('f', {}, 'A1'), v(escaped(string.text.replaceAll('r=', '')))],
      b: ['b', v(number % 2)],
      e: ['e', v('#REF!')],
      d: ['d', v('2027-05-31T00:00:00')],
      blank: [],
      blankShared: ['s'],
    }[type];
    return tag('c', { r, s: style, t }, content);
  }

  function sheetXml({ rows, merges }) {
    let line = 0;
    const rowsXml = rows.map(({ skip, named, hidden, cells }) => {
      line += 1 + skip;
      let column = -1;
      const content = cells.map((cell) => {
        column += 1 + cell.skip;
        return cellXml(cell, cell.named || cell.skip ? utils.encode_cell({ r: line - 1, c: column }) : undefined);
      });
      return gap + tag('row', { hidden: hidden ? 1 : undefined, r: plain || named || skip ? line : undefined }, content);
    });
    const after = [
      tag('rowBreaks', {}),
      tag(
        'mergeCells',
        {},
        merges.map((ref) => tag('mergeCell', { ref })),
      ),
      '<xdr:row>4</xdr:row>',
    ];
    return root('worksheet', tag('dimension', { ref: 'A1' }), tag('sheetData', {}, rowsXml), after);
  }

  // The parts are numbered against the order of the sheets.
  const pathOf = (index) => `${folder}/sheet${sheets.length - index}.xml`;
  const override = (name, type) => `<Override PartName="/xl/${name}.xml" ContentType="${CONTENT}.${type}+xml"/>`;
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types">${override('workbook', 'sheet.main')}${override('texts', 'sharedStrings')}${styled ? override('looks', 'styles') : ''}</Types>`,
    'xl/workbook.xml': root(
      'workbook',
      tag('workbookPr', { date1904 }),
      tag(
        'sheets',
        {},
        sheets.map(({ state }, index) => tag('sheet', { name: `Blatt ü${index}`, state, 'r:id': `id${index}` })),
      ),
    ),
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${PACKAGE}/relationships">${sheets.map((_, index) => `<Relationship Id="id${index}" Type="${OFFICE}/worksheet" Target="${index % 2 ? '/xl/' : ''}${pathOf(index)}"/>`).join('')}</Relationships>`,
    'xl/texts.xml': root(
      'sst',
      shared.map((string) => gap + tag('si', {}, stringXml(string))),
    ),
    'xl/looks.xml': root(
      'styleSheet',
      tag(
        'numFmts',
        {},
        tag('numFmt', { numFmtId: 164, formatCode: 'yyyy&quot;년&quot; mm' }),
        tag('numFmt', { numFmtId: 165, formatCode: '000000' }),
      ),
      tag('cellStyleXfs', {}, tag('xf', { numFmtId: 14 })),
      tag(
        'cellXfs',
        {},
        FORMATS.map((numFmtId) => tag('xf', { numFmtId })),
      ),
    ),
    ...Object.fromEntries(sheets.map((sheet, index) => [`xl/${pathOf(index)}`, sheetXml(sheet)])),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), { level });
}
