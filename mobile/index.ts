import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { getBuildSettings } from '@/adapters/buildSettings';
import { createCrashReporter } from '@/adapters/crashReporter';
import { AndroidDateTimePicker } from '@/adapters/dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/adapters/dateTimePicker/IosDateTimePicker';
import { firebaseServices } from '@/adapters/firebase';
import { expoLocation } from '@/adapters/location';
import { GoogleMap } from '@/adapters/map/GoogleMap';
import { PositionList } from '@/adapters/map/PositionList';
import { createNetworkMonitor } from '@/adapters/networkMonitor';
import { expoPhotoPicker } from '@/adapters/photoPicker';
import { App, type AppProps } from '@/app/App';
import { defineTrackingTask } from '@/features/driver/tracking';

const { hotline, appVersion, hasMapKey, bugsnagApiKey } = getBuildSettings();

// Configuring NetInfo silences its earlier subscribers, so this precedes Bugsnag's start.
const networkMonitor = createNetworkMonitor();

const appProps: AppProps = {
  firebase: firebaseServices,
  storage: AsyncStorage,
  settings: { hotline, appVersion },
  device: {
    Map: Platform.select(hasMapKey) ? GoogleMap : PositionList,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    location: expoLocation,
    photoPicker: expoPhotoPicker,
    networkMonitor,
    crashReporter: createCrashReporter(bugsnagApiKey),
  },
};

defineTrackingTask(appProps);
registerRootComponent(() => createElement(App, appProps));
