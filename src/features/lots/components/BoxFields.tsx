import { useRef, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Cluster, Column } from '@/shared/components/layout';
import { useStacked } from '@/shared/hooks/useTextSize';
import { sizedPacks, type PackSizes } from '@/stock/rules/packs';
import { formatQuantity, quantityText, WHOLE, type Scale } from '@/stock/rules/quantity';

import type { BoxDraft } from '../quantityDraft';

/** The `inputMode` of a field that takes a quantity. */
export const keypadFor = (scale: Scale): 'decimal' | 'numeric' => (scale.fractional ? 'decimal' : 'numeric');

const NUMBER_FIELD = { enterKeyHint: 'next', submitBehavior: 'submit', selectTextOnFocus: true } as const;

interface Props {
  item: PackSizes;
  value: BoxDraft;
  onChange(value: BoxDraft): void;
  autoFocus?: boolean;
  /** The field for the number of boxes. */
  ref?: Ref<TextInput>;
}

/** Boxes × units per box, plus loose units. It takes the focus when it appears, unless told otherwise. */
export function BoxFields({ item, value, onChange, autoFocus = true, ref }: Props) {
  const packs = sizedPacks(item);
  const perBox = useRef<TextInput>(null);
  const loose = useRef<TextInput>(null);
  const width = [styles.field, useStacked() && styles.alone];
  const bound = (part: keyof BoxDraft) => ({
    ...NUMBER_FIELD,
    inputMode: keypadFor(part === 'boxes' ? WHOLE : item),
    value: value[part],
    onChangeText: (text: string) => onChange({ ...value, [part]: text }),
  });
  return (
    <Column gap="sm">
      <Cluster style={styles.fields}>
        <View style={width}>
          <Field
            label="Boxes"
            {...bound('boxes')}
            ref={ref}
            autoFocus={autoFocus}
            onSubmitEditing={() => (value.perBox ? loose : perBox).current?.focus()}
          />
        </View>
        <View style={width}>
          <Field label="× Per box" {...bound('perBox')} ref={perBox} onSubmitEditing={() => loose.current?.focus()} />
        </View>
        <View style={width}>
          <Field label="+ Loose" {...bound('loose')} ref={loose} enterKeyHint="done" submitBehavior="blurAndSubmit" />
        </View>
      </Cluster>
      {item.packs.some((pack) => pack.size !== null) && (
        <Cluster role="radiogroup" aria-label="Pack">
          {packs.map(({ name, size }, index) => (
            <Chip
              key={index}
              label={`${name || 'pack'} of ${formatQuantity(size, item)}`}
              selected={value.perBox === quantityText(size, item)}
              onPress={() => onChange({ ...value, perBox: quantityText(size, item) })}
            />
          ))}
        </Cluster>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  alone: { flexBasis: '100%' },
  field: { flexGrow: 1, flexBasis: 72 },
});
