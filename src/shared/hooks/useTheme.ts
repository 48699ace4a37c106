import { createContext, use } from 'react';

import { LIGHT, type Theme } from '../constants/theme';

export const ThemeContext = createContext(LIGHT);

/** The colour roles of the phone's current appearance. */
export const useTheme = (): Theme => use(ThemeContext);
