import { collections } from '@camelbell/domain';
import { getButton } from '../bargaining/steps';
import { openTrip } from '../escrow/steps';
import { expect, setOffline, test } from '../support';
import {
  createDevice,
  findTracking,
  markNextStep,
  openTrackingPanel,
  startSharing,
  updateTruck,
} from './steps';

test('a first step explains each permission before asking, then shares', async ({
  scenario,
  openPhone,
}) => {
  const { driver, order } = await scenario.createDeal({ stage: 'paid_escrow' });
  const device = await createDevice({ location_permission: 'undetermined' });
  const page = await openPhone(driver, { device });
  const trip = await openTrip(page);

  await markNextStep(page, 'Arrived at pickup');
  await expect(page.getByText('Share your location for this trip?')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Keep sharing with the screen off?')).toBeVisible();
  await getButton(page, 'Continue').click();

  await expect(trip.getByText('Sharing your location')).toBeVisible();
  await expect.poll(() => findTracking(scenario, order)).toMatchObject({ mode: 'background' });
});

test('a trip finishes without a fix', async ({ scenario, openPhone }) => {
  const { driver, order } = await scenario.createDeal({ stage: 'arrived' });
  const page = await openPhone(driver, { device: await createDevice({ position: null }) });
  const trip = await openTrip(page);

  await markNextStep(page, 'Loaded');
  await expect(trip.getByText('Waiting for a GPS signal')).toBeVisible();
  await markNextStep(page, 'Delivered');

  await expect
    .poll(() => scenario.getDocument(collections.orders, order.id))
    .toMatchObject({ status: 'delivered' });
});

test('a ping recorded offline survives a restart and uploads on reconnect', async ({
  scenario,
  openPhone,
}) => {
  const { driver, order } = await scenario.createDeal({ stage: 'picked_up' });
  const position = { lat: 24.8, lng: 113.6 };
  const device = await createDevice({ position });
  const page = await openPhone(driver, { device });
  const startButton = getButton(await openTrip(page), 'Start sharing');
  await expect(startButton).toBeVisible();

  await setOffline(page, true);
  await startButton.click();
  await expect(page.getByText('Saved to send later: 1')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('driver-home')).toBeVisible();
  await updateTruck(device, { position: null });
  await setOffline(page, false);

  await expect
    .poll(() => scenario.listDocuments(collections.pings(order.id)))
    .toContainEqual(expect.objectContaining(position));
});

test('the while-using switch in Settings limits tracking', async ({ scenario, openPhone }) => {
  const { driver, order } = await scenario.createDeal({ stage: 'in_transit' });
  const page = await openPhone(driver);
  await startSharing(page);
  await expect.poll(() => findTracking(scenario, order)).toMatchObject({ mode: 'background' });

  await getButton(page.getByTestId('trip-screen'), 'Back').click();
  await page.getByTestId('tab-Me').click();
  await page.getByTestId('me-screen').getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Only while using the app' }).click();

  await expect.poll(() => findTracking(scenario, order)).toMatchObject({ mode: 'foreground' });
});

test('a failed listener shows the stale notice beside the limited one', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver, order } = await scenario.createDeal({ stage: 'in_transit' });
  await driver.call('reportTrackingMode', { order_id: order.id, mode: 'foreground' });
  const page = await openPhone(shipper);
  const panel = await openTrackingPanel(page);
  await expect(panel).toContainText('Last update');

  await setOffline(page, true);

  await expect(panel.getByText(/^Location not updated since \d\d:\d\d$/)).toBeVisible();
  await expect(panel.getByText('Live tracking limited')).toBeVisible();
});

test('the speed is hidden once the driver stops sharing', async ({ scenario, openPhone }) => {
  const { shipper, driver, order } = await scenario.createDeal({ stage: 'in_transit' });
  const panel = await openTrackingPanel(await openPhone(shipper));
  await expect(panel).toContainText('40 km/h');

  await driver.call('reportTrackingMode', { order_id: order.id, mode: 'off' });

  await expect(panel).toContainText('The driver’s phone is not sharing its location.');
  await expect(panel).not.toContainText('40 km/h');
});
