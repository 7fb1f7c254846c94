import {
  collections,
  DAY_MS,
  defineCollection,
  MAX_CARD_CHECKS_PER_DAY,
  MAX_SAVED_CARDS,
  RefusalError,
} from '@camelbell/domain';
import { callGatewayWithinLimit } from '../platform/gatewayCall';
import { defineHandler, defineTransaction } from '../platform/handler';
import type { RateLimit } from '../platform/rateLimit';
import { assertBelowLimit } from '../platform/rateLimit';
import { requireFound } from '../platform/reader';

const CARD_CHECK_RATE_LIMIT: RateLimit = {
  name: 'card_checks_per_day',
  limit: MAX_CARD_CHECKS_PER_DAY,
  windowMs: DAY_MS,
};

interface CardToken {
  card_id: string;
  token: string;
}

/** The server-only side of `Wallet.cards`, stored under the user's id. */
export const cardTokens = defineCollection<{ tokens: CardToken[] }>('cardTokens');

export const addCard = defineHandler('addCard', async (input, context) => {
  const { transactOnce, ports, user } = context;
  const response = await callGatewayWithinLimit(context, CARD_CHECK_RATE_LIMIT, () =>
    ports.paymentGateway.tokenizeCard({
      card_number: input.card_number,
      holder_name: requireFound(user.legal_name),
    }),
  );
  if (response.status === 'declined') throw new RefusalError({ code: 'card_declined' });

  return transactOnce(async (tx) => {
    const walletRef = tx.doc(collections.wallets, user.id);
    const tokensRef = tx.doc(cardTokens, user.id);
    const [storedWallet, storedTokens] = await tx.getAll([walletRef, tokensRef]);
    const wallet = requireFound(storedWallet);
    const tokens = storedTokens?.tokens ?? [];

    const savedCardId = tokens.find(({ token }) => token === response.token)?.card_id;
    const card = { id: savedCardId ?? input.request_id, last_four: input.card_number.slice(-4) };
    if (savedCardId === undefined) {
      assertBelowLimit('saved_cards', wallet.cards.length, MAX_SAVED_CARDS);
      tx.set(walletRef, { ...wallet, cards: [card, ...wallet.cards] });
      tx.set(tokensRef, { tokens: [...tokens, { card_id: card.id, token: response.token }] });
    }
    return { card };
  });
});

export const removeCard = defineTransaction('removeCard', {
  listRefs: (tx, _input, userId) => [
    tx.doc(collections.wallets, userId),
    tx.doc(cardTokens, userId),
  ],
  async run({ card_id }, { tx, user }) {
    const walletRef = tx.doc(collections.wallets, user.id);
    const tokensRef = tx.doc(cardTokens, user.id);
    const [wallet, storedTokens] = await tx.getAll([walletRef, tokensRef]);
    if (!wallet || !storedTokens) return null;
    tx.set(walletRef, { ...wallet, cards: wallet.cards.filter(({ id }) => id !== card_id) });
    tx.set(tokensRef, { tokens: storedTokens.tokens.filter((token) => token.card_id !== card_id) });
    return null;
  },
});
