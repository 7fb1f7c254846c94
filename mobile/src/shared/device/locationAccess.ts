import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { useIsScreenActive } from '../hooks';
import { createUserStore } from '../storage';
import { useDevice } from './context';
import type { LocationAccuracy, LocationPermission } from './locationService';

export interface LocationAccess {
  permission: LocationPermission;
  accuracy: LocationAccuracy;
  /** The while-using choice in Settings, which applies whatever the system permits. */
  isForegroundOnly: boolean;
}

const LOCATION_ACCESS_KEY = ['locationAccess'];

const usePreferenceStore = createUserStore({
  name: 'locationPreference',
  version: 1,
  initialState: { isForegroundOnly: false },
});

export function getIsForegroundOnly(): boolean {
  return usePreferenceStore.getState().isForegroundOnly;
}

export function setIsForegroundOnly(isForegroundOnly: boolean): void {
  usePreferenceStore.setState({ isForegroundOnly });
}

/** Call it after a permission prompt, which on iOS does not send the app to the background. */
export function refreshLocationAccess(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LOCATION_ACCESS_KEY });
}

/** Returns null until the first read. Reads again whenever the screen becomes active. */
export function useLocationAccess(): LocationAccess | null {
  const { location } = useDevice();
  const isForegroundOnly = usePreferenceStore((state) => state.isForegroundOnly);
  const { data } = useQuery({
    queryKey: LOCATION_ACCESS_KEY,
    queryFn: async () => ({
      permission: await location.getPermission(),
      accuracy: await location.getAccuracy(),
    }),
    enabled: useIsScreenActive(),
    networkMode: 'always',
  });
  return data ? { ...data, isForegroundOnly } : null;
}
