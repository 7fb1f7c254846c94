import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { clearFirestore, connectFirestore } from '../../dev/runner/firestore';

export function getEmulatorHost(): string {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  if (!host) throw new Error('FIRESTORE_EMULATOR_HOST is not set; call ensureFirestoreEmulator()');
  return host;
}

/** Returns an unused project id. `npm test` collects the ids for its check of the indexes. */
function createTestProjectId(): string {
  const projectId = `demo-test-${randomUUID().slice(0, 13)}`;
  const logPath = process.env.CAMELBELL_PROJECT_ID_LOG;
  if (logPath) fs.appendFileSync(logPath, `${projectId}\n`);
  return projectId;
}

export async function createEmptyProject() {
  const projectId = createTestProjectId();
  // An emulator that imported data, as the dev stack's does, copies it into every new project.
  await clearFirestore(getEmulatorHost(), projectId);
  return { projectId, firestore: await connectFirestore(getEmulatorHost(), projectId) };
}
