import type {
  AppCallName,
  appCalls,
  CallName,
  CallResult,
  ParsedCallInput,
  RefusalError,
  Role,
  SupportCallName,
  User,
} from '@camelbell/domain';
import type { ServerContext } from './context';
import type { TransactionBody } from './database';
import type { Ref } from './reader';
import type { StaffCaller } from './staff';
import type { Transaction } from './transaction';

export type UserWithRole = User & { role: Role };

type AppCaller<Name extends AppCallName> = (typeof appCalls)[Name]['access'] extends {
  role: string;
}
  ? { user: UserWithRole }
  : { user: User };

type Caller<Name extends CallName> = Name extends AppCallName
  ? AppCaller<Name>
  : Name extends SupportCallName
    ? StaffCaller
    : unknown;

export interface BaseCallContext<Result> extends ServerContext {
  now: number;
  /** `db.transact` that also stores the result under the input's `request_id`. */
  transactOnce: (body: TransactionBody<Result>) => Promise<Result>;
}

export type CallContext<Name extends CallName> = BaseCallContext<CallResult<Name>> & Caller<Name>;

/** Work that follows a call's commit, such as a gateway request. It returns the call's result. */
export type Continuation<Result> = () => Promise<Result>;

interface BaseTransactionContext<Result> extends ServerContext {
  now: number;
  tx: Transaction;
  /** A repeat of the call's `request_id` skips `continuation`, and gets the result of `run`. */
  runAfterCommit: (continuation: Continuation<Result>) => void;
}

interface TransactionDefinition<Input, Context, Result> {
  /** The documents that `run` reads first. `userId` is the caller, not yet authorized. */
  listRefs(tx: Transaction, input: Input, userId: string): readonly Ref[];
  /** Calls that share a key run in sequence on one server instance. */
  getLockKeys?(input: Input): string[];
  /** A `TransactionBody`: it may run several times, and must have no effect outside `tx`. */
  run(input: Input, context: Context): Promise<Result | RefusalError>;
}

export type TransactionHandler = TransactionDefinition<
  unknown,
  BaseTransactionContext<unknown>,
  unknown
>;

interface PlainHandler {
  run(input: unknown, context: BaseCallContext<unknown>): unknown;
}

/** A handler with its types erased, as the pipeline holds it. */
export type Handler = { name: CallName } & (PlainHandler | TransactionHandler);

/** Binds `run` to a call of the contract. The pipeline has checked access and parsed the input. */
export function defineHandler<Name extends CallName>(
  name: Name,
  run: (
    input: ParsedCallInput<Name>,
    context: CallContext<Name>,
  ) => CallResult<Name> | Promise<CallResult<Name>>,
): Handler {
  return { name, run: run as PlainHandler['run'] };
}

/**
 * `defineHandler` for a call that starts with a transaction. The pipeline checks access inside it,
 * and reads the caller's documents in one round trip with those of `listRefs`.
 */
export function defineTransaction<Name extends AppCallName | SupportCallName>(
  name: Name,
  definition: TransactionDefinition<
    ParsedCallInput<Name>,
    BaseTransactionContext<CallResult<Name>> & Caller<Name>,
    CallResult<Name>
  >,
): Handler {
  return { name, ...(definition as TransactionHandler) };
}
