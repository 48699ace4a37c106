import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import type { TextInput } from 'react-native';

import { keypadFor } from '@/features/lots/components/BoxFields';
import { FigureField } from '@/shared/components/FigureField';
import type { PlacedLine } from '@/stock/rules/count';
import { identityKey } from '@/stock/rules/lotIdentity';

import type { FigureQueue } from '../figureQueue';
import { fullName } from '../words';

/** Longer than any quantity, so that an oversized one is told so and not cut short. */
const MAX_TYPED = 20;

/** A figure is compared with the book after this pause, so that the 1 on the way to 18 is not called short. */
const PAUSE_MS = 400;

export interface FigureActions {
  /** Tells the list of a row's input, so that Next and a scan can find it. Gives the way to sign off. */
  register(input: TextInput, key: string, lotId: number | null): () => void;
  focused(index: number): void;
  next(index: number): void;
  /** A key reached the row after its Next, before the focus had moved on. */
  strayKey(line: PlacedLine): void;
}

interface Props {
  line: PlacedLine;
  /** The line's figure as text. */
  stored: string;
  index: number;
  queue: FigureQueue;
  actions: FigureActions;
  onMidFigure(midFigure: boolean): void;
}

/** A row's field. It holds the typed text itself, so that a key does not draw the rest of the row. */
export function RowFigure({ line, stored, index, queue, actions, onMidFigure }: Props) {
  const key = identityKey(line);
  const waiting = useSyncExternalStore(queue.subscribe, () => queue.waitingText(key));
  // Until the field is left it keeps what was typed, or "4." would be turned into "4" on the way to 4.35.
  const [editing, setEditing] = useState('');
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const submitted = useRef(false);
  const input = useRef<TextInput>(null);
  const { lotId } = line;
  useEffect(() => (input.current ? actions.register(input.current, key, lotId) : undefined), [actions, key, lotId]);

  function endFigure() {
    clearTimeout(pause.current);
    onMidFigure(false);
  }

  function type(next: string) {
    if (submitted.current) return actions.strayKey(line);
    setEditing(next);
    queue.type(line, next);
    onMidFigure(true);
    clearTimeout(pause.current);
    pause.current = setTimeout(endFigure, PAUSE_MS);
  }

  return (
    <FigureField
      ref={input}
      label={`Counted: ${fullName(line)}`}
      inputMode={keypadFor(line)}
      enterKeyHint="next"
      submitBehavior="submit"
      maxLength={MAX_TYPED}
      value={editing.trim() ? editing : (waiting ?? stored)}
      onChangeText={type}
      onFocus={() => {
        submitted.current = false;
        actions.focused(index);
      }}
      onBlur={() => {
        setEditing('');
        endFigure();
      }}
      onSubmitEditing={() => {
        if (submitted.current) return actions.strayKey(line);
        submitted.current = true;
        actions.next(index);
      }}
    />
  );
}
