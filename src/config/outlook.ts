/** An item's rate is its Out over this many days, today included. */
export const RATE_DAYS = 28;
/** An item with fewer days of history has no forecast. */
export const MIN_RATE_DAYS = 7;
/** A lot with more days left than this is not forecast. */
export const FORECAST_DAYS = 90;
/** The days of trade that an order may be set to cover. */
export const MAX_COVER_DAYS = 90;
/** A quantity that the owner set on To order is forgotten after this many days without a delivery. */
export const ORDER_KEPT_DAYS = 28;
