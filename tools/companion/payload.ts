import { str as crc32 } from 'crc-32';

import { MAX_PART_BYTES, MAX_SHOWN_PARTS, USUAL_PART_BYTES } from '@/config/import';
import type { ImportList } from '@/stock/import/types';
import { Refusal } from '@/stock/refusal';
import type { Transfer, TransferPart } from '@/store/transfer.store';

/** A list's good rows. Opening stock keeps its `onHand` heading, so that the phone does not take it for a delivery. */
export function transferOf({ kind, rows }: ImportList): Transfer {
  const good = rows.flatMap((row) => (row.faults ? [] : [row.values]));
  return {
    kind: kind === 'items' ? 'items' : 'receipts',
    rows: good.map(({ qty, ...rest }) => (qty === undefined ? rest : { ...rest, [kind === 'opening' ? 'onHand' : 'qty']: qty })),
  };
}

/** Scanners guess a QR code's character set, so a part holds only ASCII. Its length is then its size in bytes. */
const asciiJson = (value: unknown) =>
  JSON.stringify(value).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

/** The id comes from the content, so showing the same list again carries on where a scan left off. */
function partMaker({ kind, rows: all }: Transfer) {
  const id = (crc32(kind + JSON.stringify(all)) >>> 0).toString(36);
  return (rows: Transfer['rows'], part: number, parts: number) =>
    asciiJson({ v: 1, id, kind, part, parts, rows } satisfies TransferPart);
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
        `The row for ${row.name ?? row.sku ?? row.ean13} is too long for a QR code. Save the file instead.`,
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
