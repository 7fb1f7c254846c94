import type { Preferences } from '@camelbell/domain';
import { collections, DAY_MS, DEFAULT_PREFERENCES, MINUTE_MS } from '@camelbell/domain';
import { describe, expect, vi } from 'vitest';
import type { Account, TestWorld } from '../../support';
import { REASON, test } from './fixtures';

vi.mock('firebase-functions/logger');

/** Oldest first. */
function listSmsTexts(world: TestWorld, user: Account): string[] {
  return world.smsGateway
    .listSms(user.phone)
    .map(({ text }) => text)
    .reverse();
}

function matchFragments(...fragments: string[]) {
  return fragments.map((fragment) => expect.stringContaining(fragment));
}

async function setPreferences(world: TestWorld, user: Account, changes: Partial<Preferences>) {
  await world.firestore
    .collection(collections.preferences.path)
    .doc(user.id)
    .set({ ...DEFAULT_PREFERENCES, ...changes });
}

describe('recipients', () => {
  test("each party is notified of the other's steps, in order", async ({ world, deal }) => {
    await deal.advanceTo('delivered');
    await deal.openDispute(deal.shipper);

    await world.service.runSweep();

    expect(listSmsTexts(world, deal.driver)).toEqual(
      matchFragments('请勿出发', '托管 ¥2,100', '纠纷'),
    );
    expect(listSmsTexts(world, deal.shipper)).toEqual(matchFragments('已送达'));
  });

  test('the shipper is notified when the driver accepts her counter-offer', async ({
    world,
    shipper,
    driver,
    offer,
  }) => {
    await world.acceptOffer(driver, await world.counterOffer(shipper, offer, 1800));

    await world.service.runSweep();

    expect(listSmsTexts(world, shipper)).toEqual(matchFragments('¥1,800 成交，请在 30 分钟内支付'));
    expect(listSmsTexts(world, driver)).toEqual([]);
  });

  test('both parties are notified of a cancellation by the clock', async ({ world, deal }) => {
    world.clock.advance(30 * MINUTE_MS);

    await world.service.runSweep();

    expect(listSmsTexts(world, deal.shipper)).toEqual(matchFragments('已取消'));
    expect(listSmsTexts(world, deal.driver)).toEqual(matchFragments('成交', '已取消'));
  });

  test("a dispute's reason goes to support's mail body, and into no subject or SMS", async ({
    world,
    deal,
  }) => {
    await deal.payOrder();
    await deal.openDispute(deal.driver);

    await world.service.runSweep();

    expect(world.mailer.listMail()).toMatchObject([
      { subject: expect.not.stringContaining(REASON), text: expect.stringContaining(REASON) },
    ]);
    expect(listSmsTexts(world, deal.shipper)).toEqual([expect.not.stringContaining(REASON)]);
  });

  test("an SMS is in the recipient's language", async ({ world, deal }) => {
    await setPreferences(world, deal.driver, { language: 'en' });

    await world.service.runSweep();

    expect(listSmsTexts(world, deal.driver)).toEqual([
      '[Camelbell] Foshan to Changsha: booked at ¥2,000. Not paid yet, do not set off.',
    ]);
  });

  test('a user who turned SMS off gets none', async ({ world, deal }) => {
    await setPreferences(world, deal.driver, { sms_enabled: false });

    await world.service.runSweep();

    expect(listSmsTexts(world, deal.driver)).toEqual([]);
  });
});

describe('delivery', () => {
  test('a payment does not wait for the SMS gateway', async ({ world, deal }) => {
    const sendSms = vi.spyOn(world.smsGateway, 'sendSms');

    await deal.payOrder();

    expect(sendSms).not.toHaveBeenCalled();
  });

  test('overlapping sweeps send each message once', async ({ world, deal }) => {
    await deal.payOrder();
    await world.service.runSweep();
    await deal.openDispute();
    const sendSms = vi.spyOn(world.smsGateway, 'sendSms');

    await Promise.all([world.service.runSweep(), world.service.runSweep()]);
    world.clock.advance(60 * MINUTE_MS);
    await world.service.runSweep();

    expect(sendSms).toHaveBeenCalledOnce();
    expect(world.mailer.listMail()).toHaveLength(1);
  });

  test('a failed SMS is retried after two minutes under the same reference', async ({
    world,
    deal,
  }) => {
    const sendSms = vi
      .spyOn(world.smsGateway, 'sendSms')
      .mockRejectedValueOnce(new Error('Timeout'));
    await world.service.runSweep();
    world.clock.advance(2 * MINUTE_MS - 1);
    await world.service.runSweep();
    expect(listSmsTexts(world, deal.driver)).toEqual([]);

    world.clock.advance(1);
    await world.service.runSweep();

    expect(sendSms).toHaveBeenCalledTimes(2);
    expect(sendSms.mock.calls[1]).toEqual(sendSms.mock.calls[0]);
  });

  test('a failed "you can set off" is not retried after the cancellation', async ({
    world,
    deal,
  }) => {
    await world.service.runSweep();
    await deal.payOrder();
    vi.spyOn(world.smsGateway, 'sendSms').mockRejectedValueOnce(new Error('Timeout'));
    await world.service.runSweep();
    await deal.cancelOrder(deal.shipper, 2130);

    world.clock.advance(2 * MINUTE_MS);
    await world.service.runSweep();

    expect(listSmsTexts(world, deal.driver)).toEqual(matchFragments('成交', '已取消'));
  });

  test('an SMS older than a day is dropped', async ({ world, deal }) => {
    await deal.payOrder();
    world.clock.advance(DAY_MS + 1);

    await world.service.runSweep();

    expect(listSmsTexts(world, deal.driver)).toEqual([]);
  });

  test('a failed mail is retried however old it is', async ({ world, deal }) => {
    await deal.advanceTo('disputed');
    vi.spyOn(world.mailer, 'sendToSupport').mockRejectedValueOnce(new Error('Connection refused'));
    await world.service.runSweep();

    world.clock.advance(10 * DAY_MS);
    await world.service.runSweep();

    expect(world.mailer.listMail()).toHaveLength(1);
  });
});
