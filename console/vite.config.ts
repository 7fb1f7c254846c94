import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv } from 'vite';

const SETTING_NAMES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FUNCTIONS_REGION'];

export default defineConfig(({ mode }) => {
  const settings = loadEnv(mode, import.meta.dirname, SETTING_NAMES);
  const missingNames = SETTING_NAMES.filter((name) => !settings[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See console/.env.example.`);
  }
  return { base: './', envPrefix: SETTING_NAMES, plugins: [react()] };
});
