import { expect, test } from 'vitest';
import { MAX_CACHE_LENGTH, MAX_SAVED_LIST_ROWS, serializeCache } from './persistedCache';

/** Two of these exceed MAX_CACHE_LENGTH. */
function createLargeQuery(queryKey, dataUpdatedAt) {
  return { queryKey, state: { dataUpdatedAt, data: 'x'.repeat(MAX_CACHE_LENGTH / 2) } };
}

function listSavedKeys(queries) {
  const saved = JSON.parse(serializeCache({ clientState: { queries } }));
  return saved.clientState.queries.map((query) => query.queryKey);
}

test('the oldest query is dropped when the cache is too large', () => {
  const older = createLargeQuery(['query', 'user-1', 'orders'], 1);
  const newer = createLargeQuery(['query', 'user-1', 'loads'], 2);
  expect(listSavedKeys([older, newer])).toEqual([newer.queryKey]);
});

test('the user document is kept in preference to a newer list', () => {
  const user = createLargeQuery(['document', 'user-1', 'users', 'user-1'], 1);
  const list = createLargeQuery(['query', 'user-1', 'loads'], 2);
  expect(listSavedKeys([list, user])).toEqual([user.queryKey]);
});

test('a long list is saved with its first rows only', () => {
  const documents = Array.from({ length: 1000 }, (_, index) => index);
  const list = { queryKey: ['list', 'user-1'], state: { data: { documents, hasMore: false } } };

  const saved = JSON.parse(serializeCache({ clientState: { queries: [list] } }));

  expect(saved.clientState.queries[0].state.data).toEqual({
    documents: documents.slice(0, MAX_SAVED_LIST_ROWS),
    hasMore: true,
  });
});

test('a list is saved with one cursor for each saved row', () => {
  const documents = Array.from({ length: 100 }, (_, index) => index);
  const cursors = documents.map((index) => ({ id: `row-${index}`, sortValue: index }));
  const list = { queryKey: ['list', 'user-1'], state: { data: { documents, cursors } } };

  const saved = JSON.parse(serializeCache({ clientState: { queries: [list] } }));

  expect(saved.clientState.queries[0].state.data.cursors).toEqual(
    cursors.slice(0, MAX_SAVED_LIST_ROWS),
  );
});
