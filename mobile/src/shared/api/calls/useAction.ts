import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { toApiError, type ApiError } from '../apiError';
import { useIsOffline } from '../network';
import { useErrorMessage } from '../useErrorMessage';

export type ActionOutcome<Result> = { ok: true; result: Result } | { ok: false; error: ApiError };

export interface ActionState<Input, Result> {
  /** Never rejects. The function's identity is stable. */
  send: (input: Input) => Promise<ActionOutcome<Result>>;
  isPending: boolean;
  isOffline: boolean;
  /** The error of the last `send`, until the next one or `reset`. */
  error: ApiError | null;
  errorMessage: string | null;
  reset: () => void;
}

/** Tracks a write that the user starts. It is never retried, saved or replayed. */
export function useAction<Input, Result>(
  runAction: (input: Input) => Promise<Result>,
): ActionState<Input, Result> {
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { mutateAsync, isPending, error, reset } = useMutation<Result, ApiError, Input>({
    mutationFn: (input) =>
      runAction(input).catch((cause: unknown) => Promise.reject(toApiError(cause))),
  });

  const send = useCallback(
    async (input: Input): Promise<ActionOutcome<Result>> => {
      try {
        return { ok: true, result: await mutateAsync(input) };
      } catch (cause) {
        return { ok: false, error: toApiError(cause) };
      }
    },
    [mutateAsync],
  );

  const errorMessage = error === null ? null : getErrorMessage(error);
  return { send, isPending, isOffline, error, errorMessage, reset };
}
