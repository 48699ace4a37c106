import { router } from 'expo-router';
import { useState } from 'react';

import { useToday } from '@/providers/CalendarProvider';
import { usePages, useRead } from '@/providers/reads';
import { useParams } from '@/shared/hooks/useParams';

import { hasItemMatch, ITEM_FILTERS, type ItemFilter } from '../data/items.repository';
import { readSearchPage, type SearchHit } from '../data/search.repository';

/** The filter, the search and what they find. */
export function useItemSearch() {
  const params = useParams<'filter' | 'searching'>();
  const filter = ITEM_FILTERS.find((known) => known === params.filter) ?? 'active';
  const [search, setSearch] = useState('');

  // A link to this screen, such as a count on Home, replaces the address and so drops `searching`. It must show all that it counted.
  const [searching, setSearching] = useState(params.searching);
  if (searching !== params.searching) {
    setSearching(params.searching);
    if (!params.searching) setSearch('');
  }

  const query = { filter, search, today: useToday() };
  const hits = usePages<SearchHit>(['search', query], (sql, after) => readSearchPage(sql, query, after), {
    shortPages: search !== '',
  });
  const elsewhere = filter !== 'archived' && search.trim() !== '' ? search : null;
  const archivedMatch = useRead(
    ['archivedMatch', elsewhere],
    async (sql) => elsewhere !== null && hasItemMatch(sql, { filter: 'archived', search: elsewhere }),
    { keepPrevious: true },
  );

  return {
    filter,
    search,
    hits,
    archivedMatch,
    changeFilter: (next: ItemFilter) => router.setParams({ filter: next }),
    changeSearch(text: string) {
      setSearch(text);
      if (!params.searching) router.setParams({ searching: 'yes' });
    },
  };
}
