import { ORDER_STATUSES } from '@camelbell/domain';
import { expect } from 'vitest';
import { test } from '../support';

test.for(ORDER_STATUSES)('createDeal builds an order that is %s', async (stage, { world }) => {
  const { order } = await world.createDeal({ stage });

  expect(order.status).toBe(stage);
});
