import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { keypadFor } from '@/features/lots/components/BoxFields';
import { IconButton } from '@/shared/components/Button';
import { FigureField } from '@/shared/components/FigureField';
import { Cluster, Column, Line } from '@/shared/components/layout';
import { Panel } from '@/shared/components/Panel';
import { Tap } from '@/shared/components/Tap';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { quantityText, stepsPerUnit } from '@/stock/rules/quantity';

import { addedTo } from '../lines';
import type { FormLine, LineEntry } from '../types';

export interface RowActions {
  open(number: number): void;
  changeLine(number: number, change: (line: FormLine) => FormLine): void;
  remove(number: number): void;
}

/** A line in the list. Its quantity is changed in place, and a tap on the rest opens it. */
export const LineRow = memo(function LineRow({ entry, actions }: { entry: LineEntry; actions: RowActions }) {
  const { line, facts, view } = entry;
  const { item } = facts;
  const qty = view.qty ?? 0;
  // A second tap can come before the first is drawn, so each goes by the line as it stands.
  const step = (by: number) =>
    actions.changeLine(line.number, (now) => ({ ...now, ...addedTo(now, item, by * stepsPerUnit(item)) }));
  const remark = view.fault ?? view.missing ?? view.warning;
  return (
    <Panel testID="record-line" style={styles.row}>
      <Cluster>
        <Tap onPress={() => actions.open(line.number)} style={styles.name}>
          <Column gap="xxs">
            <Txt variant="strong">{item.name}</Txt>
            {view.summary.map((words, index) => (
              <Txt key={index} variant="meta">
                {words}
              </Txt>
            ))}
          </Column>
        </Tap>
        <Column gap="xxs">
          <Line gap="xs">
            {qty > stepsPerUnit(item) ? (
              <IconButton icon="minus" label={`One less: ${item.name}`} onPress={() => step(-1)} />
            ) : (
              <IconButton icon="delete-outline" label={`Remove ${item.name}`} onPress={() => actions.remove(line.number)} />
            )}
            <FigureField
              label={`Quantity of ${item.name}`}
              inputMode={keypadFor(item)}
              enterKeyHint="done"
              value={line.boxes ? (view.qty === null ? '' : quantityText(view.qty, item)) : line.qty}
              onChangeText={(text) => actions.changeLine(line.number, (now) => ({ ...now, qty: text, boxes: null }))}
            />
            <IconButton
              icon="plus"
              label={`One more: ${item.name}`}
              disabled={view.qty === null && view.fault !== null}
              onPress={() => step(1)}
            />
          </Line>
          <Txt variant="small" centered>
            {item.unit}
          </Txt>
        </Column>
      </Cluster>
      {remark && (
        <Txt variant="label" tone={view.fault ? 'danger' : 'warning'}>
          {remark}
        </Txt>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.sm, paddingRight: SPACE.sm, gap: SPACE.xxs },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 130, justifyContent: 'center' },
});
