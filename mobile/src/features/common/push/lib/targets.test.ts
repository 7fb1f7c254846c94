import { expect, test } from 'vitest';
import { isTargetRoute } from './targets';

const ORDER = { kind: 'order', orderId: 'order-1' };
const THREAD = { kind: 'thread', loadId: 'load-1', driverId: 'driver-1' };

test.each([
  [ORDER, { name: 'Order', params: { orderId: 'order-1', openPayment: true } }, true],
  [ORDER, { name: 'Order', params: { orderId: 'order-2' } }, false],
  [ORDER, { name: 'Dispute', params: { orderId: 'order-1' } }, false],
  [ORDER, undefined, false],
  [THREAD, { name: 'Thread', params: { loadId: 'load-1', driverId: 'driver-1' } }, true],
  [THREAD, { name: 'Thread', params: { loadId: 'load-1', driverId: 'driver-2' } }, false],
])('isTargetRoute(%j, %j) is %s', (target, route, expected) => {
  expect(isTargetRoute(target, route)).toBe(expected);
});
