import fs from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** The required settings, with every optional key empty. */
export const EXAMPLE_SETTINGS = parseEnv(
  fs.readFileSync(path.join(PROJECT_DIRECTORY, '.env.example'), 'utf8'),
);

export const MAP_KEYS = {
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-map-key',
};
