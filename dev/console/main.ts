import { connectAuthEmulator, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseServices } from '../../console/src/api/firebaseServices';
import { mountConsole } from '../../console/src/app/mountConsole';
import {
  FUNCTIONS_REGION,
  getLoopbackUrl,
  getStackPorts,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../control/addresses';

const ports = getStackPorts(Number(location.port));
const services = createFirebaseServices({
  apiKey: 'demo-api-key',
  projectId: PROJECT_ID,
  region: FUNCTIONS_REGION,
});
connectAuthEmulator(services.auth, getLoopbackUrl(ports.auth), { disableWarnings: true });
connectFunctionsEmulator(services.functions, LOOPBACK_HOST, ports.functions);

// The desk and the tests pass the custom token that they got from `verifyCode`.
const token = new URLSearchParams(location.search).get('token');
if (token !== null) {
  await signInWithCustomToken(services.auth, token);
  history.replaceState(null, '', location.pathname + location.hash);
}

mountConsole(services);
