import { describe, expect, it } from 'vitest';
import {
  applyCommands,
  ARRIVE,
  buildOrder,
  CHANGSHA,
  CONFIRM,
  DELIVER,
  DISPUTE,
  LOAD,
  MARK_LOADED,
  NOW,
  PAY,
} from '../testing/fixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { canRateOrder, canRecordClaim } from './eligibility';
import { findDueStep, getOrderAt, listAvailableEvents } from './steps';

describe('the payment deadline', () => {
  const deadline = NOW + 30 * MINUTE_MS;

  it('allows payment until the last millisecond', () => {
    expect(listAvailableEvents(buildOrder(), 'shipper', deadline - 1)).toContain('pay');
  });

  it('refuses payment from the deadline, before any sweep', () => {
    expect(listAvailableEvents(buildOrder(), 'shipper', deadline)).toEqual([]);
  });

  it('cancels an unpaid order', () => {
    expect(getOrderAt(buildOrder(), deadline).status).toBe('cancelled');
  });
});

describe('the automatic release', () => {
  const deliveredAt = NOW + 10 * HOUR_MS;
  const deadline = deliveredAt + 72 * HOUR_MS;
  const order = applyCommands([PAY, MARK_LOADED, { ...DELIVER, now: deliveredAt }]);

  it('allows a dispute until the last millisecond', () => {
    expect(listAvailableEvents(order, 'shipper', deadline - 1)).toContain('dispute');
  });

  it('refuses a dispute from the deadline, before any sweep', () => {
    expect(listAvailableEvents(order, 'shipper', deadline)).toEqual([]);
  });

  it('completes the order 72 hours after Delivered', () => {
    expect(getOrderAt(order, deadline)).toMatchObject({
      status: 'completed',
      escrow_cny: 0,
      points: 200,
    });
  });

  it.each([
    ['paid', [PAY]],
    ['loaded', [PAY, MARK_LOADED]],
    ['disputed after Delivered', [PAY, MARK_LOADED, DELIVER, DISPUTE]],
    ['delivered during a dispute', [PAY, MARK_LOADED, DISPUTE, DELIVER]],
  ])('never applies to an order that is %s', (_state, history) => {
    expect(findDueStep(applyCommands(history), NOW + 365 * DAY_MS)).toBeNull();
  });
});

describe('overdue_at', () => {
  it('is 24 hours after the loading window for a paid order', () => {
    expect(applyCommands([PAY]).overdue_at).toBe(LOAD.load_to + 24 * HOUR_MS);
  });

  it('is 48 hours after the expected arrival for a loaded order', () => {
    const expectedArrival = NOW + LOAD.duration_min * MINUTE_MS;
    expect(applyCommands([PAY, MARK_LOADED]).overdue_at).toBe(expectedArrival + 48 * HOUR_MS);
  });

  it('is null after Delivered', () => {
    expect(applyCommands([PAY, MARK_LOADED, DELIVER]).overdue_at).toBeNull();
  });
});

describe('the position of a step', () => {
  it('is measured from the origin at Arrived', () => {
    const order = applyCommands([PAY, { ...ARRIVE, position: CHANGSHA }]);
    expect(order.timeline.at(-1).position.distance_km).toBeCloseTo(575, 0);
  });

  it('is measured from the destination at Delivered', () => {
    const order = applyCommands([PAY, MARK_LOADED, { ...DELIVER, position: CHANGSHA }]);
    expect(order.timeline.at(-1).position.distance_km).toBe(0);
  });
});

describe('canRateOrder', () => {
  it.each([
    [7 * DAY_MS, true],
    [7 * DAY_MS + 1, false],
  ])('%i ms after completion is %s', (elapsedMs, expected) => {
    const order = applyCommands([PAY, MARK_LOADED, DELIVER, CONFIRM]);
    expect(canRateOrder(order, 'driver', NOW + elapsedMs)).toBe(expected);
  });
});

describe('canRecordClaim', () => {
  it('is false while the premium is in escrow', () => {
    expect(canRecordClaim(applyCommands([PAY]))).toBe(false);
  });

  it('is true once the insurer has the premium', () => {
    expect(canRecordClaim(applyCommands([PAY, MARK_LOADED]))).toBe(true);
  });
});

it('keeps a claimed policy claimed when the order completes', () => {
  const claimedOrder = { ...applyCommands([PAY, MARK_LOADED]), policy_status: 'claimed' };
  expect(applyCommands([DELIVER, CONFIRM], claimedOrder).policy_status).toBe('claimed');
});
