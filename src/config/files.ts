/** Bytes read from a file at a time. */
export const FILE_CHUNK_BYTES = 512 * 1024;
