import type * as v from 'valibot';
import { accountCalls, signInCalls } from './accounts';
import type { ResultType } from './define';
import { loadCalls } from './loads';
import { offerCalls } from './offers';
import { orderCalls } from './orders';
import { supportCalls } from './support';
import { truckCalls } from './trucks';
import { walletCalls } from './wallet';

/** The calls that the `app` function serves. */
export const appCalls = {
  ...accountCalls,
  ...loadCalls,
  ...offerCalls,
  ...truckCalls,
  ...orderCalls,
  ...walletCalls,
};

export const allCalls = { ...signInCalls, ...appCalls, ...supportCalls };

export type SignInCallName = keyof typeof signInCalls;
export type AppCallName = keyof typeof appCalls;
export type SupportCallName = keyof typeof supportCalls;
export type CallName = keyof typeof allCalls;

/** What a client sends. */
export type CallInput<Name extends CallName> = v.InferInput<(typeof allCalls)[Name]['input']>;
/** What a handler receives. */
export type ParsedCallInput<Name extends CallName> = v.InferOutput<
  (typeof allCalls)[Name]['input']
>;
export type CallResult<Name extends CallName> =
  (typeof allCalls)[Name]['result'] extends ResultType<infer Result> ? Result : never;

/** The request body of the `app` and `support` functions. The sign-in calls have no envelope. */
export interface CallRequest<Name extends CallName = CallName> {
  name: Name;
  input: CallInput<Name>;
}

/** The response body of the `app` and `support` functions. */
export interface CallResponse<Name extends CallName = CallName> {
  result: CallResult<Name>;
  server_time: number;
}
