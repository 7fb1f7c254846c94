import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { createBackend } from '../../functions/src/backend';
import { createService } from '../../functions/src/service';
import { FUNCTIONS_REGION } from '../control/addresses';
import { createFakePorts, DEV_SETTINGS } from '../fakes';
import { createFileStore } from '../fakes/fileStore';
import type { DevFunctionsConfig, MaintenanceRequest } from './contract';
import { retryClosedTransactions } from './transactionRetries';

declare const DEV_FUNCTIONS_CONFIG: DevFunctionsConfig;
const { fakeDataDirectory, consoleDirectory, checkoutOrigin } = DEV_FUNCTIONS_CONFIG;

function getPorts() {
  return createFakePorts(createFileStore(fakeDataDirectory), { checkoutOrigin });
}

initializeApp();
retryClosedTransactions(getFirestore());

export const { requestCode, verifyCode, app, support } = createBackend({
  getPorts,
  getSettings: () => DEV_SETTINGS,
  options: { region: FUNCTIONS_REGION },
  consoleDirectory,
});

/** Does for the runner what the scheduler and the operator's script do in production. */
export const maintenance = onCall<MaintenanceRequest>(
  { region: FUNCTIONS_REGION },
  async ({ data }) => {
    const service = createService({
      firestore: getFirestore(),
      auth: getAuth(),
      ports: getPorts(),
      settings: DEV_SETTINGS,
    });
    if (data.task === 'sweep') await service.runSweep();
    else await service.grantStaffRole(data.phone, data.name);
    return null;
  },
);
