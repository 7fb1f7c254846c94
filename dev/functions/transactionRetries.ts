import type { Firestore } from 'firebase-admin/firestore';
import { GrpcStatus } from 'firebase-admin/firestore';

/** The emulator's error for a read in a transaction that lost a lock conflict. */
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * The SDK retries a closed transaction, but recognizes only production's message, "transaction has
 * expired". This makes `firestore` retry on the emulator's message too.
 */
export function retryClosedTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (updateFunction, options) =>
    runTransaction(async (transaction) => {
      try {
        return await updateFunction(transaction);
      } catch (error) {
        const isClosed =
          error instanceof Error && error.message.includes(CLOSED_TRANSACTION_MESSAGE);
        throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
      }
    }, options);
}
