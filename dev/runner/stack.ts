import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { RefusalError } from '@camelbell/domain';
import { callFunction } from '../control/callFunction';
import { bundleDesk, bundleFunctions } from './bundles';
import { startControlServer } from './controlServer';
import type { Dataset } from './dataset';
import { createDataset } from './dataset';
import { startEmulators } from './emulators';
import { serveBuiltPages, startPageServers } from './pages';
import { assertEmulatorToolsInstalled, StackError } from './preflight';
import type { Supervisor } from './supervisor';

const SWEEP_INTERVAL_MS = 10_000;
const CALLABLE_NAMES = ['requestCode', 'verifyCode', 'app', 'support'];

/** Starts the function's worker. A refusal of the empty request proves that the code loaded. */
async function warmFunction(supervisor: Supervisor, functionName: string): Promise<void> {
  try {
    await callFunction(supervisor.ports, functionName, {});
  } catch (error) {
    if (error instanceof RefusalError) return;
    throw new StackError(`The functions did not load (${error}); see ${supervisor.paths.logs}.`);
  }
}

/** The emulator fires no schedules. */
async function runSweepLoop({ signal }: Supervisor, dataset: Dataset): Promise<void> {
  while (!signal.aborted) {
    await sleep(SWEEP_INTERVAL_MS);
    await dataset.runSweep().catch((error: unknown) => {
      if (!signal.aborted) console.error(`The sweep failed: ${error}`);
    });
  }
}

export async function startBackend(supervisor: Supervisor, isDev: boolean): Promise<Dataset> {
  await bundleFunctions(supervisor, isDev);
  fs.mkdirSync(supervisor.paths.emulatorData, { recursive: true });
  await startEmulators(supervisor, {
    names: ['auth', 'firestore', 'functions'],
    persistData: isDev,
  });
  await Promise.all(CALLABLE_NAMES.map((name) => warmFunction(supervisor, name)));
  const dataset = await createDataset(supervisor, isDev);
  await dataset.openData();
  return dataset;
}

/**
 * A `dev` stack reloads on edits, keeps its data and has sample data. A `test` stack is built once
 * and starts empty. The desk's port opens last, so an answer there means that the stack is ready.
 */
export async function startStack(supervisor: Supervisor, mode: 'dev' | 'test'): Promise<Dataset> {
  const isDev = mode === 'dev';
  await assertEmulatorToolsInstalled();
  const [dataset] = await Promise.all([
    startBackend(supervisor, isDev),
    isDev ? startPageServers(supervisor) : serveBuiltPages(supervisor),
    bundleDesk(supervisor, isDev),
  ]);
  await startControlServer(supervisor, dataset);
  void runSweepLoop(supervisor, dataset);
  return dataset;
}
