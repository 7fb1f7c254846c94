import {
  formatYuan,
  getOtherRole,
  type LoadSummary,
  type Order,
  type Role,
  type Thread,
} from '@camelbell/domain';
import { getOrderStage } from '@/features/common/order/lib/stage';
import { getEventKey } from '@/features/common/threads/lib/history';
import type { PushMessage, PushTarget } from '@/shared/device';
import { joinFacts } from '@/shared/format';
import { createFormatters } from '@/shared/format/createFormatters';
import { i18n } from '@/shared/i18n';

export interface PushEvent {
  id: string;
  occurredAt: number;
  message: PushMessage;
}

const getFormatters = () => createFormatters(i18n.language === 'zh' ? 'zh' : 'en');

function describeLoad(load: LoadSummary): string {
  return joinFacts(getFormatters().formatLane(load), load.cargo_name);
}

/** Returns the thread's newest offer or event, if the other side caused it. */
export function findThreadEvent(thread: Thread, role: Role): PushEvent | null {
  const otherRole = getOtherRole(role);
  const { content, from_role, sequence, created_at } = thread.last_message;
  if (from_role !== otherRole || content.kind === 'text') return null;
  // `findOrderEvent` reports the same cancellation.
  if (content.kind === 'event' && content.event === 'order_cancelled') return null;

  const name = getFormatters().formatPartyName(thread[otherRole]);
  const title =
    content.kind === 'offer'
      ? joinFacts(
          name,
          i18n.t(`threads:list.offerFrom.${otherRole}`, { amount: formatYuan(content.price_cny) }),
        )
      : i18n.t(`threadEvents:${getEventKey(content.event, otherRole, role)}`, { name });
  const target: PushTarget =
    thread.status === 'booked' && thread.order_id !== null
      ? { kind: 'order', orderId: thread.order_id }
      : { kind: 'thread', loadId: thread.load_id, driverId: thread.driver_id };
  const message = { title, body: describeLoad(thread.load), target };
  return { id: `${thread.id}/${sequence}`, occurredAt: created_at, message };
}

/** Returns the order's newest step, if the other side took it. */
export function findOrderEvent(order: Order, role: Role): PushEvent | null {
  const entry = order.timeline.filter(({ event }) => event !== 'ping').at(-1);
  if (entry?.by !== getOtherRole(role)) return null;
  const message: PushMessage = {
    title: i18n.t(`orderStage:${role}.${getOrderStage(order)}.title`),
    body: describeLoad(order.load),
    target: { kind: 'order', orderId: order.id },
  };
  return { id: `${order.id}/${entry.event}`, occurredAt: entry.at, message };
}
