import { AppState, Platform } from 'react-native';

/** What the operating system holds. `startedTaskName` outlives the app's process. */
export const system = { permission: 'background', startedTaskName: null };

export const watchers = new Set();
const tasks = new Map();

export function buildLocation({ timestamp = Date.now(), speed = 20 } = {}) {
  return { coords: { latitude: 24.8, longitude: 113.6, speed }, timestamp };
}

/** Resolves when the task reports that it has finished. */
export function runLocationTask(locations) {
  return tasks.get(system.startedTaskName)({ data: { locations }, error: null });
}

function toPermissionResponse(granted) {
  return { granted, status: granted ? 'granted' : 'denied' };
}

export const taskManagerModule = { defineTask: (name, executor) => tasks.set(name, executor) };

export const locationModule = {
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => toPermissionResponse(system.permission !== 'denied'),
  getBackgroundPermissionsAsync: async () =>
    toPermissionResponse(system.permission === 'background'),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => buildLocation(),
  async watchPositionAsync(_options, watcher) {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  },
  hasStartedLocationUpdatesAsync: async (name) => system.startedTaskName === name,
  startLocationUpdatesAsync: jest.fn(async (name) => {
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      throw new Error('A foreground service cannot be started in the background');
    }
    system.startedTaskName = name;
  }),
  async stopLocationUpdatesAsync(name) {
    if (system.startedTaskName !== name) throw new Error(`Task ${name} is not started`);
    system.startedTaskName = null;
  },
};
