import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Field } from '@/shared/components/Field';
import { Cluster } from '@/shared/components/layout';
import { useStacked } from '@/shared/hooks/useTextSize';

/** What `readBoxes` turns into a quantity. */
export interface BoxDraft {
  boxes: string;
  perBox: string;
  loose: string;
}

export const emptyBoxes = (unitsPerBox: number | null): BoxDraft => ({ boxes: '', perBox: String(unitsPerBox ?? ''), loose: '' });

const NUMBER_FIELD = { inputMode: 'numeric', enterKeyHint: 'next', submitBehavior: 'submit', selectTextOnFocus: true } as const;

/** Boxes × units per box, plus loose units. It takes the focus when it appears. */
export function BoxFields({ value, onChange }: { value: BoxDraft; onChange(value: BoxDraft): void }) {
  const perBox = useRef<TextInput>(null);
  const loose = useRef<TextInput>(null);
  const width = [styles.field, useStacked() && styles.alone];
  const bound = (part: keyof BoxDraft) => ({
    ...NUMBER_FIELD,
    value: value[part],
    onChangeText: (text: string) => onChange({ ...value, [part]: text }),
  });
  return (
    <Cluster style={styles.fields}>
      <View style={width}>
        <Field
          label="Boxes"
          {...bound('boxes')}
          autoFocus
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
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  alone: { flexBasis: '100%' },
  field: { flexGrow: 1, flexBasis: 72 },
});
