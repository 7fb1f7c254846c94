import { useCurrentPosition } from '@/shared/device';
import { resolveDriverPosition } from '../lib/position';
import { useOwnAvailability } from './useOwnAvailability';

export function useDriverPosition(now: number) {
  const gps = useCurrentPosition();
  const availabilityState = useOwnAvailability(now);
  const { position, chosenCity } = resolveDriverPosition(
    gps.position,
    availabilityState.data ?? null,
  );
  return {
    position,
    chosenCity,
    isLocating: availabilityState.status === 'loading' || (position === null && gps.isLocating),
    requestPosition: gps.requestPosition,
  };
}
