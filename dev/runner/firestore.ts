import { Firestore } from 'firebase-admin/firestore';
import { applyLoopbackEnvironment } from './loopback';

/** `emulatorHost` is `host:port`. The connection bypasses the security rules. */
export async function connectFirestore(emulatorHost: string, projectId: string) {
  await applyLoopbackEnvironment();
  return new Firestore({ projectId, host: emulatorHost, ssl: false });
}

export async function clearFirestore(emulatorHost: string, projectId: string): Promise<void> {
  const url = `http://${emulatorHost}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing ${projectId} failed with HTTP ${response.status}`);
}
