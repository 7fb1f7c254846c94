import { DEFAULT_PORTS, LOOPBACK_HOST } from '../../dev/control/addresses';
import { startEmulators } from '../../dev/runner/emulators';
import { assertEmulatorToolsInstalled } from '../../dev/runner/preflight';
import { Supervisor } from '../../dev/runner/supervisor';

/** Starts a Firestore emulator unless FIRESTORE_EMULATOR_HOST names one. Returns its teardown. */
export async function ensureFirestoreEmulator(): Promise<() => Promise<void>> {
  if (process.env.FIRESTORE_EMULATOR_HOST) return async () => {};

  const supervisor = new Supervisor(DEFAULT_PORTS.firestoreOnly);
  await assertEmulatorToolsInstalled();
  await supervisor.prepare();
  await startEmulators(supervisor, { names: ['firestore'], persistData: false });
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${supervisor.ports.firestore}`;
  return () => supervisor.stop();
}
