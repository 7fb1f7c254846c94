import { appCalls, type AppCallName, type CallInput, type CallResult } from '@camelbell/domain';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { call } from './call';
import { sendWithStableRequestId } from './pendingRequests';

/** A call's input, in which `request_id` is optional. */
export type SendInput<Name extends AppCallName> =
  CallInput<Name> extends { request_id: string }
    ? Omit<CallInput<Name>, 'request_id'> & { request_id?: string }
    : CallInput<Name>;

function needsRequestId(name: AppCallName, input: object): boolean {
  const schema = appCalls[name].input;
  const hasOwnId = 'request_id' in input && input.request_id !== undefined;
  return 'entries' in schema && 'request_id' in schema.entries && !hasOwnId;
}

export interface RetryOptions {
  /**
   * The id of the newest document of the kind that the call creates. Once it has changed, the same
   * input is a new request, such as a price that is offered a second time, and not a retry.
   */
  previousDocumentId?: string | null;
}

/** Like `call`, but supplies a missing `request_id` and reuses it until the outcome is known. */
export async function callIdempotently<Name extends AppCallName>(
  name: Name,
  input: SendInput<Name>,
  { previousDocumentId = null }: RetryOptions = {},
): Promise<CallResult<Name>> {
  const callInput = input as CallInput<Name>;
  if (!needsRequestId(name, callInput)) return call(name, callInput);
  const digest = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    JSON.stringify([name, input, previousDocumentId]),
  );
  return sendWithStableRequestId(digest, randomUUID(), (requestId) =>
    call(name, { ...callInput, request_id: requestId }),
  );
}
