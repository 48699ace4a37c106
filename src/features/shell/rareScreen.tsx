import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** By then Home has been drawn, and has read all that it shows. */
const PRELOAD_AFTER_MS = 2000;

// A query, since `lazy` would hold its fallback on the screen for 300 ms.
const RARE_SCREENS = queryOptions({
  queryKey: ['rare screens'],
  queryFn: () => import('./rareScreens'),
  staleTime: 'static',
  gcTime: Infinity,
  structuralSharing: false,
});

/** A screen that the start does not wait for. Those of adding, receiving, shipping and counting are never among them. */
export function rareScreen(name: keyof typeof import('./rareScreens')) {
  return function RareScreen() {
    const Loaded = useQuery(RARE_SCREENS).data?.[name];
    return Loaded ? <Loaded /> : null;
  };
}

/** Loads the rare screens soon after the start, so that they open as quickly as any other. Mount it once. */
export function RareScreensLoader() {
  const queries = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => void queries.prefetchQuery(RARE_SCREENS), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [queries]);
  return null;
}
