import type { Ledger } from '../ports';
import type { DeliveryLine } from '../records/types';
import type { Booking } from '../types';
import { deliver } from './deliver';

/** A delivery of one line, today. */
export function receive(ledger: Ledger, { key, ...line }: DeliveryLine & Booking): Promise<number> {
  return deliver(ledger, { key, lines: [line] });
}
