import type { Operation, SimulationContext } from './context';
import type { Command } from './model/orders';
import {
  bookOrder,
  getCancellationRefund,
  getNeverLoadedRefund,
  recordPing,
  runCommand,
} from './model/orders';
import { setInsurance, startPayment } from './model/payments';
import type { Actor } from './model/state';
import { getEntry, getTotal } from './model/state';
import type { Random } from './random';

const REASON = '模拟';
const PARTIES = ['shipper', 'driver'] as const;
/** The limits, the fee's floor and cap, and values that round at a half. */
const BOUNDARY_FREIGHTS = [50, 409, 410, 2010, 5989, 5990, 200_000];
const BOUNDARY_CARGO_VALUES = [1000, 18_333, 18_334, 25_000, 100_000, 1_000_000];

export const ORDER_ACTIONS = [
  'pay',
  'refresh',
  'insure',
  'cancel',
  'arrive',
  'load',
  'ping',
  'deliver',
  'confirm',
  'dispute',
  'decide',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

function drawCargoValue(random: Random): number | null {
  return random.pickItem([
    null,
    random.pickItem(BOUNDARY_CARGO_VALUES),
    random.drawInteger(1000, 1_000_000),
  ]);
}

/** Posts a load and bargains. The operation is the acceptance. */
export async function createBooking(context: SimulationContext): Promise<Operation> {
  const { world, random, users } = context;
  const shipper = getEntry(users, random.pickItem(context.shipperIds));
  const driver = getEntry(users, random.pickItem(context.driverIds));
  const freight = random.drawBoolean(20)
    ? random.pickItem(BOUNDARY_FREIGHTS)
    : random.drawInteger(50, 8000);
  const cargoValue = drawCargoValue(random);
  const load = await world.postLoad(shipper, { cargo_value_cny: cargoValue });
  const isCountered = random.drawBoolean(25);
  const quote = await world.quoteLoad(driver, load, isCountered ? 9000 : freight);
  const offer = isCountered ? await world.counterOffer(shipper, quote, freight) : quote;

  const orderId = random.drawUuid();
  const input = { request_id: orderId, load_id: load.id, driver_id: driver.id, offer_id: offer.id };
  const booking = { shipperId: shipper.id, driverId: driver.id, freight, cargoValue };
  return {
    label: `accept freight=${freight} cargo_value=${cargoValue}`,
    orderId,
    callService: () => (isCountered ? driver : shipper).call('acceptOffer', input),
    applyToModel: (state) => bookOrder(state, orderId, booking),
  };
}

/** The amounts in the input are the model's at this moment, so a later retry may carry stale ones. */
export function createOrderOperation(
  context: SimulationContext,
  orderId: string,
  action: OrderAction,
): Operation {
  const { random, model, staff } = context;
  const order = getEntry(model.orders, orderId);
  const shipper = getEntry(context.users, order.shipperId);
  const driver = getEntry(context.users, order.driverId);
  const parties = { shipper, driver };
  const key = { order_id: orderId };

  function pairCommand(
    actor: Actor,
    command: Command,
    callService: Operation['callService'],
  ): Operation {
    return {
      label: `${actor} ${Object.values(command).join(' ')}`,
      orderId,
      callService,
      applyToModel: (state) => runCommand(state, orderId, actor, command),
    };
  }

  switch (action) {
    case 'pay': {
      const total = getTotal(order) + (random.drawBoolean(5) ? 1 : 0);
      return {
        label: `pay ${total}`,
        orderId,
        callService: () => shipper.call('payOrder', { ...key, total_cny: total }),
        applyToModel: (state) => startPayment(state, orderId, total),
      };
    }
    case 'refresh':
      return {
        label: action,
        orderId,
        callService: () => shipper.call('refreshPayment', key),
        applyToModel: () => 'ok',
      };
    case 'insure': {
      const cargoValue = drawCargoValue(random);
      return {
        label: `insure ${cargoValue}`,
        orderId,
        callService: () =>
          shipper.call('setOrderInsurance', { ...key, cargo_value_cny: cargoValue }),
        applyToModel: (state) => setInsurance(state, orderId, cargoValue),
      };
    }
    case 'ping': {
      const ping = { lat: 23.02, lng: 113.12, speed_kmh: 60 };
      return {
        label: action,
        orderId,
        callService: () =>
          driver.call('uploadPings', {
            ...key,
            pings: [{ ...ping, recorded_at: context.model.now }],
          }),
        applyToModel: (state) => recordPing(state, orderId),
      };
    }
    case 'cancel': {
      const actor = random.pickItem(PARTIES);
      const expectedRefund = getCancellationRefund(order) + (random.drawBoolean(5) ? 1 : 0);
      return pairCommand(actor, { event: action, expectedRefund }, () =>
        parties[actor].call('cancelOrder', { ...key, refund_cny: expectedRefund }),
      );
    }
    case 'arrive':
    case 'load':
    case 'deliver':
      return pairCommand('driver', { event: action }, () =>
        driver.call('markTripStep', { ...key, step: action, position: null }),
      );
    case 'confirm':
      return pairCommand('shipper', { event: action }, () => shipper.call('confirmDelivery', key));
    case 'dispute': {
      const actor = random.pickItem([...PARTIES, 'support'] as const);
      const input = { ...key, reason: REASON };
      return pairCommand(actor, { event: action }, () =>
        actor === 'support'
          ? staff.call('openDisputeAsSupport', input)
          : parties[actor].call('openDispute', input),
      );
    }
    case 'decide': {
      const input = { ...key, reason: REASON };
      if (random.drawBoolean(30)) {
        const event = 'decide_for_driver';
        const deduction = random.pickItem([
          0,
          0,
          random.drawInteger(1, order.freight),
          order.freight,
        ]);
        return pairCommand('support', { event, deduction }, () =>
          staff.call('decideDispute', { ...input, decision: { event, deduction_cny: deduction } }),
        );
      }
      const finding = random.pickWeighted([
        [1, 'none'],
        [3, 'arrival_upheld'],
        [2, 'never_loaded'],
      ] as const);
      if (finding === 'never_loaded') {
        const decision = { event: 'decide_for_shipper', finding } as const;
        const expectedRefund = getNeverLoadedRefund(model, order);
        return pairCommand('support', { ...decision, expectedRefund }, () =>
          staff.call('decideDispute', { ...input, decision, refund_cny: expectedRefund }),
        );
      }
      const decision = { event: 'decide_for_shipper', finding } as const;
      return pairCommand('support', decision, () =>
        staff.call('decideDispute', { ...input, decision }),
      );
    }
  }
}

export function createSweep({ world }: SimulationContext): Operation {
  return {
    label: 'sweep',
    isSweep: true,
    callService: () => world.service.runSweep(),
    applyToModel: () => 'ok',
  };
}
