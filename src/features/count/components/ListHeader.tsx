import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Column } from '@/shared/components/layout';

import type { ListFilter } from '../data/countList.repository';
import { useCountProgress } from '../hooks/useCountProgress';
import type { ListView } from '../hooks/useCountList';

const FILTERS: { value: ListFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'uncounted', label: 'Not counted' },
  { value: 'differences', label: 'Differences' },
];

export interface HeaderActions {
  show(view: ListView): void;
  moveTo(placeId: number): void;
}

interface Props {
  view: ListView;
  withDifferences: boolean;
  loadedLots: number | undefined;
  actions: HeaderActions;
}

/** It reads the progress itself, so that the list around it need not be drawn again when that changes. */
export function ListHeader({ view: { filter, search, atLotId }, withDifferences, loadedLots, actions }: Props) {
  const progress = useCountProgress();
  if (!progress) return null;
  const places = progress.places.map(({ id, name }) => ({ value: id, label: name }));
  const filters = FILTERS.filter(({ value }) => withDifferences || value !== 'differences');
  return (
    <Column gap="sm">
      {places.length > 0 && <ChipChoice label="Place" options={places} value={progress.placeId} onChange={actions.moveTo} />}
      <ChipChoice label="Show" options={filters} value={filter} onChange={(next) => actions.show({ filter: next, search })} />
      {atLotId !== undefined && (loadedLots ?? Infinity) < progress.listedLots && (
        <Button
          compact
          variant="quiet"
          icon="arrow-up"
          label="Show the list from its top"
          onPress={() => actions.show({ filter, search })}
        />
      )}
    </Column>
  );
}
