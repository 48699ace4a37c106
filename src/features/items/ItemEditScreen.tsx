import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Pending } from '@/shared/components/Pending';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Field, FieldError, type FieldProps } from '@/shared/components/Field';
import { Card } from '@/shared/components/layout';
import { Screen } from '@/shared/components/Screen';
import { Toggle } from '@/shared/components/Toggle';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';
import { ITEM_DEFAULTS } from '@/stock/rules/itemDetails';
import type { Item } from '@/stock/types';

import { PhotoField } from './components/PhotoField';
import { readItem } from './data/items.repository';
import { useItemEditor } from './hooks/useItemEditor';
import type { TypedField } from './validation';

const LOOK = { hue: 'sky', icon: 'pencil-outline', title: 'Edit item' } as const;

const FIELDS: (FieldProps & { name: TypedField })[] = [
  { name: 'name', label: 'Name' },
  { name: 'sku', label: 'SKU', autoCapitalize: 'none' },
  { name: 'ean13', label: 'Barcode', inputMode: 'numeric', placeholder: 'EAN-13, UPC-A or EAN-8' },
  { name: 'gtin14', label: 'Case barcode', inputMode: 'numeric', placeholder: 'GTIN-14' },
  { name: 'unit', label: 'Unit', autoCapitalize: 'none', placeholder: ITEM_DEFAULTS.unit },
  { name: 'unitsPerBox', label: 'Units per box', inputMode: 'numeric' },
  {
    name: 'safetyStock',
    label: 'Safety stock',
    inputMode: 'numeric',
    placeholder: '0',
    hint: 'You are warned when the total falls below this.',
  },
];

export function ItemEditScreen() {
  const itemId = idParam(useParams<'id'>().id);
  return itemId === undefined ? <ItemEditor item={null} /> : <StoredItemEditor itemId={itemId} />;
}

function StoredItemEditor({ itemId }: { itemId: number }) {
  const item = useRead(['item', itemId], (sql) => readItem(sql, itemId));
  return item ? <ItemEditor item={item} /> : <Pending record={item} what="item" look={LOOK} />;
}

function ItemEditor({ item }: { item: Item | null }) {
  const { draft, errors, save, remove, change, type } = useItemEditor(item);
  const inputs = useRef<(TextInput | null)[]>([]);
  const bound = (name: TypedField) => ({
    value: draft.typed[name],
    error: errors[name],
    onChangeText: (text: string) => type(name, text),
  });
  return (
    <Screen
      {...LOOK}
      title={item ? LOOK.title : 'New item'}
      subtitle={item?.name ?? 'Only the name is required'}
      error={save.error ?? remove.error}
      footer={<Button label={item ? 'Save' : 'Save and receive'} onPress={save.run} busy={save.busy} />}>
      <Card>
        {FIELDS.map(({ name, ...field }, index) => (
          <Field
            key={name}
            {...field}
            {...bound(name)}
            ref={(input) => void (inputs.current[index] = input)}
            autoFocus={!item && index === 0}
            enterKeyHint="next"
            submitBehavior={index < FIELDS.length - 1 ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          />
        ))}
      </Card>
      <Card>
        <Toggle
          label="Lot tracking"
          hint="Keeps each receipt with its lot number and expiry."
          value={draft.lotTracking}
          onChange={(lotTracking) => change({ lotTracking })}
        />
        {errors.lotTracking && <FieldError>{errors.lotTracking}</FieldError>}
        <PhotoField value={draft.photo} onChange={(photo) => change({ photo })} />
        <Field label="Note" multiline {...bound('note')} />
      </Card>
      {item && !item.archived && (
        <Button variant="danger" icon="delete-outline" label="Delete item" onPress={() => remove.run(item)} busy={remove.busy} />
      )}
    </Screen>
  );
}
