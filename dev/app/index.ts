import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { expoPhotoPicker } from '@/adapters/photoPicker';
import { App, type AppProps } from '@/app/App';
import { defineTrackingTask } from '@/features/driver/tracking';
import { version } from '../../mobile/package.json';
import { BrowserDateTimePicker } from './src/BrowserDateTimePicker';
import { browserNetworkMonitor } from './src/browserNetworkMonitor';
import { subscribeToDesk } from './src/desk';
import { deviceStorage } from './src/deviceStorage';
import { emulatorServices, signInFromUrl } from './src/emulators';
import { enableHiddenScreens } from './src/hiddenScreens';
import { subscribeToAppState } from './src/location/fakeAppState';
import { createFakeLocation } from './src/location/fakeLocation';
import { restrictPageToLoopback } from './src/loopbackPolicy';
import { LazyMap } from './src/map/LazyMap';
import { localPushChannel } from './src/push/localPushChannel';
import { addSampleCamera } from './src/sampleCamera';

const appProps: AppProps = {
  firebase: emulatorServices,
  storage: deviceStorage,
  settings: { hotline: '400-000-0000', appVersion: version },
  device: {
    Map: LazyMap,
    DateTimePicker: BrowserDateTimePicker,
    location: createFakeLocation(),
    photoPicker: addSampleCamera(expoPhotoPicker),
    networkMonitor: browserNetworkMonitor,
    pushChannel: localPushChannel,
    crashReporter: { setUserId: () => undefined, reportError: (error) => console.error(error) },
  },
};

async function startDevApp(): Promise<void> {
  restrictPageToLoopback();
  // Started first, so that the desk answers while the libraries load.
  const deskSubscription = subscribeToDesk();
  enableHiddenScreens();
  await deskSubscription;
  await signInFromUrl();
  subscribeToAppState();
  defineTrackingTask(appProps);
  registerRootComponent(() => createElement(App, appProps));
}

void startDevApp();
