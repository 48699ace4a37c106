import { StyleSheet, View } from 'react-native';

import { MAX_LABELS } from '@/config/labels';
import { LotRow } from '@/features/lots/components/LotRow';
import { IconButton } from '@/shared/components/Button';
import { Field } from '@/shared/components/Field';
import { Column, Line, useSurface } from '@/shared/components/layout';
import { SPACE } from '@/shared/constants/theme';
import { Refusal } from '@/stock/refusal';
import { lotCaption } from '@/stock/rules/lotIdentity';

import type { LabelLot } from '../data/labels.repository';
import { readCopies } from '../labelRun';

interface Props {
  lot: LabelLot;
  /** The list mixes items. */
  named: boolean;
  typed: string;
  onChange(typed: string): void;
}

export function CopiesRow({ lot, named, typed, onChange }: Props) {
  const copies = readCopies(typed);
  const which = named ? `${lot.itemName}, ${lotCaption(lot)}` : lotCaption(lot);
  const step = (by: number) => onChange(String(Math.min(MAX_LABELS, Math.max(0, (copies instanceof Refusal ? 0 : copies) + by))));
  return (
    <View>
      <LotRow lot={lot} measure={lot} itemName={named ? lot.itemName : undefined} />
      <Line gap="sm" style={[styles.stepper, useSurface()]}>
        <IconButton icon="minus" label={`One less of ${which}`} onPress={() => step(-1)} />
        <Column grow>
          <Field
            hideLabel
            label={`Copies of ${which}`}
            inputMode="numeric"
            selectTextOnFocus
            placeholder="0"
            suffix={copies === 1 ? 'copy' : 'copies'}
            value={typed}
            onChangeText={onChange}
            error={copies instanceof Refusal ? copies.message : null}
          />
        </Column>
        <IconButton icon="plus" label={`One more of ${which}`} onPress={() => step(1)} />
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  // It covers the row's own hairline, so that a lot and its copies read as one.
  stepper: {
    marginTop: -1,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
  },
});
