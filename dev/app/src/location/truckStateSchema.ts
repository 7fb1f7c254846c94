import { coordinatesSchema } from '@camelbell/domain';
import * as v from 'valibot';
import { INITIAL_DEVICE_POSITION, type DeviceState } from '../../../control/contract';

const truckStateSchema = v.object({
  location_permission: v.optional(
    v.picklist(['undetermined', 'denied', 'foreground', 'background']),
    'background',
  ),
  /** Null is a phone without a GPS fix. */
  position: v.optional(v.nullable(coordinatesSchema), INITIAL_DEVICE_POSITION),
  /** Seconds of driving per real second. 0 parks the truck. */
  drive_rate: v.optional(v.number(), 0),
  app_state: v.optional(v.picklist(['active', 'background']), 'active'),
});

/** The keys of a phone's device state that the location fake reads. */
export type TruckState = v.InferOutput<typeof truckStateSchema>;

export function parseTruckState(state: DeviceState): TruckState {
  return v.parse(truckStateSchema, state);
}
