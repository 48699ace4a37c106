import { create } from 'qrcode';

import { formatExpiry } from '@/stock/rules/expiry';
import { lotTitle } from '@/stock/rules/lotIdentity';
import type { LotIdentity } from '@/stock/types';

import { fitText, LINE_HEIGHT } from './fitText';
import { lotCode } from './lotCode';
import { COLUMNS, LABELS_PER_SHEET, sheetsNeeded, type LabelSheet } from './sheets';

interface LabelOrder {
  itemName: string;
  lots: readonly { lot: LotIdentity & { uuid: string }; copies: number }[];
  sheet: LabelSheet;
  /** Places at the start of the first sheet that are already used. */
  skipped: number;
}

// Millimetres. One design sits in the middle of either size of label, 5 or more from the paper's edges.
const INK = { width: 58, height: 27 };
const QR_SIDE = 22;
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

const asText = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function qrDrawing(text: string): string {
  const { size, data } = create(text, { errorCorrectionLevel: 'M' }).modules;
  const rows = Array.from({ length: size }, (_, row) => data.subarray(row * size, (row + 1) * size).join(''));
  const bars = rows.flatMap((modules, row) =>
    [...modules.matchAll(/1+/g)].map(({ 0: run, index }) => `M${index} ${row}h${run.length}v1h-${run.length}z`),
  );
  return `<path transform="translate(0 ${(INK.height - QR_SIDE) / 2}) scale(${QR_SIDE / size})" d="${bars.join('')}"/>`;
}

// Drawn at the page's 16px and scaled down, since a web view enlarges any font under its minimum size.
function textDrawing(text: string, box: typeof NAME): string {
  const { size, lines } = fitText(text, { width: INK.width - TEXT_LEFT, height: box.height }, box.size);
  const drawn = lines.map((line, index) => `<text y="${16 * (index * LINE_HEIGHT + 0.9)}">${asText(line)}</text>`);
  return `<g transform="translate(${TEXT_LEFT} ${box.top}) scale(${size / 16})">${drawn.join('')}</g>`;
}

function placed(drawing: string, place: number, sheet: LabelSheet): string {
  const x = sheet.left + (place % COLUMNS) * sheet.pitch + (sheet.width - INK.width) / 2;
  const y = sheet.top + Math.floor(place / COLUMNS) * sheet.height + (sheet.height - INK.height) / 2;
  // A drawing of its own clips whatever an unusually wide font would push into the next label.
  return `<svg x="${x}" y="${y}" width="${INK.width}" height="${INK.height}">${drawing}</svg>`;
}

/** The labels as an HTML document of A4 pages. It refers to nothing outside itself. */
export function labelPages({ itemName, lots, sheet, skipped }: LabelOrder): string {
  const name = textDrawing(itemName, NAME);
  const labels = lots.flatMap(({ lot, copies }) => {
    const drawing = qrDrawing(lotCode(lot.uuid)) + name + textDrawing(lotTitle(lot), LOT) + textDrawing(expiryLine(lot), EXPIRY);
    return Array<string>(copies).fill(drawing);
  });
  const pages = Array.from({ length: sheetsNeeded(labels.length, skipped) }, (_, page) => {
    const places = Array.from({ length: LABELS_PER_SHEET }, (_, place) => {
      const drawing = labels[page * LABELS_PER_SHEET + place - skipped];
      return drawing === undefined ? '' : placed(drawing, place, sheet);
    });
    return `${PAGE}${places.join('')}</svg>`;
  });
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Lot labels</title><style>${STYLE}</style><body>${pages.join('')}`;
}
