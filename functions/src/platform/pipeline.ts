import type { AppCallName, CallName, SignInCallName, SupportCallName } from '@camelbell/domain';
import { allCalls, appCalls, collections, idSchema, RefusalError } from '@camelbell/domain';
import * as v from 'valibot';
import { assertAccess, requireLiveUser } from './access';
import type { ServerContext } from './context';
import type { BaseCallContext, Handler } from './handler';
import { computeKeyedHash } from './hash';
import { parseInput } from './input';
import { KeyedMutex } from './keyedMutex';
import type { IdempotentRequest } from './receipts';
import { recoverFirstResult, transactWithReceipt } from './receipts';
import { createStaffCaller, staffMembers } from './staff';

const requestIdSchema = v.object({ request_id: idSchema });

function findRequestId(input: unknown): string | null {
  const result = v.safeParse(requestIdSchema, input);
  return result.success ? result.output.request_id : null;
}

interface AuthorizedCall {
  name: CallName;
  rawInput: unknown;
  userId: string | null;
  /** The properties that the handler's context gains: `user`, or those of `StaffCaller`. */
  caller: object;
}

/** Does the live-user check, access control, parsing and idempotency, once for all calls. */
export function createPipeline(server: ServerContext, handlers: readonly Handler[]) {
  const { db, ports, settings } = server;
  const mutex = new KeyedMutex();
  const handlersByName = new Map(handlers.map((handler) => [handler.name, handler]));

  async function runHandler({ name, rawInput, userId, caller }: AuthorizedCall) {
    const handler = handlersByName.get(name);
    if (!handler) throw new Error(`No handler is registered for call name=${name}`);
    const input = parseInput<unknown>(allCalls[name].input, rawInput);
    const now = ports.clock.now();
    const runWith = (transactOnce: BaseCallContext<unknown>['transactOnce']) =>
      handler.run(input, { ...server, ...caller, now, mutex, transactOnce });

    const requestId = findRequestId(input);
    if (requestId === null) return runWith((body) => db.transact(body));

    const request: IdempotentRequest = {
      id: requestId,
      fingerprint: computeKeyedHash(settings, 'request', JSON.stringify([userId, name, input])),
    };
    try {
      return await runWith((body) => transactWithReceipt(db, request, now, body));
    } catch (error) {
      return recoverFirstResult(db, request, error);
    }
  }

  return {
    callSignIn(name: SignInCallName, rawInput: unknown): Promise<unknown> {
      return runHandler({ name, rawInput, userId: null, caller: {} });
    },

    async callApp(userId: string, name: AppCallName, rawInput: unknown): Promise<unknown> {
      const user = requireLiveUser(await db.get(db.doc(collections.users, userId)));
      assertAccess(user, appCalls[name].access);
      return runHandler({ name, rawInput, userId, caller: { user } });
    },

    async callSupport(userId: string, name: SupportCallName, rawInput: unknown): Promise<unknown> {
      const [userDocument, staff] = await db.getAll([
        db.doc(collections.users, userId),
        db.doc(staffMembers, userId),
      ]);
      requireLiveUser(userDocument);
      if (!staff) throw new RefusalError({ code: 'forbidden' });
      const caller = createStaffCaller(staff, name, ports.clock.now());
      return runHandler({ name, rawInput, userId, caller });
    },
  };
}
