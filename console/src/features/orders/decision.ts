import type { DisputeDecision, Order, OrderCase } from '@camelbell/domain';
import {
  allowBlank,
  getOrderDistribution,
  listRefundFindings,
  planOrderCommand,
  typedAmountSchema,
} from '@camelbell/domain';
import * as v from 'valibot';

type DecisionContext = Pick<OrderCase, 'order' | 'driver_available_cny'>;

/**
 * `outcome` is `release`, for the driver, or the finding of a decision for the shipper. The output
 * has the previewed refund, so that a refresh during the confirmation cannot change it.
 */
export function createDecisionSchema(orderCase: DecisionContext, now: number) {
  const { order } = orderCase;
  const deductionSchema = v.pipe(
    typedAmountSchema,
    v.minValue(0, 'deduction_out_of_range'),
    v.maxValue(order.freight_cny, 'deduction_out_of_range'),
  );
  return v.pipe(
    v.variant('outcome', [
      v.object({ outcome: v.literal('release'), deduction: allowBlank(deductionSchema) }),
      v.object({ outcome: v.picklist(listRefundFindings(order)), deduction: v.string() }),
    ]),
    v.transform((values): DisputeDecision =>
      values.outcome === 'release'
        ? { event: 'decide_for_driver', deduction_cny: values.deduction ?? 0 }
        : { event: 'decide_for_shipper', finding: values.outcome },
    ),
    v.transform((decision) => {
      const decidedOrder = previewDecision(orderCase, decision, now) ?? order;
      return { decision, refund_cny: getOrderDistribution(decidedOrder).shipper };
    }),
  );
}

/** Returns the order as `decision` would leave it, or null if the order table refuses it. */
export function previewDecision(
  { order, driver_available_cny }: DecisionContext,
  decision: DisputeDecision,
  now: number,
): Order | null {
  const plan = planOrderCommand(order, { ...decision, by: 'support', driver_available_cny, now });
  return plan.kind === 'step' ? plan.after : null;
}
