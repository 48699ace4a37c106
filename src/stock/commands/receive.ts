import type { Ledger, Transaction } from '../ports';
import { post, postingAt, type OperationDraft } from '../posting';
import type { DeliveryLine } from '../records/types';
import type { Booking, Source } from '../types';
import { deliver, draftDelivery } from './deliver';

/** A delivery of one line, today. */
export function receive(ledger: Ledger, { key, ...line }: DeliveryLine & Booking): Promise<number> {
  return deliver(ledger, { key, lines: [line] });
}

export type Receipt = DeliveryLine;

export async function postReceipts(
  tx: Transaction,
  operation: OperationDraft,
  source: Source,
  receipts: readonly Receipt[],
): Promise<number> {
  const { draft, plan } = await draftDelivery(tx, { lines: receipts.map((line) => ({ ...line, source })) }, tx.today, false);
  if (plan.refusal) throw plan.refusal;
  return post(tx, operation, draft.entries(postingAt(0)));
}
