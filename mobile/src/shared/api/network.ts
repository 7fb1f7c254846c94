import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { ApiError } from './apiError';

export function isOffline(): boolean {
  return !onlineManager.isOnline();
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOffline);
}

export function assertOnline(): void {
  if (isOffline()) throw new ApiError('offline');
}
