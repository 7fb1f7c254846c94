import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { getLoopbackUrl, LOOPBACK_HOST, PROJECT_ID } from '../control/addresses';
import { callFunction } from '../control/callFunction';
import type { StackStatus } from '../control/contract';
import { createFakePorts } from '../fakes';
import { createFileStore } from '../fakes/fileStore';
import type { MaintenanceRequest } from '../functions/contract';
import { clearFirestore, connectFirestore } from './firestore';
import type { Supervisor } from './supervisor';

/** Written last in a reset, so data without it is incomplete. */
const MARKER_DOCUMENT_PATH = 'devRunner/dataset';

/** A stack's data in the emulators and the fakes, and the tasks that maintain it. */
export async function createDataset(supervisor: Supervisor, hasSampleData: boolean) {
  const { ports, paths } = supervisor;
  const emulatorHost = `${LOOPBACK_HOST}:${ports.firestore}`;
  const marker = (await connectFirestore(emulatorHost, PROJECT_ID)).doc(MARKER_DOCUMENT_PATH);
  const store = createFileStore(paths.fakeData);
  const fakes = createFakePorts(store);
  const runExclusively = pLimit(1);
  let datasetId = '';

  function callMaintenance(request: MaintenanceRequest): Promise<null> {
    return callFunction(ports, 'maintenance', request);
  }

  /** A child process loads the handlers anew, so the task always runs the current code. */
  async function runSampleTask(task: 'seed' | 'restock'): Promise<void> {
    if (!hasSampleData) return;
    const args = ['--import', 'tsx', 'dev/sample/main.ts', task, String(ports.desk)];
    await supervisor.runTask({ name: 'sample-data', command: process.execPath, args });
  }

  async function resetData(): Promise<void> {
    await clearFirestore(emulatorHost, PROJECT_ID);
    await fetch(`${getLoopbackUrl(ports.auth)}/emulator/v1/projects/${PROJECT_ID}/accounts`, {
      method: 'DELETE',
    });
    store.clearTables();
    await runSampleTask('seed');
    await callMaintenance({ task: 'sweep' });
    datasetId = randomUUID();
    await marker.set({ dataset_id: datasetId });
  }

  async function sweepAndRestock(): Promise<void> {
    await callMaintenance({ task: 'sweep' });
    await runSampleTask('restock');
  }

  return {
    store,
    fakes,
    getStatus: (): StackStatus => ({
      dataset_id: datasetId,
      clock_offset_ms: fakes.clock.getOffset(),
      bank_behaviour: fakes.paymentGateway.getBehaviour(),
    }),
    async openData() {
      const snapshot = await marker.get();
      if (!snapshot.exists) return resetData();
      datasetId = String(snapshot.get('dataset_id'));
      await sweepAndRestock();
    },
    resetData: () => runExclusively(resetData),
    runSweep: () => runExclusively(callMaintenance, { task: 'sweep' }),
    advanceClock: (durationMs: number) =>
      runExclusively(() => {
        fakes.clock.advance(durationMs);
        return sweepAndRestock();
      }),
    grantStaffRole: (phone: string, name: string) =>
      callMaintenance({ task: 'grant_staff_role', phone, name }),
  };
}

export type Dataset = Awaited<ReturnType<typeof createDataset>>;
