import type { DisputeDecision, TripStep } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import type { Account, Deal, OrderStage, StaffAccount, TestWorld } from '../../support';
import { test as marketTest } from '../../support/market';

export const REASON = '经核实';

function bindDeal(world: TestWorld, staff: StaffAccount, deal: Deal) {
  const { shipper, driver } = deal;
  const order_id = deal.order.id;
  return {
    ...deal,
    order_id,
    getOrder: () => world.getDocument(collections.orders, order_id),
    advanceTo: (stage: OrderStage) => world.advanceOrder(deal, stage),
    payOrder: (total_cny = 2130) => shipper.call('payOrder', { order_id, total_cny }),
    refreshPayment: () => shipper.call('refreshPayment', { order_id }),
    setInsurance: (cargo_value_cny: number | null) =>
      shipper.call('setOrderInsurance', { order_id, cargo_value_cny }),
    cancelOrder: (party: Account, refund_cny: number) =>
      party.call('cancelOrder', { order_id, refund_cny }),
    markStep: (step: TripStep) => driver.call('markTripStep', { order_id, step, position: null }),
    confirmDelivery: () => shipper.call('confirmDelivery', { order_id }),
    openDispute: (party: Account = shipper) =>
      party.call('openDispute', { order_id, reason: REASON }),
    decideDispute: (decision: DisputeDecision, refund_cny?: number) =>
      staff.call('decideDispute', { order_id, decision, refund_cny, reason: REASON }),
  };
}

export type BoundDeal = ReturnType<typeof bindDeal>;

/** `deal` awaits payment of ¥2,130: freight ¥2,000, information fee ¥100 and premium ¥30. */
export const test = marketTest.extend<{ deal: BoundDeal }>({
  deal: async ({ world, staff, shipper, driver }, provide) => {
    const deal = await world.createDeal({ shipper, driver, load: { cargo_value_cny: 100_000 } });
    await provide(bindDeal(world, staff, deal));
  },
});

/** There is no top-up without an order, so this pays for one and cancels it. */
export async function refundIntoWallet(
  world: TestWorld,
  { shipper, driver }: Deal,
  freightCny: number,
) {
  const deal = await world.createDeal({
    shipper,
    driver,
    price_cny: freightCny,
    stage: 'paid_escrow',
  });
  await world.advanceOrder(deal, 'cancelled');
}

export async function startCheckout(world: TestWorld, deal: BoundDeal) {
  world.paymentGateway.setBehaviour('checkout');
  const outcome = await deal.payOrder();
  world.paymentGateway.setBehaviour('pay');
  return outcome;
}

export function settleLatestTransfer(
  { paymentGateway }: TestWorld,
  outcome: 'paid' | 'declined',
): void {
  const [transfer] = paymentGateway.listTransfers();
  if (!transfer) throw new Error('The fake bank has no transfer to settle');
  paymentGateway.settleTransfer(transfer.reference, outcome);
}
