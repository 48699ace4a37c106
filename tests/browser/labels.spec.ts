import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { printedPages } from '../support/printedPages';
import { expect, test } from './cameraApp';

// The makers' figures, in millimetres: where the label in each place of a sheet lies.
const onWideSheet = (place) => [(place % 3) * 70, 0.5 + Math.floor(place / 3) * 37, 70, 37];
const onNarrowSheet = (place) => [7.2 + (place % 3) * 66.04, 12.9 + Math.floor(place / 3) * 33.9, 63.5, 33.9];
const PLACES = Array.from({ length: 24 }, (_, place) => place);

test.beforeEach(({ page }) =>
  page.addInitScript(() => (window.print = () => (top.printed = `<!doctype html>${document.documentElement.outerHTML}`))),
);

/** Taps the button, and prints to PDF what the app hands to the print dialog. */
async function print(app, page, button, shot) {
  await app.tap(button);
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const pages = await printedPages(await paper.pdf({ preferCSSPageSize: true }));
  await paper.close();
  if (process.env.SHOTS) writeFileSync(path.join(process.env.SHOTS, `${shot}.png`), pages[0].picture());
  return pages;
}

// A computer without fonts for the other scripts prints boxes for them.
const latinOf = (text) => text.replace(/[^!-ÿ]/g, '');

const typedCode = (lotId, code) => `L${lotId}-${code.slice(-4).toUpperCase()}`;

const codesOfLots = async (shop) => (await shop.rows('SELECT uuid FROM lots ORDER BY id')).map(({ uuid }) => `lot:v1:${uuid}`);

test('25 labels fill two A4 pages, and a printed one opens its lot, locked', async ({ app, page, camera }) => {
  const [a1, b7] = await app.seed(async (shop) => {
    await shop.stock('Extra virgin olive oil', ['A1', '2027-05-31', 5], ['B7', '2027-08-01', 9]);
    return codesOfLots(shop);
  });
  await app.open('/item/1');
  await app.tap('Print labels');
  await app.field(/Copies of Lot A1/).fill('23');
  await app.tap(/One more of Lot B7/);
  await app.check('labels');
  await app.tap('Back');
  await app.tap('Keep editing');
  const pages = await print(app, page, 'Print 25 labels on 2 sheets', 'labels-wide');
  await app.tap('Back');
  await expect(app.heading('Lots')).toBeVisible();

  expect(pages.map(({ size }) => size.join())).toEqual(['210,297', '210,297']);
  const decoded = [];
  for (const sheet of pages) for (const place of PLACES) decoded.push((await sheet.codesIn(onWideSheet(place))).join());
  expect(decoded).toEqual([...Array(23).fill(a1), b7, b7, ...Array(23).fill('')]);
  expect(pages[1].texts.map(({ text }) => text).join(' ')).toBe(
    `${typedCode(2, b7)} Extra virgin olive oil Lot B7 Exp 1 Aug 2027`,
  );
  const edges = [
    [0, 0, 5, 296],
    [205, 0, 4.5, 296],
    [0, 0, 209, 5],
    [0, 292, 209, 4.5],
  ];
  expect(edges.filter(pages[0].inkIn)).toEqual([]);

  await camera.show(pages[1].picture(onWideSheet(0)));
  await app.open('/scan');
  await expect(app.text('Locked to lot B7')).toBeVisible();
  await app.check('scan-lot-sheet');
  for (const [action, sign] of [
    ['Receive', app.text('Locked to this lot')],
    ['Count', app.field(/Counted: .*B7/).and(page.locator(':focus'))],
  ]) {
    await app.tap(action);
    await expect(sign).toBeVisible();
    await app.tap('Back');
    await app.tap('Use it again');
  }
  await app.tap('Ship');
  await expect(app.text(/An earlier expiry is in stock/)).toBeVisible();
  await app.field('Quantity').fill('4');
  await app.tap('Confirm');
  await expect(app.toast()).toBeVisible();
  const stored = await app.stored();
  expect((await stored.lots()).map((lot) => lot.at(-1))).toEqual([5, 5]);
  expect(await stored.rows("SELECT source FROM movements WHERE type = 'SHIP'")).toEqual([{ source: 'SCAN' }]);
});

test('any text prints whole inside its label, part-way down the smaller sheet', async ({ app, page }) => {
  const name = '</text><b>Fish & "Chips" WWWWWWWWWWWWMMMM Ελληνικό Щёлочь 포기김치 特級初榨橄欖油 crème brûlée &amp; 1 kg';
  const lotNos = ['<i>&lt;', 'W'.repeat(64), '김'.repeat(40)];
  const codes = await app.seed(async (shop) => {
    await shop.stock(name, ...lotNos.map((lotNo) => [lotNo, null, 1]));
    return codesOfLots(shop);
  });
  await app.open('/labels?itemId=1');
  await app.choose('63.5 × 33.9 mm');
  await expect(page.getByRole('radio', { name: '63.5 × 33.9 mm' })).toBeChecked();
  await app.field('Labels already used').fill('24');
  await expect(app.button('Print labels')).toBeDisabled();
  await app.check('labels-long');
  await app.field('Labels already used').fill('20');
  const [sheet, ...more] = await print(app, page, 'Print 3 labels on 1 sheet', 'labels-narrow');

  expect(more).toEqual([]);
  expect(PLACES.filter((place) => sheet.inkIn(onNarrowSheet(place)))).toEqual([20, 21, 22]);
  let placed = 0;
  for (const [index, lotNo] of lotNos.entries()) {
    const [left, top, width, height] = onNarrowSheet(20 + index);
    const inside = ({ box: [x, y, w, h] }) => x > left && y > top && x + w < left + width - 2.7 && y + h < top + height - 3;
    const printed = sheet.texts.filter(inside).map(({ text }) => text);
    expect(latinOf(printed.join(''))).toBe(latinOf(`${typedCode(index + 1, codes[index])}${name}Lot${lotNo}No expiry`));
    placed += printed.length;
    expect(await sheet.codesIn([left, top, width, height])).toEqual([codes[index]]);
  }
  expect(placed).toBe(sheet.texts.length);
  await page.reload();
  await expect(page.getByRole('radio', { name: '63.5 × 33.9 mm' })).toBeChecked();
});

test('an item with no stock leads to Receive, and a stale link to Home', async ({ app }) => {
  await app.seed((shop) => shop.stock('Tahini'));
  await app.open('/labels?itemId=1');
  await expect(app.heading('No lots in stock')).toBeVisible();
  await app.check('labels-empty');
  await app.tap('Receive');
  await expect(app.field('Expiry')).toBeVisible();
  await app.open('/labels?itemId=9');
  await expect(app.button('Go to Home')).toBeVisible();
});
