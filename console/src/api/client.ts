import type {
  CallInput,
  CallResponse,
  CallResult,
  Refusal,
  SignInCallName,
  SupportCallName,
} from '@camelbell/domain';
import { FunctionsError, httpsCallable } from 'firebase/functions';
import { createContext, useContext } from 'react';
import type { FirebaseServices } from './firebaseServices';

export function createApiClient({ auth, functions }: FirebaseServices) {
  let clockOffsetMs = 0;

  async function invokeFunction<Response>(functionName: string, body: unknown): Promise<Response> {
    const response = await httpsCallable<unknown, Response>(functions, functionName)(body);
    return response.data;
  }

  function callSignIn<Name extends SignInCallName>(name: Name, input: CallInput<Name>) {
    return invokeFunction<CallResult<Name>>(name, input);
  }

  async function call<Name extends SupportCallName>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallResult<Name>> {
    const response = await invokeFunction<CallResponse<Name>>('support', { name, input });
    clockOffsetMs = response.server_time - Date.now();
    return response.result;
  }

  return { auth, call, callSignIn, getServerTime: () => Date.now() + clockOffsetMs };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const api = useContext(ApiContext);
  if (!api) throw new Error('useApi requires an enclosing ApiContext provider');
  return api;
}

/** Returns null if `error` is not a refusal, in which case the call's outcome is unknown. */
export function findRefusal(error: unknown): Refusal | null {
  return error instanceof FunctionsError && error.details ? (error.details as Refusal) : null;
}
