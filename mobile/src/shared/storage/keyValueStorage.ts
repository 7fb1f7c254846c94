import type { StateStorage } from 'zustand/middleware';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

const KEY_PREFIX = 'store/';

const values = new Map<string, string>();
let deviceStorage: KeyValueStorage | null = null;
let lastWrite: Promise<void> = Promise.resolve();

/** Reads every persisted store into memory, so that stores hydrate synchronously. */
export async function loadStoredValues(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  // One unreadable value must not keep the other stores from loading.
  await Promise.allSettled(
    keys.map(async (key) => {
      const value = await storage.getItem(key);
      if (value !== null) values.set(key.slice(KEY_PREFIX.length), value);
    }),
  );
  deviceStorage = storage;
}

function enqueueWrite(write: (storage: KeyValueStorage) => Promise<void>): void {
  const storage = deviceStorage;
  if (storage === null) return;
  const runWrite = () => write(storage);
  lastWrite = lastWrite.then(runWrite, runWrite);
  lastWrite.catch((error: unknown) => console.warn('Device storage write failed.', error));
}

/** Resolves once the writes so far are on the device. Rejects if the last one failed. */
export function flushStorage(): Promise<void> {
  return lastWrite;
}

/** Like `flushStorage`, but never rejects: after a failed write, the value is still in memory. */
export async function tryFlushStorage(): Promise<void> {
  await Promise.allSettled([flushStorage()]);
}

export function listStoredKeys(): string[] {
  return [...values.keys()];
}

/** Reads from memory and writes through to the device, in call order. */
export const writeThroughStorage = {
  getItem: (key) => values.get(key) ?? null,
  setItem(key, value) {
    values.set(key, value);
    enqueueWrite((storage) => storage.setItem(KEY_PREFIX + key, value));
  },
  removeItem(key) {
    values.delete(key);
    enqueueWrite((storage) => storage.removeItem(KEY_PREFIX + key));
  },
} satisfies StateStorage;
