import type { OfferStatus, Role, Thread, ThreadEvent, ThreadStatus } from '@camelbell/domain';
import { collections, getThreadId } from '@camelbell/domain';
import { driverActivities } from '../accounts/activity';
import type { Transaction } from '../platform/transaction';
import type { ThreadDraft } from './threadStore';
import { saveThread } from './threadStore';

interface ThreadEventOptions {
  event: ThreadEvent;
  by?: Role;
  status: Exclude<ThreadStatus, 'negotiating'>;
  /** The status in which the active offer ends, if there is one. */
  offerStatus?: OfferStatus;
  now: number;
}

/** Ends the thread's active offer, sets its status, and says why in a message. */
export async function recordThreadEvent(
  tx: Transaction,
  thread: ThreadDraft,
  { event, by, status, offerStatus = 'rejected', now }: ThreadEventOptions,
): Promise<void> {
  let { offer } = thread;
  if (offer?.status === 'active') {
    offer = { ...offer, status: offerStatus, end_event: event };
    tx.set(tx.doc(collections.offers, offer.id), offer);
  }
  const content = { kind: 'event', event } as const;
  await saveThread(tx, { ...thread, status, offer }, { from: by ?? null, content, now });
}

/**
 * Creating a thread also writes its load, so locking the load fixes the set of threads. The query
 * can then run outside the transaction, where it takes no range lock on other loads' threads.
 */
export async function listThreadsOfLoad(tx: Transaction, loadId: string): Promise<Thread[]> {
  await tx.prefetch([tx.doc(collections.loads, loadId)]);
  const { docs } = await tx
    .collection(collections.threads)
    .where('load_id', '==', loadId)
    .select()
    .get();
  const threads = await tx.getAll(docs.map(({ id }) => tx.doc(collections.threads, id)));
  return threads.filter((thread) => thread !== null);
}

/** Reads in one round trip what ending the active offers of `threads` needs. */
export function prefetchActivities(tx: Transaction, threads: Thread[]): Promise<void> {
  const negotiatingThreads = threads.filter(({ status }) => status === 'negotiating');
  return tx.prefetch(
    negotiatingThreads.map(({ driver_id }) => tx.doc(driverActivities, driver_id)),
  );
}

/** Closes `threads` and rejects their active offers. */
export async function closeThreads(
  tx: Transaction,
  threads: Thread[],
  event: ThreadEvent,
  now: number,
): Promise<void> {
  await prefetchActivities(tx, threads);
  for (const thread of threads.filter(({ status }) => status !== 'closed')) {
    await recordThreadEvent(tx, thread, { event, by: 'shipper', status: 'closed', now });
  }
}

/** Withdraws the active offers in one driver's threads on `loadIds`. */
export async function withdrawDriverOffers(
  tx: Transaction,
  driverId: string,
  loadIds: string[],
  { event, now }: { event: ThreadEvent; now: number },
): Promise<void> {
  const threadRefs = loadIds.map((id) => tx.doc(collections.threads, getThreadId(id, driverId)));
  await tx.prefetch([...threadRefs, ...loadIds.map((id) => tx.doc(collections.loads, id))]);
  for (const ref of threadRefs) {
    const options = { event, by: 'driver', status: 'idle', offerStatus: 'withdrawn', now } as const;
    await recordThreadEvent(tx, await tx.getRequired(ref), options);
  }
}
