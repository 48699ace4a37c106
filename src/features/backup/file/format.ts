// A backup is JSON Lines: the manifest, the rows of each table, the photos, and a checksum. See docs/reference/backup.md.

export const FORMAT = 'zaego';
export const FORMAT_VERSION = 1;

export interface Manifest {
  format: typeof FORMAT;
  version: number;
  /** The version of the database schema that the tables belong to. */
  schema: number;
  createdAt: string;
  tables: { name: string; columns: string[]; rows: number }[];
  photos: number;
}

/** A line with one large value. The value passes between the file and SQLite or the photo folder without being parsed here. */
function frame(start: string, end: string) {
  return {
    around: (value: string) => start + value + end,
    /** Null where the line is of another kind. */
    inside: (line: string) => (line.startsWith(start) && line.endsWith(end) ? line.slice(start.length, -end.length) : null),
  };
}

export const rowsLine = (table: string) => frame(`{"table":"${table}","rows":`, '}');
export const photoLine = (name: string) => frame(`{"photo":"${name}","base64":"`, '"}');
export const checksumLine = (crc: number) => JSON.stringify({ crc32: crc >>> 0 });

/** A plain file name, which cannot lead out of the photo folder. */
export const isPhotoName = (name: string) => /^[\w-]{1,64}\.jpg$/.test(name);
