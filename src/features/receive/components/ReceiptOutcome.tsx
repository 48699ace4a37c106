import type { LotMatches } from '@/features/lots/data/lots.repository';
import type { LineEntry } from '@/features/recordForm/types';
import { Column } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotCaption, lotName } from '@/stock/rules/lotIdentity';
import { formatAmount, formatQuantity } from '@/stock/rules/quantity';
import type { Item, Lot, Quantity } from '@/stock/types';

import type { ReceiptFacts } from '../data/receive.repository';
import type { ReceiptLine } from '../receiptLine';
import { readReceipt } from '../receiptView';

function outcomeOf(item: Item, exact: Lot | null, qty: Quantity | null, amending: boolean): string {
  if (!exact && item.lotTracking) return qty === null ? 'New lot' : `New lot: ${formatAmount(qty, item)}`;
  const lot = exact && item.lotTracking ? lotName(exact) : 'stock';
  // The lot already holds what the record first gave it.
  if (amending) return `Goes into ${lot}`;
  const before = exact?.qty ?? 0;
  return `Adds to ${lot}: ${formatQuantity(before, item)} → ${qty === null ? '…' : formatQuantity(before + qty, item)}`;
}

interface Props {
  entry: LineEntry<ReceiptLine, ReceiptFacts>;
  matches: LotMatches | undefined;
  amending: boolean;
}

/** What Save will do, and every doubt about it. It stands beside the button, since the fields may have scrolled away. */
export function ReceiptOutcome({ entry: { line, facts, view }, matches, amending }: Props) {
  const { item } = facts;
  const { expiry, lotError } = readReceipt(line, item);
  const similar = matches?.near[0];
  const doubts = [similar && `Similar to ${lotCaption(similar)}`, view.warning].filter(Boolean);
  return (
    <Column gap="xxs" aria-live="polite">
      {expiry === undefined ? (
        <Txt variant="meta" centered>
          {view.missing}
        </Txt>
      ) : (
        <Txt variant="strong" centered>
          {matches
            ? outcomeOf(item, matches.exact, view.qty, amending) + (item.lotTracking ? ` · ${formatExpiry(expiry)}` : '')
            : ' '}
        </Txt>
      )}
      {lotError && (
        <Txt variant="label" centered tone="danger" role="alert">
          {lotError}
        </Txt>
      )}
      {doubts.map((doubt) => (
        <Txt key={doubt} variant="label" centered tone="warning">
          {doubt}
        </Txt>
      ))}
    </Column>
  );
}
