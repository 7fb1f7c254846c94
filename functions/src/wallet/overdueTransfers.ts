import { formatChinaTimestamp, formatYuan, getChinaDayStart, HOUR_MS } from '@camelbell/domain';
import type { Query } from 'firebase-admin/firestore';
import { paymentCollections } from '../payments/collections';
import type { ServerContext } from '../platform/context';
import { enqueueMessage } from '../platform/outbox';
import type { Mail } from '../ports/types';
import { payouts } from './payouts';

/** Longer than a collection may stay open under the gateway's contract. */
const OVERDUE_AGE_MS = HOUR_MS;
const MAX_REPORTED_PER_KIND = 100;

interface GatewayTransfer {
  reference: string;
  amount_cny: number;
  created_at: number;
}

function selectOverdueTransfers<Transfer>(transfers: Query<Transfer>, now: number) {
  return transfers
    .where('status', '==', 'pending')
    .where('created_at', '<=', now - OVERDUE_AGE_MS)
    .orderBy('created_at')
    .limit(MAX_REPORTED_PER_KIND);
}

function composeAlert(transfers: GatewayTransfer[]): Mail {
  return {
    subject: '[Camelbell] 转账长时间未完成 Transfers without a final status',
    text: [
      'Until the gateway answers paid or declined for these references, their users can neither',
      'use the money nor delete their accounts. Settle each at the gateway; the sweep then',
      `records it. At most the oldest ${MAX_REPORTED_PER_KIND} of each kind are listed.`,
      '',
      ...transfers.map(
        ({ reference, amount_cny, created_at }) =>
          `${reference}: ${formatYuan(amount_cny)}, since ${formatChinaTimestamp(created_at)} (UTC+8)`,
      ),
    ].join('\n'),
  };
}

/** Mails support the overdue collections and payouts. Only the gateway knows their outcome. */
export async function reportOverdueTransfers({ db, ports }: ServerContext): Promise<void> {
  const now = ports.clock.now();
  const transfers = [
    ...(await db.list(selectOverdueTransfers(db.collection(paymentCollections), now))),
    ...(await db.list(selectOverdueTransfers(db.collection(payouts), now))),
  ];
  if (transfers.length === 0) return;

  const message = { kind: 'mail', mail: composeAlert(transfers) } as const;
  const messageId = `overdue_transfers_${getChinaDayStart(now)}`;
  await db.transact(async (tx) => enqueueMessage(tx, messageId, message, now));
}
