import { buildOrder } from '@camelbell/domain/src/testing/fixtures';
import { expect, test } from 'vitest';
import { listUnsavedDriverOrders } from './pastDrivers';

const ORDER = buildOrder();

test('a driver with two orders is suggested once', () => {
  expect(listUnsavedDriverOrders([ORDER, { ...ORDER, id: 'older' }], [])).toEqual([ORDER]);
});

test('a saved driver is not suggested', () => {
  expect(listUnsavedDriverOrders([ORDER], [ORDER.driver_id])).toEqual([]);
});

test('a deleted driver is not suggested', () => {
  const order = { ...ORDER, driver: { ...ORDER.driver, surname: '' } };
  expect(listUnsavedDriverOrders([order], [])).toEqual([]);
});
