import { useState, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { Field, FieldError } from '@/shared/components/Field';
import { Cluster, Column } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { valueOrFault } from '@/stock/refusal';
import type { PackSizes } from '@/stock/rules/packs';
import { formatAmount, formatQuantity, quantityText } from '@/stock/rules/quantity';

import { asBoxes, readQuantityDraft, type QuantityDraft } from '../quantityDraft';
import { BoxFields, keypadFor } from './BoxFields';

interface Props {
  item: PackSizes;
  value: QuantityDraft;
  onChange(changes: Partial<QuantityDraft>): void;
  error: string | null;
  label?: string;
  hint?: string;
  /** In place of the unit. */
  suffix?: string;
  /** After the Boxes button. */
  accessory?: ReactNode;
  autoFocus?: boolean;
  onSubmitEditing?(): void;
  ref?: Ref<TextInput>;
}

/** A quantity in the item's measure: typed, or worked out from its packs. Changing between the two keeps the figure. */
export function QuantityField({
  item,
  value,
  onChange,
  error,
  label = 'Quantity',
  hint,
  suffix,
  accessory,
  ref,
  ...input
}: Props) {
  const [total] = valueOrFault(readQuantityDraft(value, item, 0));
  const totalText = total === null ? null : quantityText(total, item);
  const [startsInBoxes] = useState(value.boxes !== null);
  if (value.boxes) {
    const { loose } = value.boxes;
    return (
      <Column gap="sm">
        <BoxFields
          ref={ref}
          autoFocus={!startsInBoxes || input.autoFocus === true}
          item={item}
          value={value.boxes}
          onChange={(boxes) => onChange({ boxes })}
        />
        {error ? <FieldError>{error}</FieldError> : hint ? <Txt variant="meta">{hint}</Txt> : null}
        <Cluster spread>
          <Txt variant="figure">{`= ${formatAmount(total ?? 0, item)}`}</Txt>
          <Chip icon="numeric" label="Type the total" onPress={() => onChange({ boxes: null, qty: totalText ?? loose })} />
          {accessory}
        </Cluster>
      </Column>
    );
  }
  // A sum, or a mark before three digits, is read back, so that no figure is taken another way than it was meant.
  const readBack = total !== null && /[^\d., ]|[.,]\d{3}/.test(value.qty) && value.qty.trim() !== formatQuantity(total, item);
  return (
    <Field
      large
      ref={ref}
      {...input}
      label={label}
      inputMode={keypadFor(item)}
      enterKeyHint="done"
      selectTextOnFocus
      suffix={suffix ?? item.unit}
      value={value.qty}
      error={error}
      hint={readBack ? `= ${formatAmount(total, item)}` : hint}
      onChangeText={(qty) => onChange({ qty })}
      accessory={
        <>
          <Chip icon="package-variant" label="Boxes" onPress={() => onChange({ boxes: asBoxes(value, item) })} />
          {accessory}
        </>
      }
    />
  );
}
