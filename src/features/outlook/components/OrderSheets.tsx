import { MAX_COVER_DAYS } from '@/config/outlook';
import { useSettings } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useStoreSettings } from '@/providers/settings';
import { FigureTable } from '@/shared/components/FigureTable';
import { countOf } from '@/shared/utils/numbers';
import { setOrderQuantities } from '@/stock/commands/marks';
import { accepted } from '@/stock/refusal';
import { formatAmount, formatQuantity, quantityText, readQuantity } from '@/stock/rules/quantity';

import { orderedQty, type OrderLine } from '../data/toOrder.repository';
import { FigureSheet } from './FigureSheet';

/** Changes a line's quantity, beside how its suggestion was reached. */
export function OrderLineSheet({ line, onClose }: { line: OrderLine; onClose(): void }) {
  const ledger = useLedger();
  const { coverDays } = useSettings();
  const steps: [string, number][] = [
    ['Safety stock', line.safetyStock],
    [line.rate ? `Sold in ${countOf(coverDays, 'day')}, at the present rate` : 'No rate yet', line.demand],
    ['In stock and sellable', line.available],
    ['Of that, will expire unsold', line.spoiling],
    [line.unitsPerBox ? `Suggested, in boxes of ${formatAmount(line.unitsPerBox, line)}` : 'Suggested', line.suggested],
  ];
  return (
    <FigureSheet
      title={line.name}
      field={{
        label: 'Quantity to order',
        hint: '0 leaves it out. Blank goes back to the suggestion.',
        inputMode: line.fractional ? 'decimal' : 'numeric',
        suffix: line.unit,
      }}
      start={quantityText(orderedQty(line), line)}
      save={async (text) => setOrderQuantities(ledger, [{ itemId: line.itemId, qty: accepted(readQuantity(text, line, 0)) }])}
      onClose={onClose}>
      <FigureTable
        label="How the suggestion was reached"
        columns={['An estimate', line.unit]}
        rows={steps.map(([words, qty]) => [words, formatQuantity(qty, line)])}
      />
    </FigureSheet>
  );
}

export function CoverDaysSheet({ onClose }: { onClose(): void }) {
  const store = useStoreSettings();
  const { coverDays } = useSettings();
  async function save(text: string) {
    const days = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
    if (days < 1 || days > MAX_COVER_DAYS) throw new Error(`Type a number of days from 1 to ${MAX_COVER_DAYS}.`);
    await store({ coverDays: days });
  }
  return (
    <FigureSheet
      title="Days to order for"
      field={{ label: 'Days', hint: 'How long until the delivery after this one.', inputMode: 'numeric' }}
      start={String(coverDays)}
      save={save}
      onClose={onClose}
    />
  );
}
