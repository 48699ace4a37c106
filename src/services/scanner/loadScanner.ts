import { prepareDecoder } from './decoder';
import type { Scanner } from './types';

let loading: Promise<Scanner> | undefined;

/** The camera and its decoder, loaded on first use. A load that fails is tried again next time. */
export function loadScanner(): Promise<Scanner> {
  loading ??= Promise.all([import('./cameraScanner'), prepareDecoder()]).then(([{ cameraScanner }]) => cameraScanner);
  loading.catch(() => (loading = undefined));
  return loading;
}
