import { expect, test } from 'vitest';
import { ApiError } from './apiError';
import { combineQueryStates, toQueryState, treatMissingAsLoading } from './queryState';

function buildState(data, error = null) {
  return toQueryState(data, { error, isConfirmed: true, retry: () => undefined });
}

test.each([
  ['ready', buildState([]), 'combined'],
  ['stale', buildState([], new ApiError('unreachable')), 'combined'],
  ['loading', buildState(undefined), undefined],
  ['failed', buildState(undefined, new ApiError('unreachable')), undefined],
])('a ready state combined with a %s one takes its status', (status, secondState, data) => {
  const combinedState = combineQueryStates([buildState([]), secondState], () => 'combined');
  expect(combinedState).toMatchObject({ status, data });
});

test('a document that is still reported as missing is loading', () => {
  const state = toQueryState(null, { error: null, isConfirmed: true, retry: () => {} });
  expect(treatMissingAsLoading(state).status).toBe('loading');
});
