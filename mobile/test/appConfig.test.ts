import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { beforeAll, expect, test } from 'vitest';
import chineseStrings from '../locales/zh-Hans.json';
import { EXAMPLE_SETTINGS, MAP_KEYS, PROJECT_DIRECTORY } from './support/settings';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const CLI_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

let infoPlist;
let manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...CLI_SETTINGS, ...EXAMPLE_SETTINGS, ...MAP_KEYS },
      encoding: 'utf8',
    },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
}, 120_000);

function listUsageKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

test('Android requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS describes only the permissions that the app uses', () => {
  expect(listUsageKeys(infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('each iOS permission has its own text in English and in Chinese', () => {
  expect(listUsageKeys(chineseStrings.ios)).toEqual(listUsageKeys(infoPlist));
  for (const key of listUsageKeys(infoPlist)) {
    expect(infoPlist[key]).not.toContain('$(PRODUCT_NAME)');
    expect(chineseStrings.ios[key]).toMatch(/\p{Script=Han}/u);
  }
});

test('iOS runs in the background for location only', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('iOS refuses arbitrary HTTP loads', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('each platform gets its own map key', () => {
  const androidKeys = manifest.application[0]['meta-data']
    .filter(({ $: attributes }) => attributes['android:name'].endsWith('API_KEY'))
    .map(({ $: attributes }) => attributes['android:value']);
  expect(androidKeys).toEqual([MAP_KEYS.GOOGLE_MAPS_ANDROID_API_KEY]);
  expect(infoPlist.GMSApiKey).toBe(MAP_KEYS.GOOGLE_MAPS_IOS_API_KEY);
});
