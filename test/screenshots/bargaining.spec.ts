import { randomUUID } from 'node:crypto';
import { createParties } from '../e2e/board/steps';
import { CITY_CODES } from '../e2e/support';
import { EXTREME_LOAD, MAX_PRICE_CNY, test, TYPICAL_LOAD } from './support';

test('quotes', async ({ launchApp, scenario }) => {
  const [shipper, driver, otherDriver] = await Promise.all([
    scenario.createShipper(),
    scenario.createDriver(),
    scenario.createDriver({ legal_name: '欧阳建国', truck: { truck_type: 'refrigerated' } }),
  ]);
  await scenario.postLoad(shipper, EXTREME_LOAD);
  const load = await scenario.postLoad(shipper, TYPICAL_LOAD);
  await scenario.quoteLoad(otherDriver, load, MAX_PRICE_CNY);
  const offer = await scenario.quoteLoad(driver, load, 4200, '明早八点能到，电话13812345678');
  await scenario.counterOffer(shipper, offer, 3700);
  await scenario.counterOffer(driver, offer, 3900, '油价涨了，最低了');

  const phone = await launchApp(shipper);
  await phone.waitForTestId('load-card');
  await phone.capture('home', { tall: true, dark: true });
  await phone.tapTestId('tab-Shipments');
  await phone.capture('shipments-open');
  await phone.tapTestId('load-card');
  await phone.waitForTestId('quote-card');
  await phone.capture('load', { tall: true });
  await phone.tapButton('offers:action.accept');
  await phone.capture('accept-mismatch-dialog');
  await scenario.quoteLoad(otherDriver, load, 4400);
  await phone.tapTestId('dialog-confirm');
  await phone.waitForTestId('booking-failure');
  await phone.capture('booking-failed');
  await phone.goBack();
  await phone.tapTestId('tab-ShipperHome');
  await phone.tapTestId('messages-button');
  await phone.waitForTestId('thread-card');
  await phone.capture('messages');
  await phone.getByTestId('thread-card').filter({ hasText: '¥3,900' }).click();
  await phone.waitForTestId('offer-bubble');
  await phone.capture('thread', { dark: true });
  await phone.tapExactButton('offers:action.counter');
  await phone.fillField('offers:sheet.price', '3800');
  await phone.capture('counter-sheet');
  await phone.tapTestId('offer-submit');
  await phone.tapButton('offers:action.withdraw');
  await phone.capture('withdraw-dialog');
  await phone.tapTestId('dialog-cancel');
  await phone.goOffline();
  await phone.capture('thread-offline');
});

test('matching-trucks', async ({ launchApp, scenario }) => {
  const { shipper, driver } = await createParties(scenario);
  await driver.call('publishAvailability', { code: CITY_CODES.guangzhou });
  await scenario.postLoad(shipper, TYPICAL_LOAD);
  const phone = await launchApp(shipper);
  await phone.waitForTestId('marker-truck');
  await phone.capture('home');
  await phone.tapTestId('load-card');
  await phone.scrollToTestId('matching-truck');
  await phone.capture('list');
  // Otherwise the truck is listed under the loads of later flows.
  await driver.call('clearAvailability', {});
});

test('familiar-trucks', async ({ launchApp, scenario }) => {
  const { shipper, driver } = await scenario.createDeal({ stage: 'completed' });
  await scenario.postLoad(shipper, TYPICAL_LOAD);
  const phone = await launchApp(shipper);
  await phone.tapTestId('tab-Me');
  await phone.tapButton('familiarTrucks:title');
  await phone.waitForText('familiarTrucks:emptyTitle');
  await phone.capture('empty');
  await phone.tapButton('familiarTrucks:add.title');
  await phone.capture('add-sheet');
  await phone.tapButton('actions.close');
  const source = { kind: 'plate', plate: driver.truck.plate } as const;
  await shipper.call('addFamiliarTruck', { request_id: randomUUID(), source });
  await phone.waitForTestId('familiar-truck');
  await phone.capture('list');
  await phone.tapButton('familiarTrucks:edit.action');
  await phone.capture('edit-sheet');
  await phone.tapButton('actions.close');
  await phone.tapButton('familiarTrucks:invite.toLoad');
  await phone.capture('invite-sheet');
});
