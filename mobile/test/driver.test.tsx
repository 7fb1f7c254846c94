import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { addTrip, removeTrip } from '@/features/driver/tracking/model/tripStore';
import { signOut } from '@/shared/session';
import {
  expectRouteText,
  expectTabText,
  loadEntry,
  mountApp,
  saveSession,
  setAppState,
  setNetworkState,
} from './support/app';
import { callHandlers } from './support/backend';
import {
  buildLocation,
  locationModule,
  runLocationTask,
  system,
  watchers,
} from './support/location';
import { MAP_KEYS } from './support/settings';

beforeAll(async () => {
  await saveSession('driver');
  loadEntry(MAP_KEYS);
});
beforeEach(() => mountApp('driver-home'));

test.each([
  ['DriverHome', 'driver-home', /Changsha/],
  ['Board', 'board-screen', /Changsha/],
  ['Trips', 'trips-screen', /Changsha/],
  ['Wallet', 'wallet-screen', /¥500/],
  ['Me', 'me-screen', /林/],
])('the %s tab shows its data', expectTabText);

test.each([
  ['DriverLoad', { loadId: 'load' }, 'driver-load-screen', /铝材/],
  ['Thread', { loadId: 'load', driverId: 'driver' }, 'thread-screen', /¥2,200/],
  ['Order', { orderId: 'order' }, 'trip-screen', /Start sharing/],
  ['ReturnLoads', { orderId: 'order' }, 'return-loads-screen', /Changsha/],
  ['Vehicle', undefined, 'vehicle-screen', /52718/],
  ['VehicleChange', undefined, 'vehicle-change-screen', /plate/i],
  ['Verification', undefined, 'verification-screen', /verified/i],
  ['Settings', undefined, 'settings-screen', /Only while using the app/],
])('the %s screen shows its data', expectRouteText);

describe('during a shared trip', () => {
  function expectReportedMode(mode) {
    return waitFor(() =>
      expect(callHandlers.reportTrackingMode).toHaveBeenLastCalledWith({ order_id: 'order', mode }),
    );
  }

  async function changePermissionInSettings(permission) {
    await setAppState('background');
    system.permission = permission;
    await setAppState('active');
  }

  beforeEach(async () => {
    callHandlers.reportTrackingMode.mockClear();
    callHandlers.uploadPings.mockClear();
    await act(async () => addTrip('order'));
    await expectReportedMode('background');
  });

  afterEach(async () => {
    await act(async () => removeTrip('order'));
    await setNetworkState({ isConnected: true });
    await changePermissionInSettings('background');
  });

  test('background updates neither pause nor filter by distance', () => {
    expect(locationModule.startLocationUpdatesAsync).toHaveBeenLastCalledWith(
      'trip-location',
      expect.objectContaining({
        pausesUpdatesAutomatically: false,
        distanceInterval: 0,
        foregroundService: expect.objectContaining({
          notificationTitle: 'Sharing the truck’s location',
        }),
      }),
    );
  });

  test('while-using permission replaces the task with a watcher', async () => {
    await changePermissionInSettings('foreground');
    await expectReportedMode('foreground');

    await act(async () => watchers.forEach((watcher) => watcher(buildLocation())));

    await waitFor(() => expect(callHandlers.uploadPings).toHaveBeenCalledTimes(1));
    expect(system.startedTaskName).toBeNull();
  });

  test('the watcher stops when the app goes to the background', async () => {
    await changePermissionInSettings('foreground');
    await waitFor(() => expect(watchers.size).toBe(1));
    await setAppState('background');
    expect(watchers.size).toBe(0);
  });

  test('a refused start is reported as foreground mode and retried on resume', async () => {
    locationModule.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not allowed'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await changePermissionInSettings('background');
    await expectReportedMode('foreground');

    await changePermissionInSettings('background');
    await expectReportedMode('background');
  });

  test('the task uploads although NetInfo missed the reconnection', async () => {
    await setNetworkState({ isConnected: false });
    await setAppState('background');
    await act(() => runLocationTask([buildLocation()]));
    expect(callHandlers.uploadPings).toHaveBeenCalledTimes(1);
  });

  // Runs last, because it ends the session that the other tests share.
  test('sign-out stops the task, reports it and deletes the trip', async () => {
    await act(signOut);

    await expectReportedMode('off');
    expect(system.startedTaskName).toBeNull();
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('/user/'));
  });
});
