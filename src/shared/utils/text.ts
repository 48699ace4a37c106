/** Users' text as it is stored: one Unicode form, trimmed, and without control characters (a NUL cuts text short in SQLite). */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u0000-\u0008\u000B-\u001F\u007F]/g, '')
    .trim();
}

/** As `cleanText`, for text that must fit on one line. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s*[\t\n]\s*/g, ' ');
}

// Latin, Hebrew and Arabic marks, which people leave out when they search.
const ACCENTS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u0652]/g;
// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', æ: 'ae', œ: 'oe', ς: 'σ', '’': "'" };

/** Text without case or accents, for searching and sorting. SQLite folds ASCII alone, so this form is stored beside the original. */
export function foldText(text: string): string {
  return cleanLine(text)
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[øłđðþæœς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
