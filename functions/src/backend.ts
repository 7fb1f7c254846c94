import type { CallInput, CallName, ErrorCode, SignInCallName } from '@camelbell/domain';
import { appCalls, RefusalError, supportCalls } from '@camelbell/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableRequest, FunctionsErrorCode } from 'firebase-functions/https';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import * as v from 'valibot';
import { parseInput } from './platform/input';
import type { Ports, Settings } from './ports/types';
import type { Service } from './service';
import { createService } from './service';
import { createConsoleServer } from './support/consoleServer';

export interface BackendConfig {
  /** Both are called on an instance's first request, because secrets are not readable earlier. */
  getPorts: () => Ports;
  getSettings: () => Settings;
  options: Pick<GlobalOptions, 'region' | 'secrets' | 'memory' | 'maxInstances'>;
  /** The directory that holds the built support console. */
  consoleDirectory: string;
}

const HTTPS_CODE_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  account_deleted: 'permission-denied',
  account_suspended: 'permission-denied',
  not_verified: 'permission-denied',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  limit_reached: 'resource-exhausted',
};

function requireUserId(request: CallableRequest<unknown>): string {
  if (!request.auth) throw new RefusalError({ code: 'unauthenticated' });
  return request.auth.uid;
}

/** Checks the envelope only. The pipeline parses `input`. */
function parseCallRequest<Name extends CallName>(calls: Record<Name, unknown>, data: unknown) {
  const names = Object.keys(calls) as Name[];
  const { name, input } = parseInput(
    v.object({ name: v.picklist(names), input: v.unknown() }),
    data,
  );
  return { name: name as Name, input: input as CallInput<Name> };
}

/** Returns the deployed functions. They are few, because each has its own cold start. */
export function createBackend({ getPorts, getSettings, options, consoleDirectory }: BackendConfig) {
  let instance: { service: Service; ports: Ports } | undefined;

  function getInstance() {
    if (!instance) {
      const ports = getPorts();
      const settings = getSettings();
      const service = createService({
        firestore: getFirestore(),
        auth: getAuth(),
        ports,
        settings,
      });
      instance = { service, ports };
    }
    return instance;
  }

  function createCallable(run: (request: CallableRequest<unknown>) => Promise<unknown>) {
    return onCall<unknown>(options, async (request) => {
      try {
        return await run(request);
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        const { refusal } = error;
        const httpsCode = HTTPS_CODE_BY_ERROR_CODE[refusal.code] ?? 'failed-precondition';
        throw new HttpsError(httpsCode, refusal.code, refusal);
      }
    });
  }

  function createSignInCallable(name: SignInCallName) {
    return createCallable(({ data }) =>
      getInstance().service.callSignIn(name, data as CallInput<SignInCallName>),
    );
  }

  function toResponse(result: unknown) {
    return { result, server_time: getInstance().ports.clock.now() };
  }

  return {
    requestCode: createSignInCallable('requestCode'),
    verifyCode: createSignInCallable('verifyCode'),
    app: createCallable(async (request) => {
      const userId = requireUserId(request);
      const { name, input } = parseCallRequest(appCalls, request.data);
      return toResponse(await getInstance().service.callApp(userId, name, input));
    }),
    support: createCallable(async (request) => {
      const userId = requireUserId(request);
      const { name, input } = parseCallRequest(supportCalls, request.data);
      return toResponse(await getInstance().service.callSupport(userId, name, input));
    }),
    console: onRequest({ ...options, secrets: [] }, createConsoleServer(consoleDirectory)),
    sweep: onSchedule(
      { ...options, schedule: 'every 1 minutes', timeoutSeconds: 540 },
      async () => {
        logger.info('Sweep finished', { results: await getInstance().service.runSweep() });
      },
    ),
    reconcile: onSchedule(
      { ...options, schedule: 'every day 03:00', timeZone: 'Asia/Shanghai', timeoutSeconds: 1800 },
      async () => {
        await getInstance().service.runReconciliation();
      },
    ),
  };
}
