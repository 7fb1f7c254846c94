import {
  plateSchema,
  truckTypeSchema,
  typedTruckLengthSchema,
  typedWeightSchema,
  type Truck,
  type TruckType,
} from '@camelbell/domain';
import * as v from 'valibot';

export interface TruckValues {
  plate: string;
  truck_type: TruckType | null;
  length_m: string;
  capacity_t: string;
}

export const EMPTY_TRUCK_VALUES: TruckValues = {
  plate: '',
  truck_type: null,
  length_m: '',
  capacity_t: '',
};

export const truckFormSchema = v.object({
  plate: plateSchema,
  truck_type: truckTypeSchema,
  length_m: typedTruckLengthSchema,
  capacity_t: typedWeightSchema,
});

export function toTruckValues(truck: Truck | null | undefined): TruckValues {
  if (!truck) return EMPTY_TRUCK_VALUES;
  const { plate, truck_type, length_m, capacity_t } = truck;
  return { plate, truck_type, length_m: String(length_m), capacity_t: String(capacity_t) };
}
