// The stock rules that SQL needs too. Each is written here once, and tested against the rule in src/stock. Those that do not depend
// on the day are views: low_items, held_lots and standing_movements. A view cannot take the day, so the others are conditions.

/** Over `lots l`: `isExpired` on the day that the parameter gives. */
export const pastDateOn = (day: string) => `l.due < ${day}`;

/** The same, of a lot that holds stock. */
export const expiredOn = (day: string) => `(l.qty > 0 AND ${pastDateOn(day)})`;

/** Over `lots l`: it holds stock, and its `expiryStatus` is "due". `lastDue` is a parameter that gives `lastDueDay`. */
export const dueOn = (day: string, lastDue: string) => `(l.qty > 0 AND l.due BETWEEN ${day} AND ${lastDue})`;

/** An item's `fractional`, from the small index items_weighed. For many lots that spares reading a page of items for each. */
export const isFractional = (itemId: string) => `${itemId} IN (SELECT id FROM items WHERE fractional = 1)`;
