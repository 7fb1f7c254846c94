import type { Coordinates, Place } from '@camelbell/domain';
import { useState } from 'react';
import { useCallQuery } from '@/shared/api';
import { useCurrentPosition, type MapProps } from '@/shared/device';

type Viewport = NonNullable<MapProps['viewport']>;

const COUNTRY_VIEWPORT: Viewport = { center: { lat: 32, lng: 111 }, radiusKm: 1200 };
const DIVISION_RADIUS_KM = 20;
const STREET_RADIUS_KM = 2;

function getInitialViewport(place: Place | null, position: Coordinates | null): Viewport {
  if (place)
    return { center: place, radiusKm: place.pinned ? STREET_RADIUS_KM : DIVISION_RADIUS_KM };
  return position ? { center: position, radiusKm: DIVISION_RADIUS_KM } : COUNTRY_VIEWPORT;
}

export function useMapPin(initialPlace: Place | null) {
  const { position, requestPosition } = useCurrentPosition();
  const [pin, setPin] = useState<Coordinates | null>(
    initialPlace?.pinned ? { lat: initialPlace.lat, lng: initialPlace.lng } : null,
  );
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [locationStatus, setLocationStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const lookup = useCallQuery('reverseGeocode', pin && { position: pin });

  function movePin(nextPin: Coordinates): void {
    setPin(nextPin);
    setLocationStatus('idle');
  }

  async function pinCurrentPosition(): Promise<void> {
    setLocationStatus('pending');
    const center = await requestPosition();
    if (center === null) return setLocationStatus('failed');
    movePin(center);
    setViewport({ center, radiusKm: STREET_RADIUS_KM });
  }

  return {
    pin,
    viewport: viewport ?? getInitialViewport(initialPlace, position),
    place: lookup.data?.place ?? null,
    error: pin && lookup.error,
    isResolving: pin !== null && lookup.status === 'loading',
    locationStatus,
    movePin,
    pinCurrentPosition,
  };
}
