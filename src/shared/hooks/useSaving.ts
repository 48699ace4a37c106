import { useState } from 'react';

import { useQuietAction, type Action } from './useAction';

/** A quicker save goes straight to its confirmation: drawing the form as busy would take as long as storing. */
const BUSY_AFTER_MS = 100;

const afterNextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

let lastSaving: Promise<unknown> = Promise.resolve();

/** Settles once no form is between its tap on Save and its way out. */
export const afterSaving = () => lastSaving;

/**
 * The main action of a form that is left once it is saved. `save` stores the work, says so, and gives the way out.
 * The next screen is laid out only after that word has been painted. The form stays busy from then on.
 */
export function useSaving(save: () => Promise<() => void>): Action<[]> {
  async function saveAndLeave(showBusy: () => void) {
    const leave = await save();
    await afterNextFrame();
    showBusy();
    leave();
  }
  return useQuietAction(async (showBusy) => {
    const timer = setTimeout(showBusy, BUSY_AFTER_MS);
    const saving = saveAndLeave(showBusy).finally(() => clearTimeout(timer));
    lastSaving = saving.catch(() => undefined);
    await saving;
    // The action never ends, so no later tap can save again.
    await new Promise(() => undefined);
  });
}

/** `value`, as it last was while not `saving`. A form that saw its own movements would refuse them on its way out. */
export function useAsBeforeSaving<Value>(value: Value, saving: boolean): Value {
  const [held, setHeld] = useState(value);
  if (!saving && held !== value) setHeld(value);
  return saving ? held : value;
}
