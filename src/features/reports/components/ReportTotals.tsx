import type { ReactNode } from 'react';

import { valueWords } from '@/features/value/words';
import { useMoney } from '@/providers/settings';
import { FigureTable } from '@/shared/components/FigureTable';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { Txt } from '@/shared/components/Txt';
import { countOf } from '@/shared/utils/numbers';
import { sumValued } from '@/stock/rules/valueHistory';

import type { Report } from '../data/report.repository';
import { formatThousandths, unitTotalsOf, valueTotalsOf } from '../figures';

/** The period at cost, which is the only way to add unlike things, and under `children` its quantities unit by unit. */
export function ReportTotals({ report, children }: { report: Report; children: ReactNode }) {
  const money = useMoney();
  const { bought, sold, waste } = valueTotalsOf(report);
  const { costed, uncosted } = sumValued([bought, sold, waste]);
  const units = unitTotalsOf(report);
  return (
    <>
      {costed > 0 && (
        <SummaryStrip
          figures={[
            { label: 'Bought', value: valueWords(money, bought) },
            { label: 'Sold at cost', value: valueWords(money, sold) },
            { label: 'Waste', value: valueWords(money, waste), tone: waste.value > 0 ? 'warning' : undefined },
          ]}
        />
      )}
      {costed > 0 && uncosted > 0 && (
        <Txt variant="meta">{`This leaves out ${countOf(uncosted, 'movement')} with no cost. Amend a delivery to add its costs.`}</Txt>
      )}
      {children}
      {units.length > 0 && (
        <FigureTable
          label="Quantities"
          columns={['Unit', 'In', 'Out', 'Waste']}
          rows={units.map((row) => [row.unit, ...[row.inbound, row.outbound, row.waste].map(formatThousandths)])}
        />
      )}
      {costed === 0 && uncosted > 0 && (
        <Txt variant="meta">Enter unit costs as you receive, to see what was bought, sold and wasted in money.</Txt>
      )}
    </>
  );
}
