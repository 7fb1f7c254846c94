import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Theme } from './theme';
import { darkTheme, lightTheme } from './theme';

const ThemeContext = createContext(lightTheme);

/** Holds the one subscription to the colour scheme, which every text and row would otherwise have. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
