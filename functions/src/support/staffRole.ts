import { nameSchema, phoneSchema, requireText } from '@camelbell/domain';
import * as v from 'valibot';
import { findOrCreateUser, phoneOwners } from '../accounts/registries';
import type { Database } from '../platform/database';
import { parseInput } from '../platform/input';
import { staffMembers } from '../platform/staff';

const grantSchema = v.object({ phone: phoneSchema, name: requireText(nameSchema) });

/** Returns the staff member's user id. The number need not have signed in before. */
export function grantStaffRole(
  db: Database,
  input: v.InferInput<typeof grantSchema>,
  now: number,
): Promise<string> {
  const { phone, name } = parseInput(grantSchema, input);
  return db.transact(async (tx) => {
    const id = await findOrCreateUser(tx, phone, now);
    tx.set(tx.doc(staffMembers, id), { id, name });
    return id;
  });
}

export async function revokeStaffRole(db: Database, phone: string): Promise<void> {
  const owner = await db.getRequired(db.doc(phoneOwners, parseInput(phoneSchema, phone)));
  await db.doc(staffMembers, owner.user_id).delete();
}
