import { createEmptyWallet } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { getForfeitAmount, listKnownBlockers } from './blockers';

const createWallet = (overrides) => ({ ...createEmptyWallet('user'), ...overrides });

test('lists every blocker at once', () => {
  const wallet = createWallet({ available_cny: 10, pending_payout_cny: 500 });
  expect(listKnownBlockers(wallet, true)).toEqual(['open_order', 'pending_payout', 'balance']);
});

test('a balance below the withdrawal minimum does not block', () => {
  expect(listKnownBlockers(createWallet({ available_cny: 9 }), false)).toEqual([]);
});

test.each([
  [0, 0],
  [9, 9],
  [10, 0],
])('a balance of ¥%i forfeits ¥%i', (available_cny, expected) => {
  expect(getForfeitAmount(createWallet({ available_cny }))).toBe(expected);
});
