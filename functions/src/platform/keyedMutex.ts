/**
 * Runs the tasks that share a key in sequence, within one server instance. Correctness rests on
 * the transactions; this only avoids their lock conflicts, each of which costs a backoff.
 */
export class KeyedMutex {
  private readonly lastRunByKey = new Map<string, Promise<unknown>>();

  async runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const run = Promise.allSettled([this.lastRunByKey.get(key)]).then(task);
    this.lastRunByKey.set(key, run);
    try {
      return await run;
    } finally {
      if (this.lastRunByKey.get(key) === run) this.lastRunByKey.delete(key);
    }
  }
}
