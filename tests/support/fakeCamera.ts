import { mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { toBuffer } from 'bwip-js/node';

const WIDTH = 960;
const HEIGHT = 720;
const MARGIN = 40;
const HEADER = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\n`);
const FRAME_MARK = 'FRAME\n';
const FRAME_BYTES = FRAME_MARK.length + WIDTH * HEIGHT * 1.5;
/** Each of several pictures stays for 0.8 s. The app looks every 0.3 s. */
const FRAMES_PER_PICTURE = 4;

/** A PNG of a barcode. `symbology` is bwip-js's name: `ean13`, `gs1-128`, `gs1datamatrix`, `qrcode` and so on. */
export function barcodePicture(symbology: string, text: string, options: object = {}): Promise<Buffer> {
  return toBuffer({ bcid: symbology, text, scale: 2, ...options });
}

/** One grey frame, with the picture in the middle of white paper. */
async function frameOf(picture?: Buffer): Promise<Buffer> {
  const pen = createCanvas(WIDTH, HEIGHT).getContext('2d');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  if (picture) {
    const image = await loadImage(picture);
    const fit = Math.min((WIDTH - 2 * MARGIN) / image.width, (HEIGHT - 2 * MARGIN) / image.height);
    // A whole scale keeps the edges of the bars sharp.
    const scale = fit < 1 ? fit : Math.min(4, Math.floor(fit));
    const [width, height] = [image.width * scale, image.height * scale];
    pen.imageSmoothingEnabled = scale < 1;
    pen.drawImage(image, Math.round((WIDTH - width) / 2), Math.round((HEIGHT - height) / 2), width, height);
  }
  const { data } = pen.getImageData(0, 0, WIDTH, HEIGHT);
  const frame = Buffer.alloc(FRAME_BYTES, 128);
  frame.write(FRAME_MARK);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) frame[FRAME_MARK.length + pixel] = data[pixel * 4 + 1] ?? 0;
  return frame;
}

/** Chromium's camera, played from the film in `file`. Call `reset` before the browser first opens it. */
export function fakeCamera(file: string) {
  return {
    /** For Chromium's command line. They also answer its permission prompt. */
    args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    /** Starts a new, blank film. */
    async reset() {
      mkdirSync(path.dirname(file), { recursive: true });
      rmSync(file, { force: true });
      writeFileSync(file, Buffer.concat([HEADER, await frameOf()]));
    },
    /** Holds PNGs before the camera, in turn and over again; none shows blank paper. A camera that is running follows. */
    async show(...pictures: Buffer[]) {
      const frames = await Promise.all(pictures.length > 0 ? pictures.map(frameOf) : [frameOf()]);
      const round = frames.length > 1 ? frames.flatMap((frame) => Array<Buffer>(FRAMES_PER_PICTURE).fill(frame)) : frames;
      // Chromium keeps the file open, so it is overwritten in place and never gets shorter.
      const rounds = Math.ceil((statSync(file).size - HEADER.length) / FRAME_BYTES / round.length);
      writeFileSync(file, Buffer.concat([HEADER, ...Array<Buffer[]>(rounds).fill(round).flat()]), { flag: 'r+' });
    },
  };
}
