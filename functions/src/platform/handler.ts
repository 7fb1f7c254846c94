import type {
  AppCallName,
  appCalls,
  CallName,
  CallResult,
  ParsedCallInput,
  Role,
  SupportCallName,
  User,
} from '@camelbell/domain';
import type { ServerContext } from './context';
import type { TransactionBody } from './database';
import type { KeyedMutex } from './keyedMutex';
import type { StaffCaller } from './staff';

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
  mutex: KeyedMutex;
  /** `db.transact` that also stores the result under the input's `request_id`. */
  transactOnce: (body: TransactionBody<Result>) => Promise<Result>;
}

export type CallContext<Name extends CallName> = BaseCallContext<CallResult<Name>> & Caller<Name>;

/** A handler with its types erased, as the pipeline holds it. */
export interface Handler {
  name: CallName;
  run(input: unknown, context: BaseCallContext<unknown>): unknown;
}

/** Binds `run` to a call of the contract. The pipeline has checked access and parsed the input. */
export function defineHandler<Name extends CallName>(
  name: Name,
  run: (
    input: ParsedCallInput<Name>,
    context: CallContext<Name>,
  ) => CallResult<Name> | Promise<CallResult<Name>>,
): Handler {
  return { name, run: run as Handler['run'] };
}
