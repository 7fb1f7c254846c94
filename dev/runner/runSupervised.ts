import { aborted } from 'node:util';
import { StackError } from './preflight';
import { Supervisor } from './supervisor';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const INTERRUPTED_EXIT_CODE = 130;

/** Rejects when a service exits or the process gets a stop signal. */
export async function waitUntilStopped(supervisor: Supervisor): Promise<void> {
  await aborted(supervisor.signal, supervisor);
  supervisor.signal.throwIfAborted();
}

/** Runs a script's `main`, then stops all that it started and exits, however it ends. */
export async function runSupervised(
  defaultPort: number,
  main: (supervisor: Supervisor) => Promise<void>,
): Promise<never> {
  const supervisor = new Supervisor(defaultPort);
  let isInterrupted = false;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      isInterrupted = true;
      void supervisor.stop();
    });
  }

  try {
    await supervisor.prepare();
    await main(supervisor);
  } catch (error) {
    if (!isInterrupted) console.error(error instanceof StackError ? error.message : error);
    process.exitCode = isInterrupted ? INTERRUPTED_EXIT_CODE : 1;
  }
  await supervisor.stop();
  process.exit();
}
