import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { barcodePicture, fakeCamera } from '../support/fakeCamera';
import { test as base } from './app';

export { expect } from './app';

const FILM = path.join(tmpdir(), `lot-tracker-camera-${process.pid}.y4m`);
const camera = fakeCamera(FILM);

/** The `app` fixture in a browser that has a camera: `camera.show(...pngs)`, or `camera.showCode('ean13', digits)`. */
export const test = base.extend({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, args: [...launchOptions.args, ...camera.args] }),
    { scope: 'worker' },
  ],
  camera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
    async ({}, use) => {
      await camera.reset();
      await use({ show: camera.show, showCode: async (...code) => camera.show(await barcodePicture(...code)) });
      rmSync(FILM);
    },
    { auto: true },
  ],
});
