import { useState } from 'react';
import { INITIAL_DEVICE_POSITION } from '../../control/contract';
import { parseTruckState, type TruckState } from '../../app/src/location/truckStateSchema';
import { useControlMutation, useControlQuery } from '../control';
import { Panel } from '../Panel';

const DEVICE = 'driver';

const DRIVE_RATE_LABELS = { 0: 'Parked', 1: 'Drives the route', 60: 'Drives 60× as fast' };

const PERMISSION_LABELS: Record<TruckState['location_permission'], string> = {
  background: 'Always',
  foreground: 'While using the app',
  denied: 'Denied',
  undetermined: 'Not asked yet',
};

function renderOptions(labels: Record<string, string>) {
  return Object.entries(labels).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

export function TruckPanel() {
  const state = parseTruckState(useControlQuery('getDeviceState', { device: DEVICE }) ?? {});
  const { mutate, error } = useControlMutation('updateDeviceState');
  const [lastPosition, setLastPosition] = useState(INITIAL_DEVICE_POSITION);
  const isInBackground = state.app_state === 'background';

  function updateState(key: keyof TruckState, value: unknown): void {
    mutate({ device: DEVICE, patch: { [key]: value } });
  }

  function toggleSignal(): void {
    if (state.position) setLastPosition(state.position);
    updateState('position', state.position ? null : lastPosition);
  }

  const driveSelect = (
    <select
      aria-label="Truck movement"
      title="The truck follows the route of the trip that the driver is sharing"
      value={state.drive_rate}
      onChange={(event) => updateState('drive_rate', Number(event.target.value))}
    >
      {renderOptions(DRIVE_RATE_LABELS)}
    </select>
  );

  return (
    <Panel title="Truck" accessory={driveSelect} error={error}>
      <label className="row">
        <span className="grow">Location access</span>
        <select
          value={state.location_permission}
          onChange={(event) => updateState('location_permission', event.target.value)}
        >
          {renderOptions(PERMISSION_LABELS)}
        </select>
      </label>
      <div className="row">
        <button
          className="grow"
          onClick={() => updateState('app_state', isInBackground ? 'active' : 'background')}
        >
          {isInBackground ? 'App to foreground' : 'App to background'}
        </button>
        <button onClick={toggleSignal}>{state.position ? 'Lose GPS' : 'Restore GPS'}</button>
      </div>
    </Panel>
  );
}
