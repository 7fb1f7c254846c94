import { useEffect, useEffectEvent } from 'react';
import type { ActionState } from './useAction';

/**
 * Completes an action whose reply was lost: once `isApplied`, which the caller reads from live
 * data, is true, it clears the action's error and calls `onApplied`.
 */
export function useLostReplyRecovery(
  action: Pick<ActionState<never, unknown>, 'error' | 'reset'>,
  isApplied: boolean,
  onApplied: () => void,
): void {
  const isRecovered = isApplied && action.error?.isOutcomeUnknown === true;
  const completeAction = useEffectEvent(() => {
    action.reset();
    onApplied();
  });

  useEffect(() => {
    if (isRecovered) completeAction();
  }, [isRecovered]);
}
