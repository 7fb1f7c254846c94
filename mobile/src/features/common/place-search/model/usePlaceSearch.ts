import { HOUR_MS, parseField, pastedTextSchema } from '@camelbell/domain';
import { useState } from 'react';
import { mapQueryState, useCallQuery } from '@/shared/api';
import { useDebouncedValue } from '@/shared/hooks';

const DEBOUNCE_MS = 200;

export function usePlaceSearch(initialText = '') {
  const [text, setText] = useState(initialText);
  const parsed = parseField(pastedTextSchema, text);
  const query = parsed.ok ? parsed.value : '';
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const input = query === '' || debouncedQuery === '' ? null : { text: debouncedQuery };
  const state = useCallQuery('searchPlaces', input, { staleTimeMs: HOUR_MS, keepPrevious: true });

  return {
    text,
    setText,
    /** The trimmed text. Empty if the text is blank or has an issue. */
    query,
    issue: parsed.ok ? null : parsed.issue,
    results: mapQueryState(state, ({ places }) => places),
  };
}

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;
