import { DAY_MS, defineCollection, RefusalError } from '@camelbell/domain';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import type { Database, TransactionBody } from './database';

/** After this, a reused id is still refused, because the document that it created exists. */
const RECEIPT_TTL_MS = 90 * DAY_MS;

/** The result of an idempotent call, stored under its `request_id`. */
export interface Receipt {
  fingerprint: string;
  result: unknown;
  ttl_at: Timestamp;
}

export const receipts = defineCollection<Receipt>('receipts');

export interface IdempotentRequest {
  id: string;
  /** A keyed hash of the caller, the call's name and its input. */
  fingerprint: string;
}

/** Commits only if no receipt exists under the request's id, so a repeat changes nothing. */
export function transactWithReceipt<Result>(
  db: Database,
  request: IdempotentRequest,
  now: number,
  body: TransactionBody<Result>,
): Promise<Result> {
  return db.transact(async (tx) => {
    const result = await body(tx);
    if (!(result instanceof RefusalError)) {
      tx.create(tx.doc(receipts, request.id), {
        fingerprint: request.fingerprint,
        result,
        ttl_at: Timestamp.fromMillis(now + RECEIPT_TTL_MS),
      });
    }
    return result;
  });
}

/**
 * A repeated request is refused by its handler or fails to commit. This returns the first attempt's
 * result, or rethrows `error` if there was none. A first attempt therefore reads no receipt.
 */
export async function recoverFirstResult(
  db: Database,
  request: IdempotentRequest,
  error: unknown,
): Promise<unknown> {
  const receipt = await db.get(db.doc(receipts, request.id));
  if (receipt?.fingerprint === request.fingerprint) return receipt.result;
  const isIdTaken =
    error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
  throw receipt || isIdTaken ? new RefusalError({ code: 'request_id_reused' }) : error;
}
