import type { Language, OrderStatus } from '@camelbell/domain';
import {
  collections,
  DAY_MS,
  DEFAULT_PREFERENCES,
  defineCollection,
  HOUR_MS,
  MINUTE_MS,
} from '@camelbell/domain';
import type { Mail } from '../ports/types';
import type { ServerContext } from './context';
import type { Database } from './database';
import { defineSweepTask } from './sweep';
import type { Transaction } from './transaction';

/** An older SMS is stale, and is dropped. Mail is retried until it is sent. */
const SMS_MAX_AGE_MS = DAY_MS;
const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

interface OrderSms {
  kind: 'sms';
  user_id: string;
  order_id: string;
  /** The status that the text reports. */
  order_status: OrderStatus;
  texts: Record<Language, string>;
}

type OutboxMessage = OrderSms | { kind: 'mail'; mail: Mail };

interface OutboxItem {
  id: string;
  message: OutboxMessage;
  attempt_count: number;
  next_attempt_at: number;
  created_at: number;
}

const outbox = defineCollection<OutboxItem>('outbox');

/** Queues a message with the change that it reports. Only the sweep sends it. */
export function enqueueMessage(tx: Transaction, id: string, message: OutboxMessage, now: number) {
  const item = { id, message, attempt_count: 0, next_attempt_at: now, created_at: now };
  tx.set(tx.doc(outbox, id), item);
}

/** Moves `next_attempt_at` forward, which hides the item from overlapping sweeps. */
function claimItem({ db, ports }: ServerContext, id: string): Promise<OutboxItem | null> {
  return db.transact(async (tx) => {
    const now = ports.clock.now();
    const item = await tx.get(tx.doc(outbox, id));
    if (!item || item.next_attempt_at > now) return null;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** item.attempt_count);
    tx.set(tx.doc(outbox, id), {
      ...item,
      attempt_count: item.attempt_count + 1,
      next_attempt_at: now + delayMs,
    });
    return item;
  });
}

async function isSuperseded(db: Database, { order_id, order_status }: OrderSms): Promise<boolean> {
  const order = await db.get(db.doc(collections.orders, order_id));
  return order?.status !== order_status;
}

async function sendItem({ db, ports }: ServerContext, item: OutboxItem): Promise<void> {
  const { message } = item;
  if (message.kind === 'mail') return ports.mailer.sendToSupport(message.mail);
  if (ports.clock.now() > item.created_at + SMS_MAX_AGE_MS) return;
  // A retry has lost its position in the queue: "you can set off" could follow "cancelled".
  if (item.attempt_count > 0 && (await isSuperseded(db, message))) return;

  const [user, storedPreferences] = await db.getAll([
    db.doc(collections.users, message.user_id),
    db.doc(collections.preferences, message.user_id),
  ]);
  const preferences = storedPreferences ?? DEFAULT_PREFERENCES;
  if (!user || user.deleted_at !== null || !preferences.sms_enabled) return;
  await ports.smsGateway.sendSms({
    reference: `sms_${item.id}`,
    phone: user.phone,
    text: message.texts[preferences.language],
  });
}

export const sendOutbox = defineSweepTask({
  name: 'sendOutbox',
  selectDue: (db, now) =>
    db.collection(outbox).where('next_attempt_at', '<=', now).orderBy('next_attempt_at'),
  getLockKeys: ({ message }) => (message.kind === 'sms' ? [message.user_id] : []),
  async processItem(context, id) {
    const item = await claimItem(context, id);
    if (!item) return;
    await sendItem(context, item);
    await context.db.doc(outbox, id).delete();
  },
});
