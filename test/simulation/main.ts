import { Console } from 'node:console';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { STATE_DIRECTORY } from '../../dev/runner/paths';
import { ensureFirestoreEmulator } from '../support/firestoreEmulator';
import { formatCounts } from './report';

/** `npm run simulate -- --seed N --steps N` */

const INTERRUPTED_EXIT_CODE = 130;

const terminal = console;

function parseCount(option: string, text: string): number {
  if (/^\d{1,9}$/.test(text)) return Number(text);
  throw new RangeError(
    `--${option} must be a non-negative integer of at most 9 digits, got "${text}"`,
  );
}

/** The server logs every injected fault. Its logger binds the console when it is first imported. */
function redirectServerLog(logPath: string): void {
  fs.mkdirSync(path.dirname(logPath), { recursive: true });
  globalThis.console = new Console(fs.createWriteStream(logPath));
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, steps: { type: 'string', default: '1000' } },
  });
  const seed = parseCount('seed', values.seed);
  const stepCount = parseCount('steps', values.steps);
  const logPath = path.join(STATE_DIRECTORY, 'simulation', `seed-${seed}.log`);
  terminal.log(`Simulating ${stepCount} steps with seed ${seed}. Server log: ${logPath}`);

  redirectServerLog(logPath);
  const { createTestWorld } = await import('../support/testWorld');
  const { runSimulation } = await import('./runSimulation');
  const stopEmulator = await ensureFirestoreEmulator();
  try {
    const world = await createTestWorld();
    const report = await runSimulation(world, { seed, stepCount }).finally(world.close);
    terminal.log(`\nOrder table rows\n${formatCounts(report.rowCounts)}`);
    terminal.log(`\nFaults\n${formatCounts(report.faultCounts)}`);
    terminal.log(`\nSeed ${seed}: every invariant held for ${stepCount} steps.`);
  } finally {
    await stopEmulator();
  }
}

// The emulator runs in its own process group and stops on the `exit` event, which a signal skips.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit(INTERRUPTED_EXIT_CODE));
}

main().catch((error: unknown) => {
  terminal.error(error);
  process.exitCode = 1;
});
