import { SECOND_MS, type Coordinates } from '@camelbell/domain';
import pTimeout from 'p-timeout';
import type { LocationService } from '@/shared/device';

export const STEP_POSITION_TIMEOUT_MS = 3 * SECOND_MS;

/** Returns null without a timely fix. The position is evidence, so its absence blocks nothing. */
export function readStepPosition(
  location: Pick<LocationService, 'getCurrentPosition'>,
): Promise<Coordinates | null> {
  return pTimeout(location.getCurrentPosition(), {
    milliseconds: STEP_POSITION_TIMEOUT_MS,
    fallback: () => null,
  });
}
