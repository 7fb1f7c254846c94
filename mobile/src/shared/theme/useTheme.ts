import { useColorScheme } from 'react-native';
import type { Theme } from './theme';
import { darkTheme, lightTheme } from './theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
