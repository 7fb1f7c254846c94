import { CHANGSHA, FOSHAN, LOAD } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { listRecentPlaces, listRecentRoutes } from './recentLoads';

test('a repeated route is listed once, by its newest load', () => {
  expect(listRecentRoutes([LOAD, { ...LOAD, id: 'older', weight_t: 5 }])).toEqual([LOAD]);
});

test('another street address is another route', () => {
  expect(
    listRecentRoutes([LOAD, { ...LOAD, dest: { ...CHANGSHA, address: '环保路9号' } }]),
  ).toHaveLength(2);
});

test('recent destinations come before recent origins when picking a destination', () => {
  expect(listRecentPlaces([LOAD, LOAD], 'dest')).toEqual([CHANGSHA, FOSHAN]);
});
