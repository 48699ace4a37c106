interface FittedText {
  /** The font size, in the box's unit. */
  size: number;
  lines: string[];
}

export const LINE_HEIGHT = 1.15;
const SMALLEST = 1.2;
const STEP = 0.1;

// SVG cannot wrap text, and nothing can be measured before it prints. These widths, in ems, allow for a wide bold sans.
const WIDTHS: [RegExp, number][] = [
  [/[ ijlI.,'|/]/, 0.36],
  [/[ftr!:;()-]/, 0.48],
  [/[mwMW@%æœÆŒЖШЩЫЮФМЉЊшщюфљњ]/, 1.1],
  [/[a-z0-9à-ÿ]/, 0.7],
  [/[ -ʯ]/, 0.82],
  [/[Ͱ-ԯא-ת]/, 0.9],
  [/\p{Extended_Pictographic}/u, 1.4],
];
const WIDEST = 1.05;

/** A letter with its accents, which must stay on one line. */
const lettersOf = (text: string) => text.match(/\P{M}\p{M}*|\p{M}+/gu) ?? [];

// An accent that takes room of its own, as many Indic vowel signs do, counts as a letter.
const emsOf = (text: string) =>
  [...text.replace(/\p{Mn}/gu, '')].reduce((ems, letter) => ems + (WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST), 0);

/** Breaks at spaces, and inside a word only where the word alone is too long for a line. */
function wrap(text: string, lineEms: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(/(?<= )/)) {
    for (const piece of emsOf(word.trimEnd()) > lineEms ? lettersOf(word) : [word]) {
      if (line !== '' && emsOf((line + piece).trimEnd()) > lineEms) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
  }
  return [...lines, line];
}

/** All of `text`, wrapped at the largest size that fits the box. Nothing is cut: half a lot number would mislead. */
export function fitText(text: string, box: { width: number; height: number }, largest: number): FittedText {
  for (let size = largest; ; size -= STEP) {
    const lines = wrap(text, box.width / size);
    if (lines.length * size * LINE_HEIGHT <= box.height || size <= SMALLEST) return { size, lines };
  }
}
