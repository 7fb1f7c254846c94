import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppRegistry, AppState } from 'react-native';
import { navigationRef } from '@/shared/navigation';
import createConfig from '../../app.config';
import { buildIdToken } from './backend';
import { seedDocuments } from './sampleDocuments';
import { EXAMPLE_SETTINGS } from './settings';

configure({ asyncUtilTimeout: 10_000 });

// The whole app runs, so listeners and animations update it on their own timers, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

const appStateListeners = new Set();
AppState.addEventListener = (type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function saveStore(key, state) {
  return AsyncStorage.setItem(`store/${key}`, JSON.stringify({ state, version: 1 }));
}

/** Stores what an earlier launch leaves on the phone after `userId` signs in. */
export async function saveSession(userId) {
  await saveStore('session', { userId, dataOwnerId: userId });
  const stsTokenManager = {
    accessToken: buildIdToken(userId),
    refreshToken: 'refresh',
    expirationTime: Date.now() + 3_600_000,
  };
  await AsyncStorage.setItem(
    `firebase:authUser:${EXAMPLE_SETTINGS.FIREBASE_API_KEY}:[DEFAULT]`,
    JSON.stringify({ uid: userId, emailVerified: false, isAnonymous: false, stsTokenManager }),
  );
}

/** Runs the production entry, once per test file, as a build with `settings` would. */
export function loadEntry(settings = {}) {
  Object.assign(process.env, EXAMPLE_SETTINGS, settings);
  Constants.expoConfig = createConfig();
  seedDocuments();
  jest.requireActual('../../index');
}

/** Mounts the component that the entry registered, and waits for the screen `testId`. */
export function mountApp(testId) {
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  return screen.findByTestId(testId);
}

export function navigateTo(routeName, params) {
  return act(async () => navigationRef.navigate(routeName, params));
}

export function setAppState(appState) {
  AppState.currentState = appState;
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

export function setNetworkState(state) {
  const listeners = NetInfo.addEventListener.mock.calls.map(([listener]) => listener);
  return act(async () => listeners.forEach((listener) => listener(state)));
}

export async function expectTabText(tabName, testId, text) {
  fireEvent.press(screen.getByTestId(`tab-${tabName}`));
  await expectScreenText(testId, text);
}

export async function expectRouteText(routeName, params, testId, text) {
  await navigateTo(routeName, params);
  await expectScreenText(testId, text);
}

export function expectScreenText(testId, text) {
  return waitFor(() =>
    expect(within(screen.getByTestId(testId)).getAllByText(text)[0]).toBeOnTheScreen(),
  );
}
