import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { loadScanner } from '@/services/scanner/loadScanner';
import type { Scanner } from '@/services/scanner/types';
import { messageOf } from '@/shared/utils/errors';

export type CameraState =
  { status: 'starting' | 'denied' } | { status: 'failed'; cause: string } | { status: 'allowed'; scanner: Scanner };

/** Loads the scanner and asks for the camera whenever it is `wanted`. Gives its state, and the way to report its failure. */
export function useScanner(wanted: boolean): [CameraState, (cause: string) => void] {
  const [state, setState] = useState<CameraState>({ status: 'starting' });
  useEffect(() => {
    if (!wanted) return;
    async function check(ask: boolean) {
      const scanner = await loadScanner();
      if (await scanner.isAllowed(ask)) setState((last) => (last.status === 'allowed' ? last : { status: 'allowed', scanner }));
      else if (ask) setState({ status: 'denied' });
    }
    const fail = (error: unknown) => setState({ status: 'failed', cause: messageOf(error) });
    check(true).catch(fail);
    // Coming back from system settings must not ask: on Android the question itself leaves the app and returns.
    const subscription = AppState.addEventListener('change', (next) => next === 'active' && check(false).catch(fail));
    return () => subscription.remove();
  }, [wanted]);
  return [state, (cause) => setState({ status: 'failed', cause })];
}
