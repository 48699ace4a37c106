import { useState } from 'react';

import { useToday } from '@/providers/CalendarProvider';
import { usePages } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { SearchField } from '@/shared/components/Field';
import { SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { useParams } from '@/shared/hooks/useParams';
import { dayHeading } from '@/shared/utils/timeWords';
import type { OperationKind } from '@/stock/types';

import { ActivityRow } from './components/ActivityRow';
import { readActivityPage, type ActivityEntry } from './data/activity.repository';

const FILTERS = {
  All: [],
  Deliveries: ['RECEIVE', 'OPENING'],
  Orders: ['SHIP'],
  Returns: ['RETURN'],
  'Write-offs': ['WRITE_OFF'],
  Counts: ['COUNT'],
  Other: ['IMPORT', 'AMEND', 'UNDO', 'CORRECT', 'MERGE'],
} satisfies Record<string, OperationKind[]>;

type Filter = keyof typeof FILTERS;

const OPTIONS = (Object.keys(FILTERS) as Filter[]).map((label) => ({ value: label, label }));

export function ActivityScreen() {
  const today = useToday();
  const [search, setSearch] = useState(useParams<'search'>().search ?? '');
  const [filter, setFilter] = useState<Filter>('All');
  const query = { search, kinds: FILTERS[filter] };
  const entries = usePages<ActivityEntry>(['activity', query], (sql, after) => readActivityPage(sql, query, after));
  const showAll = () => {
    setSearch('');
    setFilter('All');
  };
  return (
    <Screen
      list
      hue="indigo"
      icon="history"
      title="Activity"
      subtitle="Everything booked, by day"
      toolbar={<SearchField label="Search" placeholder="Name, reference or lot" value={search} onChangeText={setSearch} />}>
      <PagedList
        {...entries}
        startOver={`${filter} ${search}`}
        header={<ChipChoice label="Kind" options={OPTIONS} value={filter} onChange={setFilter} />}
        keyOf={(entry) => entry.id}
        groupOf={(entry) => entry.day}
        renderGroupTitle={(entry) => <SectionTitle>{dayHeading(entry.day, today)}</SectionTitle>}
        renderRow={(entry) => <ActivityRow entry={entry} />}
        empty={
          search === '' && filter === 'All' ? (
            <Blank
              icon="history"
              title="Nothing booked yet"
              message="Each delivery, order and count will show here, under its day."
            />
          ) : (
            <Blank icon="magnify" title="Nothing found" message="Try another kind, or part of a name, reference or lot number.">
              <Button variant="secondary" label="Show everything" onPress={showAll} />
            </Blank>
          )
        }
      />
    </Screen>
  );
}
