import type { User } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { requireFound } from '../platform/reader';
import type { Transaction } from '../platform/transaction';
import { endDriverListings, scheduleCleanup } from './cleanup';
import { identities } from './registries';

/** Marks the ID number of a verified user, and returns every account that shares it. */
async function setIdentitySuspension(tx: Transaction, user: User, suspended: boolean) {
  if (user.verify_status !== 'verified' || user.id_number_hash === null) return [user];
  const identityRef = tx.doc(identities, user.id_number_hash);
  const identity = await tx.getRequired(identityRef);
  tx.set(identityRef, { ...identity, suspended });

  const userIds = Object.values(identity.user_ids).filter((id) => id !== null);
  const users = await tx.getAll(userIds.map((id) => tx.doc(collections.users, id)));
  return users.map(requireFound);
}

/** Sets `suspended` on `subject` and every account with its ID number. Returns those accounts. */
export async function saveSuspension(
  tx: Transaction,
  subject: User,
  suspended: boolean,
  now: number,
): Promise<User[]> {
  const users = await setIdentitySuspension(tx, subject, suspended);
  for (const user of users) {
    tx.set(tx.doc(collections.users, user.id), { ...user, suspended });
    if (suspended) scheduleCleanup(tx, user.id, now);
    if (suspended && user.role === 'driver') await endDriverListings(tx, user.id, now);
  }
  return users;
}
