import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { keypadFor } from '@/features/lots/components/BoxFields';
import { Chip } from '@/shared/components/Chip';
import { Field, FieldError } from '@/shared/components/Field';
import { Card, Cluster } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { useStacked } from '@/shared/hooks/useTextSize';
import type { Measure } from '@/stock/types';

import type { AmountDraft, PackDraft } from '../validation';

export const EMPTY_PACK: PackDraft = { name: '', size: '', gtin: '' };

interface Props {
  packs: PackDraft[];
  measure: Measure;
  textOf(amount: AmountDraft): string;
  error?: string;
  onChange(packs: PackDraft[]): void;
}

/** An item's packs and barcodes beyond the first two. */
export function PackFields({ packs, measure, textOf, error, onChange }: Props) {
  const width = useStacked() ? styles.alone : styles.half;
  const change = (index: number, changes: Partial<PackDraft>) =>
    onChange(packs.map((pack, place) => (place === index ? { ...pack, ...changes } : pack)));
  return (
    <Card>
      <Txt variant="meta">Scanning a pack’s barcode fills in how much it holds.</Txt>
      {packs.map((pack, index) => {
        const title = `Pack ${index + 1}`;
        return (
          <Fragment key={index}>
            <Cluster style={styles.fields}>
              <View style={width}>
                <Field
                  label={`${title} name`}
                  placeholder="tray, sack"
                  autoCapitalize="none"
                  value={pack.name}
                  onChangeText={(name) => change(index, { name })}
                />
              </View>
              <View style={width}>
                <Field
                  label={`${title} holds`}
                  inputMode={keypadFor(measure)}
                  suffix={measure.unit}
                  value={textOf(pack.size)}
                  onChangeText={(size) => change(index, { size })}
                />
              </View>
            </Cluster>
            <Field
              label={`${title} barcode`}
              inputMode="numeric"
              placeholder="If it has one"
              value={pack.gtin}
              onChangeText={(gtin) => change(index, { gtin })}
            />
            <Cluster>
              <Chip
                icon="close"
                label={`Remove pack ${index + 1}`}
                onPress={() => onChange(packs.filter((other) => other !== pack))}
              />
              {index === packs.length - 1 && (
                <Chip icon="plus" label="Add a pack" onPress={() => onChange([...packs, { ...EMPTY_PACK }])} />
              )}
            </Cluster>
          </Fragment>
        );
      })}
      {error ? <FieldError>{error}</FieldError> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  half: { flexGrow: 1, flexBasis: 110 },
  alone: { flexBasis: '100%' },
});
