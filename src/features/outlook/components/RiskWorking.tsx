import { useMoney } from '@/providers/settings';
import { FigureTable } from '@/shared/components/FigureTable';
import { Txt } from '@/shared/components/Txt';
import { formatDay } from '@/shared/utils/day';
import { countOf } from '@/shared/utils/numbers';
import { formatQuantity } from '@/stock/rules/quantity';

import type { AtRiskLot } from '../data/atRisk.repository';

/** How a lot's estimate was reached, step by step. */
export function RiskWorking({ lot }: { lot: AtRiskLot }) {
  const money = useMoney();
  const day = formatDay(lot.expiry, 'D MMM');
  const steps: [string, number][] = [
    [`Sold in the last ${countOf(lot.rate.days, 'day')}`, lot.rate.out],
    [`At that rate, in ${countOf(lot.daysLeft + 1, 'day')}`, lot.demand],
    ...(lot.soldEarlier > 0 ? [['Of those, from earlier lots', lot.soldEarlier] as [string, number]] : []),
    ['In this lot now', lot.qty],
    [`Left on ${day}`, lot.atRisk],
  ];
  return (
    <>
      <FigureTable
        label="How the estimate was reached"
        columns={['An estimate', lot.unit]}
        rows={steps.map(([words, qty]) => [words, formatQuantity(qty, lot)])}
      />
      <Txt variant="meta">
        {lot.value === null ? 'This lot has no cost, so the loss has no value.' : `That is ${money.amount(lot.value)} at cost.`}
      </Txt>
    </>
  );
}
