import type { AppCallName, CallName, SignInCallName, SupportCallName } from '@camelbell/domain';
import { allCalls, idSchema, RefusalError } from '@camelbell/domain';
import * as v from 'valibot';
import type { ServerContext } from './context';
import type { Gate } from './gates';
import { createAppGate, createSupportGate, SIGN_IN_GATE } from './gates';
import type { BaseCallContext, Continuation, Handler, TransactionHandler } from './handler';
import { computeKeyedHash } from './hash';
import { tryParseInput } from './input';
import { KeyedMutex } from './keyedMutex';
import type { IdempotentRequest } from './receipts';
import { recoverFirstResult, transactWithReceipt } from './receipts';

const requestIdSchema = v.object({ request_id: idSchema });

function findRequestId(input: unknown): string | null {
  const result = v.safeParse(requestIdSchema, input);
  return result.success ? result.output.request_id : null;
}

interface ParsedCall {
  handler: Handler;
  input: unknown;
  gate: Gate;
  now: number;
}

type TransactOnce = BaseCallContext<unknown>['transactOnce'];

/** Does the live-user check, access control, parsing and idempotency, once for all calls. */
export function createPipeline(server: ServerContext, handlers: readonly Handler[]) {
  const { db, ports, settings } = server;
  const mutex = new KeyedMutex();
  const handlersByName = new Map(handlers.map((handler) => [handler.name, handler]));

  async function runTransactionHandler(
    handler: TransactionHandler,
    { input, gate, now }: ParsedCall,
    transactOnce: TransactOnce,
  ) {
    let continuation: Continuation<unknown> | undefined;
    const runAfterCommit = (callback: Continuation<unknown>) => {
      continuation = callback;
    };
    const result = await mutex.runExclusive(handler.getLockKeys?.(input) ?? [], () =>
      transactOnce(async (tx) => {
        // An attempt that did not commit may have set one.
        continuation = undefined;
        await tx.prefetch([...gate.refs, ...handler.listRefs(tx, input, gate.userId)]);
        const caller = await gate.authorize(tx, now);
        return handler.run(input, { ...server, ...caller, now, tx, runAfterCommit });
      }),
    );
    return continuation ? continuation() : result;
  }

  async function runHandler(call: ParsedCall, transactOnce: TransactOnce) {
    const { handler, input, gate, now } = call;
    if ('listRefs' in handler) return runTransactionHandler(handler, call, transactOnce);
    const caller = await gate.authorize(db, now);
    return handler.run(input, { ...server, ...caller, now, transactOnce });
  }

  async function runCall(name: CallName, rawInput: unknown, gate: Gate): Promise<unknown> {
    const handler = handlersByName.get(name);
    if (!handler) throw new Error(`No handler is registered for call name=${name}`);
    const now = ports.clock.now();
    const input = tryParseInput<unknown>(allCalls[name].input, rawInput);
    if (input instanceof RefusalError) {
      // A caller without access gets that refusal, since correcting the input would not help.
      await gate.authorize(db, now);
      throw input;
    }

    const call = { handler, input, gate, now };
    const requestId = findRequestId(input);
    if (requestId === null) return runHandler(call, (body) => db.transact(body));

    const request: IdempotentRequest = {
      id: requestId,
      fingerprint: computeKeyedHash(
        settings,
        'request',
        JSON.stringify([gate.userId, name, input]),
      ),
    };
    try {
      return await runHandler(call, (body) => transactWithReceipt(db, request, now, body));
    } catch (error) {
      return recoverFirstResult(db, request, error);
    }
  }

  return {
    callSignIn: (name: SignInCallName, rawInput: unknown) => runCall(name, rawInput, SIGN_IN_GATE),
    callApp: (userId: string, name: AppCallName, rawInput: unknown) =>
      runCall(name, rawInput, createAppGate(db, userId, name)),
    callSupport: (userId: string, name: SupportCallName, rawInput: unknown) =>
      runCall(name, rawInput, createSupportGate(db, userId, name)),
  };
}
