import type { Thread } from '@camelbell/domain';
import { LOAD, NOW, VEHICLE } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import { getInstantPrice, getLoadSituation } from './loadSituation';

const BOOKED_LOAD = { ...LOAD, status: 'booked' as const };
const INSTANT_LOAD = { ...LOAD, instant_booking: true };

function buildThread(status: Thread['status'], orderId: string | null = null) {
  return { status, order_id: orderId };
}

describe('getLoadSituation', () => {
  test('a driver without a truck gets the quote button', () => {
    expect(getLoadSituation(LOAD, null, null, NOW).kind).toBe('quotable');
  });

  test('a truck of another type can quote', () => {
    expect(getLoadSituation(LOAD, null, { ...VEHICLE, truck_type: 'box' }, NOW).kind).toBe(
      'quotable',
    );
  });

  test('a truck with too little capacity cannot quote', () => {
    expect(getLoadSituation(LOAD, null, { ...VEHICLE, capacity_t: 17 }, NOW).kind).toBe(
      'over_capacity',
    );
  });

  test('an active offer continues in the thread', () => {
    expect(getLoadSituation(LOAD, buildThread('negotiating'), VEHICLE, NOW).kind).toBe(
      'negotiating',
    );
  });

  test("the driver's own booking names the order", () => {
    expect(getLoadSituation(BOOKED_LOAD, buildThread('booked', 'order'), VEHICLE, NOW)).toEqual({
      kind: 'own_order',
      orderId: 'order',
    });
  });

  test("a rival's booking closes the load", () => {
    expect(getLoadSituation(BOOKED_LOAD, buildThread('closed'), VEHICLE, NOW)).toEqual({
      kind: 'closed',
      status: 'booked',
    });
  });

  test('load_to closes the load before the sweep ends the negotiation', () => {
    expect(getLoadSituation(LOAD, buildThread('negotiating'), VEHICLE, LOAD.load_to)).toEqual({
      kind: 'closed',
      status: 'expired',
    });
  });
});

describe('getInstantPrice', () => {
  test('returns the binding target price for a truck that fits', () => {
    expect(getInstantPrice(INSTANT_LOAD, VEHICLE)).toBe(2000);
  });

  test('returns null for a target price that does not bind', () => {
    expect(getInstantPrice(LOAD, VEHICLE)).toBeNull();
  });

  test('returns null for a truck that does not fit', () => {
    expect(getInstantPrice(INSTANT_LOAD, { ...VEHICLE, length_m: 6.8 })).toBeNull();
  });
});
