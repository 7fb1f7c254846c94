import type { Refusal } from '@camelbell/domain';
import { RefusalError } from '@camelbell/domain';

/** Covers a race's set-up and the backoff of every transaction attempt. */
export const RACE_TIMEOUT_MS = 120_000;

/** Splits concurrent calls into results and refusals. Any other failure is thrown. */
export async function raceCalls<Result>(calls: Promise<Result>[]) {
  const results: Result[] = [];
  const refusals: Refusal[] = [];
  for (const outcome of await Promise.allSettled(calls)) {
    if (outcome.status === 'fulfilled') results.push(outcome.value);
    else if (outcome.reason instanceof RefusalError) refusals.push(outcome.reason.refusal);
    else throw outcome.reason;
  }
  return { results, refusals };
}

export function repeatCall<Result>(count: number, call: () => Promise<Result>): Promise<Result>[] {
  return Array.from({ length: count }, () => call());
}
