import { HOUR_MS } from '@camelbell/domain';
import { expect, vi } from 'vitest';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import { advanceClockTo } from '../../support/marketActions';

vi.mock('firebase-functions/logger');

test('each party gets a proxy number bridged to the other', async ({
  world,
  shipper,
  driver,
  offer,
}) => {
  const { id: order_id } = await world.acceptOffer(shipper, offer);

  const shipperResult = await shipper.call('startMaskedCall', { order_id });
  const driverResult = await driver.call('startMaskedCall', { order_id });

  const [driverCall, shipperCall] = world.callBridge.listCalls();
  expect(shipperCall).toMatchObject({ caller_phone: shipper.phone, callee_phone: driver.phone });
  expect(driverCall).toMatchObject({ caller_phone: driver.phone, callee_phone: shipper.phone });
  expect(shipperResult).toEqual({ proxy_number: shipperCall?.proxy_number });
  expect(driverResult).toEqual({ proxy_number: driverCall?.proxy_number });
});

test('a third party cannot call', async ({ world, shipper, rival, offer }) => {
  const { id: order_id } = await world.acceptOffer(shipper, offer);

  const refusal = await getRefusal(rival.call('startMaskedCall', { order_id }));

  expect(refusal).toEqual({ code: 'not_found' });
});

test('an ended order allows no call, also before the sweep', async ({ world, shipper, offer }) => {
  const order = await world.acceptOffer(shipper, offer);
  advanceClockTo(world, order.payment_due_at);

  const refusal = await getRefusal(shipper.call('startMaskedCall', { order_id: order.id }));

  expect(refusal).toEqual({ code: 'order_state_changed', status: 'cancelled' });
});

test('a failed bridge says so and reveals no number', async ({ world, shipper, driver, offer }) => {
  const { id: order_id } = await world.acceptOffer(shipper, offer);
  const bridgeError = new Error(`Cannot bind ${driver.phone}`);
  vi.spyOn(world.callBridge, 'bindProxyNumber').mockRejectedValue(bridgeError);

  const refusal = await getRefusal(shipper.call('startMaskedCall', { order_id }));

  expect(refusal).toEqual({ code: 'gateway_unavailable' });
});

test('each party starts 30 calls an hour', async ({ world }) => {
  const { shipper, driver, order } = await world.createDeal({ stage: 'paid_escrow' });
  const input = { order_id: order.id };
  for (let count = 0; count < 30; count += 1) await shipper.call('startMaskedCall', input);

  const refusal = await getRefusal(shipper.call('startMaskedCall', input));
  await driver.call('startMaskedCall', input);
  world.clock.advance(HOUR_MS);
  await shipper.call('startMaskedCall', input);

  expect(refusal).toEqual({ code: 'limit_reached', name: 'masked_calls_per_hour', limit: 30 });
  expect(world.callBridge.listCalls()).toHaveLength(32);
});

test('attempts during an outage do not count toward the limit', async ({ world }) => {
  const { shipper, order } = await world.createDeal();
  const startCall = () => shipper.call('startMaskedCall', { order_id: order.id });
  const bindProxyNumber = vi.spyOn(world.callBridge, 'bindProxyNumber');
  bindProxyNumber.mockRejectedValue(new Error('HTTP 503'));
  for (let count = 0; count < 30; count += 1) await getRefusal(startCall());
  bindProxyNumber.mockRestore();

  expect(await startCall()).toHaveProperty('proxy_number');
});
