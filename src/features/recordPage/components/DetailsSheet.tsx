import { useState } from 'react';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/config/limits';
import type { Head } from '@/features/history/data/heads.repository';
import { ROLE_TITLES } from '@/features/parties/components/PartyChooser';
import { readPartyChoices, type PartyRole } from '@/features/parties/data/partyChoices.repository';
import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Cluster } from '@/shared/components/layout';
import { Sheet } from '@/shared/components/Sheet';
import { useAction } from '@/shared/hooks/useAction';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { editRecord } from '@/stock/commands/parties';

const SUGGESTIONS = 4;

/** Edits a record's party, reference and note. No stock moves. */
export function DetailsSheet({ record, role, onClose }: { record: Head; role: PartyRole; onClose(): void }) {
  const ledger = useLedger();
  const stored = { party: record.party ?? '', reference: record.reference ?? '', note: record.note ?? '' };
  const [typed, setTyped] = useState(stored);
  const { party, reference, note } = typed;
  const changed = party !== stored.party || reference !== stored.reference || note !== stored.note;
  const close = useSheetGuard(changed, onClose);
  const known = useRead(['partyChoices', role, party], (sql) => readPartyChoices(sql, role, party), { keepPrevious: true });
  const suggestions = known?.filter(({ name }) => name !== party).slice(0, SUGGESTIONS) ?? [];
  const save = useAction(() => editRecord(ledger, record.id, typed).then(onClose));
  const change = (changes: Partial<typeof typed>) => {
    setTyped({ ...typed, ...changes });
    save.clear();
  };
  const footer = (
    <>
      {save.error && <Callout tone="danger" message={save.error} />}
      <Button label="Save" disabled={!changed} busy={save.busy} onPress={save.run} />
    </>
  );
  return (
    <Sheet title="Edit details" onClose={close} footer={footer}>
      <Field
        label={ROLE_TITLES[role]}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={party}
        onChangeText={(text) => change({ party: text })}
      />
      {suggestions.length > 0 && (
        <Cluster>
          {suggestions.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => change({ party: name })} />
          ))}
        </Cluster>
      )}
      <Field
        label="Reference"
        maxLength={MAX_NAME_LENGTH}
        value={reference}
        onChangeText={(text) => change({ reference: text })}
      />
      <Field
        label="Memo"
        hint="The earlier details stay on record."
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={(text) => change({ note: text })}
      />
    </Sheet>
  );
}
