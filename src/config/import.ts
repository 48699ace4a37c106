export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_MB = 20;
export const MAX_IMPORT_COLUMNS = 200;
/** What a workbook may unpack to. A full list takes about a tenth of this. */
export const MAX_UNPACKED_MB = 100;
/** How far down a sheet the header may be. */
export const HEADER_SEARCH_ROWS = 100;
/** A workbook that unpacks to more first has only its top read, so that one far past the row limit is refused quickly. */
export const QUICK_LOOK_MB = 10;
/** Items that an export reads from the database at a time, with their lots. */
export const EXPORT_PAGE_ITEMS = 250;

/** Goods out without days or numbers are compared with the imports of this many calendar months. */
export const UNDATED_REPEAT_MONTHS = 3;

export const MAX_PART_BYTES = 1500;
/** Parts are filled only this far, since a smaller QR code scans more easily. A single long row may go beyond it. */
export const USUAL_PART_BYTES = 700;
/** A list that needs more codes than this is quicker to send as a file. */
export const MAX_SHOWN_PARTS = 200;
