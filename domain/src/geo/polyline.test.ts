import { expect, test } from 'vitest';
import { decodePolyline, encodePolyline } from './polyline';

test('a path survives encoding', () => {
  const path = [
    { lat: 23.027, lng: 113.132 },
    { lat: 28.199, lng: 112.971 },
  ];

  expect(decodePolyline(encodePolyline(path))).toEqual(path);
});
