import type { Returnable } from '@/stock/commands/returnGoods';
import { Refusal } from '@/stock/refusal';
import { formatAmount, readQuantity } from '@/stock/rules/quantity';
import type { Quantity } from '@/stock/types';

export interface LineDraft {
  typed: string;
  bin: boolean;
}

export const NOTHING_BACK: LineDraft = { typed: '', bin: false };

export const stillOut = ({ taken, returned }: Returnable): Quantity => taken - returned;

/** What is typed as coming back on a line. Blank is none. */
export function readReturned(line: Returnable, { typed }: LineDraft): Quantity | Refusal {
  const qty = readQuantity(typed, line.item, 0) ?? 0;
  if (qty instanceof Refusal || qty <= stillOut(line)) return qty;
  return new Refusal('too-many', `At most ${formatAmount(stillOut(line), line.item)} can come back.`);
}
