import type { ReviewSummary, Truck } from '@camelbell/domain';
import { collections, defineCollection, RefusalError } from '@camelbell/domain';
import { defineTransaction } from '../platform/handler';
import { computeKeyedHash } from '../platform/hash';
import { createInputRefusal } from '../platform/input';
import { savePhoto } from '../platform/photos';
import { requireFound } from '../platform/reader';
import type { Transaction } from '../platform/transaction';

/** The pending reviews. The decision deletes a review and its photo, which has the same id. */
export const reviews = defineCollection<ReviewSummary>('reviews');

function openReview(tx: Transaction, review: ReviewSummary, photo: string): void {
  tx.create(tx.doc(reviews, review.id), review);
  savePhoto(tx, review.id, photo, { owner_id: review.user_id, viewer_ids: [] });
}

/** The vehicle takes the id of the review that describes it. */
export function saveVehicle(
  tx: Transaction,
  review: ReviewSummary,
  truck: Truck,
  verified: boolean,
): void {
  tx.set(tx.doc(collections.vehicles, review.user_id), {
    ...truck,
    id: review.id,
    driver_id: review.user_id,
    verified,
    pending_change: null,
    change_reject_reason: null,
  });
}

export const submitVerification = defineTransaction('submitVerification', {
  listRefs: () => [],
  async run(input, { tx, settings, user, now }) {
    const truck = user.role === 'driver' ? input.truck : null;
    if (user.role === 'driver' && !truck) throw createInputRefusal('truck', 'required');
    if (user.verify_status === 'pending' || user.verify_status === 'verified') {
      throw new RefusalError({ code: 'verification_already_submitted' });
    }
    tx.set(tx.doc(collections.users, user.id), {
      ...user,
      legal_name: input.legal_name,
      id_number_hash: computeKeyedHash(settings, 'id_number', input.id_number),
      verify_status: 'pending',
      reject_reason: null,
    });
    const review: ReviewSummary = {
      id: input.request_id,
      kind: 'identity',
      user_id: user.id,
      role: user.role,
      phone: user.phone,
      legal_name: input.legal_name,
      truck,
      created_at: now,
    };
    openReview(tx, review, input.photo);
    if (truck) saveVehicle(tx, review, truck, false);
    return null;
  },
});

export const submitVehicleChange = defineTransaction('submitVehicleChange', {
  listRefs: (tx, _input, userId) => [tx.doc(collections.vehicles, userId)],
  async run({ request_id, truck, photo }, { tx, user, now }) {
    const vehicleRef = tx.doc(collections.vehicles, user.id);
    const vehicle = await tx.getRequired(vehicleRef);
    if (vehicle.pending_change) throw new RefusalError({ code: 'verification_already_submitted' });

    tx.set(vehicleRef, { ...vehicle, pending_change: truck, change_reject_reason: null });
    const review: ReviewSummary = {
      id: request_id,
      kind: 'vehicle',
      user_id: user.id,
      role: user.role,
      phone: user.phone,
      legal_name: requireFound(user.legal_name),
      truck,
      created_at: now,
    };
    openReview(tx, review, photo);
    return null;
  },
});
