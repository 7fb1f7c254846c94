import {
  SECOND_MS,
  type AppCallName,
  type CallInput,
  type CallRequest,
  type CallResponse,
  type CallResult,
  type SignInCallName,
} from '@camelbell/domain';
import { httpsCallable } from 'firebase/functions';
import { toApiError } from '../apiError';
import { recordServerTime } from '../clock';
import { getFirebaseServices } from '../firebaseServices';
import { assertOnline } from '../network';
import { queryClient, SERVICE_PROBE_KEY } from '../queryClient';

const CALL_TIMEOUT_MS = 30 * SECOND_MS;

const READ_ONLY_CALL_NAMES = [
  'syncClock',
  'searchPlaces',
  'reverseGeocode',
  'estimateRoute',
  'getPriceGuidance',
  'readPosting',
  'listMatchingTrucks',
  'getOrderPhoto',
] as const satisfies AppCallName[];

export type ReadOnlyCallName = (typeof READ_ONLY_CALL_NAMES)[number];

async function invokeFunction<Response>(functionName: string, body: unknown): Promise<Response> {
  const { functions } = getFirebaseServices();
  const options = { timeout: CALL_TIMEOUT_MS };
  const response = await httpsCallable<unknown, Response>(functions, functionName, options)(body);
  return response.data;
}

/**
 * Sends one call of the signed-in user. Rejects with an ApiError. With `skipOnlineCheck`, the
 * request is attempted even while the device is believed to be offline.
 */
export async function call<Name extends AppCallName>(
  name: Name,
  input: CallInput<Name>,
  { skipOnlineCheck = false } = {},
): Promise<CallResult<Name>> {
  const request: CallRequest<Name> = { name, input };
  const sentAt = Date.now();
  try {
    if (!skipOnlineCheck) assertOnline();
    // The SDK encodes an undefined property as null, which an optional field's schema refuses.
    const body: unknown = JSON.parse(JSON.stringify(request));
    const response = await invokeFunction<CallResponse<Name>>('app', body);
    recordServerTime(response.server_time, sentAt, Date.now());
    return response.result;
  } catch (cause) {
    const isWrite = READ_ONLY_CALL_NAMES.every((readOnlyName) => readOnlyName !== name);
    const requestId = 'request_id' in input ? String(input.request_id) : undefined;
    const error = toApiError(cause, { isWrite, requestId });
    if (error.kind === 'unreachable') {
      void queryClient.invalidateQueries({ queryKey: SERVICE_PROBE_KEY }, { cancelRefetch: false });
    }
    throw error;
  }
}

/** Sends `requestCode` or `verifyCode`. Rejects with an ApiError. */
export async function callSignIn<Name extends SignInCallName>(
  name: Name,
  input: CallInput<Name>,
): Promise<CallResult<Name>> {
  try {
    assertOnline();
    return await invokeFunction<CallResult<Name>>(name, input);
  } catch (cause) {
    throw toApiError(cause);
  }
}
