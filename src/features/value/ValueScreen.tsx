import { useState } from 'react';

import { WorkbookSheet } from '@/features/spreadsheet/components/WorkbookSheet';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { usePages, useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Column, Line } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { WhenPicker } from '@/shared/components/WhenPicker';
import { addToDay, formatDay, type Day } from '@/shared/utils/day';

import { ItemValueRow, LotValueRow } from './components/ValueRows';
import { ValueTotals } from './components/ValueTotals';
import { readValuePage, readValueSummary, type ValuedItem, type ValuedLot, type ValueFilter } from './data/value.repository';
import { valueWorkbook } from './valueWorkbook';

const FILTERS: { value: ValueFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'expired', label: 'Expired' },
  { value: 'held', label: 'On hold' },
  { value: 'uncosted', label: 'No cost' },
];

function DayChoice({ day, onChange }: { day: Day; onChange(day: Day): void }) {
  const today = useToday();
  const monthEnd = addToDay(`${today.slice(0, 8)}01`, -1);
  const options = [
    { value: today, label: 'Today' },
    { value: monthEnd, label: `End of ${formatDay(monthEnd, 'MMMM')}` },
    ...(day === today || day === monthEnd ? [] : [{ value: day, label: formatDay(day) }]),
  ];
  return (
    <Line>
      <Column grow>
        <ChipChoice label="Day" options={options} value={day} onChange={onChange} />
      </Column>
      <WhenPicker mode="date" label="Pick a day" start={day} onPick={onChange} />
    </Line>
  );
}

export function ValueScreen() {
  const { database } = useLedger();
  const { currency } = useSettings();
  const today = useToday();
  const [picked, setPicked] = useState<Day | null>(null);
  const [filter, setFilter] = useState<ValueFilter>('all');
  const [openItemId, setOpenItemId] = useState<number>();
  const [sharing, setSharing] = useState(false);
  const day = picked !== null && picked < today ? picked : today;
  const summary = useRead(['value summary', day, today], (sql) => readValueSummary(sql, day, today));
  const query = { day, today, filter };
  const items = usePages<ValuedItem>(['value', query], (sql, after) => readValuePage(sql, query, after), {
    subject: JSON.stringify(query),
  });
  const rows = items.rows?.flatMap((item): { item: ValuedItem; lot?: ValuedLot }[] => [
    { item },
    ...(filter !== 'all' || item.id === openItemId ? item.lots.map((lot) => ({ item, lot })) : []),
  ]);
  const hasStock = summary && summary.total.costed + summary.total.uncosted > 0;
  const toggle = (id: number) => () => setOpenItemId(id === openItemId ? undefined : id);

  return (
    <Screen
      list
      hue="indigo"
      icon="cash-multiple"
      title="Stock value"
      subtitle={day === today ? 'At cost, today' : `At cost, at the end of ${formatDay(day)}`}
      footer={
        <Button icon="share-variant-outline" label="Share as xlsx" disabled={!hasStock} onPress={() => setSharing(true)} />
      }>
      <PagedList
        firstRows={7}
        rows={rows}
        loadMore={items.loadMore}
        header={
          <>
            <DayChoice day={day} onChange={(next) => setPicked(next < today ? next : null)} />
            {summary && <ValueTotals summary={summary} onUncosted={() => setFilter('uncosted')} />}
            {(hasStock || filter !== 'all') && (
              <ChipChoice label="Show" options={FILTERS} value={filter} onChange={(next) => setFilter(next)} />
            )}
          </>
        }
        keyOf={({ item, lot }) => `${item.id} ${lot?.id}`}
        renderRow={({ item, lot }) =>
          lot ? (
            <LotValueRow item={item} lot={lot} />
          ) : (
            <ItemValueRow item={item} onPress={filter === 'all' ? toggle(item.id) : undefined} />
          )
        }
        empty={
          hasStock ? (
            <Blank icon="check" title="No such lots" message="All has every lot that held stock on this day." />
          ) : (
            <Blank
              icon="cash-multiple"
              title="No stock on this day"
              message="Choose another day, or receive stock with its cost."
            />
          )
        }
      />
      {sharing && (
        <WorkbookSheet {...valueWorkbook(database, day, currency, today)} title="Stock value" onClose={() => setSharing(false)} />
      )}
    </Screen>
  );
}
