import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import { describe, expect } from 'vitest';
import { createLoadInput, generateIdNumber, generatePhone, TEST_START_TIME } from '../../support';
import { test } from '../../support/market';
import { createGift, redeemGift, seedPoints } from '../../support/gifts';
import { addTruckByPlate, toOfferKey } from '../../support/marketActions';
import { assertMarketConsistent } from '../../support/marketInvariants';
import { RACE_TIMEOUT_MS, raceCalls, repeatCall } from '../../support/raceCalls';

describe.concurrent('concurrent calls', { timeout: RACE_TIMEOUT_MS }, () => {
  test('duplicates of a post make one load and all return it', async ({ world, shipper }) => {
    const request = { request_id: randomUUID(), load: createLoadInput(TEST_START_TIME) };

    const results = await Promise.all(repeatCall(4, () => shipper.call('postLoad', request)));

    expect(results).toEqual(Array(4).fill({ load_id: request.request_id }));
    await assertMarketConsistent(world);
  });

  test('duplicates of an accept make one order and all return it', async ({
    world,
    shipper,
    offer,
  }) => {
    const request = { request_id: randomUUID(), ...toOfferKey(offer) };

    const results = await Promise.all(repeatCall(4, () => shipper.call('acceptOffer', request)));

    expect(results).toEqual(Array(4).fill({ order_id: request.request_id }));
    await assertMarketConsistent(world);
  });

  test('two callers cannot share a request id', async ({ world, shipper, otherShipper }) => {
    const request = { request_id: randomUUID(), load: createLoadInput(TEST_START_TIME) };

    const { refusals } = await raceCalls([
      shipper.call('postLoad', request),
      otherShipper.call('postLoad', request),
    ]);

    expect(refusals).toEqual([{ code: 'request_id_reused' }]);
    await assertMarketConsistent(world);
  });

  test('requests for a code send one SMS', async ({ world }) => {
    const phone = generatePhone();

    await raceCalls(repeatCall(4, () => world.service.callSignIn('requestCode', { phone })));

    expect(world.smsGateway.listSms()).toHaveLength(1);
  });

  test('guesses at a code get five attempts in all', async ({ world }) => {
    const phone = generatePhone();
    await world.service.callSignIn('requestCode', { phone });
    const code = (await world.readLatestCode(phone)) === '000000' ? '000001' : '000000';

    const { refusals } = await raceCalls(
      repeatCall(7, () => world.service.callSignIn('verifyCode', { phone, code })),
    );

    expect(refusals.filter((refusal) => refusal.code === 'code_wrong')).toHaveLength(5);
  });

  test('two approvals cannot verify one ID number twice', async ({ world, staff }) => {
    const id_number = generateIdNumber();
    const users = await Promise.all(
      repeatCall(2, () => world.createShipper({ id_number, verify_status: 'pending' })),
    );

    const { refusals } = await raceCalls(
      users.map(({ review_id }) => staff.call('approveReview', { review_id, id_number })),
    );

    expect(refusals).toEqual([{ code: 'id_number_in_use' }]);
  });

  test('a truck added twice is saved once', async ({ shipper, driver }) => {
    const { refusals } = await raceCalls(
      repeatCall(2, () => addTruckByPlate(shipper, driver.truck.plate)),
    );

    expect(refusals).toEqual([{ code: 'already_familiar' }]);
  });

  test('one of two users gets the last gift, and only she pays', async ({
    world,
    staff,
    shipper,
    otherShipper,
  }) => {
    const gift = await createGift(staff, { points_cost: 200, stock: 1 });
    const shippers = [shipper, otherShipper];
    await Promise.all(shippers.map((account) => seedPoints(world, account, 200)));

    const { refusals } = await raceCalls(shippers.map((account) => redeemGift(account, gift)));

    expect(refusals).toEqual([{ code: 'out_of_stock' }]);
    expect((await world.getDocument(collections.gifts, gift.id)).stock).toBe(0);
    expect(await world.listDocuments(collections.wallets, { points: 200 })).toHaveLength(1);
  });
});
