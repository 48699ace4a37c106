// Control characters (a NUL cuts text short in SQLite), soft hyphens, zero-width spaces and direction marks.
const INVISIBLE =
  /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\u00AD\u061C\u180E\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const OTHER_SPACES = /[\u00A0\u1680\u2000-\u200A\u2028\u2029\u202F\u205F\u3000]/g;
const JOINERS = /[\u200C\u200D]+/g;

/** A joiner shapes the word in Persian and Indic scripts, and builds emoji. After a Latin letter or a digit it does nothing. */
const keptJoiner = (joiners: string, at: number, text: string) => (text.charCodeAt(at - 1) >= 0x600 ? joiners : '');

/**
 * Typed, scanned or imported text as it is stored: one Unicode form, trimmed, with plain spaces, and without the invisible
 * characters that come with pasted text and would keep two equal-looking texts from matching.
 */
export function cleanText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.trim();
  return text.replace(INVISIBLE, '').replace(OTHER_SPACES, ' ').replace(JOINERS, keptJoiner).normalize('NFC').trim();
}

/** As `cleanText`, for text that must fit on one line. */
export function cleanLine(text: string): string {
  // Each run of spaces is matched once. A pattern that looked for the line break in it would take quadratic time.
  return cleanText(text).replace(/\s{2,}|[\t\n]/g, (run) => (/[\t\n]/.test(run) ? ' ' : run));
}

// Latin, Hebrew and Arabic marks, which people leave out when they search.
const ACCENTS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u0652]/g;
// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', æ: 'ae', œ: 'oe', ς: 'σ', '’': "'" };

/** Text without case or accents, for searching and sorting. SQLite folds ASCII alone, so this form is stored beside the original. */
export function foldText(text: string): string {
  // Most text is plain ASCII with single spaces, and an import folds several texts in each of its rows.
  if (!/[^ -~]| {2}/.test(text)) return text.trim().toLowerCase();
  return cleanLine(text)
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(JOINERS, '')
    .replace(/ {2,}/g, ' ')
    .replace(/[øłđðþæœς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** A name folded, with each number after its count of digits, so that "150 g" sorts before "1000 g". Equal names have equal keys. */
export const sortKey = (name: string): string =>
  foldText(name).replace(/(\d+)(?:[.,]\d+)?/g, (number, whole: string) => Math.min(whole.length, 9) + number);

/** Text, which may be the user's own, as a file's name without its extension. */
export const fileNameOf = (text: string): string => text.replace(/[^\p{L}\p{M}\d-]+/gu, '-').slice(0, 60);
