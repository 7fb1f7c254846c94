import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import type { DriverAccount, TestWorld } from '../../support';
import { addCard } from '../../support/withdrawals';
import { getWallet } from './books';
import { test as dealTest } from './fixtures';

function bindPayee(world: TestWorld, driver: DriverAccount, card_id: string) {
  return {
    ...driver,
    card_id,
    /** Returns the withdrawal's id. */
    async withdrawAmount(amount_cny: number, request_id: string = randomUUID()) {
      const result = await driver.call('withdrawBalance', { request_id, amount_cny, card_id });
      return result.wallet_txn_id;
    },
    async getWithdrawalState(withdrawalId: string) {
      const { status } = await world.getDocument(collections.walletTxns(driver.id), withdrawalId);
      const wallet = await getWallet(world, driver);
      return { status, available: wallet.available_cny, frozen: wallet.pending_payout_cny };
    },
  };
}

export type Payee = ReturnType<typeof bindPayee>;

/** The states of a withdrawal of the whole ¥500. */
export const DONE = { status: 'done', available: 0, frozen: 0 };
export const FAILED = { status: 'failed', available: 500, frozen: 0 };
export const PENDING = { status: 'pending', available: 0, frozen: 500 };

/** `payee` is a driver with a saved card and ¥500 available: freight of ¥476 and its fee of ¥24. */
export const test = dealTest.extend<{ payee: Payee }>({
  payee: async ({ world, shipper, driver }, provide) => {
    await world.createDeal({ shipper, driver, price_cny: 476, stage: 'completed' });
    await provide(bindPayee(world, driver, (await addCard(driver)).id));
  },
});
