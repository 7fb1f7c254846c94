import type { Access, User } from '@camelbell/domain';
import { RefusalError } from '@camelbell/domain';

/** An ID token outlives its account by up to an hour, so every call checks the user document. */
export function requireLiveUser(user: User | null): User {
  if (user === null || user.deleted_at !== null)
    throw new RefusalError({ code: 'account_deleted' });
  return user;
}

export function assertAccess(user: User, access: Access): void {
  const hasRole = access.role === 'any' ? user.role !== null : user.role === access.role;
  if (access.role && !hasRole) throw new RefusalError({ code: 'forbidden' });
  if (access.unsuspended && user.suspended) throw new RefusalError({ code: 'account_suspended' });
  if (access.verified && user.verify_status !== 'verified') {
    throw new RefusalError({ code: 'not_verified', verify_status: user.verify_status });
  }
}

/** True if the user may take on new business. */
export function isActiveUser(user: User | null): user is User {
  return user?.verify_status === 'verified' && !user.suspended && user.deleted_at === null;
}
