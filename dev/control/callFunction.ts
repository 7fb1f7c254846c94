import type { Refusal } from '@camelbell/domain';
import { RefusalError } from '@camelbell/domain';
import type { StackPorts } from './addresses';
import { getFunctionUrl } from './addresses';

type CallableBody<Result> = { result: Result } | { error: { message: string; details?: Refusal } };

/** Calls a callable function on the emulator. A refusal rejects with a `RefusalError`. */
export async function callFunction<Result>(
  ports: StackPorts,
  functionName: string,
  data: unknown,
  idToken?: string,
): Promise<Result> {
  const response = await fetch(getFunctionUrl(ports, functionName), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`${functionName} returned HTTP ${response.status}: ${await response.text()}`);
  }
  const body = (await response.json()) as CallableBody<Result>;
  if ('result' in body) return body.result;
  if (body.error.details) throw new RefusalError(body.error.details);
  throw new Error(`${functionName} failed with ${body.error.message}; see emulators.log`);
}
