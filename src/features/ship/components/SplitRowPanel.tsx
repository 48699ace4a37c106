import { useEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { keypadFor } from '@/features/lots/components/BoxFields';
import { ExpiryPill } from '@/features/lots/components/ExpiryPill';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/Field';
import { FigureField } from '@/shared/components/FigureField';
import { Cluster, Column } from '@/shared/components/layout';
import { Panel } from '@/shared/components/Panel';
import { Pill } from '@/shared/components/Pill';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotName, lotTitle } from '@/stock/rules/lotIdentity';
import { formatAmount } from '@/stock/rules/quantity';
import type { Item } from '@/stock/types';

import type { SplitRow } from '../splitView';

interface Props {
  row: SplitRow;
  item: Item;
  /** The user has just added this lot, so the keys go to it. */
  added: boolean;
  onType(text: string): void;
  onTakeAll(): void;
  onSwap?(): void;
}

/** One lot of the split. Its date is the largest thing on it, since that is what the owner looks for on the shelf. */
export function SplitRowPanel({ row, item, added, onType, onTakeAll, onSwap }: Props) {
  const { lot } = row;
  const input = useRef<TextInput>(null);
  useEffect(() => void (added && input.current?.focus()), [added]);
  return (
    <Panel testID="split-row">
      <Cluster>
        <Column gap="xxs" style={styles.lot}>
          <Txt variant="title" maxFontSizeMultiplier={1.5}>
            {formatExpiry(lot.expiry)}
          </Txt>
          <Txt variant="meta">{`${lotTitle(lot)} · ${formatAmount(lot.qty, item)}`}</Txt>
          <Cluster gap="xs">
            <ExpiryPill expiry={lot.expiry} />
            {lot.held ? <Pill tone="warning" label="On hold" /> : null}
            {row.setByUser && <Txt variant="small">Set by you</Txt>}
          </Cluster>
        </Column>
        <FigureField
          ref={input}
          label={`Take from ${lotName({ lotNo: lot.lotNo })}, ${formatExpiry(lot.expiry)}`}
          placeholder="0"
          inputMode={keypadFor(item)}
          enterKeyHint="done"
          value={row.text}
          onChangeText={onType}
        />
      </Cluster>
      {row.error && <FieldError>{row.error}</FieldError>}
      <Cluster spread style={styles.actions}>
        <Button compact variant="quiet" label="Take all from this lot" onPress={onTakeAll} />
        {onSwap && <Button compact variant="quiet" icon="swap-horizontal" label="Change lot" onPress={onSwap} />}
      </Cluster>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The buttons have no edge, so their words line up with the text above.
  actions: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm, rowGap: 0 },
  lot: { flexGrow: 1, flexBasis: 150 },
});
