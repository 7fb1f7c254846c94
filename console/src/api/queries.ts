import type { CallInput, CallResult, Page, PageCursor, SupportCallName } from '@camelbell/domain';
import type { UseQueryOptions } from '@tanstack/react-query';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useApi } from './client';

/** `networkMode: 'always'` fails an offline call at once instead of replaying it on reconnect. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export function useCallQuery<Name extends SupportCallName>(
  name: Name,
  input: CallInput<Name>,
  options?: Pick<UseQueryOptions<CallResult<Name>>, 'staleTime' | 'refetchOnWindowFocus'>,
) {
  const api = useApi();
  return useQuery<CallResult<Name>>({
    queryKey: [name, input],
    queryFn: () => api.call(name, input),
    ...options,
  });
}

type ListCallName = Extract<SupportCallName, `list${string}`>;
type ListItem<Name extends ListCallName> = CallResult<Name> extends Page<infer Item> ? Item : never;

/** `data` holds the items of all pages loaded so far. */
export function usePagedQuery<Name extends ListCallName>(name: Name, input: CallInput<Name>) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [name, input],
    initialPageParam: null as PageCursor | null,
    queryFn: async ({ pageParam }) =>
      (await api.call(name, { ...input, cursor: pageParam })) as Page<ListItem<Name>>,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
