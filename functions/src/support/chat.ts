import type { RateWindow, SupportChat, SupportMessage } from '@camelbell/domain';
import { collections, defineCollection, RefusalError } from '@camelbell/domain';
import { MESSAGE_RATE_LIMIT } from '../offers/threadStore';
import { defineHandler, defineTransaction } from '../platform/handler';
import { listPage } from '../platform/paging';
import { consumeRateLimit } from '../platform/rateLimit';
import type { Transaction } from '../platform/transaction';

/** The staff's inbox: one document for each user who has a conversation. */
export const supportChats = defineCollection<SupportChat & { rate_window: RateWindow | null }>(
  'supportChats',
);

async function appendMessage(tx: Transaction, userId: string, message: SupportMessage) {
  const chatRef = tx.doc(supportChats, userId);
  const userRef = tx.doc(collections.users, userId);
  const [user, chat] = await tx.getAll([userRef, chatRef]);
  if (!user || user.deleted_at !== null) throw new RefusalError({ code: 'not_found' });

  if (message.from === 'support') {
    tx.set(userRef, { ...user, support_reply_count: (user.support_reply_count ?? 0) + 1 });
  }
  const window = chat?.rate_window ?? null;
  tx.create(tx.doc(collections.supportMessages(userId), message.id), message);
  tx.set(chatRef, {
    user_id: userId,
    phone: user.phone,
    legal_name: user.legal_name,
    last_message: message,
    updated_at: message.created_at,
    rate_window:
      message.from === 'user'
        ? consumeRateLimit(MESSAGE_RATE_LIMIT, window, message.created_at)
        : window,
  });
}

export const chatHandlers = [
  defineTransaction('sendSupportMessage', {
    listRefs: (tx, _input, userId) => [tx.doc(supportChats, userId)],
    async run({ request_id, text }, { tx, user, now }) {
      await appendMessage(tx, user.id, { id: request_id, from: 'user', text, created_at: now });
      return null;
    },
  }),
  defineTransaction('replyToUser', {
    listRefs: (tx, { user_id }) => [
      tx.doc(collections.users, user_id),
      tx.doc(supportChats, user_id),
    ],
    async run({ request_id, user_id, text }, { tx, logAction, now }) {
      await appendMessage(tx, user_id, { id: request_id, from: 'support', text, created_at: now });
      logAction(tx, user_id, null);
      return null;
    },
  }),
  defineHandler('listSupportChats', ({ cursor }, { db }) =>
    listPage(db.collection(supportChats), { orderBy: 'updated_at', direction: 'desc', cursor }),
  ),
  defineHandler('listSupportMessages', ({ user_id, cursor }, { db }) =>
    listPage(db.collection(collections.supportMessages(user_id)), {
      orderBy: 'created_at',
      direction: 'desc',
      cursor,
    }),
  ),
];
