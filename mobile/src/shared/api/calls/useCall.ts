import type { AppCallName, CallResult } from '@camelbell/domain';
import { callIdempotently, type RetryOptions, type SendInput } from './callIdempotently';
import { useAction, type ActionState } from './useAction';

/** Returns the action that sends the call `name`. It supplies `request_id` where there is one. */
export function useCall<Name extends AppCallName>(
  name: Name,
  retryOptions?: RetryOptions,
): ActionState<SendInput<Name>, CallResult<Name>> {
  return useAction((input: SendInput<Name>) => callIdempotently(name, input, retryOptions));
}
