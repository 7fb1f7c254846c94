import { HOUR_MS } from '@camelbell/domain';
import { useQuery } from '@tanstack/react-query';
import { useSessionUserId } from '../../session/sessionStore';
import { toApiError } from '../apiError';
import { queryClient, SERVICE_PROBE_KEY } from '../queryClient';
import { call } from './call';

const isUnreachable = (error: unknown) => toApiError(error).kind === 'unreachable';

/**
 * Sends `syncClock` at sign-in, on resume and after any unanswered call, and retries it with
 * backoff until the server answers.
 */
export function useServiceProbe(): { isUnreachable: boolean } {
  const isSignedIn = useSessionUserId() !== null;
  const { failureReason } = useQuery({
    queryKey: SERVICE_PROBE_KEY,
    queryFn: () => call('syncClock', {}).then(() => null),
    enabled: isSignedIn,
    retry: (_failureCount, error) => isUnreachable(error),
    retryOnMount: false,
    staleTime: HOUR_MS,
    refetchOnWindowFocus: 'always',
  });
  return { isUnreachable: isSignedIn && failureReason !== null && isUnreachable(failureReason) };
}

/** Sends the probe now, in place of its next retry. */
export function restartServiceProbe(): Promise<void> {
  return queryClient.resetQueries({ queryKey: SERVICE_PROBE_KEY });
}
