import { createParties } from '../e2e/board/steps';
import { CITY_CODES } from '../e2e/support';
import { EXTREME_LOAD, test, TYPICAL_LOAD } from './support';

test('board', async ({ launchApp, scenario }) => {
  const { shipper, driver } = await createParties(scenario);
  await driver.call('publishAvailability', { code: CITY_CODES.foshan });
  const invitedLoad = await scenario.postLoad(shipper, TYPICAL_LOAD);
  await shipper.call('inviteDrivers', { load_id: invitedLoad.id, driver_ids: [driver.id] });
  const phone = await launchApp(driver);
  await phone.waitForTestId('thread-card');
  await phone.capture('home', { tall: true, dark: true });

  const load = await scenario.postLoad(shipper, EXTREME_LOAD);
  const loadCard = phone.getByTestId('board-card').getByText(load.cargo_name).first();
  await phone.tapTestId('tab-Board');
  await loadCard.waitFor();
  await phone.capture('loads', { dark: true });
  await loadCard.click();
  await phone.waitForTestId('price-card');
  await phone.capture('load', { tall: true });
  await phone.tapButton('board:card.instantBooking');
  await phone.capture('booking-dialog');
  await phone.tapTestId('dialog-cancel');
  await phone.tapButton('offers:action.quote');
  await phone.fillField('offers:sheet.price', '21万');
  await phone.capture('quote-invalid');
  await phone.fillField('offers:sheet.price', '20万');
  await phone.capture('quote-sheet');
  await phone.tapTestId('offer-submit');
  await phone.waitForTestId('offer-bubble');
  await phone.capture('thread');
  await shipper.call('cancelLoad', { load_id: load.id });
  await phone.waitForText('threads:composer.closed');
  await phone.capture('thread-closed');
  await phone.goBack();
  await phone.waitForText('driverLoad:closed.cancelled');
  await phone.capture('load-closed');
  await phone.goBack();
  await phone.tapButton('board:filters.title');
  await phone.capture('filter-sheet');
  // Otherwise the truck is listed under the loads of later flows.
  await driver.call('clearAvailability', {});
});
