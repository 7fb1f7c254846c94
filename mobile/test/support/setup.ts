import 'react-native-gesture-handler/jestSetup';
import { AppState, NativeModules, UIManager } from 'react-native';
import { handleRequest } from './backend';

// Only native modules and the network are doubled. No request leaves the process.

globalThis.fetch = handleRequest;
AppState.currentState = 'active';

jest.mock('firebase/firestore', () => jest.requireActual('./firestore').firestoreModule);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-location', () => jest.requireActual('./location').locationModule);
jest.mock('expo-task-manager', () => jest.requireActual('./location').taskManagerModule);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: null } };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 100 }),
  };
});

UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
NativeModules.RNMapsAirModule = {};
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}
