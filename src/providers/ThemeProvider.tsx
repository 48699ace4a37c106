import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK, LIGHT } from '@/shared/constants/theme';
import { ThemeContext } from '@/shared/hooks/useTheme';

/** Follows the phone's light or dark appearance. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  // The window shows behind the keyboard and between two screens.
  useEffect(() => void setBackgroundColorAsync(theme.hues.indigo.page), [theme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
