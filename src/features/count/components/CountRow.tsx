import { memo, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { keypadFor } from '@/features/lots/components/BoxFields';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/Field';
import { FigureField } from '@/shared/components/FigureField';
import { Cluster, Column, Line } from '@/shared/components/layout';
import { Panel } from '@/shared/components/Panel';
import { Pill } from '@/shared/components/Pill';
import { Txt } from '@/shared/components/Txt';
import { SPACE } from '@/shared/constants/theme';
import { valueOrFault } from '@/stock/refusal';
import type { PlacedLine, RetypedAs } from '@/stock/rules/count';
import { identityKey, lotCaption } from '@/stock/rules/lotIdentity';
import { formatAmount, formatQuantity, quantityText, readQuantity } from '@/stock/rules/quantity';
import type { Quantity } from '@/stock/types';

import type { ListedLine } from '../data/countList.repository';
import type { FigureQueue } from '../figureQueue';
import { fullName } from '../words';
import { RetypedQuestion } from './RetypedQuestion';
import { RowButton } from './RowButton';

/** Longer than any quantity, so that an oversized one is told so and not cut short. */
const MAX_TYPED = 20;

/** A figure is compared with the book after this pause, so that the 1 on the way to 18 is not called short. */
const PAUSE_MS = 400;

export interface RowActions {
  /** Tells the list of a row's input, so that Next and a scan can find it. Gives the way to sign off. */
  register(input: TextInput, key: string, lotId: number | null): () => void;
  focused(index: number): void;
  next(index: number): void;
  /** A key reached the row after its Next, before the focus had moved on. */
  strayKey(line: PlacedLine): void;
  startAdding(line: PlacedLine): void;
  answerRetyped(line: PlacedLine, retyped: RetypedAs): void;
  remove(line: PlacedLine): void;
}

/** How much a row tells of the book. One place's figure is only a part of the count, so it is not compared. */
export type BookShown = 'nothing' | 'quantity' | 'difference';

interface Props {
  listed: ListedLine;
  index: number;
  shows: BookShown;
  queue: FigureQueue;
  actions: RowActions;
}

/** Memoised, so that a key draws one row and not the whole screenful. */
export const CountRow = memo(function CountRow({ listed, index, shows, queue, actions }: Props) {
  const key = identityKey(listed);
  const line = useSyncExternalStore(queue.subscribe, () => queue.storedLine(key)) ?? listed;
  const waiting = useSyncExternalStore(queue.subscribe, () => queue.waitingText(key));
  const unsaved = useSyncExternalStore(queue.subscribe, () => queue.isUnsaved(key));
  // Until the field is left it keeps what was typed, or "4." would be turned into "4" on the way to 4.35.
  const [editing, setEditing] = useState<string | null>(null);
  const text = editing ?? waiting ?? line.unreadable ?? (line.counted === null ? '' : quantityText(line.counted, line));
  const [counted, fault] = valueOrFault(readQuantity(text, line, 0));
  const [pausedAt, setPausedAt] = useState<string | null>(null);
  useEffect(() => {
    const timer = editing === null ? undefined : setTimeout(() => setPausedAt(editing), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [editing]);
  const midFigure = editing !== null && editing !== pausedAt;
  const { lotId, retyped, moved } = line;
  const name = fullName(line);

  const input = useRef<TextInput>(null);
  const submitted = useRef(false);
  useEffect(() => (input.current ? actions.register(input.current, key, lotId) : undefined), [actions, key, lotId]);

  function type(next: string) {
    if (submitted.current) return actions.strayKey(line);
    setEditing(next);
    queue.type(line, next);
  }

  function match() {
    setEditing(null);
    queue.type(line, quantityText(line.bookQty, line));
  }

  return (
    <Panel testID="count-row" style={styles.row}>
      <Cluster spread gap="xs" style={styles.title}>
        <Txt variant="label">{line.itemName}</Txt>
        <Standing line={line} counted={midFigure ? null : counted} shows={shows} unsaved={unsaved} />
      </Cluster>
      <Cluster gap="xs">
        <Column style={styles.facts}>
          <Txt variant="small">{lotCaption(line)}</Txt>
          <Txt variant="small">{bookWords(line, shows, listed.changed === 1)}</Txt>
        </Column>
        <Line gap="xs" style={styles.controls}>
          {/* Only on a blank row, so that it never replaces a figure. */}
          {shows === 'difference' && text === '' && lotId !== null && (
            <RowButton icon="check" label="Match" spoken={`Match the book: ${name}`} onPress={match} />
          )}
          <RowButton
            icon="package-variant"
            label="Add"
            spoken={`Add boxes or units: ${name}`}
            onPress={() => actions.startAdding(line)}
          />
          <FigureField
            ref={input}
            label={`Counted: ${name}`}
            inputMode={keypadFor(line)}
            enterKeyHint="next"
            submitBehavior="submit"
            maxLength={MAX_TYPED}
            value={text}
            onChangeText={type}
            onFocus={() => {
              submitted.current = false;
              actions.focused(index);
            }}
            onBlur={() => setEditing(null)}
            onSubmitEditing={() => {
              if (submitted.current) return actions.strayKey(line);
              submitted.current = true;
              actions.next(index);
            }}
          />
        </Line>
      </Cluster>
      {fault && <FieldError>{fault}</FieldError>}
      {counted !== null && retyped !== null && (moved === 1 || retyped === 'again') && (
        <RetypedQuestion
          lot={line}
          answer={retyped === 'unanswered' ? null : retyped}
          onAnswer={(answer) => actions.answerRetyped(line, answer)}
        />
      )}
      {lotId === null && (
        <Cluster>
          <Button compact variant="quiet" label="Remove" spoken={`Remove: ${name}`} onPress={() => actions.remove(line)} />
        </Cluster>
      )}
    </Panel>
  );
});

function bookWords(line: PlacedLine, shows: BookShown, changed: boolean): string {
  const book =
    shows === 'nothing' ? `Unit: ${line.unit}` : `Book ${formatAmount(line.bookQty, line)}${changed ? ', changed' : ''}`;
  const elsewhere = line.elsewhere === null ? '' : ` · ${formatQuantity(line.elsewhere, line)} elsewhere`;
  return (line.lotId === null ? `Found lot · unit: ${line.unit}` : book) + elsewhere;
}

function Standing({
  line,
  counted,
  shows,
  unsaved,
}: Pick<Props, 'shows'> & { line: PlacedLine; counted: Quantity | null; unsaved: boolean }) {
  if (unsaved) return <Pill tone="danger" label="Not saved" />;
  if (counted === null) return null;
  if (line.moved) return <Pill tone="warning" label="Moved since counted" />;
  if (shows !== 'difference') return null;
  const difference = counted - line.bookQty;
  if (difference !== 0)
    return <Pill tone="warning" label={`${formatQuantity(Math.abs(difference), line)} ${difference < 0 ? 'short' : 'over'}`} />;
  return (
    <Txt variant="small" tone="good">
      Matches
    </Txt>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xxs, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs + SPACE.xxs, paddingBottom: SPACE.xs },
  // As high as a pill, so that the rows below stay where they are when one appears.
  title: { minHeight: 19 },
  facts: { gap: 0, flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  controls: { marginLeft: 'auto' },
});
