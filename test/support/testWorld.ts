import { toEpochMs } from '@camelbell/domain';
import { createFakePorts, DEV_SETTINGS } from '../../dev/fakes';
import { createMemoryStore } from '../../dev/fakes/store';
import { retryClosedTransactions } from '../../dev/functions/transactionRetries';
import { clearFirestore } from '../../dev/runner/firestore';
import { createScenario } from '../../dev/scenario';
import { createServiceTransport } from '../../dev/scenario/serviceTransport';
import type { Settings } from '../../functions/src/ports/types';
import { enforceDeclaredRefusals } from './declaredRefusals';
import { createEmptyProject, getEmulatorHost } from './testProject';

/** A Monday morning in China. */
export const TEST_START_TIME = toEpochMs({ year: 2027, month: 3, day: 1, hour: 9, minute: 0 });

/** The real service on an empty Firestore project, with in-memory fakes and a frozen clock. */
export async function createTestWorld(settings: Partial<Settings> = {}) {
  const { projectId, firestore } = await createEmptyProject();
  retryClosedTransactions(firestore);
  const ports = createFakePorts(createMemoryStore(), { getBaseTime: () => TEST_START_TIME });
  const { transport, service, deletedAuthUserIds } = createServiceTransport(firestore, ports, {
    ...DEV_SETTINGS,
    ...settings,
  });
  enforceDeclaredRefusals(service);

  return {
    ...createScenario(transport),
    ...ports,
    projectId,
    service,
    deletedAuthUserIds,
    async close() {
      await firestore.terminate();
      await clearFirestore(getEmulatorHost(), projectId);
    },
  };
}

export type TestWorld = Awaited<ReturnType<typeof createTestWorld>>;
