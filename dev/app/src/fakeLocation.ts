import { coordinatesSchema } from '@camelbell/domain';
import * as v from 'valibot';
import type { LocationService } from '@/shared/device';
import { INITIAL_DEVICE_POSITION } from '../../control/contract';
import { deviceStateStore } from './desk';
import { callControl, deviceName } from './page';

/** The keys of the desk's device state. A null `position` is a phone without a GPS fix. */
const locationStateSchema = v.object({
  location_permission: v.optional(
    v.picklist(['undetermined', 'denied', 'foreground', 'background']),
    'background',
  ),
  position: v.optional(v.nullable(coordinatesSchema), INITIAL_DEVICE_POSITION),
});

const readLocationState = () => v.parse(locationStateSchema, deviceStateStore.getState());

export const fakeLocation: LocationService = {
  getPermission: () => Promise.resolve(readLocationState().location_permission),
  async requestForegroundPermission() {
    const permission = readLocationState().location_permission;
    if (permission !== 'undetermined') return permission;
    const patch = { location_permission: 'foreground' };
    deviceStateStore.setState(
      await callControl('updateDeviceState', { device: deviceName, patch }),
    );
    return 'foreground';
  },
  openSettings: () => Promise.resolve(alert('A phone opens its system settings here.')),
  getCurrentPosition() {
    const { location_permission: permission, position } = readLocationState();
    const isGranted = permission === 'foreground' || permission === 'background';
    return Promise.resolve(isGranted ? position : null);
  },
};
