import { create } from 'qrcode';

import { htmlText } from '@/shared/utils/html';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotTitle } from '@/stock/rules/lotIdentity';
import type { LotIdentity } from '@/stock/types';

import { fitText, LINE_HEIGHT } from './fitText';
import { lotCode, shortLotCode } from './lotCode';
import { COLUMNS, LABELS_PER_PAGE, pagesNeeded, type LabelPaper } from './paper';

interface LabelOrder {
  lots: readonly { lot: LotIdentity & { id: number; uuid: string; itemName: string }; copies: number }[];
  paper: LabelPaper;
  /** Places at the start of the first sheet that are already used. */
  skipped: number;
}

// Millimetres. One design sits in the middle of either size of label, 5 or more from the paper's edges.
const INK = { width: 58, height: 27 };
const QR_SIDE = 21;
/** The code for typing, four blank modules under the QR. */
const SHORT_CODE = { baseline: 26.4, size: 2.8 };
/** Leaves the four blank modules that a reader needs beside the QR. */
const TEXT_LEFT = 25;
const NAME = { top: 0, height: 13, size: 3.8 };
const LOT = { top: 13.5, height: 8, size: 3.4 };
const EXPIRY = { top: 22, height: 5, size: 3.8 };

// iOS prints CSS millimetres too large, so a page is one drawing as wide as the paper. It stops just short of the
// paper's 297, so that rounding cannot spill it onto a blank page.
const PAGE = '<svg viewBox="0 0 210 295">';
const STYLE = `@page { size: A4; margin: 0 }
  body { margin: 0; font: bold 16px Helvetica, Arial, sans-serif; text-rendering: geometricPrecision; -webkit-text-size-adjust: none }
  body > svg { display: block; width: 100% }
  body > svg + svg { page-break-before: always }`;

export const expiryLine = ({ expiry }: LotIdentity): string => `${expiry === null ? '' : 'Exp '}${formatExpiry(expiry)}`;

// Scoring all eight masks is most of the cost of a code. A UUID is random, so any one mask leaves it evenly patterned.
const QR_OPTIONS = { errorCorrectionLevel: 'M', maskPattern: 0 } as const;

function qrDrawing(text: string): string {
  const { size, data } = create(
    [{ mode: 'byte', data: Uint8Array.from(text, (sign) => sign.charCodeAt(0)) }],
    QR_OPTIONS,
  ).modules;
  let bars = '';
  for (let row = 0; row < size; row++) {
    for (let column = 0, run = 0; column <= size; column++) {
      if (column < size && data[row * size + column]) run++;
      else if (run > 0) {
        bars += `M${column - run} ${row}h${run}v1h-${run}z`;
        run = 0;
      }
    }
  }
  return `<path transform="scale(${QR_SIDE / size})" d="${bars}"/>`;
}

// Drawn at the page's 16px and scaled down, since a web view enlarges any font under its minimum size.
function textDrawing(text: string, box: typeof NAME): string {
  const { size, lines } = fitText(text, { width: INK.width - TEXT_LEFT, height: box.height }, box.size);
  const drawn = lines.map((line, index) => `<text y="${16 * (index * LINE_HEIGHT + 0.9)}">${htmlText(line)}</text>`);
  return `<g transform="translate(${TEXT_LEFT} ${box.top}) scale(${size / 16})">${drawn.join('')}</g>`;
}

const shortCodeDrawing = (code: string) =>
  `<text text-anchor="middle" transform="translate(${QR_SIDE / 2} ${SHORT_CODE.baseline}) scale(${SHORT_CODE.size / 16})">${code}</text>`;

/** Fits each distinct text once, since the labels of a run share their names and dates. */
function textDrawer(box: typeof NAME): (text: string) => string {
  const drawn = new Map<string, string>();
  return (text) => {
    const drawing = drawn.get(text) ?? textDrawing(text, box);
    drawn.set(text, drawing);
    return drawing;
  };
}

function placed(drawing: string, place: number, paper: LabelPaper): string {
  const x = paper.left + (place % COLUMNS) * paper.pitch + (paper.width - INK.width) / 2;
  const y = paper.top + Math.floor(place / COLUMNS) * paper.height + (paper.height - INK.height) / 2;
  // A drawing of its own clips whatever an unusually wide font would push into the next label.
  return `<svg x="${x}" y="${y}" width="${INK.width}" height="${INK.height}">${drawing}</svg>`;
}

/** The labels as an HTML document of A4 pages. It refers to nothing outside itself. */
export function labelPages({ lots, paper, skipped }: LabelOrder): string {
  const [name, number, expiry] = [textDrawer(NAME), textDrawer(LOT), textDrawer(EXPIRY)];
  const labels = lots.flatMap(({ lot, copies }) => {
    const codes = qrDrawing(lotCode(lot.uuid)) + shortCodeDrawing(shortLotCode(lot));
    const drawing = codes + name(lot.itemName) + number(lotTitle(lot)) + expiry(expiryLine(lot));
    return Array<string>(copies).fill(drawing);
  });
  const pages = Array.from({ length: pagesNeeded(labels.length, skipped) }, (_, page) => {
    const places = Array.from({ length: LABELS_PER_PAGE }, (_, place) => {
      const drawing = labels[page * LABELS_PER_PAGE + place - skipped];
      return drawing === undefined ? '' : placed(drawing, place, paper);
    });
    return `${PAGE}${places.join('')}</svg>`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Lot labels</title><style>${STYLE}</style><body>${pages.join('')}`;
}
