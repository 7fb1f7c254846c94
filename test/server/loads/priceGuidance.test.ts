import { MINUTE_MS } from '@camelbell/domain';
import { expect } from 'vitest';
import { CITY_CODES } from '../../support';
import { test } from '../../support/market';

const LANE = { origin_city_code: CITY_CODES.foshan, dest_city_code: CITY_CODES.changsha };
const REVERSE_LANE = { origin_city_code: CITY_CODES.changsha, dest_city_code: CITY_CODES.foshan };
const NO_GUIDANCE = { last_price_cny: null, lane_median: null };

test("the last price is that of the shipper's latest paid order", async ({
  world,
  shipper,
  driver,
}) => {
  await world.createDeal({ shipper, driver, price_cny: 2400, stage: 'paid_escrow' });
  world.clock.advance(MINUTE_MS);
  await world.createDeal({ shipper, driver, price_cny: 2200, stage: 'paid_escrow' });
  world.clock.advance(MINUTE_MS);
  await world.createDeal({ shipper, driver, price_cny: 9000, stage: 'cancelled' });

  expect((await shipper.call('getPriceGuidance', LANE)).last_price_cny).toBe(2200);
});

test('a price guides neither another shipper nor the reverse lane', async ({
  world,
  shipper,
  otherShipper,
  driver,
}) => {
  await world.createDeal({ shipper, driver, stage: 'paid_escrow' });

  expect(await otherShipper.call('getPriceGuidance', LANE)).toEqual(NO_GUIDANCE);
  expect(await shipper.call('getPriceGuidance', REVERSE_LANE)).toEqual(NO_GUIDANCE);
});

test('the median appears with the fifth completed order', async ({
  world,
  shipper,
  otherShipper,
  driver,
}) => {
  for (const price_cny of [9000, 900, 2300, 1800]) {
    await world.createDeal({ shipper, driver, price_cny, stage: 'completed' });
  }
  const fifthDeal = await world.createDeal({
    shipper,
    driver,
    price_cny: 2100,
    stage: 'delivered',
  });

  const guidanceBefore = await otherShipper.call('getPriceGuidance', LANE);
  await world.advanceOrder(fifthDeal, 'completed');
  const guidanceAfter = await otherShipper.call('getPriceGuidance', LANE);

  expect(guidanceBefore.lane_median).toBeNull();
  expect(guidanceAfter.lane_median).toEqual({ price_cny: 2100, order_count: 5 });
});
