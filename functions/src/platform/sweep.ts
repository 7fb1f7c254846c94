import type { Query } from 'firebase-admin/firestore';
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

/** Returns a task that pages through the due items. An item that fails stops no other. */
export function defineSweepTask<Document>(definition: SweepTaskDefinition<Document>): SweepTask {
  const { name, selectDue, getLockKeys = () => [], processItem } = definition;

  return async (context) => {
    const result: SweepResult = { task: name, processedCount: 0, failedCount: 0 };

    async function processAfter(predecessors: Promise<void>[], id: string): Promise<void> {
      await Promise.all(predecessors);
      try {
        await processItem(context, id);
        result.processedCount += 1;
      } catch (error) {
        result.failedCount += 1;
        logger.error(`Sweep task ${name} failed on id=${id}`, error);
      }
    }

    for await (const page of scanPages(selectDue(context.db, context.ports.clock.now()))) {
      const lastRunByKey = new Map<string, Promise<void>>();
      await pMap(
        page,
        (snapshot) => {
          const keys = getLockKeys(snapshot.data());
          const predecessors = keys.flatMap((key) => lastRunByKey.get(key) ?? []);
          const run = processAfter(predecessors, snapshot.id);
          for (const key of keys) lastRunByKey.set(key, run);
          return run;
        },
        { concurrency: CONCURRENCY },
      );
    }
    return result;
  };
}
