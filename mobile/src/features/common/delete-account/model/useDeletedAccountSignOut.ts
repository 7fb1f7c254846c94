import type { User } from '@camelbell/domain';
import { useEffect } from 'react';
import { useCallQuery, type QueryState } from '@/shared/api';
import { signOutDeletedAccount } from './deletedSession';

/**
 * Clears the phone when its account was deleted elsewhere. Security rules deny a deleted user's
 * document as they deny a request without a valid token, so a call tells the two apart.
 */
export function useDeletedAccountSignOut(userState: QueryState<User | null>): void {
  const isDenied = userState.error?.kind === 'refusal';
  const { error } = useCallQuery('syncClock', isDenied ? {} : null);
  const isMissing = userState.isConfirmed && userState.data === null;
  const isDeleted = isMissing || error?.refusal?.code === 'account_deleted';

  useEffect(() => {
    if (isDeleted) void signOutDeletedAccount();
  }, [isDeleted]);
}
