import {
  decodePolyline,
  formatChinaTimestamp,
  MINUTE_MS,
  MOVING_PING_INTERVAL_MS,
  STALE_LOCATION_MS,
} from '@camelbell/domain';
import { getButton } from '../bargaining/steps';
import { expect, expectAccessible, test } from '../support';
import { createDevice, findTracking, openTrackingPanel, startSharing, updateTruck } from './steps';

test(
  'check 7: the marker moves within 30 s of each ping',
  { tag: '@acceptance' },
  async ({ scenario, openPhone }) => {
    test.slow();
    const { shipper, driver, order } = await scenario.createDeal({ stage: 'in_transit' });
    const panel = await openTrackingPanel(await openPhone(shipper));
    const marker = panel.getByTestId('marker-truck');
    const getPingTime = async () => (await findTracking(scenario, order)).latest_ping.recorded_at;

    async function expectMarkerToFollowPing(causePing) {
      const [pingTime, markerBox] = [await getPingTime(), await marker.boundingBox()];
      await causePing();
      await expect
        .poll(getPingTime, { timeout: 2 * MOVING_PING_INTERVAL_MS })
        .toBeGreaterThan(pingTime);
      await expect.poll(() => marker.boundingBox(), { timeout: 30_000 }).not.toEqual(markerBox);
    }

    const path = decodePolyline(order.load.route_polyline);
    const device = await createDevice({ position: path[Math.floor(path.length / 2)] });
    const driverPage = await openPhone(driver, { device });
    await expectMarkerToFollowPing(() => startSharing(driverPage));
    await expectMarkerToFollowPing(() => updateTruck(device, { drive_rate: 60 }));
    await expect(panel).toContainText('80 km/h');
  },
);

test(
  'check 7: the stale notice shows after 10 minutes of silence',
  { tag: ['@acceptance', '@clock'] },
  async ({ scenario, openPhone, advanceClock }) => {
    const { shipper, order } = await scenario.createDeal({ stage: 'in_transit' });
    const { latest_ping } = await findTracking(scenario, order);
    const [pingTime] = formatChinaTimestamp(latest_ping.recorded_at).match(/\d\d:\d\d/);
    const panel = await openTrackingPanel(await openPhone(shipper));

    await advanceClock(STALE_LOCATION_MS - 3 * MINUTE_MS);
    await expect(panel).toContainText('Last update');
    await expect(panel).not.toContainText('Location not updated');

    await advanceClock(3 * MINUTE_MS);
    await expect(
      panel.getByText(`Location not updated since ${pingTime}`, { exact: true }),
    ).toBeVisible();
  },
);

test(
  'check 12: while-using permission shows "Live tracking limited" to the shipper',
  { tag: '@acceptance' },
  async ({ scenario, openPhone }) => {
    const { shipper, driver } = await scenario.createDeal({ stage: 'in_transit' });
    const device = await createDevice({ location_permission: 'foreground' });
    const driverPage = await openPhone(driver, { device });
    const card = await startSharing(driverPage);
    await getButton(driverPage, 'Not now').click();
    await expect(card).toContainText('Sharing only while the app is open');
    await expectAccessible(driverPage);

    await updateTruck(device, { app_state: 'background' });

    const shipperPage = await openPhone(shipper);
    const panel = await openTrackingPanel(shipperPage);
    await expect(panel.getByText('Live tracking limited', { exact: true })).toBeVisible();
    await expectAccessible(shipperPage);
  },
);
