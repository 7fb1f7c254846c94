import { defineCollection } from '@camelbell/domain';

/** Completed orders between a shipper and each driver, stored under the driver's id. */
export const haulCounts = (shipperId: string) =>
  defineCollection<{ count: number }>(`users/${shipperId}/haulCounts`);
