import { randomUUID } from 'node:crypto';
import type { StaffActionOutcome, StaffLogEntry, SupportCallName } from '@camelbell/domain';
import { defineCollection, RefusalError } from '@camelbell/domain';
import type { Transaction } from './transaction';

/** Stored under the user's id by the operator's script. No call writes it. */
export interface StaffMember {
  id: string;
  name: string;
}

export const staffMembers = defineCollection<StaffMember>('staff');
export const staffLog = defineCollection<StaffLogEntry>('staffLog');

export interface StaffCaller {
  staff: StaffMember;
  /** Logs this call in the transaction that carries it out. */
  logAction: (
    tx: Transaction,
    subjectId: string | null,
    reason: string | null,
    outcome?: StaffActionOutcome,
  ) => void;
}

/** A staff member's account can also ship or drive. A colleague must handle its cases. */
export function assertNotOwnCase(staff: StaffMember, userIds: string[]): void {
  if (userIds.includes(staff.id)) throw new RefusalError({ code: 'own_case' });
}

export function createStaffCaller(
  staff: StaffMember,
  action: SupportCallName,
  now: number,
): StaffCaller {
  return {
    staff,
    logAction(tx, subjectId, reason, outcome) {
      const id = randomUUID();
      tx.create(tx.doc(staffLog, id), {
        id,
        staff_id: staff.id,
        staff_name: staff.name,
        action,
        subject_id: subjectId,
        reason,
        outcome: outcome ?? null,
        created_at: now,
      });
    },
  };
}
