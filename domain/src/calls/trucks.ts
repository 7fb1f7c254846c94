import * as v from 'valibot';
import { coordinatesSchema, divisionCodeSchema, idSchema, nameSchema, plateSchema } from '../input';
import type { TruckFit } from '../matching';
import type { AvailableTruck } from '../model';
import type { AppCallTable } from './define';
import { ACTIVE_DRIVER, ACTIVE_SHIPPER, defineResult, DRIVER, NO_RESULT, SHIPPER } from './define';

export interface TruckMatch {
  available_truck: AvailableTruck;
  fit: TruckFit;
}

export const truckCalls = {
  /** Turns the "Available" switch on, or refreshes it, at a GPS position or a chosen city. */
  publishAvailability: {
    access: ACTIVE_DRIVER,
    input: v.union([
      v.object({ position: coordinatesSchema }),
      v.object({ code: divisionCodeSchema }),
    ]),
    result: NO_RESULT,
    errors: ['place_unknown'],
  },
  clearAvailability: { access: DRIVER, input: v.object({}), result: NO_RESULT, errors: [] },
  /** Available trucks that fit the load: familiar ones first, then the nearest. */
  listMatchingTrucks: {
    access: SHIPPER,
    input: v.object({ load_id: idSchema }),
    result: defineResult<{ matches: TruckMatch[]; has_more: boolean }>(),
    errors: [],
  },
  addFamiliarTruck: {
    access: ACTIVE_SHIPPER,
    input: v.object({
      request_id: idSchema,
      source: v.variant('kind', [
        v.object({ kind: v.literal('plate'), plate: plateSchema }),
        v.object({ kind: v.literal('order'), order_id: idSchema }),
      ]),
      note: v.optional(nameSchema, ''),
    }),
    result: defineResult<{ driver_id: string }>(),
    errors: ['plate_not_found', 'already_familiar', 'counterparty_unavailable', 'limit_reached'],
  },
  setFamiliarTruckNote: {
    access: SHIPPER,
    input: v.object({ driver_id: idSchema, note: nameSchema }),
    result: NO_RESULT,
    errors: [],
  },
  removeFamiliarTruck: {
    access: SHIPPER,
    input: v.object({ driver_id: idSchema }),
    result: NO_RESULT,
    errors: [],
  },
} satisfies AppCallTable;
