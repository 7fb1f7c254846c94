export { createStyles } from './createStyles';
export type { Tone } from './palettes';
export type { IconSize, Spacing, TextTone, TextVariant, Theme } from './theme';
export { useTheme } from './useTheme';
