export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_MB = 20;
/** What a workbook may unpack to. A full list takes about a twentieth of this. */
export const MAX_UNPACKED_MB = 200;
/** How far down a sheet the header may be. */
export const HEADER_SEARCH_ROWS = 100;
/** A larger xls or ods file first has only its top read, so that one far past the row limit is refused without reading it all. */
export const QUICK_LOOK_BYTES = 1_000_000;
/** Rows worked through between two chances for the screen to draw. */
export const ROWS_PER_STEP = 250;
/** About how much of a CSV file, or of a workbook's XML, the spreadsheet library is given at a time. */
export const SLICE_LENGTH = 32_768;
/** No real row is this long, so the search for its end stops here. */
export const MAX_ROW_LENGTH = 4_000_000;
/** Steps follow each other for this long before the screen gets its turn, since every turn costs up to a frame. */
export const WORK_BETWEEN_FRAMES_MS = 40;
/** It also gets its turn when the work has come this much further. */
export const SHARE_BETWEEN_FRAMES = 0.15;
/** The part of the progress bar that getting a file's cells takes. Checking its rows takes the rest. */
export const TABLE_SHARE = 0.8;
/** Items that an export reads from the database at a time, with their lots. */
export const EXPORT_PAGE_ITEMS = 250;
/** The part of an export's progress bar that reading the database takes. */
export const EXPORT_READ_SHARE = 0.15;

export const MAX_PART_BYTES = 1500;
/** Parts are filled only this far, since a smaller QR code scans more easily. A single long row may go beyond it. */
export const USUAL_PART_BYTES = 700;
/** A list that needs more codes than this is quicker to send as a file. */
export const MAX_SHOWN_PARTS = 200;
