/** iOS keeps 64 pending notices and silently drops the rest. */
export const MAX_PENDING_NOTICES = 60;
/** Lots or items that one line of a notice names before it counts the rest. */
export const NAMES_PER_LINE = 3;
/** Notices are planned this long after the last change, so that no save or keystroke waits behind them. */
export const REPLAN_DELAY_MS = 1500;
/** Android can deliver a notice late. One that is overdue by less than this is left to arrive. */
export const LATE_DELIVERY_MS = 6 * 60 * 60 * 1000;
