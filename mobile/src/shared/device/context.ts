import { createContext, useContext } from 'react';
import type { AppSettings, DeviceAdapters } from './types';

export const DeviceContext = createContext<DeviceAdapters | null>(null);
export const AppSettingsContext = createContext<AppSettings | null>(null);

export function useDevice(): DeviceAdapters {
  const device = useContext(DeviceContext);
  if (device === null) throw new Error('useDevice() requires a DeviceContext provider.');
  return device;
}

export function useAppSettings(): AppSettings {
  const settings = useContext(AppSettingsContext);
  if (settings === null)
    throw new Error('useAppSettings() requires an AppSettingsContext provider.');
  return settings;
}
