import { collections, RefusalError } from '@camelbell/domain';
import { defineHandler } from '../platform/handler';
import { requireFound } from '../platform/reader';
import { addCard, cardTokens, removeCard } from './cards';
import type { Payout } from './payouts';
import { attemptPayout, reservePayout } from './payouts';

const withdrawBalance = defineHandler('withdrawBalance', async (input, context) => {
  const { transactOnce, user, now } = context;
  let payout: Payout | undefined;

  const result = await transactOnce(async (tx) => {
    const walletRef = tx.doc(collections.wallets, user.id);
    const [storedWallet, storedTokens] = await tx.getAll([walletRef, tx.doc(cardTokens, user.id)]);
    const wallet = requireFound(storedWallet);
    const card = requireFound(wallet.cards.find(({ id }) => id === input.card_id));
    const { token } = requireFound(storedTokens?.tokens.find(({ card_id }) => card_id === card.id));
    if (input.amount_cny > wallet.available_cny) {
      throw new RefusalError({ code: 'insufficient_balance', available_cny: wallet.available_cny });
    }

    const otherCards = wallet.cards.filter(({ id }) => id !== card.id);
    tx.set(walletRef, { ...wallet, cards: [card, ...otherCards] });
    const newPayout = {
      id: input.request_id,
      user_id: user.id,
      payee_name: requireFound(user.legal_name),
      card_token: token,
      card_last_four: card.last_four,
      amount_cny: input.amount_cny,
    };
    payout = await reservePayout(tx, newPayout, now);
    return { wallet_txn_id: payout.id };
  });

  await attemptPayout(context, requireFound(payout));
  return result;
});

export const walletHandlers = [addCard, removeCard, withdrawBalance];
