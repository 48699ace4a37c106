import { router } from 'expo-router';
import { useState } from 'react';

import { searchWords } from '@/features/items/data/items.repository';
import { useRead } from '@/providers/reads';
import { ChipChoice } from '@/shared/components/Chip';
import { SearchField } from '@/shared/components/Field';
import { Screen } from '@/shared/components/Screen';
import { useParams } from '@/shared/hooks/useParams';

import { AtRiskList } from './components/AtRiskList';
import { DatedList } from './components/DatedList';
import { readHasReduced, type ExpiringGroup } from './data/expiring.repository';

const GROUPS: { value: ExpiringGroup | 'risk'; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'expired', label: 'Expired' },
  { value: 'due', label: 'Due' },
  { value: 'later', label: 'Later' },
  { value: 'risk', label: 'At risk' },
];

const MARKS = [
  { value: 'any', label: 'Any mark', reduced: undefined },
  { value: 'reduced', label: 'Reduced', reduced: true },
  { value: 'plain', label: 'Not reduced', reduced: false },
];

const UNNARROWED = { search: '', mark: 'any' };

export function ExpiringScreen() {
  const params = useParams<'group' | 'visit'>();
  const group = GROUPS.find(({ value }) => value === params.group)?.value ?? 'all';
  // Each link to this tab brings a new `visit`, so that a count on Home opens all of what it counted.
  const [narrowing, setNarrowing] = useState({ visit: params.visit, ...UNNARROWED });
  const { search, mark } = narrowing.visit === params.visit ? narrowing : UNNARROWED;
  const narrow = (changes: Partial<typeof UNNARROWED>) => setNarrowing({ visit: params.visit, search, mark, ...changes });
  const hasReduced = useRead(['has reduced lots'], readHasReduced);
  const list = {
    words: searchWords(search),
    reduced: MARKS.find(({ value }) => value === mark)?.reduced,
    header: (
      <>
        <ChipChoice label="Show" options={GROUPS} value={group} onChange={(next) => router.setParams({ group: next })} />
        {(hasReduced || mark !== 'any') && (
          <ChipChoice label="Mark" options={MARKS} value={mark} onChange={(next) => narrow({ mark: next })} />
        )}
      </>
    ),
  };
  return (
    <Screen
      tab
      list
      hue="violet"
      icon="clock-alert-outline"
      title="Expiring"
      subtitle="What to sell first"
      toolbar={
        <SearchField
          label="Search lots"
          placeholder="Item or lot"
          value={search}
          onChangeText={(text) => narrow({ search: text })}
        />
      }>
      {group === 'risk' ? <AtRiskList {...list} /> : <DatedList group={group} {...list} />}
    </Screen>
  );
}
