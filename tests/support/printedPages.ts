import { readFileSync } from 'node:fs';

import { createCanvas } from '@napi-rs/canvas';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

/** About 200 dots an inch, which is coarser than any office printer. */
const DOTS_PER_MM = 8;
const MM_PER_POINT = 25.4 / 72;

prepareZXingModule({ overrides: { wasmBinary: readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm') } });

function printedPage(canvas, size, texts) {
  const dots = (box) => box.map((mm) => Math.round(mm * DOTS_PER_MM));
  const pixelsOf = (box) => canvas.getContext('2d').getImageData(...dots(box));
  return {
    size,
    /** Each run of text, with its box. Every box here is [left, top, width, height] in millimetres. */
    texts,
    picture(box = [0, 0, ...size]) {
      const pixels = pixelsOf(box);
      const part = createCanvas(pixels.width, pixels.height);
      part.getContext('2d').putImageData(pixels, 0, 0);
      return part.toBuffer('image/png');
    },
    codesIn: async (box) => (await readBarcodes(pixelsOf(box), { formats: ['QRCode'] })).map(({ text }) => text),
    inkIn: (box) => pixelsOf(box).data.some((value) => value < 200),
  };
}

/** The pages of a PDF as they come out of a printer. */
export async function printedPages(pdf) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const viewport = page.getViewport({ scale: DOTS_PER_MM * MM_PER_POINT });
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    const texts = (await page.getTextContent()).items
      .filter(({ str }) => str.trim() !== '')
      .map(({ str, transform: [, , , , x, y], width, height }) => ({
        text: str,
        box: [x, page.view[3] - y - height, width, height].map((points) => points * MM_PER_POINT),
      }));
    pages.push(
      printedPage(
        canvas,
        [viewport.width, viewport.height].map((length) => Math.round(length / DOTS_PER_MM)),
        texts,
      ),
    );
  }
  return pages;
}
