import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { JournalEntry } from '@camelbell/domain';
import type { TestWorld } from '../support';
import type { Operation, SimulationContext } from './context';
import { createContext } from './context';
import type { Fault, Invocation } from './faults';
import { installFaults } from './faults';
import { auditDatabase, checkBooks, checkNothingPending, checkResult } from './invariants';
import { listPossibleStates } from './linearize';
import type { ModelState } from './model/state';
import { isEnded } from './model/state';
import type { Weighted } from './random';
import type { SimulationReport } from './report';
import { createReport, formatTrace } from './report';
import type { Snapshot } from './snapshot';
import { predictSnapshot, readJournalSince, readSnapshot } from './snapshot';
import { generateFinalStep, generateStep } from './steps';

const AUDIT_INTERVAL_STEPS = 100;
const FAULTS: Weighted<Fault> = [
  [16, 'none'],
  [3, 'crash'],
  [1, 'lost_commit_reply'],
];
const NO_FAULTS: Weighted<Fault> = [[1, 'none']];

export interface SimulationOptions {
  seed: number;
  stepCount: number;
}

/** The orders that the step may have changed. */
function listLiveOrderIds(model: ModelState, operations: Operation[]): string[] {
  const unsettledIds = Object.entries(model.orders)
    .filter(([, order]) => !isEnded(order) || order.collections.at(-1)?.isPending)
    .map(([id]) => id);
  return [...new Set([...unsettledIds, ...operations.flatMap(({ orderId }) => orderId ?? [])])];
}

function findMatchingState(
  context: SimulationContext,
  invocations: Invocation[],
  snapshot: Snapshot,
): ModelState {
  const orderIds = Object.keys(snapshot.orders);
  let firstPrediction: unknown;
  for (const state of listPossibleStates(context, invocations)) {
    const prediction = predictSnapshot(state, orderIds);
    if (isDeepStrictEqual(snapshot, prediction)) return state;
    firstPrediction ??= prediction;
  }
  // This assertion fails, and prints how the database differs from the model.
  if (firstPrediction) assert.deepEqual(snapshot, firstPrediction);
  throw new Error('The model allows these outcomes and gateway requests in no sequential order');
}

/** Drives the real handlers with random steps, and checks each against the model. */
export async function runSimulation(
  world: TestWorld,
  { seed, stepCount }: SimulationOptions,
): Promise<SimulationReport> {
  const context = await createContext(world, seed);
  const invokeOperation = installFaults(world);
  const steps: Invocation[][] = [];
  const entries: JournalEntry[] = [];

  async function runStep(operations: Operation[], faults: Weighted<Fault>): Promise<void> {
    const before = context.model;
    const invocations = await Promise.all(
      operations.map((operation) =>
        invokeOperation(operation, context.random.pickWeighted(faults)),
      ),
    );
    steps.push(invocations);
    context.history.push(...operations);

    const [snapshot, newEntries] = await Promise.all([
      readSnapshot(context, listLiveOrderIds(before, operations)),
      readJournalSince(context, before.now),
    ]);
    entries.push(...newEntries);
    context.model = findMatchingState(context, invocations, snapshot);
    checkBooks(context, snapshot, entries);
    for (const invocation of invocations) checkResult(invocation, before, context.model);
  }

  let stepNumber = 1;
  try {
    for (; stepNumber <= stepCount; stepNumber += 1) {
      await runStep(await generateStep(context), FAULTS);
      if (stepNumber % AUDIT_INTERVAL_STEPS === 0) await auditDatabase(context, entries);
    }
    await runStep(generateFinalStep(context), NO_FAULTS);
    await auditDatabase(context, entries);
    checkNothingPending(context.model);
  } catch (cause) {
    const heading = `Simulation failed at step ${stepNumber} of --seed ${seed} --steps ${stepCount}`;
    throw new Error(`${heading}. The last steps:\n${formatTrace(steps)}`, { cause });
  }
  return createReport(context.model, steps);
}
