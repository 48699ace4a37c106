import { useState } from 'react';

import { letScreenDraw } from '../utils/progress';
import { useAction, type Action } from './useAction';

/**
 * The main action of a form that is left once it is saved. `save` stores the work, says so, and gives the way out.
 * The next screen is laid out only after that word has been painted. The form stays busy from then on.
 */
export function useSaving(save: () => Promise<() => void>): Action<[]> {
  const [left, setLeft] = useState(false);
  const action = useAction(async () => {
    if (left) return;
    const leave = await save();
    await letScreenDraw();
    setLeft(true);
    leave();
  });
  return { ...action, busy: action.busy || left };
}

/** `value`, as it last was while not `saving`. A form that saw its own movements would refuse them on its way out. */
export function useAsBeforeSaving<Value>(value: Value, saving: boolean): Value {
  const [held, setHeld] = useState(value);
  if (!saving && held !== value) setHeld(value);
  return saving ? held : value;
}
