import { useState } from 'react';
import { useCall, useErrorToast, type ActionOutcome } from '@/shared/api';
import { useCurrentPosition } from '@/shared/device';
import { useCurrentUser, useVerificationGate } from '@/shared/session';
import { useOwnAvailability } from './useOwnAvailability';

/** Why the city search is open. */
type CitySearchCause = 'change' | 'no_position';

export function useAvailabilityControl(now: number) {
  const showErrorToast = useErrorToast();
  const { isVerified, requireVerification } = useVerificationGate();
  const { suspended: isSuspended } = useCurrentUser();
  const { requestPosition } = useCurrentPosition();
  const { data: availability } = useOwnAvailability(now);
  const publishCall = useCall('publishAvailability');
  const clearCall = useCall('clearAvailability');
  const [isLocating, setIsLocating] = useState(false);
  const [citySearchCause, setCitySearchCause] = useState<CitySearchCause | null>(null);

  function reportFailure(outcome: ActionOutcome<unknown>): void {
    if (!outcome.ok) showErrorToast(outcome.error);
  }

  async function publishGpsPosition(): Promise<void> {
    setCitySearchCause(null);
    setIsLocating(true);
    const position = await requestPosition();
    setIsLocating(false);
    if (position === null) return setCitySearchCause('no_position');

    const outcome = await publishCall.send({ position });
    const isOutsideService = !outcome.ok && outcome.error.refusal?.code === 'place_unknown';
    if (isOutsideService) setCitySearchCause('no_position');
    else reportFailure(outcome);
  }

  async function publishCity(code: string): Promise<void> {
    setCitySearchCause(null);
    reportFailure(await publishCall.send({ code }));
  }

  async function setAvailable(isAvailable: boolean): Promise<void> {
    if (!isAvailable) reportFailure(await clearCall.send({}));
    else if (requireVerification()) await publishGpsPosition();
  }

  const isPublishing = isLocating || publishCall.isPending;
  const isPending = isPublishing || clearCall.isPending;
  return {
    /** Undefined until it has been read. */
    availability,
    canPublish: isVerified && !isSuspended,
    isPublishing,
    isSwitchOn: isPublishing || (Boolean(availability) && !clearCall.isPending),
    isDisabled: isPending || publishCall.isOffline || availability === undefined,
    citySearchCause,
    openCitySearch: () => setCitySearchCause('change'),
    closeCitySearch: () => setCitySearchCause(null),
    setAvailable: (isAvailable: boolean) => void setAvailable(isAvailable),
    publishGpsPosition: () => void publishGpsPosition(),
    publishCity: (code: string) => void publishCity(code),
  };
}

export type AvailabilityControl = ReturnType<typeof useAvailabilityControl>;
