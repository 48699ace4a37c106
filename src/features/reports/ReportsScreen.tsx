import { router } from 'expo-router';
import { useState } from 'react';

import { itemStore } from '@/database/stores/items';
import { MissingScreen } from '@/shared/components/MissingScreen';
import { useToday } from '@/providers/CalendarProvider';
import { usePages, useRead } from '@/providers/reads';
import { ChipChoice } from '@/shared/components/Chip';
import { Card, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { useLoaded } from '@/shared/hooks/useLoaded';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';

import { ItemFilterSheet } from './components/ItemFilterSheet';
import { PeriodPicker, type PeriodChoice } from './components/PeriodPicker';
import { TurnoverRow } from './components/TurnoverRow';
import { readFlows } from './data/flows.repository';
import { readTurnoverPage, type ItemFigures, type TurnoverOrder } from './data/turnover.repository';
import { periodAround } from './periods';

const loadSummary = () => import('./components/FlowSummary');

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
  const { period } = choice;
  const unit = chosenUnit === ALL_UNITS || itemId !== undefined ? undefined : chosenUnit;
  const allFlows = useRead(['flows', period, itemId], (sql) => readFlows(sql, period, itemId));
  const query = { period, order, itemId, unit };
  const turnover = usePages<ItemFigures>(['turnover', query], (sql, after) => readTurnoverPage(sql, query, after), {
    subject: JSON.stringify([period, itemId, unit]),
  });
  const summary = useLoaded('report summary', loadSummary);
  if (item === null) return <MissingScreen what="item" />;

  const units = [...new Set([...(allFlows ?? []).map((flow) => flow.unit), ...(unit ? [unit] : [])])].sort();
  const flows = allFlows?.filter((flow) => flow.unit === (unit ?? flow.unit));
  const header = (
    <>
      <PeriodPicker choice={choice} onChange={setChoice} />
      <Card flush>
        <Row icon="filter-variant" title={item === 'all' ? 'All items' : (item?.name ?? '')} onPress={() => setChoosing(true)} />
      </Card>
      {(units.length > 1 || unit) && (
        <>
          <ChipChoice
            label="Unit"
            options={[{ value: ALL_UNITS, label: 'All units' }, ...units.map((value) => ({ value, label: value }))]}
            value={chosenUnit}
            onChange={(next) => setUnit(next)}
          />
          {!unit && <Txt variant="meta">These totals add different units. Choose one to compare like with like.</Txt>}
        </>
      )}
      {summary && flows && Boolean(flows.length || turnover.rows?.length) && (
        <>
          <summary.FlowSummary period={period} flows={flows} />
          <SectionTitle>Turnover</SectionTitle>
          <Txt variant="meta">Quantity out ÷ the average of opening and closing stock.</Txt>
          {itemId === undefined && (
            <ChipChoice label="Order" options={ORDERS} value={order} onChange={(next) => setOrder(next)} />
          )}
        </>
      )}
    </>
  );
  return (
    <Screen hue="indigo" icon="chart-bar" title="Reports" subtitle="In, out, waste and turnover" list>
      <PagedList
        {...turnover}
        rows={summary && turnover.rows}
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
