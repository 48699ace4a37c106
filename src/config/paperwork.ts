/** A phone lays the whole PDF out in memory, and each delivery note is a page. */
export const MAX_DELIVERY_NOTES = 300;
export const MAX_PRINTED_LINES = 10_000;
