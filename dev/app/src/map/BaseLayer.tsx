import type { Language } from '@camelbell/domain';
import type { MapProps } from '@/shared/device';
import { useLanguage } from '@/shared/i18n';
import { toScreenPoint, toWorldPoint, type Camera, type Point } from './camera';
import { LAND_PATH, MAP_PLACES, type MapPlace } from './mapData';
import { useMapPalette } from './palette';

const MIN_SCALE_FOR_COUNTIES = 150;
const CHARACTER_WIDTH_PX: Record<Language, number> = { zh: 11, en: 6.5 };
const LABEL_GAP_PX = { x: 18, y: 30 };
const OVERLAY_GAP_PX = { x: 12, y: 22 };
const PIN_HEAD_OFFSET_PX = 18;
const TEXT_CENTER_OFFSET_PX = 10;

interface Label extends Point {
  place: MapPlace;
  halfWidth: number;
}

function isVisible({ x, y, halfWidth }: Label, { width, height }: Camera): boolean {
  return x > halfWidth && x < width - halfWidth && y > 4 && y < height - 18;
}

function isOverlapping(first: Label, second: Label): boolean {
  return (
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth + LABEL_GAP_PX.x &&
    Math.abs(first.y - second.y) < LABEL_GAP_PX.y
  );
}

/** Returns screen points on the markers and along the route, which would cover a label. */
function listOverlayPoints({ markers, routePath = [] }: MapProps, camera: Camera): Point[] {
  const markerPoints = markers.map(({ kind, position }) => {
    const { x, y } = toScreenPoint(toWorldPoint(position), camera);
    return { x, y: kind === 'truck' ? y : y - PIN_HEAD_OFFSET_PX };
  });
  const routePoints = routePath.map((position) => toScreenPoint(toWorldPoint(position), camera));
  const midpoints = routePoints.map((point, index) => {
    const next = routePoints[index + 1] ?? point;
    return { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
  });
  return [...markerPoints, ...routePoints, ...midpoints];
}

function isCovered({ x, y, halfWidth }: Label, point: Point): boolean {
  return (
    Math.abs(x - point.x) < halfWidth + OVERLAY_GAP_PX.x &&
    Math.abs(y + TEXT_CENTER_OFFSET_PX - point.y) < OVERLAY_GAP_PX.y
  );
}

function selectLabels(camera: Camera, language: Language, overlayPoints: Point[]): Label[] {
  const labels: Label[] = [];
  for (const place of MAP_PLACES) {
    if (!place.isCity && camera.scale < MIN_SCALE_FOR_COUNTIES) break;
    const halfWidth = (place.names[language].length * CHARACTER_WIDTH_PX[language]) / 2;
    const label = { ...toScreenPoint(place.point, camera), place, halfWidth };
    if (!isVisible(label, camera) || overlayPoints.some((point) => isCovered(label, point)))
      continue;
    if (!labels.some((other) => isOverlapping(label, other))) {
      labels.push(label);
    }
  }
  return labels;
}

/** Sea, land and place names. It draws no borders. */
export function BaseLayer({ camera, ...mapProps }: MapProps & { camera: Camera }) {
  const palette = useMapPalette();
  const { language } = useLanguage();
  const origin = toScreenPoint({ x: 0, y: 0 }, camera);
  const labels = selectLabels(camera, language, listOverlayPoints(mapProps, camera));
  return (
    <g aria-hidden>
      <rect width={camera.width} height={camera.height} fill={palette.sea} />
      <path
        d={LAND_PATH}
        transform={`translate(${origin.x} ${origin.y}) scale(${camera.scale})`}
        fill={palette.land}
        stroke={palette.coast}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
      {labels.map(({ place, x, y }) => (
        <g key={place.code} transform={`translate(${x} ${y})`} fill={palette.label}>
          <circle r={place.isCity ? 2.5 : 1.5} opacity={0.6} />
          <text
            y={14}
            textAnchor="middle"
            fontSize={place.isCity ? 11 : 10}
            fontWeight={place.isCity ? 600 : 400}
            stroke={palette.land}
            strokeWidth={3}
            paintOrder="stroke"
          >
            {place.names[language]}
          </text>
        </g>
      ))}
    </g>
  );
}
