import { getShipperTotal, MINUTE_MS, PAYMENT_TIMEOUT_MS } from '@camelbell/domain';
import { createParties } from '../e2e/board/steps';
import { setBankBehaviour } from '../e2e/support';
import { suspendUser } from '../support/marketActions';
import { test, TYPICAL_LOAD } from './support';

test('expired-load', { tag: '@clock' }, async ({ launchApp, scenario, advanceClock }) => {
  const { shipper, driver } = await createParties(scenario);
  const now = await scenario.getServerTime();
  const loadingWindow = { load_from: now + 5 * MINUTE_MS, load_to: now + 30 * MINUTE_MS };
  const load = await scenario.postLoad(shipper, { ...TYPICAL_LOAD, ...loadingWindow });
  await scenario.quoteLoad(driver, load, 3900);
  await advanceClock(load.load_to - now);

  const shipperPhone = await launchApp(shipper);
  await shipperPhone.waitForText('shipments:postAgain');
  await shipperPhone.capture('shipper-home');
  await shipperPhone.tapButton('actions.seeAll');
  await shipperPhone.waitForTestId('shipments-screen');
  await shipperPhone.waitForTestId('load-card');
  await shipperPhone.capture('shipper-shipments');
  await shipperPhone.tapTestId('load-card');
  await shipperPhone.waitForText('loadDetail:status.expired');
  await shipperPhone.capture('shipper-load');
  await shipperPhone.tapButton('shipments:postAgain');
  await shipperPhone.waitForRouteEstimate();
  await shipperPhone.capture('shipper-repost');

  const driverPhone = await launchApp(driver);
  await driverPhone.tapTestId('messages-button');
  await driverPhone.waitForTestId('thread-card');
  await driverPhone.capture('driver-messages');
  await driverPhone.tapTestId('thread-card');
  await driverPhone.waitForText('threads:composer.closed');
  await driverPhone.capture('driver-thread');
  await driverPhone.tapTestId('load-strip');
  await driverPhone.waitForText('driverLoad:closed.expired');
  await driverPhone.capture('driver-load');
});

test('unpaid-order', { tag: '@clock' }, async ({ launchApp, scenario, advanceClock }) => {
  const { shipper, driver } = await scenario.createDeal({ price_cny: 3800, load: TYPICAL_LOAD });
  const shipperPhone = await launchApp(shipper);
  await shipperPhone.tapTestId('order-card');
  await advanceClock(PAYMENT_TIMEOUT_MS);
  await shipperPhone.waitForText('orderStage:shipper.payment_expired.body');
  await shipperPhone.capture('shipper-order', { tall: true });
  await shipperPhone.tapButton('shipperOrder:action.view_load');
  await shipperPhone.waitForText('loadDetail:quotes.emptyTitle');
  await shipperPhone.capture('shipper-load-reopened');

  const driverPhone = await launchApp(driver);
  await driverPhone.tapTestId('tab-Trips');
  await driverPhone.tapControl('tab', 'trip:tabs.cancelled');
  await driverPhone.waitForTestId('order-card');
  await driverPhone.capture('driver-trips');
  await driverPhone.tapTestId('order-card');
  await driverPhone.waitForText('orderStage:driver.payment_expired.title');
  await driverPhone.capture('driver-trip');
});

test('late-confirmation', { tag: '@clock' }, async ({ launchApp, scenario, advanceClock }) => {
  const { shipper, driver, order } = await scenario.createDeal({ load: TYPICAL_LOAD });
  const driverPhone = await launchApp(driver);
  await driverPhone.tapTestId('order-card');
  await setBankBehaviour(shipper, 'lose_reply');
  await shipper.call('payOrder', { order_id: order.id, total_cny: getShipperTotal(order) });
  await advanceClock(PAYMENT_TIMEOUT_MS);
  await setBankBehaviour(shipper, 'pay');
  await shipper.call('refreshPayment', { order_id: order.id });
  await driverPhone.waitForText('orderStage:driver.late_confirmation.body');
  await driverPhone.capture('driver-trip');

  const shipperPhone = await launchApp(shipper);
  await shipperPhone.tapTestId('tab-Shipments');
  await shipperPhone.tapControl('tab', 'shipments:tabs.cancelled');
  await shipperPhone.tapTestId('order-card');
  await shipperPhone.waitForText('orderStage:shipper.late_confirmation.body');
  await shipperPhone.capture('shipper-order', { tall: true });
});

test('suspended-driver', { tag: '@clock' }, async ({ launchApp, scenario, advanceClock }) => {
  const { shipper, driver } = await scenario.createDeal({ load: TYPICAL_LOAD });
  const shipperPhone = await launchApp(shipper);
  await shipperPhone.tapTestId('order-card');
  const driverPhone = await launchApp(driver);
  await driverPhone.tapTestId('order-card');
  await suspendUser(await scenario.getStaff(), driver);
  await advanceClock(PAYMENT_TIMEOUT_MS);

  await shipperPhone.waitForText('orderStage:shipper.driver_unavailable.body');
  await shipperPhone.capture('shipper-order');
  await driverPhone.waitForText('orderStage:driver.driver_unavailable.body');
  await driverPhone.capture('driver-trip');
});
