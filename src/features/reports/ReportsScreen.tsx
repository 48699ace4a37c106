import { router } from 'expo-router';
import { useState } from 'react';

import { readItem } from '@/features/items/data/items.repository';
import { WorkbookSheet } from '@/features/spreadsheet/components/WorkbookSheet';
import { useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { usePages, useRead } from '@/providers/reads';
import { Callout } from '@/shared/components/Callout';
import { ChipChoice } from '@/shared/components/Chip';
import { Card, SectionTitle } from '@/shared/components/layout';
import { MissingScreen } from '@/shared/components/MissingScreen';
import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';

import { FlowSummary } from './components/FlowSummary';
import { ItemFilterSheet } from './components/ItemFilterSheet';
import { PeriodPicker, type PeriodChoice } from './components/PeriodPicker';
import { TurnoverRow } from './components/TurnoverRow';
import { readReport } from './data/report.repository';
import { readTurnoverPage, type ItemFigures, type TurnoverOrder } from './data/turnover.repository';
import { movementsWorkbook } from './movementsWorkbook';
import { periodAround } from './periods';

const ORDERS = [
  { value: 'fastest', label: 'Fastest first' },
  { value: 'slowest', label: 'Slowest first' },
] as const;

export function ReportsScreen() {
  const { database } = useLedger();
  const today = useToday();
  const itemId = idParam(useParams<'itemId'>().itemId);
  const [choice, setChoice] = useState<PeriodChoice>(() => ({ kind: 'month', period: periodAround(today, 'month') }));
  const [measure, setMeasure] = useState<string>();
  const [order, setOrder] = useState<TurnoverOrder>('fastest');
  const [choosing, setChoosing] = useState(false);
  const [exporting, setExporting] = useState(false);
  const item = useRead(['report item', itemId], async (sql) => (itemId === undefined ? 'all' : readItem(sql, itemId)));
  const { period } = choice;
  const report = useRead(['report', period, itemId], (sql) => readReport(sql, period, itemId));
  const query = { period, order, itemId };
  const turnover = usePages<ItemFigures>(['turnover', query], (sql, after) => readTurnoverPage(sql, query, after), {
    subject: JSON.stringify([period, itemId]),
  });
  if (item === null) return <MissingScreen what="item" />;

  const header = (
    <>
      <PeriodPicker choice={choice} onChange={setChoice} />
      <Card flush>
        <Row icon="filter-variant" title={item === 'all' ? 'All items' : (item?.name ?? '')} onPress={() => setChoosing(true)} />
      </Card>
      {report && Boolean(report.units.length || turnover.rows?.length) && (
        <>
          {report.hasSamples && <Callout icon="flask-outline" message="These figures include sample stock." />}
          <FlowSummary period={period} report={report} chosen={measure} onChoose={setMeasure} />
          <Card flush>
            <Row
              icon="file-export-outline"
              title="Export movements"
              meta="This period’s, with names and lots, as xlsx"
              onPress={() => setExporting(true)}
            />
          </Card>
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
        firstRows={4}
        {...turnover}
        rows={turnover.rows}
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
      {exporting && (
        <WorkbookSheet
          {...movementsWorkbook(database, { period, itemId })}
          title="Export movements"
          onClose={() => setExporting(false)}
        />
      )}
    </Screen>
  );
}
