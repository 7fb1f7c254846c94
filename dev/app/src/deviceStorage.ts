import type { KeyValueStorage } from '@/shared/storage';
import { deviceName } from './page';

const KEY_PREFIX = `device/${deviceName}/`;

function listKeys(): string[] {
  return Object.keys(localStorage)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** This phone's part of the origin's localStorage. */
export const deviceStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(KEY_PREFIX + key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(KEY_PREFIX + key)),
  getAllKeys: () => Promise.resolve(listKeys()),
};

export function clearDeviceStorage(): void {
  listKeys().forEach((key) => localStorage.removeItem(KEY_PREFIX + key));
}
