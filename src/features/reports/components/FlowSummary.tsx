import { useState } from 'react';

import { REASON_WORDS } from '@/features/history/operationLooks';
import { Button } from '@/shared/components/Button';
import { FigureTable } from '@/shared/components/FigureTable';
import { Card } from '@/shared/components/layout';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { formatNumber } from '@/shared/utils/numbers';

import type { Flow } from '../data/flows.repository';
import { amountsOf, barsOf } from '../figures';
import { formatPeriod, stepOf, type Period } from '../periods';
import { FlowChart } from './FlowChart';

/** The period's totals, its chart, and its waste by reason. */
export function FlowSummary({ period, flows }: { period: Period; flows: readonly Flow[] }) {
  const [showFigures, setShowFigures] = useState(false);
  const { inbound, outbound, waste } = amountsOf(flows);
  const bars = barsOf(period, flows);
  const reasons = Object.entries(REASON_WORDS)
    .map(([reason, words]) => ({ words, ...amountsOf(flows.filter((flow) => flow.reason === reason)) }))
    .filter((reason) => reason.waste > 0);
  return (
    <>
      <SummaryStrip
        figures={[
          { label: 'In', value: formatNumber(inbound) },
          { label: 'Out', value: formatNumber(outbound) },
          { label: 'Waste', value: formatNumber(waste), tone: waste > 0 ? 'danger' : undefined },
        ]}
      />
      <Card>
        <FlowChart bars={bars} step={stepOf(period)} />
        <Button
          label={showFigures ? 'Hide figures' : 'Show figures'}
          variant="quiet"
          compact
          onPress={() => setShowFigures(!showFigures)}
        />
      </Card>
      {showFigures && (
        <FigureTable
          label="In and out"
          columns={['When', 'In', 'Out']}
          rows={bars.map((bar) => [formatPeriod(bar), formatNumber(bar.inbound), formatNumber(bar.outbound)])}
        />
      )}
      {reasons.length > 0 && (
        <FigureTable
          label="Waste"
          columns={['Waste by reason', 'Written off']}
          rows={reasons.map((reason) => [reason.words, formatNumber(reason.waste)])}
        />
      )}
    </>
  );
}
