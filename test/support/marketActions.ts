import { randomUUID } from 'node:crypto';
import type { CallInput, Load, LoadInput, Offer, Truck } from '@camelbell/domain';
import { collections, getThreadId, toLoadInput } from '@camelbell/domain';
import type { Account, StaffAccount } from '../../dev/scenario';
import { SAMPLE_PHOTO } from '../../dev/scenario';
import type { TestWorld } from './testWorld';

/** Calls and reads that many server tests make, with their routine arguments filled in. */

type ThreadKey = Pick<Offer, 'load_id' | 'driver_id'>;

export const INSTANT_BOOKING_TERMS = { target_price_cny: 2000, instant_booking: true };

export function toOfferKey({ id, load_id, driver_id }: Offer) {
  return { load_id, driver_id, offer_id: id };
}

export function toThreadKey(load: Load, driver: Account): ThreadKey {
  return { load_id: load.id, driver_id: driver.id };
}

export function getLoad(world: TestWorld, { id }: Load) {
  return world.getDocument(collections.loads, id);
}

export function getOffer(world: TestWorld, { id }: Offer) {
  return world.getDocument(collections.offers, id);
}

export function getUser(world: TestWorld, { id }: Account) {
  return world.getDocument(collections.users, id);
}

export function getThread(world: TestWorld, { load_id, driver_id }: ThreadKey) {
  return world.getDocument(collections.threads, getThreadId(load_id, driver_id));
}

export function advanceClockTo(world: TestWorld, epochMs: number): void {
  world.clock.advance(epochMs - world.clock.now());
}

export function editLoad(shipper: Account, load: Load, changes: Partial<LoadInput>) {
  const input = { ...toLoadInput(load, null), ...changes };
  return shipper.call('editLoad', { load_id: load.id, load: input });
}

export function sendMessage(author: Account, { load_id, driver_id }: ThreadKey, text = '你好') {
  return author.call('sendMessage', { request_id: randomUUID(), load_id, driver_id, text });
}

export function inviteDrivers(shipper: Account, load: Load, drivers: Account[]) {
  const driver_ids = drivers.map(({ id }) => id);
  return shipper.call('inviteDrivers', { load_id: load.id, driver_ids });
}

export function bookInstantly(
  driver: Account,
  load: Load,
  overrides: Partial<CallInput<'bookInstantly'>> = {},
) {
  return driver.call('bookInstantly', {
    request_id: randomUUID(),
    load_id: load.id,
    load_revision: load.revision,
    price_cny: INSTANT_BOOKING_TERMS.target_price_cny,
    ...overrides,
  });
}

export function addTruckByPlate(shipper: Account, plate: string, note = '') {
  const source = { kind: 'plate', plate } as const;
  return shipper.call('addFamiliarTruck', { request_id: randomUUID(), source, note });
}

export function suspendUser(staff: StaffAccount, user: Account) {
  return staff.call('setSuspension', { user_id: user.id, suspended: true, reason: '涉嫌诈骗' });
}

/** Returns the id of the review. */
export async function submitVehicleChange(driver: Account, truck: Truck): Promise<string> {
  const request_id = randomUUID();
  await driver.call('submitVehicleChange', { request_id, truck, photo: SAMPLE_PHOTO });
  return request_id;
}

export function sendSupportMessage(account: Account, text: string) {
  return account.call('sendSupportMessage', { request_id: randomUUID(), text });
}
