import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCoveringCells, getGeoCells } from './cells';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 2000 };
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Uniform, unlike `fc.double`, which favours values near zero. */
function createDecimalArbitrary(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const centerInChina = fc.record({
  lat: createDecimalArbitrary(18, 54),
  lng: createDecimalArbitrary(73, 135),
});
const searchRadiusKm = fc.integer({ min: 1, max: 500 });

/** Returns the point `distanceKm` along the great circle that leaves `start` at `bearingDeg`. */
function movePoint(start, distanceKm, bearingDeg) {
  const { sin, cos, asin, atan2 } = Math;
  const arc = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const lat = asin(sin(startLat) * cos(arc) + cos(startLat) * sin(arc) * cos(bearing));
  const lngOffset = atan2(
    sin(bearing) * sin(arc) * cos(startLat),
    cos(arc) - sin(startLat) * sin(lat),
  );
  return { lat: lat / RADIANS_PER_DEGREE, lng: start.lng + lngOffset / RADIANS_PER_DEGREE };
}

it('covers every point in the circle, including its edge, with exactly one cell', () => {
  const radiusRatio = fc.oneof(fc.constant(1), createDecimalArbitrary(0, 1));
  const bearing = createDecimalArbitrary(0, 360);
  fc.assert(
    fc.property(
      centerInChina,
      searchRadiusKm,
      radiusRatio,
      bearing,
      (center, radiusKm, ratio, bearingDeg) => {
        const coveringCells = getCoveringCells(center, radiusKm);
        const pointCells = getGeoCells(movePoint(center, radiusKm * ratio, bearingDeg));
        expect(pointCells.filter((cell) => coveringCells.includes(cell))).toHaveLength(1);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it("stays within Firestore's 30 values per filter", () => {
  fc.assert(
    fc.property(centerInChina, searchRadiusKm, (center, radiusKm) => {
      expect(getCoveringCells(center, radiusKm).length).toBeLessThanOrEqual(30);
    }),
    PROPERTY_OPTIONS,
  );
});

it("stays within Firestore's 100 expanded filters in a query with five filters", () => {
  fc.assert(
    fc.property(centerInChina, fc.integer({ min: 1, max: 400 }), (center, radiusKm) => {
      expect(getCoveringCells(center, radiusKm, 5).length * 5).toBeLessThan(100);
    }),
    PROPERTY_OPTIONS,
  );
});

it('throws if no grid covers the circle in one query', () => {
  expect(() => getCoveringCells({ lat: 35, lng: 105 }, 3000)).toThrow(RangeError);
});
