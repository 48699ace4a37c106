export const MAX_QUANTITY = 999_999_999;
export const MAX_UNIT_COST = 999_999_999;
export const MAX_COST_DECIMALS = 4;

export const MAX_NAME_LENGTH = 100;
export const MAX_SKU_LENGTH = 64;
export const MAX_UNIT_LENGTH = 20;
export const MAX_CATEGORY_LENGTH = 40;
export const MAX_PLACE_NAME_LENGTH = 30;
/** The count list shows a chip for each. */
export const MAX_PLACES = 8;
export const MAX_LOT_NO_LENGTH = 64;
export const MAX_REFERENCE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1000;

export const FIRST_EXPIRY_YEAR = 2000;
export const LAST_EXPIRY_YEAR = 2099;
/** An expiry further off than this is more often a slip of the thumb than a real date. */
export const DISTANT_EXPIRY_YEARS = 5;
/** The most days left that a customer can ask of goods. */
export const MAX_SHELF_LIFE_DAYS = 3650;
export const RECENT_EXPIRIES = 5;
export const WARNING_WINDOWS = [7, 14, 30] as const;

/** Rows that a list reads at a time. */
export const PAGE_SIZE = 40;
/** On a slow device, steady typing can keep a read waiting until it pauses, so a count reads most of a minute of it at once. */
export const COUNT_PAGE_SIZE = 240;
/** Rows bound to one statement as JSON. Bounds the memory that a bulk write needs. */
export const BULK_ROWS = 5000;
/** The longer side of a stored photo, in pixels. */
export const PHOTO_SIDE = 800;
