import type * as v from 'valibot';
import type { Role } from '../model';
import type { ErrorCode } from './errors';

/** What the pipeline requires of a signed-in, undeleted user. */
export interface Access {
  /** `any` requires that a role has been chosen. */
  role?: Role | 'any';
  verified?: true;
  /** A suspension blocks new business and withdrawals, while paid orders can finish. */
  unsuspended?: true;
}

export const SIGNED_IN = {} satisfies Access;
export const ANY_ROLE = { role: 'any' } satisfies Access;
export const SHIPPER = { role: 'shipper' } satisfies Access;
export const DRIVER = { role: 'driver' } satisfies Access;
export const ACTIVE_USER = { role: 'any', verified: true, unsuspended: true } satisfies Access;
export const ACTIVE_SHIPPER = { ...ACTIVE_USER, role: 'shipper' } satisfies Access;
export const ACTIVE_DRIVER = { ...ACTIVE_USER, role: 'driver' } satisfies Access;

/** Type-level only; never set. */
export interface ResultType<Result> {
  readonly type?: Result;
}

/** Declares a call's result type. Results are not validated at run time. */
export function defineResult<Result>(): ResultType<Result> {
  return {};
}

export const NO_RESULT = defineResult<null>();

/**
 * A call whose input has a `request_id` is idempotent: the same id, caller, call and input return
 * the first result, and any other reuse is refused. The id becomes the created document's id.
 */
export interface CallDefinition {
  input: v.GenericSchema;
  result: ResultType<unknown>;
  /** Beside COMMON_ERROR_CODES. */
  errors: readonly ErrorCode[];
}

export interface AppCallDefinition extends CallDefinition {
  access: Access;
}

export type AppCallTable = Record<string, AppCallDefinition>;
export type CallTable = Record<string, CallDefinition>;
