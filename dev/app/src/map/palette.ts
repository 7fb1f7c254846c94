import { useTheme } from '@/shared/theme';

const LIGHT = { sea: '#CFE0F3', land: '#F1F4EE', coast: '#B4C9E2', label: '#475569' };
const DARK = { sea: '#0B1526', land: '#1E293B', coast: '#334155', label: '#CBD5E1' };

export function useMapPalette() {
  const { isDark, colors } = useTheme();
  return { ...(isDark ? DARK : LIGHT), brand: colors.brand };
}
