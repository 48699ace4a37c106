import { router } from 'expo-router';
import { lazy, Suspense, useState } from 'react';

import { itemStore } from '@/database/stores/items';
import { MissingScreen } from '@/features/shell/MissingScreen';
import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { ChipChoice } from '@/shared/components/Chip';
import { Card, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Blank, Busy } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';

import { ItemFilterSheet } from './components/ItemFilterSheet';
import { PeriodPicker, type PeriodChoice } from './components/PeriodPicker';
import { TurnoverRow } from './components/TurnoverRow';
import { readReport } from './data/reports.repository';
import { byTurnover, inUnit, unitsOf, type TurnoverOrder } from './figures';
import { periodAround } from './periods';

const FlowSummary = lazy(() => import('./components/FlowSummary').then((module) => ({ default: module.FlowSummary })));

/** No unit is empty. */
const ALL_UNITS = '';

const ORDERS = [
  { value: 'fastest', label: 'Fastest first' },
  { value: 'slowest', label: 'Slowest first' },
] as const;

export function ReportsScreen() {
  const today = useToday();
  const itemId = idParam(useParams<'itemId'>().itemId);
  const [choice, setChoice] = useState<PeriodChoice>(() => ({ kind: 'month', period: periodAround(today, 'month') }));
  const [chosenUnit, setUnit] = useState(ALL_UNITS);
  const [order, setOrder] = useState<TurnoverOrder>('fastest');
  const [choosing, setChoosing] = useState(false);
  const item = useRead(['report item', itemId], async (sql) => (itemId === undefined ? 'all' : itemStore(sql).byId(itemId)));
  const whole = useRead(['report', choice.period, itemId], (sql) => readReport(sql, choice.period, itemId));
  if (item === null) return <MissingScreen what="item" />;

  const units = whole ? unitsOf(whole) : [];
  const unit = units.includes(chosenUnit) ? chosenUnit : ALL_UNITS;
  const report = whole && unit !== ALL_UNITS ? inUnit(whole, unit) : whole;
  const header = (
    <>
      <PeriodPicker choice={choice} onChange={setChoice} />
      <Card flush>
        <Row icon="filter-variant" title={item === 'all' ? 'All items' : (item?.name ?? '')} onPress={() => setChoosing(true)} />
      </Card>
      {units.length > 1 && (
        <>
          <ChipChoice
            label="Unit"
            options={[{ value: ALL_UNITS, label: 'All units' }, ...units.map((value) => ({ value, label: value }))]}
            value={unit}
            onChange={(next) => setUnit(next)}
          />
          {unit === ALL_UNITS && (
            <Txt variant="meta">These totals add different units. Choose one to compare like with like.</Txt>
          )}
        </>
      )}
      {report && report.items.length > 0 && (
        <Suspense fallback={<Busy />}>
          <FlowSummary report={report} />
          <SectionTitle>Turnover</SectionTitle>
          <Txt variant="meta">Quantity out ÷ the average of opening and closing stock.</Txt>
          {report.items.length > 1 && (
            <ChipChoice label="Order" options={ORDERS} value={order} onChange={(next) => setOrder(next)} />
          )}
        </Suspense>
      )}
    </>
  );
  return (
    <Screen hue="indigo" icon="chart-bar" title="Reports" subtitle="In, out, waste and turnover" list>
      <PagedList
        rows={report && byTurnover(report.items, order)}
        header={header}
        keyOf={(row) => row.id}
        renderRow={(row) => <TurnoverRow item={row} />}
        empty={
          <Blank
            icon="chart-bar"
            title="No stock in this period"
            message="Nothing was held, received or shipped. Choose another period."
          />
        }
      />
      {/* Inside the list, the sheet's own list would count as nested, and would not scroll. */}
      {choosing && (
        <ItemFilterSheet onChoose={(id) => router.setParams({ itemId: id?.toString() })} onClose={() => setChoosing(false)} />
      )}
    </Screen>
  );
}
