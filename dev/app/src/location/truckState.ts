import { parseTruckState, type TruckState } from './truckStateSchema';
import { deviceStateStore } from '../desk';
import { callControl, deviceName } from '../page';

export function getTruckState(): TruckState {
  return parseTruckState(deviceStateStore.getState());
}

/** Applies `patch` at once. The desk is told too, unless the phone is offline. */
export function updateTruckState(patch: Partial<TruckState>): void {
  deviceStateStore.setState(patch);
  callControl('updateDeviceState', { device: deviceName, patch }).catch(() => undefined);
}

export function subscribeToTruckState(key: keyof TruckState, onChange: () => void): () => void {
  return deviceStateStore.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) onChange();
  });
}
