import { STOPPED_PING_INTERVAL_MS } from '@camelbell/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { AppState } from 'react-native';
import { getFirebaseServices } from '@/shared/api/firebaseServices';
import { loadEntry, saveSession, saveStore } from './support/app';
import { callHandlers, getTokenUserId, requests } from './support/backend';
import { buildLocation, runLocationTask, system } from './support/location';

// The system starts the process for a fix, and no screen is ever mounted. The tests share it.

let fixTime = Date.now() - 20 * STOPPED_PING_INTERVAL_MS;

function deliverFix(speed = 20) {
  fixTime += STOPPED_PING_INTERVAL_MS;
  // iOS times have fractions of a millisecond.
  return runLocationTask([buildLocation({ timestamp: fixTime + 0.25, speed })]);
}

async function listStoredPingTimes() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('pingQueue'));
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([, value]) => JSON.parse(value).pings.map((ping) => ping.recorded_at));
}

beforeAll(async () => {
  AppState.currentState = 'background';
  await saveSession('driver');
  await saveStore('user/driver/trackedTrips', {
    trips: [{ orderId: 'order', reportedMode: 'background', lastPing: null }],
    mode: 'background',
  });
  loadEntry();
});

beforeEach(() => {
  Object.assign(system, { permission: 'background', startedTaskName: 'trip-location' });
  callHandlers.uploadPings.mockClear();
});

test('a cold start uploads the fix to the stored trip as the stored user', async () => {
  await deliverFix();

  expect(callHandlers.uploadPings).toHaveBeenCalledWith({
    order_id: 'order',
    pings: [{ lat: 24.8, lng: 113.6, speed_kmh: 72, recorded_at: fixTime }],
  });
  expect(getTokenUserId(requests.at(-1).headers.Authorization)).toBe('driver');
});

test('a speed of -1 is uploaded as unknown', async () => {
  await deliverFix(-1);
  expect(callHandlers.uploadPings.mock.lastCall[0].pings[0].speed_kmh).toBeNull();
});

test('a ping stays stored until the server confirms it', async () => {
  callHandlers.uploadPings.mockRejectedValueOnce(new TypeError('Network request failed'));
  await deliverFix();
  expect(await listStoredPingTimes()).toEqual([fixTime]);

  await deliverFix();
  expect(callHandlers.uploadPings.mock.lastCall[0].pings).toHaveLength(2);
  expect(await listStoredPingTimes()).toEqual([]);
});

test('without a Firebase user, pings stay queued until there is one', async () => {
  const { auth } = getFirebaseServices();
  await signOut(auth);
  await deliverFix();
  expect(callHandlers.uploadPings).not.toHaveBeenCalled();

  await signInWithCustomToken(auth, 'driver');
  await deliverFix();
  expect(callHandlers.uploadPings.mock.lastCall[0].pings).toHaveLength(2);
});

test('with a hanging upload, the task stores the ping and ends within 15 s', async () => {
  jest.useFakeTimers();
  callHandlers.uploadPings.mockReturnValueOnce(new Promise(() => undefined));
  const onFinished = jest.fn();

  void deliverFix().then(onFinished);
  await jest.advanceTimersByTimeAsync(14_000);

  expect(onFinished).toHaveBeenCalled();
  expect(await listStoredPingTimes()).toEqual([fixTime]);
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();
});

test('a downgrade to while-using permission is reported and stops the task', async () => {
  system.permission = 'foreground';
  await deliverFix();

  expect(callHandlers.reportTrackingMode).toHaveBeenLastCalledWith({
    order_id: 'order',
    mode: 'foreground',
  });
  expect(system.startedTaskName).toBeNull();
});

// Runs last, because it ends the stored trip.
test('keep_tracking=false stops the task', async () => {
  callHandlers.uploadPings.mockReturnValueOnce({ keep_tracking: false });
  await deliverFix();
  expect(system.startedTaskName).toBeNull();
});
