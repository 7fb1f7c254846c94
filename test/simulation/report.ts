import type { GatewayExchange, Invocation } from './faults';
import type { ModelState } from './model/state';
import { TABLE_ROWS } from './model/state';

const TRACE_STEP_COUNT = 8;

export interface SimulationReport {
  /** How often each row of the order table was applied. */
  rowCounts: Record<string, number>;
  /** How often each fault took effect. */
  faultCounts: Record<string, number>;
}

function countMatches<Item>(items: Item[], isMatch: (item: Item) => unknown): number {
  return items.filter(isMatch).length;
}

/** Counts the references whose final status came after a failed request or `pending`. */
function countLateSettlements(exchanges: GatewayExchange[]): number {
  const pendingReferences = new Set<string>();
  let count = 0;
  for (const { reference, status } of exchanges) {
    if (status !== 'paid' && status !== 'declined') pendingReferences.add(reference);
    else if (pendingReferences.delete(reference)) count += 1;
  }
  return count;
}

export function createReport(model: ModelState, steps: Invocation[][]): SimulationReport {
  const invocations = steps.flat();
  const exchanges = invocations.flatMap((invocation) => invocation.exchanges);
  const pairs = steps
    .filter((step) => step.length === 2)
    .map((step) => step.map(({ operation }) => operation));
  const duplicateCount = countMatches(pairs, ([first, second]) => first === second);
  const calls = invocations.map(({ operation }) => operation).filter(({ isSweep }) => !isSweep);
  return {
    rowCounts: Object.fromEntries(
      TABLE_ROWS.map((row) => [row, countMatches(model.reachedRows, (reached) => reached === row)]),
    ),
    faultCounts: {
      'refused calls': countMatches(invocations, ({ outcome }) => outcome !== 'ok'),
      'concurrent pairs': pairs.length,
      'concurrent duplicates': duplicateCount,
      'overlapping sweeps': countMatches(pairs, (pair) => pair.every(({ isSweep }) => isSweep)),
      'retries after a lost reply': calls.length - new Set(calls).size - duplicateCount,
      'reruns after a lost commit reply': countMatches(
        invocations,
        ({ fault, outcome }) => fault === 'lost_commit_reply' && outcome === 'ok',
      ),
      "crashes after the gateway's response": countMatches(
        invocations,
        ({ hasCrashed }) => hasCrashed,
      ),
      'unanswered gateway requests': countMatches(exchanges, ({ status }) => status === 'no_reply'),
      'late gateway settlements': countLateSettlements(exchanges),
      'payouts stopped by support': countMatches(
        Object.values(model.payouts),
        ({ retriesStopped }) => retriesStopped,
      ),
    },
  };
}

export function formatCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([name, count]) => `${String(count).padStart(6)}  ${name}`)
    .join('\n');
}

function formatInvocation({ operation, fault, outcome, exchanges }: Invocation): string {
  return [
    operation.label,
    ...(operation.orderId ? [`order=${operation.orderId}`] : []),
    ...(fault === 'none' ? [] : [`fault=${fault}`]),
    ...exchanges.map(({ reference, status }) => `${reference}=${status}`),
    `-> ${outcome}`,
  ].join(' ');
}

export function formatTrace(steps: Invocation[][]): string {
  return steps
    .map((step, index) => `  ${index + 1}. ${step.map(formatInvocation).join(' || ')}`)
    .slice(-TRACE_STEP_COUNT)
    .join('\n');
}
