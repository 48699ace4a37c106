import path from 'node:path';

import { SAMPLE_STOCK } from '@/features/sample/sampleStock';
import { enterCount } from '@/stock/commands/countEntry';
import { startCount } from '@/stock/commands/countSession';
import { loadSamples } from '@/stock/commands/samples';
import { ship } from '@/stock/commands/ship';

import { expect, test } from './app';
import { layoutFaults, NARROW } from './soundScreen';

/** What a header, toolbar and footer must leave to the part that scrolls. */
const LEAST_ROOM = 200;

/** Runs in the page: words and figures that are broken across lines, and typed text or a placeholder that does not fit its field. */
function brokenText() {
  const faults = [];
  const range = document.createRange();
  const ruler = document.createElement('canvas').getContext('2d');
  for (const element of document.querySelectorAll('body *:not([aria-hidden="true"] *)')) {
    if (element.matches('input:not([aria-hidden])') && element.value && element.scrollWidth > element.clientWidth + 1)
      faults.push(`cut short: ${element.value}`);
    if (element.matches('input:placeholder-shown')) {
      const { fontSize, fontFamily } = getComputedStyle(element);
      ruler.font = `${fontSize} ${fontFamily}`;
      if (ruler.measureText(element.placeholder).width > element.clientWidth) faults.push(`cut short: ${element.placeholder}`);
    }
    for (const node of [...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)) {
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d,.]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) faults.push(`broken: ${word}`);
      }
    }
  }
  return faults;
}

test.use({ viewport: NARROW });

test('with text at 200% on a small phone, no main screen clips, breaks a word or hides its main action', async ({
  app,
  page,
  context,
}) => {
  await app.seed(async (shop) => {
    const itemId = await shop.stock(
      { name: 'Extra virgin olive oil, 500 ml', unit: 'bottle', ean13: '9521234543213', unitsPerBox: 12, safetyStock: 2000 },
      ['L24-0311', '2027-03-15', 20],
      ['L24-0712', '2027-08-31', 1250],
      ['L23-0909', '2027-03-01', 4],
    );
    await startCount(shop.ledger, null);
    await enterCount(shop.ledger, { itemId, lotNo: 'L24-0311', expiry: '2027-03-15' }, 18);
    await enterCount(shop.ledger, { itemId, lotNo: 'L24-0712', expiry: '2027-08-31' }, 1248);
    await ship(shop.ledger, { itemId, qty: 5, memo: 'Restaurant order' });
  });
  const browser = await context.newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  async function expectSound(name, action) {
    await action.waitFor();
    if (process.env.SHOTS) await page.screenshot({ path: path.join(process.env.SHOTS, `large-${name}.png`) });
    const faults = [...(await page.evaluate(layoutFaults)), ...(await page.evaluate(brokenText))];
    expect.soft(faults, name).toEqual([]);
    await expect.soft(action, name).toBeInViewport({ ratio: 1 });
    const scroller = await page.locator('div[tabindex="0"]:not([role]):not([aria-hidden="true"] *)').boundingBox();
    expect.soft(scroller.height, `${name}: room to scroll in`).toBeGreaterThanOrEqual(LEAST_ROOM);
  }

  await app.open();
  await expect(app.text('Sell first')).toHaveCSS('font-size', '32px');
  await expectSound('home', app.button('Ship'));
  await app.tab('Items');
  await app.button(/olive oil/).waitFor();
  await expectSound('items', app.button('Add item'));
  await app.tap(/olive oil/);
  await app.text('Restaurant order').waitFor();
  await expectSound('item', app.button('Ship'));

  await app.tap('Receive');
  await app.field('Lot number').fill('L24-0712');
  await app.field('Expiry').fill('20270831');
  await app.field('Quantity').fill('1200');
  await app.text(/^Adds to/).waitFor();
  await expectSound('receive', app.button('Save'));
  await app.tap('Boxes');
  await app.field('Boxes').fill('100');
  await expectSound('receive-boxes', app.button('Save'));
  await app.tap('Save');
  await app.toast().waitFor();
  await expectSound('item-saved', app.button('Undo'));

  await app.tap('Ship');
  await app.field('Quantity').fill('5000');
  // The receipt's Undo must not follow into the order. It would end by itself in time, so this does not wait.
  expect(await app.toast().count()).toBe(0);
  await expectSound('ship-refused', app.button('Confirm'));
  await app.field('Quantity').fill('1200');
  await expectSound('ship', app.button('Confirm'));
  await app.field('Quantity').clear();

  await app.open('/count?resume=1');
  await app.field(/^Counted: .*L24-0712/).waitFor();
  await expectSound('count', app.button('Review'));
  await app.tap('Review');
  await expectSound('review', app.button('Apply'));

  await app.open('/activity?search=olive');
  await app.choose('Orders');
  await expectSound('activity', app.heading('Activity'));
  await app.tap(/olive oil.*Order/);
  await expectSound('record', app.button('Amend'));
  await app.tap('Return');
  await app.field(/^Coming back/).waitFor();
  await expectSound('return', app.button('Take back'));
  await app.open('/lot/trace?id=2');
  await expectSound('trace', app.button('Hold'));

  await app.open('/expiring');
  await app.text('Lot L24-0712').waitFor();
  await expectSound('expiring', app.button('Write off all'));
  await app.tab('Settings');
  await expectSound('settings', app.heading('Settings'));

  await app.seed((shop) => loadSamples(shop.ledger, SAMPLE_STOCK));
  for (const [route, text, action] of [
    ['/value', /in 3 lots/, app.button('Share as xlsx')],
    ['/to-order', /sellable/, app.heading('To order')],
    ['/reports', 'Most wasted', app.heading('Reports')],
    ['/expiring?group=risk', /will be left/, app.heading('Expiring')],
    ['/labels?itemId=2', 'Lots and copies', app.button(/^Print/)],
    ['/scan', 'Type a code', app.button('Look up')],
    ['/receive?itemId=2', 'Expiry', app.button('Save')],
    ['/item/edit', 'Safety stock', app.button('Save and receive')],
  ]) {
    await app.open(route);
    await app.text(text).first().waitFor();
    await expectSound(route.replace(/\W+/g, ''), action);
  }
});
