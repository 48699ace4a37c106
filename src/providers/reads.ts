import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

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

type PageReader<Row> = (sql: Sql, after: Row | null) => Promise<Row[]>;

function usePageQuery<Row>(key: ReadKey, readPage: PageReader<Row>, staleTime: number | 'static') {
  const { database } = useLedger();
  const enabled = useIsFocused();
  const { data, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => database.read((sql) => readPage(sql, pageParam as Row | null)),
    initialPageParam: null as Row | null,
    getNextPageParam: (page: Row[]) => (page.length < PAGE_SIZE ? undefined : page.at(-1)),
    placeholderData: keepPreviousData,
    enabled,
    staleTime,
  });
  async function loadMore() {
    // Asking for a page in the middle of a refresh would cancel the refresh and leave old figures, so this waits for it.
    if (isFetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }
  return { pages: { rows: data?.pages.flat(), loadMore: () => void (hasNextPage && enabled && loadMore()) }, refetch, enabled };
}

/** As `useRead`, for a list. `readPage` gives up to `PAGE_SIZE` rows that follow the row `after`. */
export function usePages<Row>(key: ReadKey, readPage: PageReader<Row>): Pages<Row> {
  return usePageQuery(key, readPage, Infinity).pages;
}

/**
 * As `usePages`, for a list that is typed into. Reading every loaded page again after each key would cost more the further
 * the user has scrolled, so it is read again only when `revision` changes or its screen comes back; `patch` does the rest.
 */
export function useEditedPages<Row>(key: ReadKey, readPage: PageReader<Row>, revision: string) {
  const reads = useQueryClient();
  const { pages, refetch, enabled } = usePageQuery(key, readPage, 'static');
  const current = useRef<string | null>(revision);
  useEffect(() => {
    if (enabled && current.current !== revision) void refetch();
    current.current = enabled ? revision : null;
  }, [enabled, revision, refetch]);

  function patch(change: (row: Row) => Row) {
    // A read that is under way may have passed the row already, and would put its old figure back.
    const racing = reads.isFetching({ queryKey: [key[0]] }) > 0;
    reads.setQueriesData<InfiniteData<Row[]>>(
      { queryKey: [key[0]] },
      (data) => data && { ...data, pages: data.pages.map((page) => page.map(change)) },
    );
    if (racing) void refetch();
  }
  return { ...pages, patch };
}
