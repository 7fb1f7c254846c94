import type { Coordinates, Load, LoadInput, Order, OrderStatus, TripStep } from '@camelbell/domain';
import { collections, getShipperTotal } from '@camelbell/domain';
import type { Account, AccountBuilders, DriverAccount, UserAccount } from './accounts';
import { createDocumentAccess } from './documents';
import { createLoadBuilders } from './loads';
import type { Transport } from './transport';

/** `arrived` is `paid_escrow` with `arrived_at` set. */
export type OrderStage = OrderStatus | 'arrived';

export interface OrderParties {
  shipper: Account;
  driver: Account;
  order: Pick<Order, 'id'>;
}

export interface Deal {
  shipper: UserAccount;
  driver: DriverAccount;
  /** As posted. */
  load: Load;
  order: Order;
}

export interface DealOptions {
  stage?: OrderStage;
  shipper?: UserAccount;
  driver?: DriverAccount;
  price_cny?: number;
  load?: Partial<LoadInput>;
}

const DELIVERY_STAGES: OrderStage[] = [
  'awaiting_payment',
  'paid_escrow',
  'arrived',
  'picked_up',
  'in_transit',
  'delivered',
  'completed',
];

function getOrderStage(order: Order): OrderStage {
  return order.status === 'paid_escrow' && order.arrived_at !== null ? 'arrived' : order.status;
}

/** A dispute, refund or cancellation branches off at the first stage that allows it. */
function listStagesBetween(current: OrderStage, target: OrderStage): OrderStage[] {
  if (current === target) return [];
  if (target === 'cancelled') return [target];
  if (target === 'refunded') return [...listStagesBetween(current, 'disputed'), target];
  if (target === 'disputed') {
    return current === 'awaiting_payment' ? ['paid_escrow', target] : [target];
  }
  return DELIVERY_STAGES.slice(
    DELIVERY_STAGES.indexOf(current) + 1,
    DELIVERY_STAGES.indexOf(target) + 1,
  );
}

export function createOrderBuilders(transport: Transport, accounts: AccountBuilders) {
  const { getDocument } = createDocumentAccess(transport.firestore);
  const { postLoad, quoteLoad, acceptOffer } = createLoadBuilders(transport);

  async function enterStage({ shipper, driver }: OrderParties, order: Order, stage: OrderStage) {
    const { id: order_id, load } = order;
    const markStep = (step: TripStep, { lat, lng }: Coordinates) =>
      driver.call('markTripStep', { order_id, step, position: { lat, lng } });

    switch (stage) {
      case 'paid_escrow':
        return shipper.call('payOrder', { order_id, total_cny: getShipperTotal(order) });
      case 'arrived':
        return markStep('arrive', load.origin);
      case 'picked_up':
        return markStep('load', load.origin);
      case 'in_transit': {
        // The ping must be later than Loaded, also under a frozen clock.
        const recorded_at = (await transport.getServerTime()) + 1;
        const ping = { lat: load.origin.lat, lng: load.origin.lng, speed_kmh: 40, recorded_at };
        return driver.call('uploadPings', { order_id, pings: [ping] });
      }
      case 'delivered':
        return markStep('deliver', load.dest);
      case 'completed':
        return shipper.call('confirmDelivery', { order_id });
      case 'disputed':
        return shipper.call('openDispute', { order_id, reason: '货物有破损，数量与运单不符' });
      case 'refunded': {
        const decision = { event: 'decide_for_shipper', finding: 'none' } as const;
        const staff = await accounts.getStaff();
        return staff.call('decideDispute', { order_id, decision, reason: '经核实，退款给货主' });
      }
      case 'cancelled': {
        const refund_cny = order.escrow_cny - (order.arrived_at === null ? 0 : order.info_fee_cny);
        return shipper.call('cancelOrder', { order_id, refund_cny });
      }
      case 'awaiting_payment':
        throw new Error(`Order ${order_id} cannot be advanced from ${order.status}`);
    }
  }

  /** Makes each call that leads from the order's current stage to `target`. */
  async function advanceOrder(parties: OrderParties, target: OrderStage): Promise<Order> {
    let order = await getDocument(collections.orders, parties.order.id);
    for (const stage of listStagesBetween(getOrderStage(order), target)) {
      await enterStage(parties, order, stage);
      order = await getDocument(collections.orders, order.id);
    }
    if (getOrderStage(order) !== target) {
      throw new Error(`Order ${order.id} is ${getOrderStage(order)}, expected ${target}`);
    }
    return order;
  }

  /** Posts, quotes and accepts, with new verified accounts unless they are given. */
  async function createDeal(options: DealOptions = {}): Promise<Deal> {
    const shipper = options.shipper ?? (await accounts.createShipper());
    const driver = options.driver ?? (await accounts.createDriver());
    const load = await postLoad(shipper, options.load);
    const order = await acceptOffer(shipper, await quoteLoad(driver, load, options.price_cny));
    const deal = { shipper, driver, load, order };
    return options.stage ? { ...deal, order: await advanceOrder(deal, options.stage) } : deal;
  }

  return { createDeal, advanceOrder };
}
