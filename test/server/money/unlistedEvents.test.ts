import { DAY_MS, HOUR_MS, MINUTE_MS, RefusalError } from '@camelbell/domain';
import { expect } from 'vitest';
import type { OrderStage, TestWorld } from '../../support';
import { readMoneyDocuments } from './books';
import { REASON, test } from './fixtures';

/** `otherShipper` and `otherDriver` are verified users who are not parties to the order. */
const ACTORS = ['shipper', 'driver', 'support', 'otherShipper', 'otherDriver'] as const;
type Actor = (typeof ACTORS)[number];

const SHIPPERS: Actor[] = ['shipper', 'otherShipper'];
const DRIVERS: Actor[] = ['driver', 'otherDriver'];

/** The actors whose role may make the call at all. */
const CALLERS_BY_EVENT = {
  pay: SHIPPERS,
  cancel: [...SHIPPERS, ...DRIVERS],
  arrive: DRIVERS,
  load: DRIVERS,
  ping: DRIVERS,
  deliver: DRIVERS,
  confirm: SHIPPERS,
  dispute: [...ACTORS],
  decide_for_driver: ['support'] as Actor[],
  decide_for_shipper: ['support'] as Actor[],
};
type OrderCall = keyof typeof CALLERS_BY_EVENT;
type Attempt = `${Actor} ${OrderCall}`;

const ATTEMPTS = ACTORS.flatMap((actor) =>
  Object.keys(CALLERS_BY_EVENT).map((event) => `${actor} ${event}` as Attempt),
);

interface State {
  name: string;
  stage: keyof typeof HISTORY_BY_STAGE;
  /** Applied after `stage` is reached. */
  calls?: Attempt[];
  elapsedMs?: number;
  /** The attempts for which the order table has a row. */
  listed: Attempt[];
  /** How long the clock can run without an effect. Unlimited by default. */
  idleMs?: number;
}

const LOADED_HISTORY: Attempt[] = ['shipper pay', 'driver arrive', 'driver load'];
const HISTORY_BY_STAGE = {
  awaiting_payment: [],
  paid_escrow: ['shipper pay'],
  arrived: ['shipper pay', 'driver arrive'],
  picked_up: LOADED_HISTORY,
  in_transit: LOADED_HISTORY,
  delivered: [...LOADED_HISTORY, 'driver deliver'],
} satisfies Partial<Record<OrderStage, Attempt[]>>;

const DISPUTES: Attempt[] = ['shipper dispute', 'driver dispute', 'support dispute'];

const STATES: State[] = [
  {
    name: 'awaiting_payment',
    stage: 'awaiting_payment',
    listed: ['shipper pay', 'shipper cancel', 'driver cancel'],
    idleMs: 30 * MINUTE_MS - 1,
  },
  {
    name: 'paid_escrow',
    stage: 'paid_escrow',
    listed: ['driver arrive', 'driver load', 'shipper cancel', 'driver cancel', ...DISPUTES],
  },
  { name: 'arrived', stage: 'arrived', listed: ['driver load', 'shipper cancel', ...DISPUTES] },
  { name: 'picked_up', stage: 'picked_up', listed: ['driver ping', 'driver deliver', ...DISPUTES] },
  { name: 'in_transit', stage: 'in_transit', listed: ['driver deliver', ...DISPUTES] },
  {
    name: 'delivered',
    stage: 'delivered',
    listed: ['shipper confirm', ...DISPUTES],
    idleMs: 72 * HOUR_MS - 1,
  },
  {
    name: 'disputed before Arrived',
    stage: 'paid_escrow',
    calls: ['support dispute'],
    listed: [
      'driver arrive',
      'driver load',
      'driver deliver',
      'support decide_for_driver',
      'support decide_for_shipper',
    ],
  },
  {
    name: 'disputed after Delivered',
    stage: 'delivered',
    calls: ['shipper dispute'],
    listed: ['support decide_for_driver', 'support decide_for_shipper'],
  },
  { name: 'completed by the shipper', stage: 'delivered', calls: ['shipper confirm'], listed: [] },
  { name: 'completed by the clock', stage: 'delivered', elapsedMs: 72 * HOUR_MS, listed: [] },
  {
    name: 'completed by support',
    stage: 'arrived',
    calls: ['driver dispute', 'support decide_for_driver'],
    listed: [],
  },
  {
    name: 'refunded',
    stage: 'picked_up',
    calls: ['shipper dispute', 'support decide_for_shipper'],
    listed: [],
  },
  { name: 'cancelled unpaid', stage: 'awaiting_payment', calls: ['shipper cancel'], listed: [] },
  { name: 'cancelled after payment', stage: 'paid_escrow', calls: ['driver cancel'], listed: [] },
  {
    name: 'cancelled by the clock',
    stage: 'awaiting_payment',
    elapsedMs: 30 * MINUTE_MS,
    listed: [],
  },
];

function parseAttempt(attempt: Attempt) {
  return attempt.split(' ') as [Actor, OrderCall];
}

function sendCall(
  { service, clock }: TestWorld,
  userId: string,
  event: OrderCall,
  order: { id: string; escrow_cny: number },
) {
  const order_id = order.id;
  const dispute = { order_id, reason: REASON };
  switch (event) {
    case 'pay':
      return service.callApp(userId, 'payOrder', { order_id, total_cny: 2130 });
    case 'cancel':
      return service.callApp(userId, 'cancelOrder', { order_id, refund_cny: order.escrow_cny });
    case 'arrive':
    case 'load':
    case 'deliver':
      return service.callApp(userId, 'markTripStep', { order_id, step: event, position: null });
    case 'ping': {
      const pings = [{ lat: 23, lng: 113, speed_kmh: 50, recorded_at: clock.now() }];
      return service.callApp(userId, 'uploadPings', { order_id, pings });
    }
    case 'confirm':
      return service.callApp(userId, 'confirmDelivery', { order_id });
    case 'dispute':
      return service.callApp(userId, 'openDispute', dispute);
    case 'decide_for_driver':
      return service.callSupport(userId, 'decideDispute', {
        ...dispute,
        decision: { event, deduction_cny: 0 },
      });
    case 'decide_for_shipper':
      return service.callSupport(userId, 'decideDispute', {
        ...dispute,
        decision: { event, finding: 'none' },
      });
  }
}

/** A ping is never refused, because the phone uploads its queue whatever became of the order. */
function getExpectedOutcome({ stage, calls = [] }: State, attempt: Attempt): string {
  const [actor, event] = parseAttempt(attempt);
  if (!CALLERS_BY_EVENT[event].includes(actor)) return 'forbidden';
  if (actor === 'otherShipper' || actor === 'otherDriver') return 'not_found';
  const harmlessAttempts = ['driver ping', ...HISTORY_BY_STAGE[stage], ...calls];
  return harmlessAttempts.includes(attempt) ? 'ok' : 'order_state_changed';
}

async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof RefusalError) return error.refusal.code;
    throw error;
  }
}

test.for(STATES)(
  'each event that the table omits is refused or a harmless repeat: $name',
  async (state, { world, deal, shipper, driver, staff, otherShipper, rival }) => {
    const actors = {
      shipper,
      driver,
      support: staff,
      otherShipper,
      otherDriver: rival,
    };
    const order = await deal.advanceTo(state.stage);
    function sendAttempt(attempt: Attempt) {
      if (attempt === 'support dispute') {
        return staff.call('openDisputeAsSupport', { order_id: order.id, reason: REASON });
      }
      const [actor, event] = parseAttempt(attempt);
      return sendCall(world, actors[actor].id, event, order);
    }
    for (const attempt of state.calls ?? []) await sendAttempt(attempt);
    world.clock.advance(state.elapsedMs ?? 0);
    await world.service.runSweep();
    const documentsBefore = await readMoneyDocuments(world);

    for (const attempt of ATTEMPTS.filter((attempt) => !state.listed.includes(attempt))) {
      expect
        .soft(await getOutcome(sendAttempt(attempt)), attempt)
        .toBe(getExpectedOutcome(state, attempt));
    }
    world.clock.advance(state.idleMs ?? 100 * DAY_MS);
    await world.service.runSweep();

    expect(await readMoneyDocuments(world)).toEqual(documentsBefore);
  },
);
