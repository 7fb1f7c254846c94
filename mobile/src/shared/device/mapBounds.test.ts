import { expect, test } from 'vitest';
import { getMapBounds } from './mapBounds';

const FOSHAN = { lat: 23, lng: 113 };
const SHANGHAI = { lat: 31, lng: 121 };

test('the bounds cover the markers and the route', () => {
  const bounds = getMapBounds({ markers: [{ position: FOSHAN }], routePath: [SHANGHAI] });
  expect(bounds.center).toEqual({ lat: 27, lng: 117 });
  expect(Math.min(bounds.latSpan, bounds.lngSpan)).toBeGreaterThan(8);
});

test('a single marker gets bounds with an area', () => {
  const bounds = getMapBounds({ markers: [{ position: FOSHAN }] });
  expect(bounds.latSpan * bounds.lngSpan).toBeGreaterThan(0);
});

test('a viewport takes precedence over the markers', () => {
  const viewport = { center: SHANGHAI, radiusKm: 111 };
  const bounds = getMapBounds({ markers: [{ position: FOSHAN }], viewport });
  expect(bounds).toMatchObject({ center: SHANGHAI, latSpan: 2 });
});
