import { StyleSheet, View } from 'react-native';

import { REASON_WORDS } from '@/features/history/operationLooks';
import { valueWords } from '@/features/value/words';
import { useMoney } from '@/providers/settings';
import { FigureTable } from '@/shared/components/FigureTable';
import { Card, Cluster, Column, SectionTitle } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { ROUND, SPACE } from '@/shared/constants/theme';
import { useHue } from '@/shared/hooks/useHue';
import { sumOf } from '@/shared/utils/numbers';
import { formatAmount } from '@/stock/rules/quantity';
import { sumValued, type Valued } from '@/stock/rules/valueHistory';

import type { Report } from '../data/report.repository';
import { ownWaste, wasteByUnit } from '../figures';
import { formatPeriod } from '../periods';

/** Waste in the report's period and those before it: in one unit, or with no unit at cost. */
function Trend({ report, unit }: { report: Report; unit: string | null }) {
  const money = useMoney();
  const { ink } = useHue();
  const steps = report.trend.map((period, part) => {
    const waste = report.waste.filter((row) => row.part === part && row.unit === (unit ?? row.unit));
    const words = waste.length === 0 ? 'None' : unit === null ? valueWords(money, sumValued(waste)) : wasteByUnit(waste);
    return { period, words, size: sumOf(waste, (row) => (unit === null ? row.value : row.waste)) };
  });
  const most = Math.max(...steps.map(({ size }) => size));
  if (steps.length < 2 || most <= 0) return null;
  return (
    <Card>
      <Txt variant="heading" role="heading" aria-level={3}>
        Waste over time
      </Txt>
      {steps.map(({ period, words, size }) => (
        <Column key={period.from} gap="xxs" accessible>
          <Cluster spread>
            <Txt variant="meta">{formatPeriod(period)}</Txt>
            <Txt variant="label">{words}</Txt>
          </Cluster>
          <View style={[styles.bar, { width: `${(size / most) * 100}%`, backgroundColor: ink }]} />
        </Column>
      ))}
    </Card>
  );
}

export function WasteFigures({ report, unit }: { report: Report; unit: string | null }) {
  const money = useMoney();
  if (report.waste.length === 0) return null;
  const waste = ownWaste(report);
  const hasCosts = sumValued(waste).costed > 0;
  const atCost = (part: Valued) => (hasCosts ? [valueWords(money, part)] : []);
  const columns = hasCosts ? ['Written off', 'At cost'] : ['Written off'];
  const reasons = Object.entries(REASON_WORDS).flatMap(([reason, words]) => {
    const rows = waste.filter((row) => row.reason === reason);
    return rows.length > 0 ? [[words, wasteByUnit(rows), ...atCost(sumValued(rows))]] : [];
  });
  return (
    <>
      <SectionTitle>Waste</SectionTitle>
      {reasons.length > 0 ? (
        <FigureTable label="Waste by reason" columns={['By reason', ...columns]} rows={reasons} />
      ) : (
        <Txt variant="meta">Nothing was written off in this period.</Txt>
      )}
      {report.wastedItems.length > 0 && (
        <FigureTable
          label="Waste by item"
          columns={['Most wasted', ...columns]}
          rows={report.wastedItems.map((item) => [item.name, formatAmount(item.qty, item), ...atCost(item)])}
        />
      )}
      <Trend report={report} unit={unit} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACE.sm, borderRadius: ROUND.full },
});
