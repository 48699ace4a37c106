import { useState } from 'react';

import { usePages } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { SearchField } from '@/shared/components/Field';
import { InitialTile } from '@/shared/components/Icon';
import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { countOf } from '@/shared/utils/numbers';
import type { Party } from '@/stock/types';

import { PartySheet } from './components/PartySheet';
import { readPartyPage, type ListedParty } from './data/parties.repository';

const factsOf = ({ isCustomer, isSupplier, minDays }: ListedParty) =>
  [isCustomer && 'Customer', isSupplier && 'Supplier', minDays && `Needs ${countOf(minDays, 'day')} left`]
    .filter(Boolean)
    .join(' · ');

export function PartiesScreen() {
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<Party | 'new' | null>(null);
  const parties = usePages<ListedParty>(['parties', search], (sql, after) => readPartyPage(sql, search, after));
  return (
    <Screen
      list
      hue="blue"
      icon="account-multiple-outline"
      title="Customers and suppliers"
      toolbar={<SearchField label="Search" placeholder="Name" value={search} onChangeText={setSearch} />}
      footer={<Button variant="secondary" icon="plus" label="Add a name" onPress={() => setOpen('new')} />}>
      <PagedList
        {...parties}
        startOver={search}
        keyOf={(party) => party.id}
        renderRow={(party) => (
          <Row
            title={party.name}
            meta={factsOf(party)}
            leading={<InitialTile name={party.name} />}
            onPress={() => setOpen(party)}
          />
        )}
        empty={
          search === '' ? (
            <Blank
              icon="account-multiple-outline"
              title="No names yet"
              message="A name that you give a delivery or an order is kept here."
            />
          ) : (
            <Blank icon="magnify" title="Nothing found" message="Try another part of the name." />
          )
        }
      />
      {open && <PartySheet party={open === 'new' ? null : open} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
