import type { AccountId } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { expect, vi } from 'vitest';
import { journal } from '../../../functions/src/wallet/ledger';
import type { TestWorld } from '../../support';

interface Owner {
  id: string;
}

const MONEY_COLLECTION_IDS = [
  'orders',
  'policies',
  'wallets',
  'walletTxns',
  'pointsEntries',
  'journal',
  'paymentCollections',
  'payouts',
  'profiles',
  'outbox',
  'staffLog',
];

export function getWallet(world: TestWorld, user: Owner) {
  return world.getDocument(collections.wallets, user.id);
}

export async function getAvailableBalance(world: TestWorld, user: Owner): Promise<number> {
  return (await getWallet(world, user)).available_cny;
}

export async function getJournalBalance(world: TestWorld, account: AccountId): Promise<number> {
  let balance = 0;
  for (const { from, to, amount_cny } of await world.listDocuments(journal)) {
    if (from === account) balance -= amount_cny;
    if (to === account) balance += amount_cny;
  }
  return balance;
}

/** Returns sorted lines such as `escrow_in -2130`. */
export async function listWalletTxns(world: TestWorld, user: Owner): Promise<string[]> {
  const txns = await world.listDocuments(collections.walletTxns(user.id));
  return txns.map(({ type, amount_cny }) => `${type} ${amount_cny}`).sort();
}

/** Returns every document that an order step or a transfer can write, by path. */
export async function readMoneyDocuments({ firestore }: TestWorld) {
  const snapshots = await Promise.all(
    MONEY_COLLECTION_IDS.map((id) => firestore.collectionGroup(id).get()),
  );
  const documents = snapshots.flatMap(({ docs }) => docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

/** The balances equal the journal, and the gateway account offsets the bank's own record. */
export async function expectBalancedBooks(world: TestWorld): Promise<void> {
  const { differences, totals_cny } = await world.service.runReconciliation();
  expect(differences).toEqual([]);
  expect(totals_cny.gateway + world.paymentGateway.getNetBalance()).toBe(0);
}

/** The bank acts on the next request, and the transaction that would record its answer fails. */
export function crashAfterGatewayAnswer(
  world: TestWorld,
  method: 'requestCollection' | 'requestPayout',
): void {
  const sendRequest = world.paymentGateway[method];
  vi.spyOn(world.paymentGateway, method).mockImplementationOnce((request) => {
    vi.spyOn(world.firestore, 'runTransaction').mockRejectedValueOnce(new Error('Injected crash'));
    return sendRequest(request);
  });
}
