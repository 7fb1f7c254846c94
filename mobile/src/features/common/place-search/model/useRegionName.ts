import { useFormat } from '@/shared/format';
import type { Region } from '../lib/regions';

export function useRegionName(): (region: Region) => string {
  const { formatCity, formatProvince } = useFormat();
  return ({ level, names }) => (level === 'city' ? formatCity(names) : formatProvince(names));
}
