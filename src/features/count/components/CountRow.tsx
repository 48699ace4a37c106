import { memo, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/Field';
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
import { RowFigure, type FigureActions } from './RowFigure';

export interface RowActions extends FigureActions {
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

/** Memoised, so that a write draws its own rows and not the whole screenful. What a row says is about its stored figure. */
export const CountRow = memo(function CountRow({ listed, index, shows, queue, actions }: Props) {
  const key = identityKey(listed);
  const line = useSyncExternalStore(queue.subscribe, () => queue.storedLine(key)) ?? listed;
  const unsaved = useSyncExternalStore(queue.subscribe, () => queue.isUnsaved(key));
  const waiting = useSyncExternalStore(queue.subscribe, () => queue.waitingText(key) !== undefined);
  const [midFigure, setMidFigure] = useState(false);
  const stored = line.unreadable ?? (line.counted === null ? '' : quantityText(line.counted, line));
  const [counted, fault] = valueOrFault(readQuantity(stored, line, 0));
  const { lotId, retyped, moved } = line;
  const name = fullName(line);
  const match = () => queue.type(line, quantityText(line.bookQty, line));

  return (
    <Panel testID="count-row" style={styles.row}>
      <Cluster spread gap="xs" style={styles.title}>
        <Txt variant="label">{line.itemName}</Txt>
        <Standing line={line} counted={midFigure || waiting ? null : counted} shows={shows} unsaved={unsaved} />
      </Cluster>
      <Cluster gap="xs">
        <Column style={styles.facts}>
          <Txt variant="small">{lotCaption(line)}</Txt>
          <Txt variant="small">{bookWords(line, shows, listed.changed === 1)}</Txt>
        </Column>
        <Line gap="xs" style={styles.controls}>
          {/* Only on a blank row, so that it never replaces a figure. */}
          {shows === 'difference' && stored === '' && !waiting && lotId !== null && (
            <RowButton icon="check" label="Match" spoken={`Match the book: ${name}`} onPress={match} />
          )}
          <RowButton
            icon="package-variant"
            label="Add"
            spoken={`Add boxes or units: ${name}`}
            onPress={() => actions.startAdding(line)}
          />
          <RowFigure line={line} stored={stored} index={index} queue={queue} actions={actions} onMidFigure={setMidFigure} />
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
