import { beforeEach, expect, test } from 'vitest';
import { clearUserStores, openStorage, setStorageUser } from '../../storage';
import { ApiError } from '../apiError';
import { setClockOffset } from '../clock';
import { PENDING_REQUEST_TTL_MS, sendWithStableRequestId } from './pendingRequests';

const deviceValues = new Map();

beforeEach(async () => {
  await openStorage({
    getAllKeys: async () => [],
    setItem: async (key, value) => void deviceValues.set(key, value),
    removeItem: async (key) => void deviceValues.delete(key),
  });
  await clearUserStores();
  setStorageUser('user-1');
  setClockOffset(0);
});

function failFirstAttempt(error) {
  const attempt = sendWithStableRequestId('digest', 'first-id', () => Promise.reject(error));
  return expect(attempt).rejects.toBe(error);
}

function getNextRequestId(digest = 'digest') {
  return sendWithStableRequestId(digest, 'second-id', async (requestId) => requestId);
}

test('the id is on the device before the request is sent', async () => {
  const readDevice = async () => [...deviceValues.values()].join();
  expect(await sendWithStableRequestId('digest', 'first-id', readDevice)).toContain('first-id');
});

test.each([
  ['a lost reply', new ApiError('unreachable')],
  ['an offline attempt', new ApiError('offline')],
  ['a failed token refresh', new ApiError('refusal', { refusal: { code: 'unauthenticated' } })],
])('a retry after %s reuses the id', async (_name, error) => {
  await failFirstAttempt(error);
  expect(await getNextRequestId()).toBe('first-id');
});

test('the same input after a success gets a new id', async () => {
  await sendWithStableRequestId('digest', 'first-id', async () => null);
  expect(await getNextRequestId()).toBe('second-id');
});

test('the same input after a refusal gets a new id', async () => {
  await failFirstAttempt(new ApiError('refusal', { refusal: { code: 'out_of_stock' } }));
  expect(await getNextRequestId()).toBe('second-id');
});

test('another input gets a new id', async () => {
  await failFirstAttempt(new ApiError('unreachable'));
  expect(await getNextRequestId('other-digest')).toBe('second-id');
});

test('an expired id is not reused', async () => {
  await failFirstAttempt(new ApiError('unreachable'));
  setClockOffset(PENDING_REQUEST_TTL_MS);
  expect(await getNextRequestId()).toBe('second-id');
});
