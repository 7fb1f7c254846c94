import Constants from 'expo-constants';

/** The settings that app.config.ts reads from the environment and embeds in the build. */
export interface BuildSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  functionsRegion: string;
  forceLongPolling: boolean;
  hotline: string;
  appVersion: string;
  hasMapKey: { android: boolean; ios: boolean };
  bugsnagApiKey?: string;
}

export function getBuildSettings(): BuildSettings {
  const settings = Constants.expoConfig?.extra?.settings as BuildSettings | undefined;
  if (settings === undefined) throw new Error('The Expo config has no extra.settings.');
  return settings;
}
