/** The chart has a pair of bars per day up to this many days, then per week, and per month beyond a year. */
export const MAX_DAILY_BARS = 31;
export const MAX_WEEKLY_BARS = 53;
/** A longer period has more months than a phone can draw. */
export const MAX_REPORT_YEARS = 10;
/** The trend of waste covers this many periods, the report's own included. */
export const TREND_PERIODS = 6;
export const WASTED_ITEMS_SHOWN = 10;
/** A spreadsheet is made in memory, all at once. */
export const MAX_EXPORTED_MOVEMENTS = 50_000;
