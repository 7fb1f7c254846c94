import { expect, it } from 'vitest';
import { FOSHAN, LOAD, VEHICLE } from '../testing/fixtures';
import { assessFit } from './fit';

it('fits a truck with exactly the required capacity and length', () => {
  expect(assessFit(LOAD, VEHICLE)).toMatchObject({ fits: true, mismatches: [] });
});

it.each([
  [{ capacity_t: 17.9 }, ['overweight']],
  [{ truck_type: 'box' }, ['other_type']],
  [{ length_m: 6.8 }, ['too_short']],
  [{ capacity_t: 2, truck_type: 'box', length_m: 4.2 }, ['overweight', 'other_type', 'too_short']],
])('marks a truck with %o as %j', (overrides, mismatches) => {
  expect(assessFit(LOAD, { ...VEHICLE, ...overrides })).toMatchObject({ fits: false, mismatches });
});

it('accepts any length if the load requires none', () => {
  expect(assessFit({ ...LOAD, min_length_m: null }, { ...VEHICLE, length_m: 4.2 }).fits).toBe(true);
});

it('estimates the empty leg by road', () => {
  const oneDegreeNorth = { lat: FOSHAN.lat + 1, lng: FOSHAN.lng };
  expect(assessFit(LOAD, VEHICLE, { position: oneDegreeNorth }).empty_distance_km).toBe(136);
});

it('has no empty leg without a position', () => {
  expect(assessFit(LOAD, VEHICLE).empty_distance_km).toBeNull();
});

it('lists each known reason for the match', () => {
  const context = { position: FOSHAN, isFamiliar: true, haulCount: 3 };
  expect(assessFit(LOAD, VEHICLE, context).reasons).toEqual([
    { kind: 'distance', distance_km: 0 },
    { kind: 'body', length_m: 9.6, truck_type: 'stake' },
    { kind: 'familiar' },
    { kind: 'past_hauls', count: 3 },
  ]);
});
