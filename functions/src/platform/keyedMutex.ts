/**
 * Runs the tasks that share a key in sequence, within one server instance. Correctness rests on
 * the transactions; this only avoids their lock conflicts, each of which costs a backoff.
 */
export class KeyedMutex {
  private readonly lastRunByKey = new Map<string, Promise<unknown>>();

  async runExclusive<Result>(keys: string[], task: () => Promise<Result>): Promise<Result> {
    const predecessors = keys.flatMap((key) => this.lastRunByKey.get(key) ?? []);
    const run = Promise.allSettled(predecessors).then(task);
    for (const key of keys) this.lastRunByKey.set(key, run);
    try {
      return await run;
    } finally {
      for (const key of keys) {
        if (this.lastRunByKey.get(key) === run) this.lastRunByKey.delete(key);
      }
    }
  }
}
