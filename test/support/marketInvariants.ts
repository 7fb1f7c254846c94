import type { Load, Offer, Order, Thread } from '@camelbell/domain';
import { collections, isOrderEnded } from '@camelbell/domain';
import { expect } from 'vitest';
import { driverActivities, shipperActivities } from '../../functions/src/accounts/activity';
import type { TestWorld } from './testWorld';

interface MarketState {
  loads: Load[];
  threads: Thread[];
  activeOffers: Offer[];
  orders: Order[];
}

function assertThreadConsistent(thread: Thread, { activeOffers }: MarketState): void {
  const threadOffers = activeOffers.filter(
    ({ load_id, driver_id }) => load_id === thread.load_id && driver_id === thread.driver_id,
  );
  const expectedOffers = thread.status === 'negotiating' ? [thread.offer] : [];
  expect(threadOffers, 'active offers of one driver on one load').toEqual(expectedOffers);
}

function assertLoadConsistent(load: Load, state: MarketState): void {
  const belongsToLoad = ({ load_id }: { load_id: string }) => load_id === load.id;
  const threads = state.threads.filter(belongsToLoad);
  const activeOfferCount = state.activeOffers.filter(belongsToLoad).length;
  const invitationCount = threads.filter(({ status }) => status === 'invited').length;
  const liveOrderIds = state.orders
    .filter((order) => belongsToLoad(order) && order.status !== 'cancelled')
    .map(({ id }) => id);

  expect(liveOrderIds, 'live orders').toEqual(load.status === 'booked' ? [load.order_id] : []);
  expect(load.quote_count, 'quote_count').toBe(activeOfferCount);
  expect(load.invitation_count, 'invitation_count').toBe(invitationCount);
  expect(load.thread_count ?? 0, 'thread_count').toBe(threads.length);
  for (const { status } of threads) {
    const isThreadOpen = status !== 'closed' && status !== 'booked';
    expect(isThreadOpen, `${status} thread of a ${load.status} load`).toBe(load.status === 'open');
  }
}

async function assertShipperConsistent(world: TestWorld, id: string, { loads }: MarketState) {
  const { open_load_count } = await world.getDocument(shipperActivities, id);
  const openLoads = loads.filter((load) => load.shipper_id === id && load.status === 'open');
  expect(open_load_count, 'open_load_count').toBe(openLoads.length);
}

async function assertDriverConsistent(world: TestWorld, id: string, state: MarketState) {
  const { negotiations, trips } = await world.getDocument(driverActivities, id);
  const offers = state.activeOffers.filter(({ driver_id }) => driver_id === id);
  const undeliveredOrders = state.orders.filter(
    (order) => order.driver_id === id && !isOrderEnded(order) && order.delivered_at === null,
  );
  expect(negotiations.map(({ load_id }) => load_id).toSorted(), 'negotiations').toEqual(
    offers.map(({ load_id }) => load_id).toSorted(),
  );
  expect(trips.map(({ order_id }) => order_id).toSorted(), 'trips').toEqual(
    undeliveredOrders.map((order) => order.id).toSorted(),
  );
}

/** Asserts one active offer per driver and load, one live order per load, and exact counters. */
export async function assertMarketConsistent(world: TestWorld): Promise<void> {
  const [loads, threads, offers, orders, profiles] = await Promise.all([
    world.listDocuments(collections.loads),
    world.listDocuments(collections.threads),
    world.listDocuments(collections.offers),
    world.listDocuments(collections.orders),
    world.listDocuments(collections.profiles),
  ]);
  const activeOffers = offers.filter(({ status }) => status === 'active');
  const acceptedOffers = offers.filter(({ status }) => status === 'accepted');
  const state = { loads, threads, activeOffers, orders };

  expect(acceptedOffers, 'accepted offers').toHaveLength(orders.length);
  for (const thread of threads) assertThreadConsistent(thread, state);
  for (const load of loads) assertLoadConsistent(load, state);
  await Promise.all(
    profiles.map(({ id, role }) =>
      role === 'shipper'
        ? assertShipperConsistent(world, id, state)
        : assertDriverConsistent(world, id, state),
    ),
  );
}
