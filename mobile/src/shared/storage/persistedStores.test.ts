import { beforeEach, expect, test, vi } from 'vitest';

const DRAFT_OPTIONS = { name: 'draft', version: 1, initialState: { cargo: '' } };
const LANGUAGE_OPTIONS = { name: 'language', version: 1, initialState: { language: 'zh' } };

const deviceValues = new Map();

beforeEach(() => deviceValues.clear());

/** Loads the module afresh over the same device storage, as a new process would. */
async function launchApp(userId) {
  vi.resetModules();
  const storage = await import('./index');
  await storage.openStorage({
    getAllKeys: async () => [...deviceValues.keys()],
    getItem: async (key) => deviceValues.get(key) ?? null,
    setItem: async (key, value) => void deviceValues.set(key, value),
    removeItem: async (key) => void deviceValues.delete(key),
  });
  storage.setStorageUser(userId);
  return storage;
}

async function saveDraft(userId, cargo) {
  const storage = await launchApp(userId);
  const store = storage.createUserStore(DRAFT_OPTIONS);
  store.setState({ cargo });
  await storage.flushStorage();
  return { storage, store };
}

test('a user store is restored after a restart', async () => {
  await saveDraft('user-1', 'tiles');
  const storage = await launchApp('user-1');
  expect(storage.createUserStore(DRAFT_OPTIONS).getState()).toEqual({ cargo: 'tiles' });
});

test('another user gets the initial state', async () => {
  const { storage, store } = await saveDraft('user-1', 'tiles');
  storage.setStorageUser('user-2');
  expect(store.getState()).toEqual({ cargo: '' });
});

test('clearUserStores deletes a store that this process never created', async () => {
  await saveDraft('user-1', 'tiles');
  const storage = await launchApp('user-1');
  await storage.clearUserStores();
  expect([...deviceValues.keys()]).toEqual([]);
});

test('a write after sign-out is not saved', async () => {
  const { storage, store } = await saveDraft('user-1', 'tiles');
  await storage.clearUserStores();
  store.setState({ cargo: 'steel' });
  await storage.flushStorage();
  expect([...deviceValues.keys()]).toEqual([]);
});

test('a device store survives sign-out', async () => {
  const firstLaunch = await launchApp('user-1');
  firstLaunch.createDeviceStore(LANGUAGE_OPTIONS).setState({ language: 'en' });
  await firstLaunch.clearUserStores();
  const secondLaunch = await launchApp(null);
  expect(secondLaunch.createDeviceStore(LANGUAGE_OPTIONS).getState()).toEqual({ language: 'en' });
});

test('an older format version is migrated', async () => {
  await saveDraft('user-1', 'tiles');
  const storage = await launchApp('user-1');
  const store = storage.createUserStore({
    name: 'draft',
    version: 2,
    initialState: { cargoName: '' },
    migrate: (stored) => ({ cargoName: stored.cargo }),
  });
  expect(store.getState()).toEqual({ cargoName: 'tiles' });
});
