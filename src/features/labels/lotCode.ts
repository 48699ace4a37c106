const PREFIX = 'lot:v1:';

/** What a lot label's QR holds. It names the lot by its UUID, which a backup keeps. */
export const lotCode = (uuid: string): string => PREFIX + uuid;

const CHECK_LENGTH = 4;

/** The code under a label's QR, for typing: the lot's key, and the end of its UUID so that a slip finds no other lot. */
export const shortLotCode = ({ id, uuid }: { id: number; uuid: string }): string =>
  `L${id}-${uuid.slice(-CHECK_LENGTH).toUpperCase()}`;

export type LotCodeReading = { uuid: string } | { lotId: number; uuidEnd: string };

/** What either code of a lot label says, or null for any other text. */
export function readLotCode(text: string): LotCodeReading | null {
  if (text.startsWith(PREFIX)) return { uuid: text.slice(PREFIX.length) };
  const [, id, end] = /^L ?(\d{1,12})[- ]?([0-9A-F]{4})$/i.exec(text) ?? [];
  return id && end ? { lotId: Number(id), uuidEnd: end.toLowerCase() } : null;
}
