import { focusManager, hashKey, type QueryKey } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryClient } from '../queryClient';
import { startListener, type Listener, type SyncStatus } from './listener';
import { RELEASE_DELAY_MS } from './releaseDelay';
import type { LiveSource } from './source';

interface Registration {
  listener: Listener;
  subscriberCount: number;
  releaseTimer?: ReturnType<typeof setTimeout>;
}

const registrations = new Map<string, Registration>();

/** The status of each running listener, by the hash of its query key. */
export const useSyncStatuses = create<Record<string, SyncStatus>>(() => ({}));

function setSyncStatus(keyHash: string, status: SyncStatus): void {
  if (useSyncStatuses.getState()[keyHash] === status) return;
  useSyncStatuses.setState({ [keyHash]: status });
}

function removeListener(keyHash: string): void {
  const registration = registrations.get(keyHash);
  clearTimeout(registration?.releaseTimer);
  registration?.listener.stop();
  registrations.delete(keyHash);
  const statuses = { ...useSyncStatuses.getState() };
  delete statuses[keyHash];
  useSyncStatuses.setState(statuses, true);
}

/**
 * Feeds the cache entry at `queryKey` from `source`, with one listener for all subscribers of that
 * key. Returns the function that ends this subscription.
 */
export function retainListener<Data>(queryKey: QueryKey, source: LiveSource<Data>): () => void {
  const keyHash = hashKey(queryKey);
  const registration: Registration = registrations.get(keyHash) ?? {
    subscriberCount: 0,
    listener: startListener(
      source,
      (data) => queryClient.setQueryData(queryKey, data),
      (status) => setSyncStatus(keyHash, status),
    ),
  };
  registrations.set(keyHash, registration);
  clearTimeout(registration.releaseTimer);
  registration.subscriberCount += 1;

  return () => {
    registration.subscriberCount -= 1;
    if (registration.subscriberCount > 0 || registrations.get(keyHash) !== registration) return;
    // Android runs no timers in the background, so a delayed release would never happen.
    if (!focusManager.isFocused()) return removeListener(keyHash);
    registration.releaseTimer = setTimeout(() => removeListener(keyHash), RELEASE_DELAY_MS);
  };
}

export function findListener(keyHash: string): Listener | undefined {
  return registrations.get(keyHash)?.listener;
}

/** A shared list keeps every row live, because another subscriber may count or show other rows. */
export function reportVisibleRows(keyHash: string, rowIds: string[]): void {
  const registration = registrations.get(keyHash);
  registration?.listener.setVisibleRowIds(registration.subscriberCount > 1 ? [] : rowIds);
}

export function stopAllListeners(): void {
  [...registrations.keys()].forEach(removeListener);
}
