import { MAX_IMPORT_ROWS } from '@/config/import';
import { Refusal } from '@/stock/refusal';
import type { TransferPart } from '@/store/transfer.store';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isWithin = (value: unknown, most: number): value is number =>
  typeof value === 'number' && Number.isInteger(value) && value >= 1 && value <= most;

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Null where the text is not the PC tool's at all. */
export function readPart(text: string): TransferPart | Refusal | null {
  const payload = parsed(text);
  if (!isRecord(payload) || !('v' in payload && 'rows' in payload)) return null;
  const { v, id, kind, part, parts, rows } = payload;
  if (typeof v === 'number' && v > 1) {
    return new Refusal('malformed', 'This list comes from a newer PC tool. Update the app to read it.');
  }
  const sound =
    v === 1 &&
    (id === undefined || typeof id === 'string') &&
    (kind === 'items' || kind === 'receipts') &&
    isWithin(parts, MAX_IMPORT_ROWS) &&
    isWithin(part, parts) &&
    Array.isArray(rows) &&
    rows.every(isRecord);
  return sound
    ? { v, id, kind, part, parts, rows }
    : new Refusal('malformed', 'This list from the PC tool is damaged. Make it again in the tool.');
}
