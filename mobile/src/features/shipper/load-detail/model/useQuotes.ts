import type { Load } from '@camelbell/domain';
import { useState } from 'react';
import { mapQueryState, useLiveQuery } from '@/shared/api';
import { selectActiveLoadThreads } from '@/shared/api/queries/threads';
import { listQuotes, type QuoteSort } from '../lib/quotes';

export function useQuotes(load: Load) {
  const threadsState = useLiveQuery(selectActiveLoadThreads(load.shipper_id, load.id));
  const [sort, setSort] = useState<QuoteSort>('price');

  return {
    quotesState: mapQueryState(threadsState, (threads) => listQuotes(threads, sort)),
    sort,
    setSort,
  };
}
