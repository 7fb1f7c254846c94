export { createStyles } from './createStyles';
export type { Tone } from './palettes';
export type { IconSize, Spacing, TextTone, TextVariant, Theme } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
