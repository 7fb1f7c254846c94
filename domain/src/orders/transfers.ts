import type { Order, OrderCharges, OrderParty, OrderTransfer, RefundFinding } from '../model';
import { getShipperTotal } from '../money';

type EscrowState = OrderCharges & Pick<Order, 'escrow_cny'>;

function createRelease(
  to: OrderParty,
  purpose: OrderTransfer['purpose'],
  amountCny: number,
): OrderTransfer {
  return { from: 'escrow', to, purpose, amount_cny: amountCny };
}

/** True from payment until the information fee and the premium leave escrow. */
export function isInfoFeeHeld(order: EscrowState): boolean {
  return order.escrow_cny === getShipperTotal(order);
}

export function getPaymentTransfers(order: EscrowState): OrderTransfer[] {
  return [
    { from: 'shipper', to: 'escrow', purpose: 'payment', amount_cny: getShipperTotal(order) },
  ];
}

export function getFullRefundTransfers(order: EscrowState): OrderTransfer[] {
  return [createRelease('shipper', 'refund', order.escrow_cny)];
}

export function getArrivalRefundTransfers(order: EscrowState): OrderTransfer[] {
  return [
    createRelease('driver', 'info_fee', order.info_fee_cny),
    createRelease('shipper', 'refund', order.escrow_cny - order.info_fee_cny),
  ];
}

export function getPickupTransfers(order: EscrowState): OrderTransfer[] {
  return [
    createRelease('driver', 'info_fee', order.info_fee_cny),
    createRelease('insurer', 'premium', order.premium_cny),
  ];
}

export function getCompletionTransfers(order: EscrowState, deductionCny: number): OrderTransfer[] {
  return [
    ...(isInfoFeeHeld(order) ? getPickupTransfers(order) : []),
    createRelease('driver', 'freight', order.freight_cny - deductionCny),
    createRelease('shipper', 'refund', deductionCny),
  ];
}

export function getDisputeRefundTransfers(
  order: EscrowState,
  finding: RefundFinding,
  driverAvailableCny: number,
): OrderTransfer[] {
  switch (finding) {
    case 'none':
      return getFullRefundTransfers(order);
    case 'arrival_upheld':
      return getArrivalRefundTransfers(order);
    case 'never_loaded':
      return [
        ...getFullRefundTransfers(order),
        { from: 'insurer', to: 'shipper', purpose: 'refund', amount_cny: order.premium_cny },
        {
          from: 'driver',
          to: 'shipper',
          purpose: 'refund',
          amount_cny: Math.min(order.info_fee_cny, driverAvailableCny),
        },
      ];
  }
}

/** Returns how much of the shipper's payment each party holds. All zero before payment. */
export function getOrderDistribution(order: Pick<Order, 'timeline'>): Record<OrderParty, number> {
  const distribution = { shipper: 0, driver: 0, escrow: 0, insurer: 0 };
  for (const transfer of order.timeline.flatMap((entry) => entry.transfers)) {
    if (transfer.purpose !== 'payment') distribution[transfer.from] -= transfer.amount_cny;
    distribution[transfer.to] += transfer.amount_cny;
  }
  return distribution;
}

/** Returns the part of the escrow balance that goes to the driver if the order completes. */
export function getHeldForDriver(order: EscrowState): number {
  return isInfoFeeHeld(order) ? order.escrow_cny - order.premium_cny : order.escrow_cny;
}
