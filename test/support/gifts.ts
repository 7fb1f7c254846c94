import { randomUUID } from 'node:crypto';
import type { Gift } from '@camelbell/domain';
import type { Account, StaffAccount } from '../../dev/scenario';
import type { TestWorld } from './testWorld';

export function saveGift(staff: StaffAccount, gift: Gift, stock_change: number) {
  const { id: gift_id, name, name_en, points_cost } = gift;
  const terms = { gift_id, name, name_en, points_cost, stock_change };
  return staff.call('saveGift', { request_id: randomUUID(), ...terms, reason: '调整库存' });
}

export async function createGift(staff: StaffAccount, terms: Pick<Gift, 'points_cost' | 'stock'>) {
  const gift: Gift = { id: randomUUID(), name: '保温杯', name_en: 'Vacuum flask', ...terms };
  await saveGift(staff, gift, gift.stock);
  return gift;
}

export function redeemGift(shipper: Account, { id: gift_id, points_cost }: Gift) {
  const terms = { gift_id, points_cost, shipping_address: '佛山市季华路1号' };
  return shipper.call('redeemGift', { request_id: randomUUID(), ...terms });
}

/** Sets the balance directly, for tests that are not about earning points. */
export function seedPoints(world: TestWorld, shipper: Account, points: number) {
  return world.firestore.doc(`wallets/${shipper.id}`).update({ points });
}
