import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';

import { useLedger } from './LedgerProvider';

/** Names a read: a word, then every value that its result depends on. */
type ReadKey = readonly [string, ...unknown[]];

/**
 * The result of a read, kept current; undefined until it first arrives. A screen that is out of view reads nothing,
 * and catches up when it comes back. With `keepPrevious`, the last key's result stays while a new key is read.
 */
export function useRead<T>(key: ReadKey, read: (sql: Sql) => Promise<T>, { keepPrevious = false } = {}): T | undefined {
  const { database } = useLedger();
  const enabled = useIsFocused();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

export interface Pages<Row> {
  rows: Row[] | undefined;
  loadMore(): void;
}

/** As `useRead`, for a list. `readPage` gives up to `PAGE_SIZE` rows that follow the row `after`. */
export function usePages<Row>(key: ReadKey, readPage: (sql: Sql, after: Row | null) => Promise<Row[]>): Pages<Row> {
  const { database } = useLedger();
  const enabled = useIsFocused();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => database.read((sql) => readPage(sql, pageParam as Row | null)),
    initialPageParam: null as Row | null,
    getNextPageParam: (page: Row[]) => (page.length < PAGE_SIZE ? undefined : page.at(-1)),
    placeholderData: keepPreviousData,
    enabled,
  });
  async function loadMore() {
    // Asking for a page in the middle of a refresh would cancel the refresh and leave old figures, so this waits for it.
    if (isFetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }
  return { rows: data?.pages.flat(), loadMore: () => void (hasNextPage && enabled && loadMore()) };
}
