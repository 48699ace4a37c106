import { expect, test } from './app';

/** Puts a recorder in place of the browser's notifications. */
const standIn = (page, permission) =>
  page.addInitScript((permission) => {
    window.notices = [];
    window.Notification = class {
      static permission = permission;
      static requestPermission = async () => (Notification.permission = 'granted');
      constructor(title, { body }) {
        window.notices.push(Object.assign(this, { text: `${title}. ${body}` }));
      }
    };
  }, permission);

const stockFeta = (shop) => shop.stock({ name: 'Feta', safetyStock: 10 }, ['F1', '2027-03-15', 12]);

test('a drop and an expiry are announced, and each opens its list', async ({ app, page, clock }) => {
  await app.seed(stockFeta);
  await standIn(page, 'default');
  const shown = () => page.evaluate(() => window.notices.map(({ text }) => text));
  const tapLatest = () => page.evaluate(() => window.notices.at(-1).onclick());
  // The time is set first: the notice of the drop then shows that the plan has been made with it.
  await app.open('/settings');
  await page.locator('input[type=time]').fill('18:30');
  await expect(app.text('Notify at 18:30')).toBeVisible();
  await app.check('settings-notifications');
  await app.tab('Home');
  await app.tap('Ship');
  await app.tap(/Feta/);
  await app.field('Quantity').fill('4');
  await app.tap('Confirm');
  await expect.poll(shown).toEqual(['1 item is below safety stock. Feta (8 of 10 ea)']);
  await tapLatest();
  await expect(page.getByRole('radio', { name: 'Low stock' })).toBeChecked();

  await expect(async () => {
    await clock.fastForward('07:00:00');
    expect((await shown()).slice(1)).toEqual(['1 lot is near expiry. Newly due: Feta (F1) D-5']);
  }).toPass({ intervals: [500], timeout: 15_000 });
  await tapLatest();
  await expect(app.heading('Expiring')).toBeVisible();
});

test('with permission denied, Settings says where to allow it and the badges still count', async ({ app, page }) => {
  await app.seed(stockFeta);
  await standIn(page, 'denied');
  await app.open('/settings');
  await expect(app.button('Enable in system settings')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Expiring, 1 need attention' })).toBeVisible();
  await expect(app.text('Your data stays in this browser')).toBeVisible();
  await app.check('settings-denied');
  await page.getByRole('switch', { name: /Notifications/ }).click();
  await expect(app.button('Enable in system settings')).toBeHidden();
  expect(await (await app.stored()).rows('SELECT notifications_on FROM settings')).toEqual([{ notifications_on: 0 }]);
});
