import { collections, RefusalError } from '@camelbell/domain';
import { defineTransaction } from '../platform/handler';
import { requireFound } from '../platform/reader';
import { addCard, cardTokens, removeCard } from './cards';
import { attemptPayout, reservePayout } from './payouts';

const withdrawBalance = defineTransaction('withdrawBalance', {
  listRefs: (tx, _input, userId) => [
    tx.doc(collections.wallets, userId),
    tx.doc(cardTokens, userId),
  ],
  async run(input, context) {
    const { tx, user, now, runAfterCommit } = context;
    const walletRef = tx.doc(collections.wallets, user.id);
    const wallet = await tx.getRequired(walletRef);
    const { tokens } = await tx.getRequired(tx.doc(cardTokens, user.id));
    const card = requireFound(wallet.cards.find(({ id }) => id === input.card_id));
    const { token } = requireFound(tokens.find(({ card_id }) => card_id === card.id));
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
    const payout = await reservePayout(tx, newPayout, now);
    const result = { wallet_txn_id: payout.id };
    runAfterCommit(async () => {
      await attemptPayout(context, payout);
      return result;
    });
    return result;
  },
});

export const walletHandlers = [addCard, removeCard, withdrawBalance];
