import { keepPreviousData, skipToken, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { use, useEffect, useRef, useState } from 'react';

import { PAGE_SIZE } from '@/config/limits';
import type { Sql } from '@/database/connection';

import { LedgerContext, useLedger } from './LedgerProvider';

/** Names a read: a word, then every value that its result depends on. */
type ReadKey = readonly [string, ...unknown[]];

/** By its turn, a read's screen may have gone or its search changed. Then it must not keep the next read waiting. */
function unlessDropped<T>(signal: AbortSignal, read: (sql: Sql) => Promise<T>) {
  return (sql: Sql) => (signal.aborted ? Promise.reject<T>(new Error('The read was dropped.')) : read(sql));
}

/**
 * The result of a read, kept current; undefined until it first arrives. A screen that is out of view reads nothing,
 * and catches up when it comes back. With `keepPrevious`, the last key's result stays while a new key is read.
 * Nothing is read while `wanted` is false.
 */
export function useRead<T>(
  key: ReadKey,
  read: (sql: Sql) => Promise<T>,
  { keepPrevious = false, wanted = true } = {},
): T | undefined {
  const database = use(LedgerContext)?.database;
  const enabled = useIsFocused() && wanted;
  return useQuery({
    queryKey: key,
    queryFn: database ? ({ signal }) => database.read(unlessDropped(signal, read)) : skipToken,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  }).data;
}

/**
 * As `useRead`, for several statements that together take long and write nothing. When the screen goes out of view the read stops
 * after its present statement, so that the next screen does not wait for it.
 */
export function useLongRead<T>(key: ReadKey, read: (sql: Sql) => Promise<T>, { keepPrevious = false, wanted = true } = {}) {
  const { database } = useLedger();
  const reads = useQueryClient();
  const enabled = useIsFocused() && wanted;
  const stoppable = (sql: Sql, signal: AbortSignal): Sql => ({
    ...sql,
    all: (text, params) => unlessDropped(signal, () => sql.all<never>(text, params))(sql),
    first: (text, params) => unlessDropped(signal, () => sql.first<never>(text, params))(sql),
  });
  const { data } = useQuery({
    queryKey: key,
    queryFn: ({ signal }) => database.read((sql) => read(stoppable(sql, signal))),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const [name] = key;
  useEffect(() => {
    // "Inactive" spares a read that the next screen has taken over.
    if (!enabled) void reads.cancelQueries({ queryKey: [name], type: 'inactive' });
  }, [enabled, name, reads]);
  return data;
}

export interface Pages<Row> {
  rows: Row[] | undefined;
  loadMore(): void;
}

type PageReader<Row> = (sql: Sql, after: Row | null) => Promise<Row[]>;

interface PageOptions {
  /** The last key's rows stay while a new key is read, unless this changed too: they would then pass for figures of the new subject. */
  subject?: string;
  /** Only an empty page ends the list. After a short one, the next is read at once. */
  shortPages?: boolean;
}

function usePageQuery<Row>(
  key: ReadKey,
  readPage: PageReader<Row>,
  staleTime: number | 'static',
  { subject, shortPages }: PageOptions = {},
) {
  const { database } = useLedger();
  const enabled = useIsFocused();
  const { data, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam, signal }) => database.read(unlessDropped(signal, (sql) => readPage(sql, pageParam as Row | null))),
    initialPageParam: null as Row | null,
    getNextPageParam: (page: Row[]) => (shortPages || page.length >= PAGE_SIZE ? page.at(-1) : undefined),
    meta: { subject },
    placeholderData: (rows, last) => (last?.meta?.subject === subject ? rows : undefined),
    enabled,
    staleTime,
  });
  // The next page is fetched only while no refresh is running. Otherwise one would cancel the other, and leave old figures
  // or a list that is cut short.
  const reached = `${JSON.stringify(key)} ${data?.pages.length}`;
  const [wantedAfter, setWantedAfter] = useState<string>();
  const wanted = wantedAfter === reached || (data?.pages.at(-1)?.length ?? PAGE_SIZE) < PAGE_SIZE;
  useEffect(() => {
    if (enabled && hasNextPage && !isFetching && wanted) void fetchNextPage();
  }, [enabled, hasNextPage, isFetching, wanted, reached, fetchNextPage]);
  return {
    pages: { rows: data?.pages.flat(), loadMore: () => setWantedAfter(reached) },
    complete: !hasNextPage,
    refetch,
    enabled,
  };
}

/** As `useRead`, for a list. `readPage` gives up to `PAGE_SIZE` rows that follow the row `after`. */
export function usePages<Row>(key: ReadKey, readPage: PageReader<Row>, options?: PageOptions): Pages<Row> {
  return usePageQuery(key, readPage, Infinity, options).pages;
}

/**
 * As `usePages`, for a list that is typed into. Reading every loaded page again after each key would cost more the further
 * the user has scrolled, so that happens only when `revision` changes or its screen comes back. In between, the caller shows
 * its own changes. `complete` is true once the last page has been read.
 */
export function useEditedPages<Row>(key: ReadKey, readPage: PageReader<Row>, revision: string) {
  const { pages, complete, refetch, enabled } = usePageQuery(key, readPage, 'static');
  const lastRead = useRef<string | null>(revision);
  useEffect(() => {
    if (enabled && lastRead.current !== revision) void refetch();
    lastRead.current = enabled ? revision : null;
  }, [enabled, revision, refetch]);
  return { ...pages, complete };
}
