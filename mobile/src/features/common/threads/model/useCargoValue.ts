import { collections, type Load } from '@camelbell/domain';
import { useLiveDocument } from '@/shared/api';
import { useRole } from '@/shared/session';

/** `cargoValueCny` is null for uninsured cargo, and for a driver, who may not read it. */
export function useCargoValue(load: Pick<Load, 'id' | 'insured'>) {
  const isReadable = useRole() === 'shipper' && load.insured;
  const { data } = useLiveDocument(collections.cargoValues, isReadable ? load.id : null);
  return { isLoading: isReadable && !data, cargoValueCny: data?.cargo_value_cny ?? null };
}

export type CargoValueState = ReturnType<typeof useCargoValue>;
