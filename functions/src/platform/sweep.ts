import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { ServerContext } from './context';
import type { Database } from './database';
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

    function recordFailure(subject: string, error: unknown): void {
      result.failedCount += 1;
      logger.error(`Sweep task ${name} failed on ${subject}`, error);
    }

    /** An item that fails stops no other. */
    async function processPage(page: QueryDocumentSnapshot<Document>[]): Promise<void> {
      const lastRunByKey = new Map<string, Promise<unknown>>();

      async function processSnapshot(snapshot: QueryDocumentSnapshot<Document>): Promise<void> {
        try {
          const keys = getLockKeys(snapshot.data());
          const predecessors = keys.flatMap((key) => lastRunByKey.get(key) ?? []);
          const run = Promise.allSettled(predecessors).then(() =>
            processItem(context, snapshot.id),
          );
          for (const key of keys) lastRunByKey.set(key, run);
          await run;
          result.processedCount += 1;
        } catch (error) {
          recordFailure(`id=${snapshot.id}`, error);
        }
      }
      await pMap(page, processSnapshot, { concurrency: CONCURRENCY });
    }

    try {
      const dueItems = selectDue(context.db, context.ports.clock.now());
      for await (const page of scanPages(dueItems)) await processPage(page);
    } catch (error) {
      recordFailure('its query', error);
    }
    return result;
  };
}
