import Bugsnag from '@bugsnag/expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/shared/session';
import { loadEntry, mountApp, navigateTo, setNetworkState } from './support/app';
import { requests } from './support/backend';

// This build has a Bugsnag key and no map key.

const PHONE = '13900130001';

beforeAll(() => loadEntry({ BUGSNAG_API_KEY: 'a'.repeat(32) }));
afterEach(() => act(signOut));

async function signInAsDriver() {
  await mountApp('sign-in-screen');
  fireEvent.changeText(screen.getByLabelText('Phone number'), PHONE);
  fireEvent.press(screen.getByRole('button', { name: 'Get code' }));
  fireEvent.changeText(await screen.findByLabelText('Verification code'), '482913');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByTestId('driver-home');
}

test('sign-in stores the Firebase user for the next launch', async () => {
  await signInAsDriver();
  expect(await AsyncStorage.getAllKeys()).toContainEqual(
    expect.stringMatching(/^firebase:authUser:/),
  );
});

test('a crash report has the user id and no personal data', async () => {
  await signInAsDriver();

  Bugsnag.notify(new Error('Render failed'), (event) =>
    event.addMetadata('form', { phone: PHONE }),
  );

  const findReport = () => requests.find(({ url }) => url.includes('notify.bugsnag.com'));
  await waitFor(() => expect(findReport()).toBeDefined());
  const [event] = findReport().body.events;
  expect(event.user).toEqual({ id: 'driver' });
  expect(JSON.stringify(event)).not.toMatch(new RegExp(`${PHONE}|林海|verifyCode`));
});

test('without a map key, the stops are shown as text', async () => {
  await signInAsDriver();
  await navigateTo('Order', { orderId: 'order' });
  expect(await screen.findByText('28.20°N 112.97°E')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('the reachability probe is turned off before anything subscribes to NetInfo', () => {
  const { calls, invocationCallOrder } = NetInfo.configure.mock;
  expect(calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(NetInfo.addEventListener.mock.invocationCallOrder[0]);
});

test.each([
  [false, 1],
  [null, 0],
])('isConnected=%s shows %i offline banners', async (isConnected, bannerCount) => {
  await mountApp('sign-in-screen');
  await setNetworkState({ isConnected, isInternetReachable: false });
  expect(screen.queryAllByText(/offline/i)).toHaveLength(bannerCount);
});
