import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { IconButton } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/Field';
import { FigureField } from '@/shared/components/FigureField';
import { Cluster, Column, Line } from '@/shared/components/layout';
import { Panel } from '@/shared/components/Panel';
import { Pill } from '@/shared/components/Pill';
import { Txt } from '@/shared/components/Txt';
import { formatNumber, formatSigned } from '@/shared/utils/numbers';
import { valueOrFault } from '@/stock/refusal';
import { movedSince } from '@/stock/rules/count';
import { lotCaption } from '@/stock/rules/lotIdentity';
import { readQuantity, WHOLE } from '@/stock/rules/quantity';

import type { SheetLine } from '../data/sheet.repository';
import { DifferencePill } from './DifferencePill';

/** Longer than any quantity, so that an oversized one is told so and not cut short. */
const MAX_TYPED = 20;

export interface RowActions {
  /** Tells the sheet of a row's input, so that Next and a scan can find it. Gives the way to sign off. */
  register(input: TextInput, line: SheetLine, index: number): () => void;
  type(line: SheetLine, text: string, midEdit: boolean): void;
  match(line: SheetLine): void;
  startAdding(line: SheetLine): void;
  remove(line: SheetLine): void;
  focusAfter(index: number): void;
}

interface Props {
  line: SheetLine;
  index: number;
  /** Names the item too, for a row whose item's heading may have scrolled away. */
  showItem: boolean;
  /** What the row shows could not be stored. */
  unsaved: boolean;
  actions: RowActions;
}

/** Memoised, so that a key draws one row and not the whole screenful. */
export const SheetRow = memo(function SheetRow({ line, index, showItem, unsaved, actions }: Props) {
  // Keys show at once, ahead of the database. Once the field is left and the stored line has changed, that takes over.
  const [typed, setTyped] = useState<{ text: string; over: SheetLine; editing: boolean } | null>(null);
  const text = typed && (typed.editing || typed.over === line) ? typed.text : (line.unreadable ?? String(line.counted ?? ''));
  const [counted, fault] = valueOrFault(readQuantity(text, WHOLE, 0));
  const moved = counted === null ? 0 : movedSince(line);
  const name = `${line.itemName}, ${lotCaption(line)}`;

  const input = useRef<TextInput>(null);
  useEffect(() => (input.current ? actions.register(input.current, line, index) : undefined), [actions, line, index]);

  const instead = (action: (line: SheetLine) => void) => () => {
    setTyped(null);
    action(line);
  };

  return (
    <Panel testID="count-row">
      <Cluster spread gap="xs">
        <Column style={styles.names}>
          {showItem && <Txt variant="small">{line.itemName}</Txt>}
          <Txt variant="strong">{lotCaption(line)}</Txt>
        </Column>
        {unsaved ? (
          <Pill tone="danger" label="Not saved" />
        ) : moved !== 0 ? (
          <Pill tone="warning" label={`Moved ${formatSigned(moved)} since counted`} />
        ) : (
          counted !== null && <DifferencePill difference={counted - line.book} />
        )}
      </Cluster>
      <Cluster>
        <Column gap="xxs" style={styles.book}>
          <Txt variant="meta">{line.lotId === null ? 'Found lot' : `Book ${formatNumber(line.book)} ${line.unit}`}</Txt>
          {line.changed === 1 && moved === 0 && <Txt variant="small">Changed since the count began</Txt>}
        </Column>
        <Line gap="xs" style={styles.controls}>
          <IconButton
            icon="calculator-variant-outline"
            label={`Add boxes or units: ${name}`}
            onPress={instead(actions.startAdding)}
          />
          {line.lotId === null ? (
            <IconButton icon="close" label={`Remove: ${name}`} onPress={() => actions.remove(line)} />
          ) : (
            // A stray touch must not turn a counted shortage into a match.
            <IconButton
              disabled={counted !== null && counted !== line.book}
              icon="check"
              label={`Matches the book: ${name}`}
              onPress={instead(actions.match)}
            />
          )}
          <FigureField
            ref={input}
            label={`Counted: ${name}`}
            enterKeyHint="next"
            submitBehavior="submit"
            maxLength={MAX_TYPED}
            value={text}
            onChangeText={(next) => {
              setTyped({ text: next, over: line, editing: true });
              actions.type(line, next, typed?.editing === true);
            }}
            onBlur={() => setTyped((current) => current && { ...current, editing: false })}
            onSubmitEditing={() => actions.focusAfter(index)}
          />
        </Line>
      </Cluster>
      {fault && <FieldError>{fault}</FieldError>}
    </Panel>
  );
});

const styles = StyleSheet.create({
  names: { gap: 0, maxWidth: '100%' },
  book: { flexGrow: 1, flexBasis: 56, minWidth: 'auto' },
  controls: { marginLeft: 'auto' },
});
