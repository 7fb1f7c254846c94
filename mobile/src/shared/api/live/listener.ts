import { SECOND_MS } from '@camelbell/domain';
import { ApiError, toApiError } from '../apiError';
import type { LiveSource, SourceHandle } from './source';

export const SYNC_TIMEOUT_MS = 10 * SECOND_MS;
export const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

export interface SyncStatus {
  isConfirmed: boolean;
  error: ApiError | null;
}

export const CONNECTING: SyncStatus = { isConfirmed: false, error: null };
const CONFIRMED: SyncStatus = { isConfirmed: true, error: null };

export interface Listener {
  restart(): void;
  loadMore(): void;
  setVisibleRowIds(rowIds: string[]): void;
  stop(): void;
}

/** Keeps `source` running: reports when it is out of sync, and resubscribes with backoff. */
export function startListener<Data>(
  source: LiveSource<Data>,
  onData: (data: Data) => void,
  onStatus: (status: SyncStatus) => void,
): Listener {
  let handle: SourceHandle | undefined;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  /** Kept for a restart, because the user can scroll while the source is stopped. */
  let visibleRowIds: string[] | undefined;

  function reportError(error: ApiError): void {
    onStatus({ isConfirmed: false, error });
  }

  function startSyncTimer(): void {
    syncTimer ??= setTimeout(() => reportError(new ApiError('unreachable')), SYNC_TIMEOUT_MS);
  }

  function clearSyncTimer(): void {
    clearTimeout(syncTimer);
    syncTimer = undefined;
  }

  function stopSource(): void {
    clearSyncTimer();
    clearTimeout(retryTimer);
    handle?.stop();
    handle = undefined;
  }

  function startSource(): void {
    startSyncTimer();
    handle = source({
      onData(data) {
        clearSyncTimer();
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        onData(data);
        onStatus(CONFIRMED);
      },
      onOutOfSync: startSyncTimer,
      onError(error) {
        stopSource();
        reportError(toApiError(error));
        retryTimer = setTimeout(startSource, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      },
    });
    if (visibleRowIds) handle.setVisibleRowIds?.(visibleRowIds);
  }

  startSource();

  return {
    restart() {
      stopSource();
      onStatus(CONNECTING);
      startSource();
    },
    loadMore: () => handle?.loadMore?.(),
    setVisibleRowIds(rowIds) {
      visibleRowIds = rowIds;
      handle?.setVisibleRowIds?.(rowIds);
    },
    stop: stopSource,
  };
}
