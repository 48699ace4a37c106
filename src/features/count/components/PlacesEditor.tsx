import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Cluster, Column } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { removePlace, savePlace } from '@/stock/commands/countPlaces';

import { readPlaces } from '../data/progress.repository';

/** A place that is being named; a new one has no id. */
export interface PlaceDraft {
  id?: number;
  name: string;
}

interface Props {
  draft: PlaceDraft | null;
  onDraft(draft: PlaceDraft | null): void;
  onChanged(): void;
}

export function PlacesEditor({ draft, onDraft, onChanged }: Props) {
  const ledger = useLedger();
  const places = useRead(['countPlaces'], readPlaces) ?? [];
  const change = useAction(async (command: () => Promise<void>) => {
    await command();
    onDraft(null);
    onChanged();
  });

  function edit(next: PlaceDraft | null) {
    change.clear();
    onDraft(next);
  }

  if (!draft) {
    return (
      <Column gap="sm">
        <Cluster>
          {places.map((place) => (
            <Chip key={place.id} icon="pencil-outline" label={place.name} onPress={() => edit(place)} />
          ))}
          <Chip icon="plus" label="Add a place" onPress={() => edit({ name: '' })} />
        </Cluster>
        <Txt variant="meta">Count one place at a time. A lot’s figures in all places add up to its count.</Txt>
      </Column>
    );
  }
  const { id } = draft;
  const save = () => change.run(() => savePlace(ledger, draft));
  return (
    <Column gap="sm">
      <Field
        autoFocus
        label="Name of the place"
        placeholder="Back room"
        enterKeyHint="done"
        value={draft.name}
        error={change.error}
        onChangeText={(name) => edit({ id, name })}
        onSubmitEditing={save}
      />
      <Cluster>
        <Button compact grow variant="secondary" label="Save place" onPress={save} />
        {id !== undefined && places.length > 1 && (
          <Button compact grow variant="quiet" label="Remove place" onPress={() => change.run(() => removePlace(ledger, id))} />
        )}
        <Button compact grow variant="quiet" label="Cancel" onPress={() => edit(null)} />
      </Cluster>
    </Column>
  );
}
