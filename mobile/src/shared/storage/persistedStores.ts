import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import {
  flushStorage,
  listStoredKeys,
  loadStoredValues,
  writeThroughStorage,
  type KeyValueStorage,
} from './keyValueStorage';

export interface PersistedStoreOptions<State> {
  /** Unique in the app and never renamed: it is part of the storage key. */
  name: string;
  /** The format version. Increment it, and handle the old one in `migrate`, when State changes. */
  version: number;
  /** Plain JSON data. Change it with `store.setState` in functions beside the store. */
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>>;

const USER_KEY_PREFIX = 'user/';

const deviceStoreReloaders: (() => void)[] = [];
const userStoreReloaders: (() => void)[] = [];
let storageUserId: string | null = null;
let openPromise: Promise<void> | null = null;

const toUserKey = (name: string) => `${USER_KEY_PREFIX}${storageUserId}/${name}`;

/** The signed-in user's raw values, for data too large for one store. Deleted at sign-out. */
export const userStorage: StateStorage = {
  getItem: (name) => writeThroughStorage.getItem(toUserKey(name)),
  setItem(name, value) {
    if (storageUserId !== null) writeThroughStorage.setItem(toUserKey(name), value);
  },
  removeItem: (name) => writeThroughStorage.removeItem(toUserKey(name)),
};

/** Lists the keys of `userStorage`. */
export function listUserKeys(): string[] {
  const prefix = toUserKey('');
  return listStoredKeys()
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

function createPersistedStore<State extends object>(
  { initialState, ...options }: PersistedStoreOptions<State>,
  storage: StateStorage,
  reloaders: (() => void)[],
): PersistedStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      storage: createJSONStorage(() => storage),
      // The default merge starts from the current state, which may be another user's.
      merge: (storedState) => Object.assign({}, initialState, storedState),
    }),
  );
  reloaders.push(() => void store.persist.rehydrate());
  return store;
}

/** Creates a store that belongs to the phone and survives sign-out, such as the language. */
export function createDeviceStore<State extends object>(options: PersistedStoreOptions<State>) {
  return createPersistedStore(options, writeThroughStorage, deviceStoreReloaders);
}

/** Creates a store that belongs to the signed-in user and is deleted at sign-out. */
export function createUserStore<State extends object>(options: PersistedStoreOptions<State>) {
  return createPersistedStore(options, userStorage, userStoreReloaders);
}

/** Hydrates the stores. Idempotent; the app awaits it before its first screen. */
export function openStorage(storage: KeyValueStorage): Promise<void> {
  openPromise ??= loadStoredValues(storage).then(
    () => {
      [...deviceStoreReloaders, ...userStoreReloaders].forEach((reload) => reload());
    },
    (error: unknown) => {
      openPromise = null;
      throw error;
    },
  );
  return openPromise;
}

/** Switches every user store to the state saved for `userId`. */
export function setStorageUser(userId: string | null): void {
  storageUserId = userId;
  userStoreReloaders.forEach((reload) => reload());
}

/** Deletes all user stores from the device, also those whose module has not been loaded. */
export function clearUserStores(): Promise<void> {
  setStorageUser(null);
  listStoredKeys()
    .filter((key) => key.startsWith(USER_KEY_PREFIX))
    .forEach((key) => writeThroughStorage.removeItem(key));
  return flushStorage();
}
