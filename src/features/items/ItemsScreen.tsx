import { router } from 'expo-router';

import { LotRow } from '@/features/lots/components/LotRow';
import { StockValueCard } from '@/features/value/components/StockValueRow';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { ChipChoice } from '@/shared/components/Chip';
import { SearchField } from '@/shared/components/Field';
import type { IconName } from '@/shared/components/Icon';
import { Column, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { lotName } from '@/stock/rules/lotIdentity';

import { ItemRow } from './components/ItemRow';
import type { ItemFilter } from './data/items.repository';
import type { SearchHit } from './data/search.repository';
import { useItemSearch } from './hooks/useItemSearch';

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
  const { lot } = hit;
  const note = lot.formerNo && `Was ${lotName({ lotNo: lot.formerNo })}`;
  return <LotRow lot={lot} itemName={lot.itemName} measure={lot} note={note} onPress={() => router.push(`/lot/${lot.id}`)} />;
}

export function ItemsScreen() {
  const { filter, search, hits, archivedMatch, changeFilter, changeSearch } = useItemSearch();
  const header = (
    <Column>
      {search === '' && filter === 'active' && <StockValueCard />}
      <ChipChoice label="Show" options={FILTERS} value={filter} onChange={changeFilter} />
      {archivedMatch && (
        <Callout tone="neutral" message="An archived item matches.">
          <Button compact variant="secondary" label="Show archived" onPress={() => changeFilter('archived')} />
        </Callout>
      )}
    </Column>
  );
  const startsWithLots = hits.rows?.[0] !== undefined && 'lot' in hits.rows[0];
  return (
    <Screen
      tab
      list
      hue="sky"
      icon="archive-outline"
      title="Items"
      subtitle="Stock and nearest expiry"
      toolbar={<SearchField label="Search" placeholder="Name, code or lot" value={search} onChangeText={changeSearch} />}
      footer={<Button label="Add item" icon="plus" onPress={() => router.push('/item/edit')} />}>
      <PagedList
        {...hits}
        startOver={`${filter} ${search}`}
        header={header}
        keyOf={(hit) => ('item' in hit ? `item ${hit.item.id}` : `lot ${hit.lot.id}`)}
        groupOf={(hit) => ('item' in hit ? 'items' : 'lots')}
        renderGroupTitle={(hit) =>
          ('lot' in hit || startsWithLots) && <SectionTitle>{'lot' in hit ? 'Lots' : 'Items'}</SectionTitle>
        }
        renderRow={(hit) => <Hit hit={hit} />}
        empty={<Blank {...BLANKS[search.trim() ? 'search' : filter]} />}
      />
    </Screen>
  );
}
