import { collections, DAY_MS, getAverageRating } from '@camelbell/domain';
import { expect } from 'vitest';
import type { Account, TestWorld } from '../../support';
import { getRefusal } from '../../support';
import { test } from '../../support/market';

const RATING_CLOSED = { code: 'rating_closed' };

function rateOrder(rater: Account, { id }: { id: string }, score: number) {
  return rater.call('rateOrder', { order_id: id, score });
}

async function getRating(world: TestWorld, { id }: Account) {
  return getAverageRating(await world.getDocument(collections.profiles, id));
}

test('a new user has no default score', async ({ world, driver }) => {
  expect(await getRating(world, driver)).toBeNull();
});

test('each side rates the other', async ({ world, shipper, driver }) => {
  const { order } = await world.createDeal({ shipper, driver, stage: 'completed' });

  await rateOrder(shipper, order, 5);
  await rateOrder(driver, order, 3);

  const { load, order: nextOrder } = await world.createDeal({ shipper, driver });
  expect(nextOrder.driver).toMatchObject({ rating_sum: 5, rating_count: 1, trip_count: 1 });
  expect(load.shipper).toMatchObject({ rating_sum: 3, rating_count: 1, trip_count: 1 });
});

test('a rating counts once and cannot be changed', async ({ world, shipper, driver }) => {
  const { order } = await world.createDeal({ shipper, driver, stage: 'completed' });
  await rateOrder(shipper, order, 5);
  await rateOrder(shipper, order, 5);

  expect(await getRefusal(rateOrder(shipper, order, 1))).toEqual(RATING_CLOSED);
  expect((await world.getDocument(collections.profiles, driver.id)).rating_count).toBe(1);
});

test('rating closes 7 days after completion', async ({ world, shipper, driver }) => {
  const { order } = await world.createDeal({ shipper, driver, stage: 'completed' });
  world.clock.advance(7 * DAY_MS);
  await rateOrder(shipper, order, 4);
  world.clock.advance(1);

  expect(await getRefusal(rateOrder(driver, order, 4))).toEqual(RATING_CLOSED);
  expect(await getRating(world, driver)).toBe(4);
});

test('an order that is not completed cannot be rated', async ({ world, shipper, driver }) => {
  const deal = await world.createDeal({ shipper, driver });

  for (const stage of ['delivered', 'disputed', 'refunded'] as const) {
    const order = await world.advanceOrder(deal, stage);
    expect(await getRefusal(rateOrder(shipper, order, 1)), stage).toEqual(RATING_CLOSED);
  }
});

test('a score is a whole number from 1 to 5', async ({ world, shipper, offer }) => {
  const order = await world.acceptOffer(shipper, offer);

  for (const score of [0, 4.5, 6]) {
    const refusal = await getRefusal(rateOrder(shipper, order, score));
    expect(refusal).toMatchObject({ code: 'invalid_input', field: 'score' });
  }
});
