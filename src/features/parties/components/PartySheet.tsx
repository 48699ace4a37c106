import { router } from 'expo-router';
import { useState } from 'react';

import { MAX_NAME_LENGTH } from '@/config/limits';
import { useLedger } from '@/providers/LedgerProvider';
import { usePages } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { confirm } from '@/shared/components/dialog';
import { Field, SearchField } from '@/shared/components/Field';
import { InitialTile } from '@/shared/components/Icon';
import { Cluster } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { Sheet } from '@/shared/components/Sheet';
import { toast } from '@/shared/components/toast';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { checkMinDays, mergeParties, saveParty } from '@/stock/commands/parties';
import { Refusal, valueOrFault } from '@/stock/refusal';
import type { Party } from '@/stock/types';

import { readPartyNamed, readPartyPage } from '../data/parties.repository';

function readDays(typed: string): number | null | Refusal {
  const digits = typed.normalize('NFKC').trim();
  return checkMinDays(/^\d*$/.test(digits) ? Number(digits) : NaN);
}

function OtherParties({ party, onChoose }: { party: Party; onChoose(other: Party): void }) {
  const [search, setSearch] = useState('');
  const { rows, loadMore } = usePages<Party>(['parties', search], (sql, after) => readPartyPage(sql, search, after));
  return (
    <PagedList
      rows={rows?.filter(({ id }) => id !== party.id)}
      loadMore={loadMore}
      keyOf={(other) => other.id}
      header={
        <SearchField label="Search for the name to keep" placeholder="The name to keep" value={search} onChangeText={setSearch} />
      }
      renderRow={(other) => (
        <Row title={other.name} leading={<InitialTile name={other.name} />} onPress={() => onChoose(other)} />
      )}
      empty={<Txt variant="meta">There is no other name to merge with.</Txt>}
    />
  );
}

/** Adds a party, or renames it, sets its minimum shelf life or merges it into another. */
export function PartySheet({ party, onClose }: { party: Party | null; onClose(): void }) {
  const ledger = useLedger();
  const stored = { name: party?.name ?? '', days: String(party?.minDays ?? '') };
  const [typed, setTyped] = useState(stored);
  const [merging, setMerging] = useState(false);
  const changed = typed.name !== stored.name || typed.days !== stored.days;
  const close = useSheetGuard(changed, onClose);
  const [minDays, daysFault] = valueOrFault(readDays(typed.days));

  async function mergeInto(from: Party, into: Party) {
    const message = `Every record of ${from.name} will show ${into.name}. This cannot be undone.`;
    if (!(await confirm({ title: `Merge into ${into.name}?`, message, action: 'Merge' }))) return;
    await mergeParties(ledger, from.id, into.id);
    toast(`Merged ${from.name} into ${into.name}.`);
    onClose();
  }
  const merge = useAction(mergeInto);
  const save = useAction(async () => {
    const namesake = await ledger.database.read((sql) => readPartyNamed(sql, typed.name));
    if (party && namesake && namesake.id !== party.id) return mergeInto(party, namesake);
    if (!party && namesake) throw new Refusal('duplicate', `${namesake.name} is already in the list.`);
    await saveParty(ledger, { id: party?.id, name: typed.name, minDays });
    onClose();
  });
  const change = (changes: Partial<typeof typed>) => {
    setTyped({ ...typed, ...changes });
    save.clear();
  };
  const showActivity = (search: string) => {
    onClose();
    router.push({ pathname: '/activity', params: { search } });
  };

  if (party && merging) {
    return (
      <Sheet
        list
        title={`Merge ${party.name} into…`}
        onClose={() => setMerging(false)}
        footer={merge.error && <Callout tone="danger" message={merge.error} />}>
        <OtherParties party={party} onChoose={(other) => merge.run(party, other)} />
      </Sheet>
    );
  }
  const footer = (
    <>
      {save.error && <Callout tone="danger" message={save.error} />}
      <Button
        label="Save"
        disabled={!changed || daysFault !== null || typed.name.trim() === ''}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );
  return (
    <Sheet title={party?.name ?? 'Add a name'} onClose={close} footer={footer}>
      <Field
        label="Name"
        autoFocus={!party}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={typed.name}
        onChangeText={(name) => change({ name })}
      />
      <Field
        label="Minimum shelf life"
        hint="For a customer: orders skip lots with fewer days left."
        inputMode="numeric"
        placeholder="Any"
        suffix="days"
        value={typed.days}
        error={daysFault}
        onChangeText={(days) => change({ days })}
      />
      {party && !changed && (
        <Cluster>
          <Button compact grow variant="secondary" icon="history" label="Activity" onPress={() => showActivity(party.name)} />
          <Button compact grow variant="secondary" icon="call-merge" label="Merge" onPress={() => setMerging(true)} />
        </Cluster>
      )}
    </Sheet>
  );
}
