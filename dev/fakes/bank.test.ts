import { expect, test } from 'vitest';
import { createFakePorts } from '.';
import type { BankBehaviour } from './records';
import { createMemoryStore } from './store';

const COLLECTION = { reference: 'in_1', payer_id: 'payer', amount_cny: 500, expires_at: 1000 };
const PAYOUT = { reference: 'out_1', card_token: 'card', payee_name: '王建国', amount_cny: 200 };

function createBank(behaviour: BankBehaviour) {
  const { paymentGateway, clock } = createFakePorts(createMemoryStore(), { getBaseTime: () => 0 });
  paymentGateway.setBehaviour(behaviour, [COLLECTION.payer_id]);
  return { bank: paymentGateway, clock };
}

test('the net balance counts each reference once', async () => {
  const { bank } = createBank('pay');

  await Promise.all([bank.requestCollection(COLLECTION), bank.requestCollection(COLLECTION)]);
  await Promise.all([bank.requestPayout(PAYOUT), bank.requestPayout(PAYOUT)]);

  expect(bank.getNetBalance()).toBe(300);
});

test('a reference reused with another amount is an error', async () => {
  const { bank } = createBank('pay');
  await bank.requestCollection(COLLECTION);

  await expect(bank.requestCollection({ ...COLLECTION, amount_cny: 1 })).rejects.toThrow('reused');
});

test("one party's behaviour does not affect another", async () => {
  const { bank } = createBank('decline');

  const response = await bank.requestCollection({ ...COLLECTION, payer_id: 'other' });

  expect(response).toEqual({ status: 'paid' });
});

test('a decline is final', async () => {
  const { bank } = createBank('decline');
  await bank.requestCollection(COLLECTION);

  bank.setBehaviour('pay', [COLLECTION.payer_id]);

  expect(await bank.requestCollection(COLLECTION)).toEqual({ status: 'declined' });
});

test('a checkout can be settled later', async () => {
  const { bank } = createBank('checkout');
  expect(await bank.requestCollection(COLLECTION)).toMatchObject({ status: 'pending' });

  bank.settleTransfer(COLLECTION.reference, 'paid');

  expect(await bank.findCollection(COLLECTION.reference)).toEqual({ status: 'paid' });
});

test('a checkout cannot be paid from expires_at', async () => {
  const { bank, clock } = createBank('checkout');
  await bank.requestCollection(COLLECTION);

  clock.advance(COLLECTION.expires_at);

  expect(bank.settleTransfer(COLLECTION.reference, 'paid').status).toBe('declined');
});

test('a silent bank fails the request and its lookup without acting', async () => {
  const { bank } = createBank('silent');

  await expect(bank.requestCollection(COLLECTION)).rejects.toThrow('not to reply');
  await expect(bank.findCollection(COLLECTION.reference)).rejects.toThrow('not to reply');

  expect(bank.listTransfers()).toEqual([]);
});

test('a bank that loses its reply has collected the money', async () => {
  const { bank } = createBank('lose_reply');

  await expect(bank.requestCollection(COLLECTION)).rejects.toThrow('not to reply');

  expect(bank.getNetBalance()).toBe(500);
});
