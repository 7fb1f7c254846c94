import { getDistanceKm } from '@camelbell/domain';
import { expect, test } from 'vitest';
import { loadDataFile } from '../dataFiles';
import { listRoadNodes, MIN_DETOUR_FACTOR } from './roadGraph';

test('no link is shorter than the heuristic assumes', () => {
  const nodes = listRoadNodes();
  const shortLinks = loadDataFile('roads').flatMap(([lat, lng, , links]) =>
    links.filter(([nodeIndex, distanceKm]) => {
      const to = nodes[nodeIndex];
      return !to || distanceKm < getDistanceKm({ lat, lng }, to) * MIN_DETOUR_FACTOR;
    }),
  );
  expect(shortLinks).toEqual([]);
});
