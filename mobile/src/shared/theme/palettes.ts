export const lightColors = {
  /** A fill. Text and icons in the brand colour use `brandText`, which differs in dark mode. */
  brand: '#4E46E5',
  brandPressed: '#423BC0',
  brandGradientEnd: '#7C3AED',
  brandSoft: '#EDECFC',
  brandText: '#4E46E5',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#E9EBFF',
  onBrandOverlay: 'rgba(255, 255, 255, 0.07)',
  onBrandBorder: 'rgba(255, 255, 255, 0.22)',
  /** Only for large figures on `brand`. */
  accent: '#A3E635',
  canvas: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#8794A8',
  text: '#0F172A',
  textSecondary: '#64748B',
  /** Secondary text on `muted`, `brandSoft` and the tone fills. */
  textOnTint: '#475569',
  alert: '#DC2626',
  alertPressed: '#B91C1C',
  star: '#D97706',
  inverse: '#0F172A',
  onInverse: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.05)',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  brand: '#544CE8',
  brandSoft: '#26265A',
  brandText: '#ABB0FF',
  canvas: '#0B1120',
  card: '#151D2F',
  muted: '#202A3F',
  border: '#2B374E',
  borderStrong: '#6B7A93',
  text: '#F1F5F9',
  textSecondary: '#9AA8BD',
  textOnTint: '#C3CDDB',
  inverse: '#E2E8F0',
  onInverse: '#0F172A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'progress' | 'neutral';
export type ToneColors = Record<Tone, { text: string; fill: string }>;

export const lightTones: ToneColors = {
  brand: { text: lightColors.brandText, fill: lightColors.brandSoft },
  success: { text: '#15803D', fill: '#DCFCE7' },
  warning: { text: '#B45309', fill: '#FEF3E2' },
  danger: { text: '#B91C1C', fill: '#FEF2F2' },
  info: { text: '#1D4ED8', fill: '#EFF6FF' },
  progress: { text: '#3730A3', fill: '#E0E7FF' },
  neutral: { text: lightColors.textOnTint, fill: lightColors.muted },
};

export const darkTones: ToneColors = {
  brand: { text: darkColors.brandText, fill: darkColors.brandSoft },
  success: { text: '#6EE7A0', fill: '#123524' },
  warning: { text: '#FCC55C', fill: '#3B2A10' },
  danger: { text: '#FCA5A5', fill: '#431A1F' },
  info: { text: '#93C5FD', fill: '#152B50' },
  progress: { text: '#C7D2FE', fill: '#2C2F6B' },
  neutral: { text: darkColors.textOnTint, fill: darkColors.muted },
};
