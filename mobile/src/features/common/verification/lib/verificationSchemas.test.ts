import * as v from 'valibot';
import { expect, test } from 'vitest';
import { EMPTY_TRUCK_VALUES, toTruckValues } from './truckValues';
import { verificationSchemas } from './verificationSchemas';

const IDENTITY = { legal_name: '王建国', id_number: '11010519491231002X', photo: '/9j/AAAA' };
const TRUCK = { plate: '粤B12345', truck_type: 'box', length_m: 9.6, capacity_t: 1.495 };

function parseDriverTruck(truck) {
  return v.parse(verificationSchemas.driver, { ...IDENTITY, truck }).truck;
}

test('a shipper submits no truck', () => {
  const input = v.parse(verificationSchemas.shipper, { ...IDENTITY, truck: EMPTY_TRUCK_VALUES });
  expect(input.truck).toBeNull();
});

test('a driver must fill every truck field', () => {
  const values = { ...IDENTITY, truck: EMPTY_TRUCK_VALUES };
  const { issues } = v.safeParse(verificationSchemas.driver, values);
  expect(v.flatten(issues).nested).toEqual({
    'truck.plate': ['required'],
    'truck.truck_type': ['required'],
    'truck.length_m': ['required'],
    'truck.capacity_t': ['required'],
  });
});

test('truck values are read as drivers type them', () => {
  const values = { plate: '粤b·12345', truck_type: 'box', length_m: '9米6', capacity_t: '18吨' };
  expect(parseDriverTruck(values)).toEqual({ ...TRUCK, capacity_t: 18 });
});

test('a prefilled truck is submitted unchanged', () => {
  expect(parseDriverTruck(toTruckValues(TRUCK))).toEqual(TRUCK);
});
