import { useLoaded } from '@/shared/hooks/useLoaded';

const load = () => import('./rareScreens');

/** A screen that is not part of a day's usual work. Its code is loaded when the first such screen opens. */
export function rareScreen(name: keyof Awaited<ReturnType<typeof load>>) {
  return function RareScreen() {
    const Loaded = useLoaded('rare screens', load)?.[name];
    return Loaded ? <Loaded /> : null;
  };
}
