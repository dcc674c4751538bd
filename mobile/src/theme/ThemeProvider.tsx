import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './tokens';
import { ThemeContext } from './useTheme';

export interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Provides the theme for `appearance`, and matches the status bar to it. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
