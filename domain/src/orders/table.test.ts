import { describe, expect, it } from 'vitest';
import { ORDER_ACTORS, ORDER_EVENTS, ORDER_STATUSES } from '../model';
import {
  applyCommands,
  ARRIVE,
  buildCommand,
  CANCEL,
  CONFIRM,
  DECIDE_FOR_DRIVER,
  DECIDE_FOR_SHIPPER,
  DELIVER,
  DISPUTE,
  MARK_LOADED,
  NOW,
  PAY,
  PING,
} from '../testing/fixtures';
import { HOUR_MS } from '../time';
import { planOrderCommand } from './steps';

const DISPUTES = {
  'shipper dispute': 'disputed',
  'driver dispute': 'disputed',
  'support dispute': 'disputed',
};
const DECISIONS = {
  'support decide_for_driver': 'completed',
  'support decide_for_shipper': 'refunded',
};
const EXPIRE_PAYMENT = buildCommand('expire_payment', 'clock', { now: NOW + HOUR_MS });
const AUTO_RELEASE = buildCommand('auto_release', 'clock', { now: NOW + 72 * HOUR_MS });

/**
 * The business rules, stated independently of ORDER_TRANSITIONS: each state, the commands that
 * reach it, and the status after each "actor event" that it allows before any deadline.
 */
const STATES = [
  [
    'awaiting_payment',
    [],
    { 'shipper pay': 'paid_escrow', 'shipper cancel': 'cancelled', 'driver cancel': 'cancelled' },
  ],
  [
    'paid_escrow',
    [PAY],
    {
      'driver arrive': 'paid_escrow',
      'driver load': 'picked_up',
      'shipper cancel': 'cancelled',
      'driver cancel': 'cancelled',
      ...DISPUTES,
    },
  ],
  [
    'paid_escrow after Arrived',
    [PAY, ARRIVE],
    { 'driver load': 'picked_up', 'shipper cancel': 'cancelled', ...DISPUTES },
  ],
  [
    'picked_up',
    [PAY, ARRIVE, MARK_LOADED],
    { 'driver ping': 'in_transit', 'driver deliver': 'delivered', ...DISPUTES },
  ],
  ['in_transit', [PAY, ARRIVE, MARK_LOADED, PING], { 'driver deliver': 'delivered', ...DISPUTES }],
  [
    'delivered',
    [PAY, ARRIVE, MARK_LOADED, DELIVER],
    { 'shipper confirm': 'completed', ...DISPUTES },
  ],
  [
    'disputed before Arrived',
    [PAY, DISPUTE],
    {
      'driver arrive': 'disputed',
      'driver load': 'disputed',
      'driver deliver': 'disputed',
      ...DECISIONS,
    },
  ],
  [
    'disputed by the driver after Loaded',
    [PAY, ARRIVE, MARK_LOADED, { ...DISPUTE, by: 'driver' }],
    { 'driver deliver': 'disputed', ...DECISIONS },
  ],
  ['disputed after Delivered', [PAY, ARRIVE, MARK_LOADED, DELIVER, DISPUTE], DECISIONS],
  ['completed by the shipper', [PAY, ARRIVE, MARK_LOADED, DELIVER, CONFIRM], {}],
  ['completed by the clock', [PAY, ARRIVE, MARK_LOADED, DELIVER, AUTO_RELEASE], {}],
  ['completed by support', [PAY, DISPUTE, DECIDE_FOR_DRIVER], {}],
  ['refunded', [PAY, DISPUTE, DECIDE_FOR_SHIPPER], {}],
  ['cancelled unpaid', [CANCEL], {}],
  ['cancelled by the clock', [EXPIRE_PAYMENT], {}],
  ['cancelled after Arrived', [PAY, ARRIVE, CANCEL], {}],
];

/** Plans every actor and event on `order`, and returns the plans of one kind by "actor event". */
function listPlans(order, kind) {
  return ORDER_ACTORS.flatMap((actor) =>
    ORDER_EVENTS.map((event) => [
      `${actor} ${event}`,
      planOrderCommand(order, buildCommand(event, actor, { now: order.updated_at })),
    ]),
  ).filter(([, plan]) => plan.kind === kind);
}

it('covers every order status', () => {
  const statuses = STATES.map(([, history]) => applyCommands(history).status);
  expect(new Set(statuses)).toEqual(new Set(ORDER_STATUSES));
});

describe.each(STATES)('an order that is %s', (_state, history, expectedSteps) => {
  const order = applyCommands(history);

  it('changes only by the listed actors and events', () => {
    const steps = listPlans(order, 'step').map(([key, plan]) => [key, plan.after.status]);
    expect(Object.fromEntries(steps)).toEqual(expectedSteps);
  });

  it("treats only an actor's own applied steps as repeats", () => {
    const repeats = listPlans(order, 'repeat').map(([key]) => key);
    expect(new Set(repeats)).toEqual(new Set(history.map(({ by, event }) => `${by} ${event}`)));
  });
});

describe('Loaded without Arrived', () => {
  const order = applyCommands([PAY, MARK_LOADED]);

  it('records the arrival', () => {
    expect(order.arrived_at).toBe(NOW);
  });

  it('makes a late Arrived a repeat', () => {
    expect(planOrderCommand(order, ARRIVE).kind).toBe('repeat');
  });
});

describe('a dispute decision', () => {
  it.each([
    ['a deduction above the freight', [DISPUTE], { ...DECIDE_FOR_DRIVER, deduction_cny: 2001 }],
    [
      'an upheld arrival without Arrived',
      [DISPUTE],
      { ...DECIDE_FOR_SHIPPER, finding: 'arrival_upheld' },
    ],
    [
      'an upheld arrival after the fee was paid',
      [MARK_LOADED, DISPUTE],
      { ...DECIDE_FOR_SHIPPER, finding: 'arrival_upheld' },
    ],
    ['"never loaded" before Loaded', [DISPUTE], { ...DECIDE_FOR_SHIPPER, finding: 'never_loaded' }],
    [
      'other terms than the recorded decision',
      [DISPUTE, DECIDE_FOR_DRIVER],
      { ...DECIDE_FOR_DRIVER, deduction_cny: 300 },
    ],
  ])('is refused with %s', (_description, history, decision) => {
    expect(planOrderCommand(applyCommands([PAY, ...history]), decision).kind).toBe('refusal');
  });
});
