import { collections, type Load } from '@camelbell/domain';
import { isQuerySettled, useLiveDocument } from '@/shared/api';
import { useRole } from '@/shared/session';

/** `cargoValueCny` is null for uninsured cargo, and for a driver, who may not read it. */
export function useCargoValue(load: Pick<Load, 'id' | 'insured'> | null) {
  const documentId = useRole() === 'shipper' && load?.insured ? load.id : null;
  const state = useLiveDocument(collections.cargoValues, documentId);
  return {
    cargoValueCny: state.data?.cargo_value_cny ?? null,
    isLoading: documentId !== null && !state.data,
    isSettled: documentId === null || isQuerySettled(state),
  };
}

export type CargoValueState = ReturnType<typeof useCargoValue>;
