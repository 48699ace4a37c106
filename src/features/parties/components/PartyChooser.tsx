import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/config/limits';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { SearchField } from '@/shared/components/Field';
import { InitialTile } from '@/shared/components/Icon';
import { PagedList } from '@/shared/components/PagedList';
import { Row } from '@/shared/components/Row';
import { pageStyles } from '@/shared/components/Screen';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { countOf } from '@/shared/utils/numbers';
import { cleanLine, foldText } from '@/shared/utils/text';

import { readPartyChoices, type PartyRole } from '../data/partyChoices.repository';

export const ROLE_TITLES: Record<PartyRole, string> = { supplier: 'Supplier', customer: 'Customer' };

interface Props {
  role: PartyRole;
  value: string | null;
  /** Null is no party. A new name becomes a party when its record is saved. */
  onChoose(name: string | null): void;
  onClose(): void;
}

/** A sheet that chooses a party from the recent ones, or takes a new name. */
export function PartyChooser({ role, value, onChoose, onClose }: Props) {
  const [search, setSearch] = useState('');
  const parties = useRead(['partyChoices', role, search], (sql) => readPartyChoices(sql, role, search), { keepPrevious: true });
  const typed = cleanLine(search);
  const known = parties?.find((party) => foldText(party.name) === foldText(typed));
  const close = useSheetGuard(typed !== '', onClose);
  const footer =
    typed === '' ? (
      value !== null && <Button variant="secondary" label={`No ${role}`} onPress={() => onChoose(null)} />
    ) : known ? null : (
      <Button icon="plus" label={`Add “${typed}”`} onPress={() => onChoose(typed)} />
    );
  return (
    <Sheet list title={ROLE_TITLES[role]} onClose={close} footer={footer}>
      <View style={[pageStyles.content, styles.search]}>
        <SearchField
          label={`Name of the ${role}`}
          placeholder="Find or add a name"
          autoCapitalize="words"
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => typed !== '' && onChoose(known?.name ?? typed)}
        />
      </View>
      <PagedList
        rows={parties}
        startOver={search}
        keyOf={(party) => party.id}
        renderRow={({ name, minDays }) => (
          <Row
            title={name}
            meta={role === 'customer' && minDays ? `Takes goods with ${countOf(minDays, 'day')} or more left` : undefined}
            leading={<InitialTile name={name} />}
            onPress={() => onChoose(name)}
          />
        )}
        empty={<Txt variant="meta">{typed ? 'No one has this name yet.' : 'Type a name. It is offered again next time.'}</Txt>}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: 0 },
});
