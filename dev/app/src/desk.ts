import { signOut } from 'firebase/auth';
import { createStore } from 'zustand';
import { setClockOffset } from '@/shared/api';
import { openStorage } from '@/shared/storage';
import type { ControlEvent, DeviceState } from '../../control/contract';
import { subscribeToControlEvents } from '../../control/events';
import { clearDeviceStorage, deviceStorage } from './deviceStorage';
import { emulatorServices } from './emulators';
import { callControl, deviceName, stackPorts } from './page';
import { showIncomingSms, watchSignIn } from './smsBanner';

const DATASET_ID_KEY = 'datasetId';

/** The state that the desk holds for this phone. Each fake adapter parses its own keys. */
export const deviceStateStore = createStore<DeviceState>(() => ({}));

/** Reads the desk's state, and clears the phone if the desk was reset since the last launch. */
async function syncWithDesk(): Promise<void> {
  const [status, deviceState] = await Promise.all([
    callControl('getStatus', {}),
    callControl('getDeviceState', { device: deviceName }),
  ]);
  deviceStateStore.setState(deviceState, true);
  if ((await deviceStorage.getItem(DATASET_ID_KEY)) === status.dataset_id) return;
  clearDeviceStorage();
  await signOut(emulatorServices.auth);
  await deviceStorage.setItem(DATASET_ID_KEY, status.dataset_id);
}

function handleEvent(event: ControlEvent, datasetId: string | null): void {
  if (event.type === 'sms') showIncomingSms(event.sms);
  if (event.type === 'device_state' && event.device === deviceName) {
    deviceStateStore.setState(event.state, true);
  }
  if (event.type === 'status') {
    setClockOffset(event.status.clock_offset_ms);
    if (datasetId !== null && event.status.dataset_id !== datasetId) location.reload();
  }
}

/** Follows the desk's clock, Reset, SMS and device state. Resolves when the app may start. */
export async function subscribeToDesk(): Promise<void> {
  await syncWithDesk().catch((error: unknown) => console.warn('The desk is unreachable.', error));
  const datasetId = await deviceStorage.getItem(DATASET_ID_KEY);
  // Hydrating later would overwrite the desk's clock offset with the saved one.
  await openStorage(deviceStorage);
  watchSignIn();
  subscribeToControlEvents(stackPorts, (event) => handleEvent(event, datasetId));
}
