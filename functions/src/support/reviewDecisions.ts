import type { ReviewSummary, Truck, User } from '@camelbell/domain';
import { collections, RefusalError } from '@camelbell/domain';
import { endDriverListings, scheduleCleanup } from '../accounts/cleanup';
import { identities, plateOwners } from '../accounts/registries';
import { reviews, saveVehicle } from '../accounts/reviews';
import { extractSurname } from '../accounts/surname';
import { saveSuspension } from '../accounts/suspension';
import { defineHandler, defineTransaction } from '../platform/handler';
import { computeKeyedHash } from '../platform/hash';
import { createInputRefusal } from '../platform/input';
import { listPage } from '../platform/paging';
import { photos } from '../platform/photos';
import { assertNotOwnCase } from '../platform/staff';
import type { Transaction } from '../platform/transaction';

function listReviewRefs(tx: Transaction, { review_id }: { review_id: string }) {
  return [tx.doc(reviews, review_id)];
}

/** Deletes a review and its photo, and reads what the decision needs. */
async function dequeueReview(tx: Transaction, reviewId: string, idHash?: string | null) {
  const review = await tx.get(tx.doc(reviews, reviewId));
  if (!review) throw new RefusalError({ code: 'already_decided' });
  const [user] = await tx.getAll([
    tx.doc(collections.users, review.user_id),
    tx.doc(collections.profiles, review.user_id),
    tx.doc(collections.vehicles, review.user_id),
    ...(review.truck ? [tx.doc(plateOwners, review.truck.plate)] : []),
    ...(idHash ? [tx.doc(identities, idHash)] : []),
  ]);
  if (!user || user.deleted_at !== null) throw new RefusalError({ code: 'already_decided' });
  tx.delete(tx.doc(reviews, reviewId));
  tx.delete(tx.doc(photos, reviewId));
  return { review, user };
}

async function approveIdentity(
  tx: Transaction,
  review: ReviewSummary,
  user: User,
  idHash: string,
  now: number,
) {
  if (idHash !== user.id_number_hash) throw new RefusalError({ code: 'id_number_mismatch' });
  const identityRef = tx.doc(identities, idHash);
  const identity = await tx.get(identityRef);
  const userIds = identity?.user_ids ?? { shipper: null, driver: null };
  if (userIds[review.role] !== null) throw new RefusalError({ code: 'id_number_in_use' });

  const suspended = user.suspended || (identity?.suspended ?? false);
  tx.set(identityRef, { suspended, user_ids: { ...userIds, [review.role]: user.id } });
  const verifiedUser: User = { ...user, verify_status: 'verified' };
  tx.set(tx.doc(collections.users, user.id), verifiedUser);
  if (suspended) await saveSuspension(tx, verifiedUser, suspended, now);

  const profileRef = tx.doc(collections.profiles, user.id);
  const surname = extractSurname(review.legal_name);
  tx.set(profileRef, { ...(await tx.getRequired(profileRef)), surname });
}

async function approveTruck(tx: Transaction, review: ReviewSummary, truck: Truck): Promise<void> {
  const ownerRef = tx.doc(plateOwners, truck.plate);
  const [owner, previous] = await tx.getAll([
    ownerRef,
    tx.doc(collections.vehicles, review.user_id),
  ]);
  if (owner && owner.driver_id !== review.user_id) throw new RefusalError({ code: 'plate_in_use' });
  if (previous?.verified) tx.delete(tx.doc(plateOwners, previous.plate));
  tx.set(ownerRef, { driver_id: review.user_id });
  saveVehicle(tx, review, truck, true);
}

const approveReview = defineTransaction('approveReview', {
  listRefs: listReviewRefs,
  async run(input, { tx, settings, staff, logAction, now }) {
    const idHash = input.id_number && computeKeyedHash(settings, 'id_number', input.id_number);
    const { review, user } = await dequeueReview(tx, input.review_id, idHash);
    assertNotOwnCase(staff, [user.id]);

    if (review.kind === 'identity') {
      if (!idHash) throw createInputRefusal('id_number', 'required');
      await approveIdentity(tx, review, user, idHash, now);
    } else {
      await endDriverListings(tx, user.id, now);
      scheduleCleanup(tx, user.id, now);
    }
    if (review.truck) await approveTruck(tx, review, review.truck);
    logAction(tx, user.id, null);
    return null;
  },
});

const rejectReview = defineTransaction('rejectReview', {
  listRefs: listReviewRefs,
  async run({ review_id, reason }, { tx, logAction }) {
    const { review, user } = await dequeueReview(tx, review_id);
    if (review.kind === 'identity') {
      const userRef = tx.doc(collections.users, user.id);
      tx.set(userRef, { ...user, verify_status: 'rejected', reject_reason: reason });
    } else {
      const vehicleRef = tx.doc(collections.vehicles, user.id);
      const vehicle = await tx.getRequired(vehicleRef);
      tx.set(vehicleRef, { ...vehicle, pending_change: null, change_reject_reason: reason });
    }
    logAction(tx, user.id, reason);
    return null;
  },
});

const listReviews = defineHandler('listReviews', ({ cursor }, { db }) =>
  listPage(db.collection(reviews), { orderBy: 'created_at', direction: 'asc', cursor }),
);

export const reviewHandlers = [listReviews, approveReview, rejectReview];
