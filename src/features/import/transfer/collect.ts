import { Refusal } from '@/stock/refusal';
import { useTransferStore, type TransferPart } from '@/store/transfer.store';

import { readPart } from './payload';

/** Without an id, other rows under the same part number are the only further sign of another transfer. */
function belongTogether(a: TransferPart, b: TransferPart): boolean {
  if (a.id !== b.id || a.kind !== b.kind || a.parts !== b.parts) return false;
  return a.part !== b.part || JSON.stringify(a.rows) === JSON.stringify(b.rows);
}

/**
 * Takes a scanned text, in any order and with repeats. Null where it is not a code of the PC tool. A part of another
 * transfer starts the collection afresh. Once complete, the transfer is ready for `/import?from=qr`.
 */
export function offerTransferPart(text: string): null | Refusal | { have: number; of: number; complete: boolean } {
  const part = readPart(text);
  if (part === null || part instanceof Refusal) return part;
  const { collected } = useTransferStore.getState();
  const kept = collected.every((other) => belongTogether(other, part)) ? collected : [];
  const parts = [...kept.filter((other) => other.part !== part.part), part].sort((a, b) => a.part - b.part);
  const complete = parts.length === part.parts;
  useTransferStore.setState(
    complete ? { collected: [], received: { kind: part.kind, rows: parts.flatMap(({ rows }) => rows) } } : { collected: parts },
  );
  return { have: parts.length, of: part.parts, complete };
}
