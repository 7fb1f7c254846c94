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

export function replayReceipt(receipt: Receipt, request: IdempotentRequest): unknown {
  if (receipt.fingerprint !== request.fingerprint) {
    throw new RefusalError({ code: 'request_id_reused' });
  }
  return receipt.result;
}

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
 * A concurrent duplicate, or a rerun after a commit whose reply was lost, fails on the first
 * attempt's writes. This returns that attempt's result, or rethrows `error` if there was none.
 */
export async function recoverFirstResult(
  db: Database,
  request: IdempotentRequest,
  error: unknown,
): Promise<unknown> {
  const receipt = await db.get(db.doc(receipts, request.id));
  if (receipt) return replayReceipt(receipt, request);
  const isIdTaken =
    error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
  throw isIdTaken ? new RefusalError({ code: 'request_id_reused' }) : error;
}
