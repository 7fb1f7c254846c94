import { AUTO_RELEASE_DELAY_MS, getOrderAt, PAYMENT_TIMEOUT_MS, ROLES } from '@camelbell/domain';
import {
  applyCommands,
  ARRIVE,
  buildCommand,
  buildOrder,
  CANCEL,
  CONFIRM,
  DELIVER,
  DISPUTE,
  MARK_LOADED,
  NOW,
  PAY,
} from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { getOrderDeadline, getOrderStage, isOrderWaitingFor } from './stage';

test.each([
  ['paid_escrow', [PAY]],
  ['arrived', [PAY, ARRIVE]],
  ['in_transit', [PAY, MARK_LOADED]],
  ['cancelled_by_shipper', [CANCEL]],
  ['cancelled_by_driver', [buildCommand('cancel', 'driver')]],
])('recognizes the stage %s', (expected, commands) => {
  expect(getOrderStage(applyCommands(commands))).toBe(expected);
});

test('attributes a missed payment deadline to neither party', () => {
  expect(getOrderStage(getOrderAt(buildOrder(), NOW + PAYMENT_TIMEOUT_MS))).toBe('payment_expired');
});

test('uses the recorded cause of an expiry as its stage', () => {
  const expiredOrder = getOrderAt(buildOrder(), NOW + PAYMENT_TIMEOUT_MS);
  expect(getOrderStage({ ...expiredOrder, expiry_cause: 'late_confirmation' })).toBe(
    'late_confirmation',
  );
});

test.each([
  ['an unpaid', [], { kind: 'payment', at: NOW + PAYMENT_TIMEOUT_MS }],
  ['a paid', [PAY], null],
  [
    'a delivered',
    [PAY, MARK_LOADED, DELIVER],
    { kind: 'release', at: NOW + AUTO_RELEASE_DELAY_MS },
  ],
  ['a disputed', [PAY, MARK_LOADED, DELIVER, DISPUTE], null],
])('finds the deadline of %s order', (_name, commands, expected) => {
  expect(getOrderDeadline(applyCommands(commands))).toEqual(expected);
});

test.each([
  ['an unpaid', ['shipper'], []],
  ['a paid', ['driver'], [PAY]],
  ['a delivered', ['shipper'], [PAY, MARK_LOADED, DELIVER]],
  ['a completed', [], [PAY, MARK_LOADED, DELIVER, CONFIRM]],
  ['a shipper-disputed', ['driver'], [PAY, DISPUTE]],
  ['a driver-disputed', ['shipper'], [PAY, buildCommand('dispute', 'driver')]],
])('%s order waits for %j', (_name, expected, commands) => {
  const order = applyCommands(commands);
  expect(ROLES.filter((role) => isOrderWaitingFor(order, role, NOW))).toEqual(expected);
});

test('an order past its payment deadline no longer waits for the shipper', () => {
  expect(isOrderWaitingFor(buildOrder(), 'shipper', NOW + PAYMENT_TIMEOUT_MS)).toBe(false);
});
