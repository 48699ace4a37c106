import { useQuery } from '@tanstack/react-query';

/** Code that loads on first use; undefined until it has. `lazy` would hold its fallback on the screen for 300 ms. */
export function useLoaded<Module>(name: string, load: () => Promise<Module>): Module | undefined {
  return useQuery({ queryKey: ['code', name], queryFn: load, staleTime: 'static', gcTime: Infinity, structuralSharing: false })
    .data;
}
