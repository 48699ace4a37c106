const PREFIX = 'lot:v1:';

/** What a lot label's QR holds. It names the lot by its UUID, which a backup keeps. */
export const lotCode = (uuid: string): string => PREFIX + uuid;

/** The UUID in a lot label's QR, or null for any other text. */
export function uuidOfLotCode(text: string): string | null {
  return text.startsWith(PREFIX) ? text.slice(PREFIX.length) : null;
}
