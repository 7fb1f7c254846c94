import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { ServerContext } from './context';
import type { Database } from './database';
import { KeyedMutex } from './keyedMutex';
import { scanPages } from './paging';

const CONCURRENCY = 10;

export interface SweepResult {
  task: string;
  processedCount: number;
  failedCount: number;
}

export type SweepTask = (context: ServerContext) => Promise<SweepResult>;

interface SweepTaskDefinition<Document> {
  name: string;
  selectDue: (db: Database, now: number) => Query<Document>;
  /** Items that share a key run in sequence, because their transactions would contend. */
  getLockKeys?: (document: Document) => string[];
  /** Runs can overlap, so this must recheck the item in its own transaction. */
  processItem: (context: ServerContext, id: string) => Promise<unknown>;
}

/** Returns a task that pages through the due items. It never rejects, so it stops no other task. */
export function defineSweepTask<Document>(definition: SweepTaskDefinition<Document>): SweepTask {
  const { name, selectDue, getLockKeys = () => [], processItem } = definition;

  return async (context) => {
    const result: SweepResult = { task: name, processedCount: 0, failedCount: 0 };
    const mutex = new KeyedMutex();

    function recordFailure(subject: string, error: unknown): void {
      result.failedCount += 1;
      logger.error(`Sweep task ${name} failed on ${subject}`, error);
    }

    /** An item that fails stops no other. */
    async function processSnapshot(snapshot: QueryDocumentSnapshot<Document>): Promise<void> {
      try {
        const lockKeys = getLockKeys(snapshot.data());
        await mutex.runExclusive(lockKeys, () => processItem(context, snapshot.id));
        result.processedCount += 1;
      } catch (error) {
        recordFailure(`id=${snapshot.id}`, error);
      }
    }

    try {
      const dueItems = selectDue(context.db, context.ports.clock.now());
      for await (const page of scanPages(dueItems)) {
        await pMap(page, processSnapshot, { concurrency: CONCURRENCY });
      }
    } catch (error) {
      recordFailure('its query', error);
    }
    return result;
  };
}
