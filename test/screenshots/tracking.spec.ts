import { createDevice, updateTruck } from '../e2e/tracking/steps';
import { test, TYPICAL_LOAD } from './support';

test('tracking', async ({ launchApp, scenario }) => {
  const { shipper, driver } = await scenario.createDeal({ stage: 'picked_up', load: TYPICAL_LOAD });
  const device = await createDevice({ location_permission: 'undetermined' });
  const driverPhone = await launchApp(driver, { device });
  await driverPhone.tapTestId('order-card');
  await driverPhone.tapButton('tracking:start');
  await driverPhone.waitForText('tracking:explain.foreground.title');
  await driverPhone.capture('driver-foreground-dialog');
  await driverPhone.tapTestId('dialog-confirm');
  await driverPhone.waitForText('tracking:explain.background.title');
  await driverPhone.capture('driver-background-dialog');
  await driverPhone.tapTestId('dialog-cancel');
  await driverPhone.waitForText('tracking:status.foreground_permission.body');
  await driverPhone.scrollToTestId('sharing-card');
  await driverPhone.capture('driver-limited');

  const shipperPhone = await launchApp(shipper);
  await shipperPhone.tapTestId('order-card');
  await shipperPhone.waitForText('tracking:panel.limitedCause.foreground');
  await shipperPhone.capture('shipper-limited');

  await updateTruck(device, { location_permission: 'denied' });
  await driverPhone.waitForText('tracking:status.denied.title');
  await driverPhone.capture('driver-denied');
  await shipperPhone.waitForText('tracking:panel.limitedCause.off');
  await shipperPhone.capture('shipper-denied');

  await updateTruck(device, { location_permission: 'background' });
  await driverPhone.waitForText('tracking:status.sharing.title');
  await driverPhone.capture('driver-sharing');
  await shipperPhone.getByText('tracking:panel.limited').waitFor({ state: 'hidden' });
  await shipperPhone.goOffline();
  await shipperPhone.waitForText('tracking:panel.staleCause.listener');
  await shipperPhone.capture('shipper-stale');
});
