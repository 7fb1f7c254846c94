import { expect, vi } from 'vitest';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import { advanceClockTo } from '../../support/marketActions';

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
