import type { Language } from '@camelbell/domain';
import { useLanguage } from '@/shared/i18n';
import { toScreenPoint, type Camera, type Point } from './camera';
import { LAND_PATH, MAP_PLACES, type MapPlace } from './mapData';
import { useMapPalette } from './palette';

const MIN_SCALE_FOR_COUNTIES = 150;
const CHARACTER_WIDTH_PX: Record<Language, number> = { zh: 11, en: 6.5 };
const LABEL_GAP_PX = { x: 18, y: 30 };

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

function selectLabels(camera: Camera, language: Language): Label[] {
  const labels: Label[] = [];
  for (const place of MAP_PLACES) {
    if (!place.isCity && camera.scale < MIN_SCALE_FOR_COUNTIES) break;
    const halfWidth = (place.names[language].length * CHARACTER_WIDTH_PX[language]) / 2;
    const label = { ...toScreenPoint(place.point, camera), place, halfWidth };
    if (isVisible(label, camera) && !labels.some((other) => isOverlapping(label, other))) {
      labels.push(label);
    }
  }
  return labels;
}

/** Sea, land and place names. It draws no borders. */
export function BaseLayer({ camera }: { camera: Camera }) {
  const palette = useMapPalette();
  const { language } = useLanguage();
  const origin = toScreenPoint({ x: 0, y: 0 }, camera);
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
      {selectLabels(camera, language).map(({ place, x, y }) => (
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
