import { decodePolyline, type LoadDetails } from '@camelbell/domain';
import { useMemo } from 'react';
import { MapView, type MapMarker } from '@/shared/device';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';

const DEFAULT_HEIGHT = 160;

interface RouteMapProps {
  load: LoadDetails;
  truckMarker?: MapMarker | null;
  height?: number;
}

export function RouteMap({ load, truckMarker, height = DEFAULT_HEIGHT }: RouteMapProps) {
  const { t } = useTranslation();
  const { formatPlace } = useFormat();
  const routePath = useMemo(() => decodePolyline(load.route_polyline), [load.route_polyline]);

  const stopMarkers = (['origin', 'dest'] as const).map((stop): MapMarker => ({
    id: stop,
    kind: stop,
    position: { lat: load[stop].lat, lng: load[stop].lng },
    label: joinFacts(t(`load.${stop}`), formatPlace(load[stop])),
  }));
  const markers = truckMarker ? [...stopMarkers, truckMarker] : stopMarkers;

  return <MapView height={height} markers={markers} routePath={routePath} />;
}
