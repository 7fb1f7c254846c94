import { DAY_MS, getDistanceKm, toChinaDateTime, toEpochMs } from '@camelbell/domain';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import {
  expectRouteText,
  expectScreenText,
  expectTabText,
  loadEntry,
  mountApp,
  navigateTo,
  saveSession,
} from './support/app';
import { TRUCK_POSITION } from './support/sampleDocuments';
import { MAP_KEYS } from './support/settings';

beforeAll(async () => {
  await saveSession('shipper');
  loadEntry(MAP_KEYS);
});
beforeEach(() => mountApp('shipper-home'));

test.each([
  ['ShipperHome', 'shipper-home', /Changsha/],
  ['Shipments', 'shipments-screen', /Changsha/],
  ['Wallet', 'wallet-screen', /¥500/],
  ['Me', 'me-screen', /林/],
])('the %s tab shows its data', expectTabText);

test.each([
  ['PostLoad', undefined, 'load-form', /Weight/],
  ['LoadDetail', { loadId: 'load' }, 'load-detail-screen', /¥2,200/],
  ['Threads', undefined, 'threads-screen', /¥2,200/],
  ['Thread', { loadId: 'load', driverId: 'driver' }, 'thread-screen', /¥2,200/],
  ['Order', { orderId: 'order' }, 'order-screen', /72 km\/h/],
  ['Dispute', { orderId: 'order' }, 'dispute-screen', /¥2,000/],
  ['FamiliarTrucks', undefined, 'familiar-trucks-screen', /plate/i],
  ['Rewards', undefined, 'rewards-screen', /200/],
  ['Withdraw', undefined, 'withdraw-screen', /¥500/],
  ['SupportChat', undefined, 'support-chat-screen', /support/i],
  ['Credits', undefined, 'credits-screen', /GeoNames/],
  ['DeleteAccount', undefined, 'delete-account-screen', /¥500/],
])('the %s screen shows its data', expectRouteText);

test('the payment sheet shows the total', async () => {
  await navigateTo('Order', { orderId: 'unpaid' });
  fireEvent.press(await screen.findByText('Go to payment'));
  await expectScreenText('payment-sheet', /¥2,130/);
});

test('the Google map draws the truck as a stock pin, shifted to GCJ-02', async () => {
  await navigateTo('Order', { orderId: 'order' });
  await expectScreenText('tracking-panel', /Last update/);
  const panel = within(screen.getByTestId('tracking-panel'));
  fireEvent(panel.getByTestId('map'), 'mapReady');

  const marker = panel.UNSAFE_getAllByType(Marker).find(({ props }) => props.title === '粤E52718');
  const { latitude, longitude } = marker.props.coordinate;
  expect(panel.UNSAFE_getByType(MapView).props.provider).toBe('google');
  expect(marker.props.tracksViewChanges).toBe(false);
  expect(getDistanceKm(TRUCK_POSITION, { lat: latitude, lng: longitude })).toBeCloseTo(0.6, 0);
});

async function pickOnAndroid(openPicker, { year, month, day, hour, minute }) {
  const { RNCDatePicker, RNCTimePicker } = NativeModules;
  const timestamp = new Date(year, month - 1, day, hour, minute).getTime();
  RNCDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
  RNCTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp });
  openPicker();
}

async function pickOnIos(openPicker, dateTime) {
  openPicker();
  const picker = await waitFor(() => screen.UNSAFE_getByType('RNDateTimePicker'));
  fireEvent(picker, 'change', { nativeEvent: { timestamp: toEpochMs(dateTime) } });
  // A dialog ignores presses just after it opens.
  await waitFor(() => {
    fireEvent.press(screen.getByText('Done'));
    expect(screen.queryByText('Done')).not.toBeOnTheScreen();
  });
}

test('the native date picker sets the loading time in China time', async () => {
  await navigateTo('PostLoad');
  const startField = await screen.findByLabelText(/^Loading starts/);
  const pickDateTime = Platform.select({ android: pickOnAndroid, ios: pickOnIos });
  const dateTime = { ...toChinaDateTime(Date.now() + 3 * DAY_MS), hour: 14, minute: 35 };

  await pickDateTime(() => fireEvent.press(startField), dateTime);

  expect(await screen.findByText('From 14:35')).toBeOnTheScreen();
});
