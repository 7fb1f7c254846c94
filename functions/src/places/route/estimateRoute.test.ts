import { getDistanceKm, RefusalError } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { listDivisions, toPlace } from '../divisions';
import { searchPlaces } from '../search/searchPlaces';
import { estimateDrivingMinutes } from './duration';
import { estimateRoute } from './estimateRoute';
import { MAX_PATH_POINTS } from './simplifyPath';

function getPlace(name: string) {
  const [place] = searchPlaces(name);
  if (!place) throw new RangeError(`No place has name=${name}`);
  return place;
}

function getRoute(fromName: string, toName: string) {
  return estimateRoute(getPlace(fromName), getPlace(toName));
}

test('every place except Sansha has a plausible route to Beijing', { timeout: 60_000 }, () => {
  const beijing = getPlace('北京');
  const implausible = listDivisions()
    .map((division) => toPlace(division))
    .filter(({ city }) => city !== '三沙')
    .filter((place) => {
      const straightKm = getDistanceKm(place, beijing);
      const { distance_km } = estimateRoute(place, beijing);
      return distance_km < straightKm || distance_km > 2.5 * straightKm + 10;
    });
  expect(implausible).toEqual([]);
});

test.each([
  ['三沙', '北京'],
  ['海口', '西沙群岛'],
])('refuses %s to %s and names the city', (fromName, toName) => {
  const refusal = new RefusalError({ code: 'no_road_access', city: '三沙', city_en: 'Sansha' });
  expect(() => getRoute(fromName, toName)).toThrow(refusal);
});

test('goes around the Bohai Sea', () => {
  expect(getRoute('大连', '烟台').distance_km).toBeGreaterThan(1200);
});

test('crosses Hangzhou Bay by its bridge', () => {
  expect(getRoute('上海', '宁波').distance_km).toBeLessThan(250);
});

test('adds the ferry time to Hainan', () => {
  const { distance_km, duration_min } = getRoute('湛江', '海口');
  expect(duration_min).toBe(estimateDrivingMinutes(distance_km) + 240);
});

test('takes no ferry from a mainland pin that faces Hainan', () => {
  const { distance_km, duration_min } = estimateRoute(
    { lat: 20.24, lng: 110.14 },
    getPlace('湛江'),
  );
  expect(duration_min).toBe(estimateDrivingMinutes(distance_km));
});

test('gives the same distance in both directions', () => {
  expect(getRoute('佛山', '长沙').distance_km).toBe(getRoute('长沙', '佛山').distance_km);
});

test('answers 10 km, approximate, for one centre', () => {
  expect(getRoute('佛山', '佛山')).toMatchObject({ distance_km: 10, approximate: true });
});

test('measures between two nearby pins', () => {
  const route = estimateRoute({ lat: 23.02, lng: 113.12 }, { lat: 23.04, lng: 113.12 });
  expect(route).toMatchObject({ distance_km: 4, approximate: false });
});

test('is approximate if an endpoint is', () => {
  expect(
    estimateRoute({ ...getPlace('佛山'), approximate: true }, getPlace('长沙')).approximate,
  ).toBe(true);
});

test('limits the points of the route line', () => {
  expect(getRoute('漠河', '三亚').path).toHaveLength(MAX_PATH_POINTS);
});

test('draws the route line between the endpoints at three decimals', () => {
  const { path } = estimateRoute(
    { lat: 23.123456, lng: 113.123456 },
    { lat: 28.19876, lng: 112.98765 },
  );
  expect([path[0], path.at(-1)]).toEqual([
    { lat: 23.123, lng: 113.123 },
    { lat: 28.199, lng: 112.988 },
  ]);
});
