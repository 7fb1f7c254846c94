import { collections, type Load } from '@camelbell/domain';
import { useState } from 'react';
import { useLiveDocument, type QueryState } from '@/shared/api';

export interface SourceLoad {
  load: Load;
  cargoValueCny: number | null;
}

function isSettled(state: QueryState<unknown>): boolean {
  return state.isConfirmed || state.error !== null;
}

/** `isCargoValueSettled` is false while a saved copy could still be replaced by the server's. */
export function useCargoValue(load: Load | null | undefined) {
  const state = useLiveDocument(collections.cargoValues, load?.insured ? load.id : null);
  return {
    cargoValueCny: state.data?.cargo_value_cny ?? null,
    isCargoValueSettled: !load?.insured || isSettled(state),
  };
}

/** The load to edit or post again. A form copies it once, so a saved copy waits for the server. */
export function useSourceLoad(loadId: string) {
  const state = useLiveDocument(collections.loads, loadId);
  const { cargoValueCny, isCargoValueSettled } = useCargoValue(state.data);
  const [isReady, setIsReady] = useState(false);
  if (!isReady && state.data && isSettled(state) && isCargoValueSettled) setIsReady(true);
  return { state, source: isReady && state.data ? { load: state.data, cargoValueCny } : null };
}
