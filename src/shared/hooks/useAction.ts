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

export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error: string | null }>({ busy: false, error: null });
  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    const error = await work(...args).then(() => null, messageOf);
    running.current = false;
    setState({ busy: false, error });
  }
  return { run, ...state, clear: () => setState((current) => (current.error ? { ...current, error: null } : current)) };
}
