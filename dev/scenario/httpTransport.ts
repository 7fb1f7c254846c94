import type { CallName, CallResponse } from '@camelbell/domain';
import type { StackPorts } from '../control/addresses';
import { getLoopbackUrl, LOOPBACK_HOST, PROJECT_ID } from '../control/addresses';
import { callFunction } from '../control/callFunction';
import { createControlCaller } from '../control/client';
import { connectFirestore } from '../runner/firestore';
import { readTokenClaim } from './tokens';
import type { Caller, Session, SignInTransport, Transport } from './transport';

const SIGN_IN_PATH = '/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo';

async function openSession(ports: StackPorts, customToken: string): Promise<Session> {
  const response = await fetch(getLoopbackUrl(ports.auth) + SIGN_IN_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token: customToken, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`signInWithCustomToken failed: ${await response.text()}`);
  const { idToken } = (await response.json()) as { idToken: string };

  function createCaller(functionName: string): Caller<CallName> {
    return async (name, input) => {
      type Response = CallResponse<typeof name>;
      return (await callFunction<Response>(ports, functionName, { name, input }, idToken)).result;
    };
  }

  return {
    userId: readTokenClaim(idToken, 'sub'),
    callApp: createCaller('app'),
    callSupport: createCaller('support'),
  };
}

export function createHttpSignInTransport(ports: StackPorts): SignInTransport {
  return {
    callSignIn: (name, input) => callFunction(ports, name, input),
    listSms: (phone) => createControlCaller(ports)('listSms', { phone }),
  };
}

/** Reaches a running stack through its emulators. */
export async function createHttpTransport(ports: StackPorts): Promise<Transport> {
  const callControl = createControlCaller(ports);
  return {
    ...createHttpSignInTransport(ports),
    firestore: await connectFirestore(`${LOOPBACK_HOST}:${ports.firestore}`, PROJECT_ID),
    openSession: (customToken) => openSession(ports, customToken),
    grantStaffRole: (phone, name) => callControl('grantStaffRole', { phone, name }),
    getServerTime: async () => (await callControl('getStatus', {})).clock_offset_ms + Date.now(),
  };
}
