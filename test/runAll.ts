import fs from 'node:fs';
import path from 'node:path';
import { DEFAULT_PORTS, getLoopbackUrl, LOOPBACK_HOST, PROJECT_ID } from '../dev/control/addresses';
import { ROOT_DIRECTORY } from '../dev/runner/paths';
import { StackError } from '../dev/runner/preflight';
import { runSupervised } from '../dev/runner/runSupervised';
import { spawnCommand } from '../dev/runner/spawnCommand';
import { startStack } from '../dev/runner/stack';
import { listUndeclaredIndexes } from './support/indexUsage';

const SUITES = [
  { command: 'vitest', args: ['run'], directory: '.' },
  { command: 'jest', args: ['--maxWorkers=2'], directory: 'mobile' },
  { command: 'playwright', args: ['test', '--project=main', '--workers=2'], directory: '.' },
  { command: 'playwright', args: ['test', '--project=clock'], directory: '.' },
];

/** `npm test`: starts one test stack, runs every suite on it, then checks the indexes. */
void runSupervised(DEFAULT_PORTS.testStack, async (supervisor) => {
  const { ports, paths, signal } = supervisor;
  console.log('Starting the emulators and building the app and the console.');
  await startStack(supervisor, 'test');

  const emulatorHost = `${LOOPBACK_HOST}:${ports.firestore}`;
  const projectIdLogPath = path.join(paths.logs, 'project-ids.log');
  fs.writeFileSync(projectIdLogPath, `${PROJECT_ID}\n`);
  const env = {
    FIRESTORE_EMULATOR_HOST: emulatorHost,
    CAMELBELL_PROJECT_ID_LOG: projectIdLogPath,
    CAMELBELL_DESK_URL: getLoopbackUrl(ports.desk),
    CAMELBELL_CLOCK_TESTS: '1',
  };

  const failures: string[] = [];
  for (const { command, args, directory } of SUITES) {
    const cwd = path.join(ROOT_DIRECTORY, directory);
    const { succeeded } = spawnCommand(command, args, { cwd, env, signal, stdio: 'inherit' });
    if (!(await succeeded)) failures.push(`The ${command} tests failed.`);
    signal.throwIfAborted();
  }

  const projectIds = fs.readFileSync(projectIdLogPath, 'utf8').trim().split('\n');
  for (const index of await listUndeclaredIndexes(emulatorHost, projectIds)) {
    failures.push(
      `firestore.indexes.json lacks an index that a query needs: ${JSON.stringify(index)}`,
    );
  }
  if (failures.length > 0) throw new StackError(failures.join('\n'));
  console.log('Every suite passed, and firestore.indexes.json covers the queries that they made.');
});
