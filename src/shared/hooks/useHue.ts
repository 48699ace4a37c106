import { createContext, use } from 'react';

import { HUES, TONES, type Hue, type Tone } from '../constants/theme';

export const HueContext = createContext<Hue>(HUES.indigo);

/** The hue of the screen that a component is on. */
export function useHue(): Hue {
  return use(HueContext);
}

/** A tone's colours, or the screen's own where there is no tone. */
export function useTint(tone?: Tone): { ink: string; soft: string } {
  const hue = useHue();
  return tone ? TONES[tone] : hue;
}
