import type { User } from '@camelbell/domain';
import { RefusalError } from '@camelbell/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Database } from './database';
import type { RateLimit } from './rateLimit';
import { consumeRateLimit, getRateWindowRef } from './rateLimit';

/** Turns a failure into `gateway_unavailable`. Only for requests that move no money. */
export async function callGateway<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    logger.warn('Gateway request failed', error);
    throw new RefusalError({ code: 'gateway_unavailable' });
  }
}

/** `callGateway` within the user's `rateLimit`. A request that fails is not counted. */
export async function callGatewayWithinLimit<Result>(
  { db, user, now }: { db: Database; user: User; now: number },
  rateLimit: RateLimit,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const ref = getRateWindowRef(db, user.id, rateLimit);
  // Counted first, so that concurrent requests cannot exceed the limit.
  await db.transact(async (tx) => tx.set(ref, consumeRateLimit(rateLimit, await tx.get(ref), now)));
  try {
    return await callGateway(sendRequest);
  } catch (error) {
    await ref.update({ count: FieldValue.increment(-1) });
    throw error;
  }
}
