import { useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { SheetLine } from '../data/sheet.repository';

type RowTest = (line: SheetLine, index: number) => boolean;

/** Moves the focus to a row of the sheet, which may not have been read or drawn yet. */
export function useRowFocus(firstLotId: number | undefined) {
  const drawn = useRef(new Map<TextInput, [SheetLine, number]>());
  const awaited = useRef<RowTest | null>(firstLotId === undefined ? null : (line) => line.lotId === firstLotId);
  return {
    /** Each row's input reports here while it is drawn. Gives the way to sign off. */
    register(input: TextInput, line: SheetLine, index: number): () => void {
      drawn.current.set(input, [line, index]);
      if (awaited.current?.(line, index)) {
        awaited.current = null;
        input.focus();
      }
      return () => void drawn.current.delete(input);
    },
    /** Stops waiting for a row, as the sheet is about to show others. */
    forget: () => void (awaited.current = null),
    focusOn(isWanted: RowTest) {
      const [input] = [...drawn.current].find(([, row]) => isWanted(...row)) ?? [];
      awaited.current = input ? null : isWanted;
      // Until the row is there, keys must not land in the one before it.
      if (input) input.focus();
      else Keyboard.dismiss();
    },
  };
}
