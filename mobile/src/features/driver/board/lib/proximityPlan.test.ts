import { getDistanceKm, getGeoCells, MAX_RANKED_CANDIDATES } from '@camelbell/domain';
import { FOSHAN, LOAD } from '@camelbell/domain/src/testing/fixtures';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeCandidates } from './candidates';
import { planProximitySearch } from './proximityPlan';

const CRITERIA = { originCityCode: null, dest: null, truckType: null };

/** Spreads loads uniformly over a square that extends `spreadDeg` from `center`. */
function generateLoads(count, center, spreadDeg) {
  const offset = fc.integer({ min: -1e6, max: 1e6 }).map((value) => (value / 1e6) * spreadDeg);
  const offsets = fc.sample(fc.tuple(offset, offset), {
    numRuns: count,
    seed: count,
    unbiased: true,
  });
  return offsets.map(([latOffset, lngOffset], index) => {
    const origin = { ...FOSHAN, lat: center.lat + latOffset, lng: center.lng + lngOffset };
    return { ...LOAD, id: `${count}-${index}`, origin, geo_cells: getGeoCells(origin) };
  });
}

/** Newest first, so the 2,000 loads around Foshan are the oldest. */
const NATIONWIDE_LOADS = [
  ...generateLoads(8000, { lat: 32, lng: 112 }, 10),
  ...generateLoads(2000, FOSHAN, 0.5),
];

/** Runs the search on `loads` in memory and counts the reads that Firestore would bill. */
async function runSearch(loads, center, radiusKm: number | null = null) {
  let readCount = 0;
  function listMatches(spec) {
    const cells = spec.filters.find(({ field }) => field === 'geo_cells')?.value;
    return loads.filter((load) => !cells || load.geo_cells.some((cell) => cells.includes(cell)));
  }
  function readLoads(spec) {
    const matches = spec ? listMatches(spec).slice(0, spec.limit) : [];
    readCount += matches.length;
    return matches;
  }
  const plan = await planProximitySearch({ criteria: CRITERIA, center, radiusKm }, async (spec) => {
    readCount += 1;
    return listMatches(spec).length;
  });
  const candidates = mergeCandidates(plan, readLoads(plan.primary), readLoads(plan.secondary));
  return { ...candidates, readCount };
}

function listIdsByDistance(loads, center, maxDistanceKm = Infinity) {
  return loads
    .map(({ id, origin }) => ({ id, distanceKm: getDistanceKm(center, origin) }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ id }) => id);
}

describe.each([
  ['in a dense cluster', FOSHAN, null],
  ['in a dense cluster, within 50 km', FOSHAN, 50],
  ['at the edge of a cluster', { lat: 23.55, lng: 113.13 }, null],
  ['in a sparse region', { lat: 38, lng: 106 }, null],
])('among 10,000 loads, a driver %s', (_description, center, radiusKm) => {
  test('finds the 20 nearest', async () => {
    const { loads } = await runSearch(NATIONWIDE_LOADS, center, radiusKm);
    expect(listIdsByDistance(loads, center).slice(0, 20)).toEqual(
      listIdsByDistance(NATIONWIDE_LOADS, center).slice(0, 20),
    );
  });

  test('finds every load within completeRadiusKm', async () => {
    const { loads, completeRadiusKm } = await runSearch(NATIONWIDE_LOADS, center, radiusKm);
    expect(completeRadiusKm).toBeGreaterThan(0);
    expect(listIdsByDistance(loads, center, completeRadiusKm!)).toEqual(
      listIdsByDistance(NATIONWIDE_LOADS, center, completeRadiusKm!),
    );
  });

  test('stays within MAX_RANKED_CANDIDATES reads', async () => {
    const { readCount } = await runSearch(NATIONWIDE_LOADS, center, radiusKm);
    expect(readCount).toBeLessThanOrEqual(MAX_RANKED_CANDIDATES);
  });
});

test('a small market is read whole after one count', async () => {
  const result = await runSearch(NATIONWIDE_LOADS.slice(0, 100), FOSHAN);
  expect(result).toMatchObject({ isTruncated: false, readCount: 101 });
});

test('500 loads at one address give a truncated result with no complete radius', async () => {
  const result = await runSearch(generateLoads(500, FOSHAN, 0), FOSHAN);
  expect(result).toMatchObject({
    isTruncated: true,
    completeRadiusKm: null,
    readCount: MAX_RANKED_CANDIDATES,
  });
});

test('a crowded address 60 km away is listed although nothing is nearer', async () => {
  const { loads } = await runSearch(generateLoads(500, FOSHAN, 0), { lat: 23.57, lng: 113.13 });
  expect(loads.length).toBeGreaterThan(20);
});
