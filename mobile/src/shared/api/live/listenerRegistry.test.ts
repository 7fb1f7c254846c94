import { focusManager, hashKey } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { queryClient } from '../queryClient';
import { FIRST_RETRY_DELAY_MS, SYNC_TIMEOUT_MS } from './listener';
import {
  reportVisibleRows,
  retainListener,
  stopAllListeners,
  useSyncStatuses,
} from './listenerRegistry';
import { RELEASE_DELAY_MS } from './releaseDelay';

const QUERY_KEY = ['query', 'user-1', 'loads'];
const getStatus = () => useSyncStatuses.getState()[hashKey(QUERY_KEY)];

let observer;
const stopSource = vi.fn();
const setVisibleRowIds = vi.fn();
const source = vi.fn((newObserver) => {
  observer = newObserver;
  return { stop: stopSource, setVisibleRowIds };
});

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  stopAllListeners();
  queryClient.clear();
  focusManager.setFocused(undefined);
  vi.clearAllMocks();
});

test('subscribers of one key share a listener', () => {
  retainListener(QUERY_KEY, source);
  retainListener(QUERY_KEY, source);
  expect(source).toHaveBeenCalledOnce();
});

test('the listener runs until its last subscriber has left', () => {
  const releaseFirst = retainListener(QUERY_KEY, source);
  const releaseSecond = retainListener(QUERY_KEY, source);
  releaseFirst();
  vi.advanceTimersByTime(RELEASE_DELAY_MS);
  expect(stopSource).not.toHaveBeenCalled();
  releaseSecond();
  vi.advanceTimersByTime(RELEASE_DELAY_MS);
  expect(stopSource).toHaveBeenCalledOnce();
});

test('the listener stops without a delay in the background', () => {
  const release = retainListener(QUERY_KEY, source);
  focusManager.setFocused(false);
  release();
  expect(stopSource).toHaveBeenCalledOnce();
});

test('a source that stays out of sync is unreachable and keeps its data', () => {
  retainListener(QUERY_KEY, source);
  observer.onData(['load-1']);
  observer.onOutOfSync();
  vi.advanceTimersByTime(SYNC_TIMEOUT_MS);
  expect(getStatus().error.kind).toBe('unreachable');
  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(['load-1']);
});

test('a source that resynchronizes in time reports no error', () => {
  retainListener(QUERY_KEY, source);
  observer.onOutOfSync();
  observer.onData([]);
  vi.advanceTimersByTime(SYNC_TIMEOUT_MS);
  expect(getStatus()).toEqual({ isConfirmed: true, error: null });
});

test('the retry delay doubles after each error', () => {
  retainListener(QUERY_KEY, source);
  observer.onError(new Error('unavailable'));
  vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);
  observer.onError(new Error('unavailable'));
  vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);
  expect(source).toHaveBeenCalledTimes(2);
  vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);
  expect(source).toHaveBeenCalledTimes(3);
});

test("a list with one subscriber gets that subscriber's visible rows", () => {
  retainListener(QUERY_KEY, source);
  reportVisibleRows(hashKey(QUERY_KEY), ['load-1']);
  expect(setVisibleRowIds).toHaveBeenCalledExactlyOnceWith(['load-1']);
});

test('a list with two subscribers keeps every row live', () => {
  retainListener(QUERY_KEY, source);
  retainListener(QUERY_KEY, source);
  reportVisibleRows(hashKey(QUERY_KEY), ['load-1']);
  expect(setVisibleRowIds).toHaveBeenCalledExactlyOnceWith([]);
});

test('visible rows that are reported during a retry delay reach the restarted source', () => {
  retainListener(QUERY_KEY, source);
  observer.onError(new Error('unavailable'));
  reportVisibleRows(hashKey(QUERY_KEY), ['load-1']);
  vi.advanceTimersByTime(FIRST_RETRY_DELAY_MS);
  expect(setVisibleRowIds).toHaveBeenCalledExactlyOnceWith(['load-1']);
});
