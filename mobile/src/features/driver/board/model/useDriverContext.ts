import { useDriverPosition } from '@/features/driver/availability';
import { useNow } from '@/shared/api';
import { useOwnVehicle } from '@/shared/session';

/** The driver's truck and position, against which loads are matched. */
export function useDriverContext() {
  const now = useNow();
  const vehicleState = useOwnVehicle();
  return {
    ...useDriverPosition(now),
    now,
    truck: vehicleState.data ?? null,
    isTruckLoading: vehicleState.status === 'loading',
  };
}

export type DriverContext = ReturnType<typeof useDriverContext>;
