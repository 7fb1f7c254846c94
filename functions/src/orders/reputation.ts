import type { Order, Profile, Role } from '@camelbell/domain';
import { collections, getPartyId } from '@camelbell/domain';
import type { Transaction } from '../platform/transaction';

/** The documents that `updateProfile` reads, for either role. */
export function listProfileRefs(tx: Transaction, order: Order) {
  return [
    tx.doc(collections.profiles, order.shipper_id),
    tx.doc(collections.profiles, order.driver_id),
    tx.doc(collections.familiarTrucks(order.shipper_id), order.driver_id),
  ] as const;
}

/** Changes one party's public profile, and its copy in this shipper's familiar trucks. */
export async function updateProfile(
  tx: Transaction,
  order: Order,
  role: Role,
  getChanges: (profile: Profile) => Partial<Profile>,
): Promise<void> {
  const profileRef = tx.doc(collections.profiles, getPartyId(order, role));
  const familiarRef = tx.doc(collections.familiarTrucks(order.shipper_id), order.driver_id);
  const [storedProfile, familiarTruck] = await tx.getAll([profileRef, familiarRef]);
  if (!storedProfile) return;

  const profile = { ...storedProfile, ...getChanges(storedProfile) };
  tx.set(profileRef, profile);
  if (role === 'driver' && familiarTruck)
    tx.set(familiarRef, { ...familiarTruck, driver: profile });
}
