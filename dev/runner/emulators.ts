import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { StackPorts } from '../control/addresses';
import { LOOPBACK_HOST, PROJECT_ID } from '../control/addresses';
import { createFirebaseCliEnvironment } from './loopback';
import { ROOT_DIRECTORY } from './paths';
import type { Supervisor } from './supervisor';

const RULES_FILE = 'firestore.rules';
const LOG_NAME = 'emulators';
/** Each concurrent request needs its own worker process of about 140 MB. */
const MAX_CONCURRENT_REQUESTS = 4;
const FUNCTIONS_DISCOVERY_TIMEOUT_S = 120;

interface EmulatorOptions {
  names: ('auth' | 'firestore' | 'functions')[];
  /** Imports the data at start and exports it at exit. */
  persistData: boolean;
}

function createFirebaseConfig(ports: StackPorts) {
  const bindPort = (port: number) => ({ host: LOOPBACK_HOST, port });
  return {
    firestore: { rules: RULES_FILE },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: bindPort(ports.auth),
      firestore: { ...bindPort(ports.firestore), websocketPort: ports.firestoreWebSocket },
      functions: bindPort(ports.functions),
      hub: bindPort(ports.hub),
      logging: bindPort(ports.logging),
      eventarc: bindPort(ports.eventarc),
      tasks: bindPort(ports.tasks),
      ui: { enabled: false },
      // Each server test uses a project id of its own.
      singleProjectMode: false,
    },
  };
}

/** The CLI refuses a rules file outside its configuration's directory, so it gets a live copy. */
function mirrorRules(supervisor: Supervisor): void {
  const sourcePath = path.join(ROOT_DIRECTORY, RULES_FILE);
  const copyRules = () => fs.copyFileSync(sourcePath, path.join(supervisor.paths.root, RULES_FILE));
  copyRules();
  fs.watchFile(sourcePath, { interval: 1000 }, (stats) => {
    if (stats.isFile()) copyRules();
  });
  supervisor.addCleanup(() => fs.unwatchFile(sourcePath));
}

/**
 * The CLI finds its hub through a file in the temporary directory, named by the project id. With a
 * shared directory, one stack would export the data of another.
 */
function createTemporaryDirectory(supervisor: Supervisor): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'camelbell-'));
  supervisor.addCleanup(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function startEmulators(supervisor: Supervisor, options: EmulatorOptions) {
  const { ports, paths } = supervisor;
  const config = createFirebaseConfig(ports);
  fs.writeFileSync(path.join(paths.root, 'firebase.json'), JSON.stringify(config, null, 2));
  mirrorRules(supervisor);

  const args = ['emulators:start', '--project', PROJECT_ID, '--only', options.names.join(',')];
  if (options.persistData) args.push('--import', paths.emulatorData, '--export-on-exit');
  supervisor.startService({
    name: LOG_NAME,
    command: 'firebase',
    args,
    cwd: paths.root,
    env: {
      ...createFirebaseCliEnvironment(paths.root),
      TMPDIR: createTemporaryDirectory(supervisor),
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_REQUESTS),
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_S),
    },
  });
  const logPath = supervisor.getLogPath(LOG_NAME);
  await supervisor.waitUntil(
    'the emulators are ready',
    () => fs.existsSync(logPath) && fs.readFileSync(logPath).includes('All emulators ready'),
  );
}
