export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_MB = 20;
/** What a workbook may unpack to. A full list takes about a twentieth of this. */
export const MAX_UNPACKED_MB = 200;
/** How far down a sheet the header may be. */
export const HEADER_SEARCH_ROWS = 100;
/** A larger file first has only its top read, so that one far past the row limit is refused without reading it all. */
export const QUICK_LOOK_BYTES = 1_000_000;
/** Rows worked through between two chances for the screen to draw. */
export const ROWS_PER_STEP = 1000;

export const MAX_PART_BYTES = 1500;
/** Parts are filled only this far, since a smaller QR code scans more easily. A single long row may go beyond it. */
export const USUAL_PART_BYTES = 700;
/** A list that needs more codes than this is quicker to send as a file. */
export const MAX_SHOWN_PARTS = 200;
