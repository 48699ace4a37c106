import { useState } from 'react';

import { useAction, type Action } from './useAction';

const afterNextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/**
 * The main action of a form that is left once it is saved. `save` stores the work, says so, and gives the way out.
 * The next screen is laid out only after that word has been painted. The form stays busy from then on.
 */
export function useSaving(save: () => Promise<() => void>): Action<[]> {
  return useAction(async () => {
    const leave = await save();
    await afterNextFrame();
    leave();
    // The action never ends, so no later tap can save again, and the form is not drawn once more on its way out.
    await new Promise(() => undefined);
  });
}

/** `value`, as it last was while not `saving`. A form that saw its own movements would refuse them on its way out. */
export function useAsBeforeSaving<Value>(value: Value, saving: boolean): Value {
  const [held, setHeld] = useState(value);
  if (!saving && held !== value) setHeld(value);
  return saving ? held : value;
}
