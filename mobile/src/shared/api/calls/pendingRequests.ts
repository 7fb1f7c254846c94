import { DAY_MS } from '@camelbell/domain';
import { createUserStore, tryFlushStorage } from '../../storage';
import { toApiError } from '../apiError';
import { getNow } from '../clock';

/** After this long, the same input is a new request and no longer a retry. */
export const PENDING_REQUEST_TTL_MS = DAY_MS;

interface PendingRequest {
  /** A hash of the call's name and input. The input itself is never stored. */
  digest: string;
  requestId: string;
  createdAt: number;
}

const pendingRequestStore = createUserStore<{ requests: PendingRequest[] }>({
  name: 'pendingRequests',
  version: 1,
  initialState: { requests: [] },
});

function reserveRequestId(digest: string, newRequestId: string): string {
  const now = getNow();
  const requests = pendingRequestStore
    .getState()
    .requests.filter((request) => now - request.createdAt < PENDING_REQUEST_TTL_MS);
  const earlierRequest = requests.find((request) => request.digest === digest);
  if (earlierRequest) return earlierRequest.requestId;
  pendingRequestStore.setState({
    requests: [...requests, { digest, requestId: newRequestId, createdAt: now }],
  });
  return newRequestId;
}

function releaseRequestId(requestId: string): void {
  pendingRequestStore.setState(({ requests }) => ({
    requests: requests.filter((request) => request.requestId !== requestId),
  }));
}

/** `unauthenticated` follows a failed token refresh and says nothing about an earlier attempt. */
function isFinalRefusal(error: unknown): boolean {
  const { refusal } = toApiError(error);
  return refusal !== null && refusal.code !== 'unauthenticated';
}

/**
 * Runs `sendRequest` with the id of an earlier attempt at `digest` whose outcome is unknown, or
 * else with `newRequestId`. The id is saved first, so it survives the app being killed.
 */
export async function sendWithStableRequestId<Result>(
  digest: string,
  newRequestId: string,
  sendRequest: (requestId: string) => Promise<Result>,
): Promise<Result> {
  const requestId = reserveRequestId(digest, newRequestId);
  await tryFlushStorage();
  try {
    const result = await sendRequest(requestId);
    releaseRequestId(requestId);
    return result;
  } catch (error) {
    if (isFinalRefusal(error)) releaseRequestId(requestId);
    throw error;
  }
}
