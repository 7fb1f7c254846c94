import { ORDER_STATUSES } from '@camelbell/domain';
import { createQuerySource } from '@/shared/api/live/firestoreSources';
import { startListener, type Listener } from '@/shared/api/live/listener';
import { selectOwnOrders } from '@/shared/api/queries/orders';
import type { QuerySpec } from '@/shared/api/queries/querySpec';
import { selectOwnThreads } from '@/shared/api/queries/threads';
import type { PushChannel, PushMessage } from '@/shared/device';
import { registerSignOutCleanup } from '@/shared/session';
import { deviceStateStore } from '../desk';
import { findSignedInUser } from '../signedInUser';
import { findOrderEvent, findThreadEvent, type PushEvent } from './pushEvents';

const subscribers = new Set<(message: PushMessage) => void>();
let listeners: Listener[] = [];

/** Publishes each event once, except those that occurred before the first snapshot of `spec`. */
function watchEvents<Document extends { updated_at: number }>(
  spec: QuerySpec<Document>,
  findEvent: (document: Document) => PushEvent | null,
): Listener {
  const seenEventIds = new Set<string>();
  let startedAt: number | null = null;

  function publishNewEvents(newestFirst: Document[]): void {
    for (const event of newestFirst.map(findEvent).reverse()) {
      if (event === null || seenEventIds.has(event.id)) continue;
      seenEventIds.add(event.id);
      if (startedAt === null || event.occurredAt < startedAt) continue;
      subscribers.forEach((notify) => notify(event.message));
    }
    startedAt ??= newestFirst[0]?.updated_at ?? 0;
  }

  return startListener(createQuerySource(spec), publishNewEvents, () => undefined);
}

function stopListeners(): void {
  listeners.forEach((listener) => listener.stop());
  listeners = [];
}

registerSignOutCleanup(stopListeners);

/**
 * Stands in for a push service by listening to the user's threads and orders. It delivers nothing
 * to a phone whose device state has `push_delivery: false`.
 */
export const localPushChannel: PushChannel = {
  async register() {
    const user = findSignedInUser();
    if (!user?.role) throw new Error('register() requires a signed-in user with a role.');
    const { id, role } = user;
    stopListeners();
    if (deviceStateStore.getState().push_delivery === false) return;
    listeners = [
      watchEvents(selectOwnThreads(role, id), (thread) => findThreadEvent(thread, role)),
      watchEvents(selectOwnOrders(role, id, ORDER_STATUSES), (order) =>
        findOrderEvent(order, role),
      ),
    ];
  },
  onMessage(callback) {
    subscribers.add(callback);
    return () => void subscribers.delete(callback);
  },
};
