import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_SCALE } from '../constants/theme';
import { BROWSER_TEXT_SCALE } from '../utils/browserTextScale';

/** How far the text inside may grow. */
export const MaxTextScale = createContext(Infinity);

/** How much larger than usual text is here, by the setting of the phone or the browser. */
export const useTextScale = (): number => Math.min(useWindowDimensions().fontScale * BROWSER_TEXT_SCALE, use(MaxTextScale));

/** Text is too large to share its line: what would stand beside it goes under it. */
export const useStacked = (): boolean => useTextScale() >= TEXT_SCALE.stacked;

/** The prop that stops a text's growth on a phone, and the style that makes a browser grow it just as far. */
export function useTextSize(fontSize: number, maxScale?: number | null) {
  const limit = Math.min(maxScale ?? Infinity, use(MaxTextScale));
  return [
    limit === Infinity ? undefined : limit,
    BROWSER_TEXT_SCALE === 1 ? null : { fontSize: fontSize * Math.min(BROWSER_TEXT_SCALE, limit) },
  ] as const;
}
