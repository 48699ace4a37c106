import { createContext, use } from 'react';

import type { Hue, HueName, Tint, Tone } from '../constants/theme';
import { useTheme } from './useTheme';

export const HueContext = createContext<HueName>('indigo');

/** The named hue, or that of the screen that a component is on. */
export function useHue(name?: HueName): Hue {
  const screenHue = use(HueContext);
  return useTheme().hues[name ?? screenHue];
}

/** A tone's colours, or a hue's where there is no tone. */
export function useTint(tone?: Tone, hueName?: HueName): Tint {
  const hue = useHue(hueName);
  const { tones } = useTheme();
  return tone ? tones[tone] : hue;
}
