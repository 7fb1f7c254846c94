import type { AppCallName, SupportCallName } from '@camelbell/domain';
import { appCalls, collections, RefusalError } from '@camelbell/domain';
import { assertAccess, requireLiveUser } from './access';
import type { Database } from './database';
import type { Reader, Ref } from './reader';
import { createStaffCaller, staffMembers } from './staff';

/** The access check of one call. */
export interface Gate {
  /** Empty before sign-in. */
  userId: string;
  /** The documents that `authorize` reads. */
  refs: readonly Ref[];
  /**
   * Returns the properties that the handler's context gains: `user`, or those of `StaffCaller`.
   * @throws RefusalError if the caller may not make the call.
   */
  authorize(reader: Reader, now: number): Promise<object>;
}

export const SIGN_IN_GATE: Gate = { userId: '', refs: [], authorize: async () => ({}) };

export function createAppGate(db: Database, userId: string, name: AppCallName): Gate {
  const userRef = db.doc(collections.users, userId);
  return {
    userId,
    refs: [userRef],
    async authorize(reader) {
      const user = requireLiveUser(await reader.get(userRef));
      assertAccess(user, appCalls[name].access);
      return { user };
    },
  };
}

export function createSupportGate(db: Database, userId: string, name: SupportCallName): Gate {
  const refs = [db.doc(collections.users, userId), db.doc(staffMembers, userId)] as const;
  return {
    userId,
    refs,
    async authorize(reader, now) {
      const [user, staff] = await reader.getAll(refs);
      requireLiveUser(user);
      if (!staff) throw new RefusalError({ code: 'forbidden' });
      return createStaffCaller(staff, name, now);
    },
  };
}
