import { Refusal } from '@/stock/refusal';

/** An application identifier and its data. */
export type Gs1Field = [ai: string, value: string];

/** Ends a field of variable length. The symbol's FNC1 arrives as this. */
export const GS = '\u001d';

/** The data lengths that GS1 fixes by an identifier's first two digits. Every other field runs to a GS or the end. */
const FIXED_LENGTHS: [RegExp, number][] = [
  [/^00/, 18],
  [/^0[1-3]/, 14],
  [/^1[1-9]/, 6],
  [/^20/, 2],
  [/^3[1-6]/, 6],
  [/^41/, 13],
];

const IDENTIFIER = /^(?:(?:3[1-69]|43|7[02]|8[0-2])\d\d|(?:2[3-5]|4[0-2]|71)\d|\d\d)/;

const fixedLength = (ai: string) => FIXED_LENGTHS.find(([start]) => start.test(ai))?.[1];

export const malformed = (cause: string) => new Refusal('malformed', cause);

/** Refuses a field that is empty, or that lacks the digits which GS1 fixes for it. */
export function checkField([ai, value]: Gs1Field): Refusal | undefined {
  const length = fixedLength(ai);
  if (length !== undefined && (value.length !== length || /\D/.test(value))) {
    return malformed(`Field (${ai}) of this code should have ${length} digits.`);
  }
  return value === '' ? malformed(`Field (${ai}) of this code is empty.`) : undefined;
}

/** The fields as a symbol holds them: run together, with a GS after each variable one. A spare GS is passed over. */
export function fieldsOfSymbol(text: string): Gs1Field[] | Refusal {
  const fields: Gs1Field[] = [];
  for (let rest of text.split(GS)) {
    while (rest !== '') {
      const ai = IDENTIFIER.exec(rest)?.[0];
      if (ai === undefined) return malformed('Part of this code is not a GS1 field.');
      const end = ai.length + (fixedLength(ai) ?? rest.length);
      fields.push([ai, rest.slice(ai.length, end)]);
      rest = rest.slice(end);
    }
  }
  return fields;
}

export const isPrintedForm = (text: string): boolean => /^\(\d{2,4}\)/.test(text);

/** The fields as they are printed under the bars: "(01) 09521234543213 (10) B7". No field can hold a space. */
export function fieldsOfPrint(text: string): Gs1Field[] {
  const fields = text.replace(/\s/g, '').matchAll(/\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/g);
  return [...fields].map(([, ai = '', value = '']) => [ai, value]);
}

const LINK = /^https?:\/\/[^?#]*?\/01\/(\d{8}|\d{12,14})((?:\/[^?#]*)?)(?:\?([^#]*))?(?:#.*)?$/i;

/** The fields of a GS1 Digital Link, on any host; null for other text. The address is only read, never opened. */
export function fieldsOfLink(text: string): Gs1Field[] | Refusal | null {
  const [, gtin, path = '', query = ''] = LINK.exec(text) ?? [];
  if (gtin === undefined) return null;
  const pairs = [...path.matchAll(/\/([^/]+)\/([^/]+)/g), ...query.matchAll(/(?:^|&)([^=&]+)=([^&]*)/g)];
  try {
    const fields = pairs
      .filter(([, key = '']) => /^\d{2,4}$/.test(key))
      .map(([, ai = '', value = '']): Gs1Field => [ai, decodeURIComponent(value)]);
    return [['01', gtin.padStart(14, '0')], ...fields];
  } catch {
    return malformed('This link has a broken % escape.');
  }
}
