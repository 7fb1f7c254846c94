import { collections, type Load } from '@camelbell/domain';
import { useState } from 'react';
import { useCargoValue } from '@/features/common/threads';
import { isQuerySettled, useLiveDocument } from '@/shared/api';

export interface SourceLoad {
  load: Load;
  cargoValueCny: number | null;
}

/** The load to edit or post again. A form copies it once, so a saved copy waits for the server. */
export function useSourceLoad(loadId: string) {
  const state = useLiveDocument(collections.loads, loadId);
  const { cargoValueCny, isSettled: isCargoValueSettled } = useCargoValue(state.data ?? null);
  const [isReady, setIsReady] = useState(false);
  if (!isReady && state.data && isQuerySettled(state) && isCargoValueSettled) setIsReady(true);
  return { state, source: isReady && state.data ? { load: state.data, cargoValueCny } : null };
}
