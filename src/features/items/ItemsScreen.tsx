import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LotRow } from '@/features/lots/components/LotRow';
import { useToday } from '@/providers/CalendarProvider';
import { usePages } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { SearchField } from '@/shared/components/Field';
import type { IconName } from '@/shared/components/Icon';
import { SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { ROUND, SHADOW, SPACE } from '@/shared/constants/theme';
import { useParams } from '@/shared/hooks/useParams';

import { ItemRow } from './components/ItemRow';
import type { ItemFilter } from './data/items.repository';
import { readSearchPage, type SearchHit } from './data/search.repository';

const FILTERS: { value: ItemFilter; label: string }[] = [
  { value: 'active', label: 'All' },
  { value: 'low', label: 'Low stock' },
  { value: 'archived', label: 'Archived' },
];

const BLANKS: Record<ItemFilter | 'search', { icon: IconName; title: string; message: string }> = {
  active: { icon: 'archive-outline', title: 'No items yet', message: 'Add your first item, then receive its stock.' },
  low: { icon: 'check', title: 'Nothing is low', message: 'Items below their safety stock show here.' },
  archived: {
    icon: 'archive-outline',
    title: 'Nothing is archived',
    message: 'Deleted items are kept here, with their history.',
  },
  search: { icon: 'magnify', title: 'Nothing found', message: 'Try another name, SKU, barcode or lot number.' },
};

function Hit({ hit }: { hit: SearchHit }) {
  if ('item' in hit) return <ItemRow item={hit.item} onPress={() => router.push(`/item/${hit.item.id}`)} />;
  return <LotRow lot={hit.lot} itemName={hit.lot.itemName} measure={hit.lot} onPress={() => router.push(`/lot/${hit.lot.id}`)} />;
}

export function ItemsScreen() {
  const params = useParams<'filter'>();
  const filter = FILTERS.find(({ value }) => value === params.filter)?.value ?? 'active';
  // A search belongs to its filter, so that a count on Home opens all of what it counted.
  const [typed, setTyped] = useState({ filter, search: '' });
  const search = typed.filter === filter ? typed.search : '';
  const query = { filter, search, today: useToday() };
  const hits = usePages<SearchHit>(['search', query], (sql, after) => readSearchPage(sql, query, after), {
    shortPages: search !== '',
  });

  function changeFilter(next: ItemFilter) {
    setTyped({ filter: next, search });
    router.setParams({ filter: next });
  }

  return (
    <Screen
      tab
      list
      hue="sky"
      icon="archive-outline"
      title="Items"
      subtitle="Stock levels and nearest expiry"
      toolbar={
        <SearchField
          label="Search"
          placeholder="Name, SKU, barcode or lot"
          value={search}
          onChangeText={(text) => setTyped({ filter, search: text })}
        />
      }>
      <PagedList
        {...hits}
        startOver={`${filter} ${search}`}
        header={<ChipChoice label="Show" options={FILTERS} value={filter} onChange={changeFilter} />}
        keyOf={(hit) => ('item' in hit ? `item ${hit.item.id}` : `lot ${hit.lot.id}`)}
        groupOf={(hit) => ('item' in hit ? 'items' : 'lots')}
        renderGroupTitle={(hit) => 'lot' in hit && <SectionTitle>Lots</SectionTitle>}
        renderRow={(hit) => <Hit hit={hit} />}
        empty={<Blank {...BLANKS[search.trim() ? 'search' : filter]} />}
        footer={<View style={styles.roomForButton} />}
      />
      <View style={styles.floating}>
        <Button label="Add item" icon="plus" onPress={() => router.push('/item/edit')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: SPACE.lg, bottom: SPACE.md, borderRadius: ROUND.card, boxShadow: SHADOW.raised },
  roomForButton: { height: SPACE.huge },
});
