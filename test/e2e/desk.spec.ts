import { DAY_MS, getShipperTotal } from '@camelbell/domain';
import { getLoopbackUrl } from '../../dev/control/addresses';
import { expect, setBankBehaviour, stackPorts, test } from './support';

const DESK_URL = getLoopbackUrl(stackPorts.desk);

test("the desk's inbox shows a sign-in code as it is sent", async ({ openPage, scenario }) => {
  const desk = await openPage(DESK_URL);

  const { phone } = await scenario.signIn();

  const code = await scenario.readLatestCode(phone);
  await expect(desk.getByRole('button', { name: code, exact: true })).toBeVisible();
});

test("paying on the bank's checkout page pays the order", async ({ openPage, scenario }) => {
  const { shipper, order } = await scenario.createDeal();
  await setBankBehaviour(shipper, 'checkout');
  const total_cny = getShipperTotal(order);
  const outcome = await shipper.call('payOrder', { order_id: order.id, total_cny });
  if (outcome.status !== 'checkout') throw new Error(`Expected checkout, got ${outcome.status}`);

  const checkout = await openPage(outcome.checkout_url);
  await checkout.getByRole('button', { name: 'Pay' }).click();

  await expect(checkout.getByRole('status')).toContainText('Paid');
  expect(await shipper.call('refreshPayment', { order_id: order.id })).toEqual({ status: 'paid' });
});

test("the desk advances the server's clock", { tag: '@clock' }, async ({ openPage, scenario }) => {
  const desk = await openPage(DESK_URL);
  const expectedTime = (await scenario.getServerTime()) + DAY_MS;

  await desk.getByRole('button', { name: '+24 h' }).click();

  await expect.poll(scenario.getServerTime).toBeGreaterThan(expectedTime);
});
