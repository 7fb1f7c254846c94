import type { Thread } from '@camelbell/domain';
import {
  applyCommands,
  buildOrder,
  DELIVER,
  LOAD,
  MARK_LOADED,
  NOW,
  PAY,
} from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import { findCurrentTrip, groupThreadsByTurn, listOpenOrders } from './activity';

const PAID_ORDER = applyCommands([PAY]);
const LOADED_ORDER = applyCommands([PAY, MARK_LOADED]);

test('an unpaid order is not open from its payment deadline', () => {
  const unpaidOrder = buildOrder();
  expect(listOpenOrders([unpaidOrder, PAID_ORDER], unpaidOrder.payment_due_at)).toEqual([
    PAID_ORDER,
  ]);
});

describe('findCurrentTrip', () => {
  test('prefers the load that is on the truck', () => {
    expect(findCurrentTrip([buildOrder(), PAID_ORDER, LOADED_ORDER])).toBe(LOADED_ORDER);
  });

  test('prefers the earlier pickup among paid orders', () => {
    const laterOrder = { ...PAID_ORDER, load: { ...LOAD, load_from: LOAD.load_from + 1 } };
    expect(findCurrentTrip([laterOrder, PAID_ORDER])).toBe(PAID_ORDER);
  });

  test('ignores a delivered order', () => {
    expect(findCurrentTrip([applyCommands([DELIVER], LOADED_ORDER)])).toBeUndefined();
  });
});

describe('groupThreadsByTurn', () => {
  const invitation = { load: LOAD, status: 'invited', offer: null } as unknown as Thread;
  const quote = { ...invitation, status: 'negotiating', offer: { from_role: 'driver' } } as Thread;
  const counterOffer = { ...quote, offer: { from_role: 'shipper' } } as Thread;

  test('invitations and counter-offers wait for the driver, and quotes for the shipper', () => {
    expect(groupThreadsByTurn([invitation, quote, counterOffer], NOW)).toEqual({
      driver: [invitation, counterOffer],
      shipper: [quote],
    });
  });

  test('a thread waits for nobody from load_to', () => {
    expect(groupThreadsByTurn([invitation, quote], LOAD.load_to)).toEqual({
      driver: [],
      shipper: [],
    });
  });
});
