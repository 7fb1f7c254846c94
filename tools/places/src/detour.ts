import type { Terrain } from './terrain';

/** Road distance per great-circle distance: on a plain, and the extra at full relief or altitude. */
interface DetourFactors {
  plain: number;
  mountain: number;
  altitude: number;
}

const DETOUR_FACTORS = {
  trunk: { plain: 1.07, mountain: 0.18, altitude: 0 },
  plateau: { plain: 1.5, mountain: 0, altitude: 0 },
  regional: { plain: 1.17, mountain: 0.5, altitude: 0.5 },
  local: { plain: 1.25, mountain: 0.3, altitude: 0.1 },
} satisfies Record<string, DetourFactors>;

type RoadClass = keyof typeof DETOUR_FACTORS;

const FULL_RELIEF_M = 400;
const PLATEAU_START_M = 2200;
const PLATEAU_FULL_M = 3500;

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function getDetourFactor(roadClass: RoadClass, { elevationM, reliefM }: Terrain): number {
  const { plain, mountain, altitude } = DETOUR_FACTORS[roadClass];
  const reliefShare = clampToUnit(reliefM / FULL_RELIEF_M);
  const altitudeShare = clampToUnit(
    (elevationM - PLATEAU_START_M) / (PLATEAU_FULL_M - PLATEAU_START_M),
  );
  return plain + mountain * reliefShare + altitude * altitudeShare;
}
