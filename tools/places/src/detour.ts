import type { Terrain } from './terrain';

/** Road distance per great-circle distance: on a plain, and the extra at full relief or altitude. */
interface DetourFactors {
  plain: number;
  mountain: number;
  plateau: number;
}

export const DETOUR_FACTORS = {
  trunk: { plain: 1.1, mountain: 0.1, plateau: 0 },
  regional: { plain: 1.12, mountain: 0.2, plateau: 0.4 },
  local: { plain: 1.3, mountain: 0.3, plateau: 0.1 },
} satisfies Record<string, DetourFactors>;

export type RoadClass = keyof typeof DETOUR_FACTORS;

const FULL_RELIEF_M = 400;
const PLATEAU_START_M = 2200;
const PLATEAU_FULL_M = 3500;

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function getDetourFactor(roadClass: RoadClass, { elevationM, reliefM }: Terrain): number {
  const { plain, mountain, plateau } = DETOUR_FACTORS[roadClass];
  const reliefShare = clampToUnit(reliefM / FULL_RELIEF_M);
  const altitudeShare = clampToUnit(
    (elevationM - PLATEAU_START_M) / (PLATEAU_FULL_M - PLATEAU_START_M),
  );
  return plain + mountain * reliefShare + plateau * altitudeShare;
}
