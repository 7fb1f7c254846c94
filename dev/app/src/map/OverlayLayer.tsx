import type { Coordinates } from '@camelbell/domain';
import type { MapProps, MarkerKind } from '@/shared/device';
import { toScreenPoint, toWorldPoint, type Camera } from './camera';
import { useMapPalette } from './palette';

const PIN_PATH = 'M0 0C-3 -6 -9 -10 -9 -17a9 9 0 1 1 18 0C9 -10 3 -6 0 0Z';
const TRUCK_PATH = 'M-8 -5h10v8h-10zM3 -2.5h3l2 3v2.5h-5z';
const DESTINATION_COLOR = '#0F172A';

function MarkerShape({ kind }: { kind: MarkerKind }) {
  const { brand } = useMapPalette();
  if (kind === 'truck') {
    return (
      <g fill="white">
        <circle r={14} fill={brand} stroke="white" strokeWidth={2} />
        <path d={TRUCK_PATH} />
        <circle cx={-4.5} cy={4} r={2.2} stroke={brand} />
        <circle cx={4.5} cy={4} r={2.2} stroke={brand} />
      </g>
    );
  }
  return (
    <>
      <path
        d={PIN_PATH}
        fill={kind === 'origin' ? brand : DESTINATION_COLOR}
        stroke="white"
        strokeWidth={1.5}
      />
      <circle cy={-17} r={3.5} fill="white" />
    </>
  );
}

/** The route line and the markers. */
export function OverlayLayer({
  camera,
  markers,
  routePath = [],
  onPressMarker,
}: MapProps & { camera: Camera }) {
  const { brand } = useMapPalette();
  function formatPoint(position: Coordinates): string {
    const { x, y } = toScreenPoint(toWorldPoint(position), camera);
    return `${x},${y}`;
  }
  const routePoints = routePath.map(formatPoint).join(' ');

  return (
    <>
      <g fill="none" strokeLinecap="round" strokeLinejoin="round">
        <polyline points={routePoints} stroke="white" strokeWidth={7} />
        <polyline points={routePoints} stroke={brand} strokeWidth={4} />
      </g>
      {markers.map(({ id, kind, position, label }) => (
        <g
          key={id}
          role="img"
          aria-label={label}
          data-testid={`marker-${kind}`}
          data-lat={position.lat}
          data-lng={position.lng}
          transform={`translate(${formatPoint(position)})`}
          cursor={onPressMarker && 'pointer'}
          onClick={() => onPressMarker?.(id)}
        >
          <MarkerShape kind={kind} />
        </g>
      ))}
    </>
  );
}
