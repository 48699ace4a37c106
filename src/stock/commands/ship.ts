import type { Ledger } from '../ports';
import type { OrderLine } from '../records/types';
import type { Booking } from '../types';
import { order } from './order';

/** An order of one line, today. */
export function ship(ledger: Ledger, { key, ...line }: OrderLine & Booking): Promise<number> {
  return order(ledger, { key, lines: [line] });
}
