import type { Message, MessageContent, Role, Thread, ThreadStatus } from '@camelbell/domain';
import {
  collections,
  MAX_THREAD_MESSAGES_PER_MINUTE,
  MINUTE_MS,
  toTripSchedule,
} from '@camelbell/domain';
import { driverActivities } from '../accounts/activity';
import { getThreadCount, updateLoad } from '../loads/store';
import type { RateLimit } from '../platform/rateLimit';
import { consumeRateLimit } from '../platform/rateLimit';
import type { Transaction } from '../platform/transaction';

export const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'messages_per_minute',
  limit: MAX_THREAD_MESSAGES_PER_MINUTE,
  windowMs: MINUTE_MS,
};

/** A thread's next state, before the message that records it is appended. */
export type ThreadDraft = Omit<Thread, 'last_message' | 'updated_at'>;

export interface NewMessage {
  /** The `request_id` of a message that a user wrote. */
  id?: string;
  from: Role | null;
  content: MessageContent;
  now: number;
}

/** Counts a message that `role` wrote against the thread's rate limit. */
export function countUserMessage(thread: ThreadDraft, role: Role, now: number): ThreadDraft {
  const window = consumeRateLimit(MESSAGE_RATE_LIMIT, thread.rate_windows[role], now);
  return { ...thread, rate_windows: { ...thread.rate_windows, [role]: window } };
}

/** Returns +1 if the thread enters `status`, -1 if it leaves it, and otherwise 0. */
function getStatusDelta(before: Thread | null, after: Thread, status: ThreadStatus): number {
  return Number(after.status === status) - Number(before?.status === status);
}

async function updateLoadCounts(tx: Transaction, before: Thread | null, after: Thread) {
  const quoteDelta = getStatusDelta(before, after, 'negotiating');
  const invitationDelta = getStatusDelta(before, after, 'invited');
  if (quoteDelta === 0 && invitationDelta === 0) return;

  const load = await tx.getRequired(tx.doc(collections.loads, after.load_id));
  const counts = {
    quote_count: load.quote_count + quoteDelta,
    invitation_count: load.invitation_count + invitationDelta,
    thread_count: getThreadCount(load) + Number(before === null),
  };
  await updateLoad(tx, load.id, counts, after.updated_at);
}

async function updateDriverNegotiations(tx: Transaction, before: Thread | null, after: Thread) {
  const delta = getStatusDelta(before, after, 'negotiating');
  if (delta === 0) return;

  const ref = tx.doc(driverActivities, after.driver_id);
  const activity = await tx.getRequired(ref);
  const negotiations = activity.negotiations.filter(({ load_id }) => load_id !== after.load_id);
  if (delta > 0) {
    negotiations.push({ load_id: after.load_id, schedule: toTripSchedule(after.load) });
  }
  tx.set(ref, { ...activity, negotiations });
}

/**
 * Every change of a thread goes through here. It appends the message, and keeps the load's counts
 * and the driver's list of negotiations consistent with the thread's status.
 */
export async function saveThread(
  tx: Transaction,
  draft: ThreadDraft,
  { id, from, content, now }: NewMessage,
): Promise<void> {
  const ref = tx.doc(collections.threads, draft.id);
  const before = await tx.get(ref);
  const sequence = (before?.last_message.sequence ?? 0) + 1;
  const message: Message = {
    id: id ?? `event_${sequence}`,
    shipper_id: draft.shipper_id,
    driver_id: draft.driver_id,
    sequence,
    from_role: from,
    content,
    created_at: now,
  };
  const after: Thread = { ...draft, last_message: message, updated_at: now };

  await updateLoadCounts(tx, before, after);
  await updateDriverNegotiations(tx, before, after);
  tx.set(ref, after);
  tx.create(tx.doc(collections.messages(draft.id), message.id), message);
}
