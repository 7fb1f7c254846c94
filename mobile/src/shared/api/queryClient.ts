import { DAY_MS } from '@camelbell/domain';
import { QueryClient } from '@tanstack/react-query';

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;

/** The query that tells whether the functions answer. See `useServiceProbe`. */
export const SERVICE_PROBE_KEY = ['serviceProbe'];

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: CACHE_MAX_AGE_MS, retry: false },
    // A paused mutation would be sent on reconnect, possibly long after the user pressed Pay.
    mutations: { networkMode: 'always', retry: false, gcTime: 0 },
  },
});
