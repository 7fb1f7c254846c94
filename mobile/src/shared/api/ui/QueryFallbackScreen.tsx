import type { ReactNode } from 'react';
import { LoadingState, Screen } from '../../ui';
import type { QueryState } from '../queryState';
import { QueryView } from './QueryView';

interface QueryFallbackScreenProps {
  topBar: ReactNode;
  state: QueryState<unknown>;
}

/** Replaces a screen whose document is loading, unreadable or missing. */
export function QueryFallbackScreen({ topBar, state }: QueryFallbackScreenProps) {
  return (
    <Screen topBar={topBar}>
      <QueryView state={state}>{() => <LoadingState />}</QueryView>
    </Screen>
  );
}
