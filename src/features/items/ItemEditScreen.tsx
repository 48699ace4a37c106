import { useState } from 'react';
import type { TextInput } from 'react-native';

import { keypadFor } from '@/features/lots/components/BoxFields';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Chip } from '@/shared/components/Chip';
import { Field, FieldError } from '@/shared/components/Field';
import { Card, Cluster } from '@/shared/components/layout';
import { Pending } from '@/shared/components/Pending';
import { Screen } from '@/shared/components/Screen';
import { Toggle } from '@/shared/components/Toggle';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';
import { ITEM_DEFAULTS } from '@/stock/rules/itemDetails';
import type { Item } from '@/stock/types';

import { CategoryField } from './components/CategoryField';
import { EMPTY_PACK, PackFields } from './components/PackFields';
import { PhotoField } from './components/PhotoField';
import { readNamesake } from './data/itemEdit.repository';
import { readItem } from './data/items.repository';
import { useItemEditor } from './hooks/useItemEditor';
import type { AmountField, TextField } from './validation';

const LOOK = { hue: 'sky', icon: 'pencil-outline', title: 'Edit item' } as const;

/** The order in which Next goes through the fields. */
const TYPING_ORDER = ['name', 'sku', 'ean13', 'gtin14', 'unit', 'unitsPerBox', 'safetyStock'] as const;

export function ItemEditScreen() {
  const itemId = idParam(useParams<'id'>().id);
  return itemId === undefined ? <ItemEditor item={null} /> : <StoredItemEditor itemId={itemId} />;
}

function StoredItemEditor({ itemId }: { itemId: number }) {
  const item = useRead(['item', itemId], (sql) => readItem(sql, itemId));
  return item ? <ItemEditor item={item} /> : <Pending record={item} what="item" look={LOOK} />;
}

function NamesakeWarning({ name, ownId }: { name: string; ownId: number | null }) {
  const other = useRead(['namesake', name, ownId], (sql) => readNamesake(sql, name, ownId));
  if (!other) return null;
  const message = `Another item is called ${other.name}${other.sku === null ? '' : ` (SKU ${other.sku})`}.`;
  return <Callout tone="warning" message={message} detail="Give this one its own name or SKU, to tell them apart." />;
}

function ItemEditor({ item }: { item: Item | null }) {
  const { form, photo, measure, textOf, errors, failure, saved, save, remove, change, changePhoto, keepingForm } =
    useItemEditor(item);
  const [categoryAdded, setCategoryAdded] = useState(false);
  const hasCategory = categoryAdded || form.category !== '' || Boolean(item?.category);
  const [inputs] = useState(() => new Map<number, TextInput | null>());

  const bound = (name: TextField | AmountField) => ({
    value: textOf(form[name]),
    error: errors[name],
    onChangeText: (text: string) => change({ [name]: text }),
  });
  function inOrder(name: (typeof TYPING_ORDER)[number]) {
    const index = TYPING_ORDER.indexOf(name);
    return {
      ...bound(name),
      ref: (input: TextInput | null) => void inputs.set(index, input),
      enterKeyHint: 'next',
      submitBehavior: index < TYPING_ORDER.length - 1 ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => inputs.get(index + 1)?.focus(),
    } as const;
  }
  const amount = { inputMode: keypadFor(measure), suffix: measure.unit };

  return (
    <Screen
      {...LOOK}
      title={item?.name ?? 'New item'}
      subtitle={item ? LOOK.title : 'Only the name is required'}
      error={failure}
      footer={<Button label={item ? 'Save' : 'Save and receive'} onPress={save.run} busy={save.busy} />}>
      <Card>
        <Field label="Name" autoFocus={!item} {...inOrder('name')} />
        {!save.busy && !saved && <NamesakeWarning name={form.name} ownId={item?.id ?? null} />}
        <Field label="SKU" autoCapitalize="none" {...inOrder('sku')} />
        <Field label="Barcode" inputMode="numeric" placeholder="On the product" {...inOrder('ean13')} />
        <Field label="Case barcode" inputMode="numeric" placeholder="On the case" {...inOrder('gtin14')} />
        <Field label="Unit" autoCapitalize="none" placeholder={ITEM_DEFAULTS.unit} {...inOrder('unit')} />
        <Field label="Units per box" {...amount} {...inOrder('unitsPerBox')} />
        <Field
          label="Safety stock"
          placeholder="0"
          hint="You are warned when the total falls below this."
          {...amount}
          {...inOrder('safetyStock')}
        />
      </Card>
      <Card>
        <Toggle
          label="Sold by weight or volume"
          hint="Takes up to three decimals, such as 4.35 kg."
          value={measure.fractional}
          onChange={(fractional) => change({ fractional })}
        />
        {errors.fractional ? <FieldError>{errors.fractional}</FieldError> : null}
        <Toggle
          label="Lot tracking"
          hint="Keeps each delivery with its lot number and expiry."
          value={form.lotTracking}
          onChange={(lotTracking) => change({ lotTracking })}
        />
        {errors.lotTracking ? <FieldError>{errors.lotTracking}</FieldError> : null}
        <PhotoField value={photo} onChange={changePhoto} around={keepingForm} />
        <Field label="Note" multiline {...bound('note')} />
        {hasCategory && <CategoryField autoFocus={categoryAdded} {...bound('category')} />}
      </Card>
      {form.packs.length > 0 && (
        <PackFields
          packs={form.packs}
          measure={measure}
          textOf={textOf}
          error={errors.packs}
          onChange={(packs) => change({ packs })}
        />
      )}
      <Cluster>
        {!hasCategory && <Chip icon="plus" label="Add a category" onPress={() => setCategoryAdded(true)} />}
        {form.packs.length === 0 && (
          <Chip icon="plus" label="Add a pack or barcode" onPress={() => change({ packs: [EMPTY_PACK] })} />
        )}
      </Cluster>
      {item && !item.archived && (
        <Button variant="quiet" icon="delete-outline" label="Delete item" onPress={() => remove.run(item)} busy={remove.busy} />
      )}
    </Screen>
  );
}
