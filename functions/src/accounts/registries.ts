import { randomUUID } from 'node:crypto';
import type { Role } from '@camelbell/domain';
import { collections, defineCollection } from '@camelbell/domain';
import type { Transaction } from '../platform/transaction';

/** Unique indexes. Each is keyed by the unique value, so a transaction can claim it. */

/** Stored under the ID number's keyed hash. A suspended one outlives its accounts. */
export interface Identity {
  suspended: boolean;
  user_ids: Record<Role, string | null>;
}

export const identities = defineCollection<Identity>('identities');
export const plateOwners = defineCollection<{ driver_id: string }>('plateOwners');
export const phoneOwners = defineCollection<{ user_id: string }>('phoneOwners');

/** Returns the id of the user with this E.164 number, creating the user if there is none. */
export async function findOrCreateUser(tx: Transaction, phone: string, now: number) {
  const ownerRef = tx.doc(phoneOwners, phone);
  const owner = await tx.get(ownerRef);
  if (owner) return owner.user_id;

  const id = randomUUID();
  tx.create(ownerRef, { user_id: id });
  tx.create(tx.doc(collections.users, id), {
    id,
    phone,
    role: null,
    legal_name: null,
    id_number_hash: null,
    verify_status: 'unverified',
    reject_reason: null,
    suspended: false,
    created_at: now,
    deleted_at: null,
  });
  return id;
}
