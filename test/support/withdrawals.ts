import { randomUUID } from 'node:crypto';
import type { Account } from '../../dev/scenario';
import { generateCardNumber } from '../../dev/scenario';

export async function addCard(user: Account, card_number = generateCardNumber()) {
  return (await user.call('addCard', { request_id: randomUUID(), card_number })).card;
}

/** Returns the withdrawal's id. */
export async function withdrawToNewCard(user: Account, amount_cny: number): Promise<string> {
  const card = await addCard(user);
  const input = { request_id: randomUUID(), amount_cny, card_id: card.id };
  return (await user.call('withdrawBalance', input)).wallet_txn_id;
}
