import { collections, type User } from '@camelbell/domain';
import { queryClient } from '@/shared/api/queryClient';
import { getSessionUserId } from '@/shared/session/sessionStore';

/** Returns the user's document from the app's cache. */
export function findSignedInUser(): User | undefined {
  const userId = getSessionUserId();
  return queryClient.getQueryData<User>(['document', userId, collections.users.path, userId]);
}
