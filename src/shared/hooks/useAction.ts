import { useRef, useState } from 'react';

import { messageOf } from '../utils/errors';

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** Why the last run failed. Show it: `Screen` has an `error` place for it. */
  error: string | null;
  /** Forgets the failure, once the user has changed what caused it. */
  clear(): void;
}

/** As `useAction`, but it is `busy` only from when `work` says so. */
export function useQuietAction<Args extends unknown[]>(
  work: (showBusy: () => void, ...args: Args) => Promise<unknown>,
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setError(null);
    setError(await work(() => setBusy(true), ...args).then(() => null, messageOf));
    running.current = false;
    setBusy(false);
  }
  return { run, busy, error, clear: () => setError(null) };
}

export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  return useQuietAction<Args>((showBusy, ...args) => {
    showBusy();
    return work(...args);
  });
}
