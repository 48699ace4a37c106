import { useState } from 'react';

import { useMoney } from '@/providers/settings';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { FigureTable } from '@/shared/components/FigureTable';
import { Card } from '@/shared/components/layout';
import { formatNumber } from '@/shared/utils/numbers';
import { sumValued } from '@/stock/rules/valueHistory';

import type { Report } from '../data/report.repository';
import { barsOf, unitTotalsOf, valueTotalsOf } from '../figures';
import { formatPeriod, stepOf, type Period } from '../periods';
import { FlowChart } from './FlowChart';
import { ReportTotals } from './ReportTotals';
import { WasteFigures } from './WasteFigures';

/** No unit is empty. */
const AT_COST = '';

interface Props {
  period: Period;
  report: Report;
  /** What the owner last chose to chart, if anything. */
  chosen: string | undefined;
  onChoose(measure: string): void;
}

/** The period's totals, its chart and its waste. The chart is of one unit, or of value where that leaves nothing out. */
export function FlowSummary({ period, report, chosen, onChoose }: Props) {
  const money = useMoney();
  const [showFigures, setShowFigures] = useState(false);
  const { costed, uncosted } = sumValued(Object.values(valueTotalsOf(report)));
  const barsIn = (unit: string) => report.units.filter((flow) => flow.unit === unit).length;
  // The unit with the most bars comes first, and so is charted until the owner chooses.
  const units = unitTotalsOf(report)
    .map(({ unit }) => ({ value: unit, label: unit }))
    .sort((a, b) => barsIn(b.value) - barsIn(a.value));
  const value = costed > 0 ? [{ value: AT_COST, label: 'At cost' }] : [];
  const measures = units.length > 1 && uncosted === 0 ? [...value, ...units] : [...units, ...value];
  const measure = measures.find((option) => option.value === chosen)?.value ?? measures[0]?.value;
  const unit = measure || null;
  const bars = barsOf(report, unit);
  const words = (amount: number) => (unit === null ? money.cost(amount) : formatNumber(amount));
  return (
    <>
      <ReportTotals report={report}>
        {measure !== undefined && (
          <Card>
            <FlowChart bars={bars} step={stepOf(period)} measure={unit ? `in ${unit}` : 'at cost'} />
            {measures.length > 1 && <ChipChoice label="Chart" options={measures} value={measure} onChange={onChoose} />}
            <Button
              label={showFigures ? 'Hide figures' : 'Show figures'}
              variant="quiet"
              compact
              onPress={() => setShowFigures(!showFigures)}
            />
          </Card>
        )}
        {measure !== undefined && showFigures && (
          <FigureTable
            label="In and out"
            columns={['When', 'In', 'Out']}
            rows={bars.map((bar) => [formatPeriod(bar), words(bar.inbound), words(bar.outbound)])}
          />
        )}
      </ReportTotals>
      <WasteFigures report={report} unit={unit} />
    </>
  );
}
