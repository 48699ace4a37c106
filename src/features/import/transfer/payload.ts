import { str as crc32 } from 'crc-32';

import { MAX_IMPORT_ROWS, MAX_PART_BYTES, MAX_SHOWN_PARTS, USUAL_PART_BYTES } from '@/config/import';
import { MAX_UNIT_LENGTH } from '@/config/limits';
import { FIELD_NAMES, type Field, type ImportKind, type ImportList, type RowFault } from '@/stock/import/types';
import { Refusal } from '@/stock/refusal';
import type { Transfer, TransferPart } from '@/store/transfer.store';

import { partyRole } from '../columns/roles';

// The PC tool's payload, written and read. docs/reference/pc-tool.md describes it.

const NEWEST_VERSION = 2;
const SENT_KINDS: Record<ImportKind, Transfer['kind']> = { items: 'items', in: 'receipts', opening: 'receipts', out: 'sales' };
const READ_KINDS: Record<Transfer['kind'], ImportKind> = { items: 'items', receipts: 'in', sales: 'out' };
/** An app that knows only version 1 would ignore these, and book another figure. */
const VERSION_2_KEYS = ['faults', 'cases', 'singleCost', 'fractional', 'day'];
const FAULT_LENGTH = 200;
const UNREAD = 'The PC tool could not read this row.';

/**
 * A list's rows as they were understood. Bad rows go too, so that the phone can mend them, hold back their order, and
 * know the mended list later. Opening stock goes under `onHand`, so that it is not taken for a delivery.
 */
export function transferOf({ kind, rows }: ImportList): Transfer {
  const keys: Record<string, string> = { qty: kind === 'opening' ? 'onHand' : 'qty', party: partyRole(kind) };
  return {
    kind: SENT_KINDS[kind],
    rows: rows.map(({ line, values, faults }) => ({
      row: line,
      ...Object.fromEntries(Object.entries(values).map(([field, value]) => [keys[field] ?? field, value])),
      ...(faults && { faults }),
    })),
  };
}

/** Scanners guess a QR code's character set, so a part holds only ASCII. Its length is then its size in bytes. */
const asciiJson = (value: unknown) =>
  JSON.stringify(value).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** The id comes from the content, so showing the same list again carries on where a scan left off. */
function partMaker({ kind, rows: all }: Transfer) {
  const id = (crc32(kind + JSON.stringify(all)) >>> 0).toString(36);
  const v = kind === 'sales' || all.some((row) => VERSION_2_KEYS.some((key) => key in row)) ? 2 : 1;
  return (rows: Transfer['rows'], part: number, parts: number) =>
    asciiJson({ v, id, kind, part, parts, rows } satisfies TransferPart);
}

export const fileText = (transfer: Transfer): string => partMaker(transfer)(transfer.rows, 1, 1);

/** The text of each QR code. */
export function partTexts(transfer: Transfer): string[] | Refusal {
  const textOf = partMaker(transfer);
  const frame = textOf([], MAX_SHOWN_PARTS, MAX_SHOWN_PARTS).length;
  const groups: Transfer['rows'][] = [];
  let size = Infinity;
  for (const row of transfer.rows) {
    const added = asciiJson(row).length + 1;
    if (frame + added > MAX_PART_BYTES) {
      return new Refusal(
        'invalid-input',
        `The row for ${row.name ?? row.sku ?? row.ean13 ?? row.gtin14} is too long for a QR code. Save the file instead.`,
      );
    }
    if (size + added > USUAL_PART_BYTES) {
      groups.push([]);
      size = frame;
    }
    groups.at(-1)?.push(row);
    size += added;
  }
  return groups.length > MAX_SHOWN_PARTS
    ? new Refusal('invalid-input', `This list needs more than ${MAX_SHOWN_PARTS} QR codes. Save the file instead.`)
    : groups.map((rows, index) => textOf(rows, index + 1, groups.length));
}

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
  if (typeof v === 'number' && v > NEWEST_VERSION) {
    return new Refusal('malformed', 'This list comes from a newer PC tool. Update the app to read it.');
  }
  const sound =
    (v === 1 || v === 2) &&
    (id === undefined || typeof id === 'string') &&
    (kind === 'items' || kind === 'receipts' || kind === 'sales') &&
    isWithin(parts, MAX_IMPORT_ROWS) &&
    isWithin(part, parts) &&
    Array.isArray(rows) &&
    rows.every(isRecord);
  return sound
    ? { v, id, kind, part, parts, rows }
    : new Refusal('malformed', 'This list from the PC tool is damaged. Make it again in the tool.');
}

function faultOf(given: unknown): RowFault {
  const { field, message, units, refund } = isRecord(given) ? given : ({} as Record<string, unknown>);
  const named = Object.keys(FIELD_NAMES).find((name): name is Field => name === field);
  const offered = Array.isArray(units) ? units.slice(0, 2).map((unit) => String(unit).slice(0, MAX_UNIT_LENGTH)) : undefined;
  return {
    field: named,
    units: offered,
    ...(refund === true && { refund }),
    message: (typeof message === 'string' ? message : UNREAD).slice(0, FAULT_LENGTH),
  };
}

/** Parts a row's number and faults from its values. Rows keep the numbers that they had on the PC, where all have a sound one. */
export function unpackTransfer({ kind, rows }: Transfer) {
  const numbered = rows.every(({ row }, index) => isWithin(row, Infinity) && row > Number(rows[index - 1]?.row ?? 0));
  return {
    kind: READ_KINDS[kind],
    rows: rows.map(({ row, faults, ...values }, index) => ({
      line: numbered ? Number(row) : index + 1,
      faults: faults ? [faults].flat().map(faultOf) : undefined,
      values: new Map(Object.entries(values)),
    })),
  };
}
