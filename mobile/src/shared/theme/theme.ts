import type { ThemeColors, ToneColors } from './palettes';
import { darkColors, darkTones, lightColors, lightTones } from './palettes';

const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
const radii = { badge: 6, control: 12, card: 20, pill: 999 } as const;
const sizes = { touchTarget: 44, control: 52, topBar: 56 } as const;
const iconSizes = { xs: 14, sm: 18, md: 22, lg: 28, xl: 36 } as const;
const opacity = { pressed: 0.6, disabled: 0.45 } as const;

const typography = {
  badge: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
  meta: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  place: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  price: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  hero: { fontSize: 28, lineHeight: 36, fontWeight: '800', letterSpacing: -0.4 },
} as const;

function createTheme(isDark: boolean, colors: ThemeColors, tones: ToneColors) {
  const textColors = {
    default: colors.text,
    secondary: colors.textSecondary,
    onTint: colors.textOnTint,
    onBrand: colors.onBrand,
    onBrandSecondary: colors.onBrandSecondary,
    onInverse: colors.onInverse,
    accent: colors.accent,
    star: colors.star,
    brand: tones.brand.text,
    success: tones.success.text,
    warning: tones.warning.text,
    danger: tones.danger.text,
    info: tones.info.text,
    progress: tones.progress.text,
    neutral: tones.neutral.text,
  };
  const shadows = { card: `0 2px 8px ${colors.shadow}` };
  return {
    isDark,
    colors,
    tones,
    textColors,
    shadows,
    spacing,
    radii,
    sizes,
    iconSizes,
    opacity,
    typography,
  };
}

export const lightTheme = createTheme(false, lightColors, lightTones);
export const darkTheme = createTheme(true, darkColors, darkTones);

export type Theme = ReturnType<typeof createTheme>;
export type Spacing = keyof Theme['spacing'];
export type TextVariant = keyof Theme['typography'];
export type TextTone = keyof Theme['textColors'];
export type IconSize = keyof Theme['iconSizes'];
