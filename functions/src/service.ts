import type {
  AppCallName,
  CallInput,
  CallResult,
  ReconciliationReport,
  SignInCallName,
  SupportCallName,
} from '@camelbell/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { runAccountCleanups } from './accounts/cleanup';
import { handlers } from './handlers';
import { expireLoads } from './loads/expiry';
import { applyPaymentDeadlines, releaseDueOrders } from './orders/deadlines';
import type { AuthProvider, ServerContext } from './platform/context';
import { Database } from './platform/database';
import { sendOutbox } from './platform/outbox';
import { createPipeline } from './platform/pipeline';
import type { SweepResult } from './platform/sweep';
import type { Ports, Settings } from './ports/types';
import { pollPendingCollections } from './payments/collections';
import { grantStaffRole } from './support/staffRole';
import { expireAvailability } from './trucks/availability';
import { reportOverdueTransfers } from './wallet/overdueTransfers';
import { retryPendingPayouts } from './wallet/payouts';
import { runReconciliation } from './wallet/reconciliation';

export interface ServiceDependencies {
  firestore: Firestore;
  auth: AuthProvider;
  ports: Ports;
  settings: Settings;
}

/** The whole server without its HTTP and schedule triggers. A refused call throws RefusalError. */
export interface Service {
  callSignIn<Name extends SignInCallName>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallResult<Name>>;
  callApp<Name extends AppCallName>(
    userId: string,
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallResult<Name>>;
  callSupport<Name extends SupportCallName>(
    userId: string,
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallResult<Name>>;
  runSweep(): Promise<SweepResult[]>;
  runReconciliation(): Promise<ReconciliationReport>;
  /** Returns the staff member's user id. */
  grantStaffRole(phone: string, name: string): Promise<string>;
}

/** Deadlines go first. The tasks that can take minutes run concurrently, so none delays another. */
async function runSweep(context: ServerContext): Promise<SweepResult[]> {
  const results: SweepResult[] = [];
  const deadlineTasks = [releaseDueOrders, applyPaymentDeadlines, expireLoads, expireAvailability];
  for (const task of deadlineTasks) results.push(await task(context));
  const slowTasks = [runAccountCleanups, pollPendingCollections, retryPendingPayouts, sendOutbox];
  return [...results, ...(await Promise.all(slowTasks.map((task) => task(context))))];
}

export function createService({ firestore, ...dependencies }: ServiceDependencies): Service {
  const context: ServerContext = { db: new Database(firestore), ...dependencies };
  // `defineHandler` has checked each result type that the pipeline erases.
  const pipeline = createPipeline(context, handlers) as Pick<
    Service,
    'callSignIn' | 'callApp' | 'callSupport'
  >;
  return {
    ...pipeline,
    runSweep: () => runSweep(context),
    async runReconciliation() {
      // First, so that a failed scan of the journal does not suppress this alert.
      await reportOverdueTransfers(context);
      return runReconciliation(context);
    },
    grantStaffRole: (phone, name) =>
      grantStaffRole(context.db, { phone, name }, context.ports.clock.now()),
  };
}
