import { prepareDecoder } from './decoder';
import type { Scanner } from './types';

let loading: Promise<Scanner> | undefined;

/** The camera and its decoder, loaded on first use. */
export function loadScanner(): Promise<Scanner> {
  loading ??= Promise.all([import('./cameraScanner'), prepareDecoder()]).then(([{ cameraScanner }]) => cameraScanner);
  return loading;
}
