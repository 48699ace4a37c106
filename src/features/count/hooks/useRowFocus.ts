import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { PlacedLine } from '@/stock/rules/count';
import { identityKey } from '@/stock/rules/lotIdentity';

/** Why keys go nowhere until a field is tapped. */
export interface Halt {
  tone: 'neutral' | 'warning';
  message: string;
}

/** Moves the focus between the list's rows. */
export function useRowFocus(firstLotId: number | undefined) {
  const drawn = useRef(new Map<string, { input: TextInput; lotId: number | null }>());
  const awaitedLotId = useRef(firstLotId);
  const [halt, setHalt] = useState<Halt | null>(null);

  function stop(reason: Halt) {
    Keyboard.dismiss();
    setHalt(reason);
  }

  return {
    halt,
    stop,
    /** Each row's input reports here while it is drawn. Gives the way to sign off. */
    register(input: TextInput, key: string, lotId: number | null): () => void {
      drawn.current.set(key, { input, lotId });
      if (lotId === awaitedLotId.current) input.focus();
      return () => void drawn.current.delete(key);
    },
    /** The owner is in a field, or has asked for other rows: no row that is drawn later may take the focus. */
    settle() {
      awaitedLotId.current = undefined;
      setHalt(null);
    },
    /** For a lot that was asked for, whose row may not have been read yet. */
    focusLot(lotId: number) {
      awaitedLotId.current = lotId;
      [...drawn.current.values()].find((row) => row.lotId === lotId)?.input.focus();
    },
    /**
     * For Next, and tells whether the row was there. It never waits for one: the focus would come back in the middle of a
     * figure, and put it and all that follow on the wrong lots.
     */
    focusNow(line: PlacedLine | undefined): boolean {
      const input = line && drawn.current.get(identityKey(line))?.input;
      input?.focus();
      return input !== undefined;
    },
  };
}
