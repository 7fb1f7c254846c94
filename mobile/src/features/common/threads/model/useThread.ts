import { collections, getThreadId, type Thread } from '@camelbell/domain';
import { useLiveDocument, type QueryState } from '@/shared/api';

/** The data is null until the driver quotes or is invited. */
export function useThread(loadId: string, driverId: string): QueryState<Thread | null> {
  return useLiveDocument(collections.threads, getThreadId(loadId, driverId));
}
