import { RefusalError } from '@camelbell/domain';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import type { Documents, Ref } from './reader';
import { Reader } from './reader';
import { Transaction } from './transaction';

/**
 * The default of 5 can run out when calls contend for one document. The backoff between 8 attempts
 * averages 32 s in all, which fits the function's timeout of 60 s.
 */
const MAX_TRANSACTION_ATTEMPTS = 8;

/**
 * Throwing a RefusalError discards the writes. Returning one commits them and then throws it,
 * which is how a failed attempt is counted.
 */
export type TransactionBody<Result> = (tx: Transaction) => Promise<Result | RefusalError>;

/** Firestore with the document types of `CollectionPath`. */
export class Database extends Reader {
  async getAll<const Refs extends readonly Ref[]>(refs: Refs): Promise<Documents<Refs>> {
    // Unlike a transaction's, this `getAll` is not generic over the document type.
    const untypedRefs = refs as readonly Ref[] as DocumentReference[];
    const snapshots = refs.length === 0 ? [] : await this.firestore.getAll(...untypedRefs);
    return snapshots.map((snapshot) => snapshot.data() ?? null) as Documents<Refs>;
  }

  async list<Document>(query: Query<Document>): Promise<Document[]> {
    const { docs } = await query.get();
    return docs.map((snapshot) => snapshot.data());
  }

  /** `body` may run several times, so it must have no effect outside `tx`. */
  async transact<Result>(body: TransactionBody<Result>): Promise<Result> {
    const outcome = await this.firestore.runTransaction(
      async (transaction) => {
        const tx = new Transaction(this.firestore, transaction);
        const result = await body(tx);
        tx.flush();
        return result;
      },
      { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
    );
    if (outcome instanceof RefusalError) throw outcome;
    return outcome;
  }
}
