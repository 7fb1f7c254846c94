import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import type { BuildSettings } from './src/adapters/buildSettings';

const APPLICATION_ID = 'cn.camelbell.app';
const BRAND_COLOR = '#4E46E5';

function readOptionalSetting(name: string): string | undefined {
  const environment: Record<string, string | undefined> = process.env;
  return environment[name]?.trim() || undefined;
}

function readRequiredSetting(name: string): string {
  const value = readOptionalSetting(name);
  if (value === undefined) throw new Error(`Missing setting ${name}. See mobile/.env.example.`);
  return value;
}

export default function createConfig(): ExpoConfig {
  const androidGoogleMapsApiKey = readOptionalSetting('GOOGLE_MAPS_ANDROID_API_KEY');
  const iosGoogleMapsApiKey = readOptionalSetting('GOOGLE_MAPS_IOS_API_KEY');
  const settings: BuildSettings = {
    firebase: {
      apiKey: readRequiredSetting('FIREBASE_API_KEY'),
      projectId: readRequiredSetting('FIREBASE_PROJECT_ID'),
      appId: readRequiredSetting('FIREBASE_APP_ID'),
    },
    functionsRegion: readRequiredSetting('FUNCTIONS_REGION'),
    forceLongPolling: readOptionalSetting('FIRESTORE_FORCE_LONG_POLLING') === 'true',
    hotline: readRequiredSetting('SUPPORT_HOTLINE'),
    appVersion: version,
    hasMapKey: {
      android: androidGoogleMapsApiKey !== undefined,
      ios: iosGoogleMapsApiKey !== undefined,
    },
    bugsnagApiKey: readOptionalSetting('BUGSNAG_API_KEY'),
  };

  return {
    name: 'Camelbell',
    slug: 'camelbell',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { 'zh-Hans': './locales/zh-Hans.json' },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      // A backup would copy the sign-in token and the cached orders off the phone.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
      // Background fixes arrive as persisted jobs, which crash the app without this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      './plugins/withoutBackgroundFetch',
      ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Take photos of your documents, deliveries and disputed cargo.',
          photosPermission: 'Choose photos of your documents, deliveries and disputed cargo.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Show nearby loads and trucks, and share the truck’s position with the shipper during a trip.',
          locationAlwaysAndWhenInUsePermission:
            'Share the truck’s position during a trip, also with the app in the background. This uses extra battery.',
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
    ],
    extra: { settings },
  };
}
