import { expect } from './app';

export const counted = (app, lotNo) => app.field(new RegExp(`^Counted: .*Lot ${lotNo} `));
export const rowOf = (page, lotNo) => page.getByTestId('count-row').filter({ hasText: `Lot ${lotNo} ` });

/** Applies the count under review, and gives what is then stored. */
export async function apply(app) {
  await app.tap('Apply');
  await expect(app.text('Adjusted')).toBeVisible();
  return app.stored();
}

/** How many rows lie wholly between the toolbar and the footer. */
export function rowsInView(page) {
  return page.getByTestId('count-row').evaluateAll((rows) => {
    const { top, bottom } = rows[0].closest('[tabindex="0"]').getBoundingClientRect();
    return rows.map((row) => row.getBoundingClientRect()).filter((box) => box.top >= top && box.bottom <= bottom).length;
  });
}
