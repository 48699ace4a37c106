/** Table rows on one line of a backup. With the size of a photo, this bounds the memory that backup and restore need. */
export const BACKUP_ROWS_PER_LINE = 1000;
/** Several times the longest line that the app can write. A file with a longer one is refused before it fills the memory. */
export const MAX_BACKUP_LINE_BYTES = 16 * 1024 * 1024;
/** Home asks for a backup once a change has gone this long without one. */
export const BACKUP_REMINDER_DAYS = 30;
