import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { Field, FieldError } from '@/shared/components/Field';
import { Cluster, Column } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { formatNumber } from '@/shared/utils/numbers';
import { readBoxes, readQuantity, WHOLE } from '@/stock/rules/quantity';
import type { Item } from '@/stock/types';

import { BoxFields, emptyBoxes, type BoxDraft } from './BoxFields';

export interface QuantityDraft {
  qty: string;
  /** Set while the quantity is worked out from boxes. */
  boxes: BoxDraft | null;
}

export function readQuantityDraft({ qty, boxes }: QuantityDraft, least: 0 | 1 = 1) {
  return boxes ? readBoxes(boxes, WHOLE, least) : readQuantity(qty, WHOLE, least);
}

interface Props {
  item: Pick<Item, 'unit' | 'unitsPerBox'>;
  value: QuantityDraft;
  onChange(changes: Partial<QuantityDraft>): void;
  /** What the draft comes to. */
  total: number | null;
  error: string | null;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** A quantity: typed, or worked out as boxes × units per box. */
export function QuantityField({ item, value, onChange, total, error, autoFocus, ref }: Props) {
  if (value.boxes) {
    return (
      <Column gap="sm">
        <BoxFields value={value.boxes} onChange={(boxes) => onChange({ boxes })} />
        {error ? <FieldError>{error}</FieldError> : null}
        <Cluster spread>
          <Txt variant="figure">{`= ${formatNumber(total ?? 0)} ${item.unit}`}</Txt>
          <Chip icon="numeric" label="Type the total" onPress={() => onChange({ boxes: null, qty: String(total ?? '') })} />
        </Cluster>
      </Column>
    );
  }
  return (
    <Field
      large
      ref={ref}
      label="Quantity"
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      autoFocus={autoFocus}
      suffix={item.unit}
      value={value.qty}
      error={error}
      onChangeText={(qty) => onChange({ qty })}
      accessory={<Chip icon="package-variant" label="Boxes" onPress={() => onChange({ boxes: emptyBoxes(item.unitsPerBox) })} />}
    />
  );
}
