import { describe, expect, it } from 'vitest';
import {
  applyCommands,
  ARRIVE,
  buildOrder,
  CANCEL,
  CONFIRM,
  DECIDE_FOR_DRIVER,
  DECIDE_FOR_SHIPPER,
  DELIVER,
  DISPUTE,
  MARK_LOADED,
  PAY,
} from '../testing/fixtures';
import { getHeldForDriver, getOrderDistribution } from './transfers';

const UPHOLD_ARRIVAL = { ...DECIDE_FOR_SHIPPER, finding: 'arrival_upheld' };
const FIND_NEVER_LOADED = { ...DECIDE_FOR_SHIPPER, finding: 'never_loaded' };
const DISPUTED_AFTER_LOADING = [MARK_LOADED, DISPUTE];

/** The ending, its commands after payment, [shipper, driver, insurer], points and policy status. */
const ENDINGS = [
  ['cancelled before Arrived', [CANCEL], [2130, 0, 0], 0, 'void'],
  ['cancelled by the driver', [{ ...CANCEL, by: 'driver' }], [2130, 0, 0], 0, 'void'],
  ['cancelled after Arrived', [ARRIVE, CANCEL], [2030, 100, 0], 0, 'void'],
  ['refunded before Loaded', [ARRIVE, DISPUTE, DECIDE_FOR_SHIPPER], [2130, 0, 0], 0, 'void'],
  ['refunded, arrival upheld', [ARRIVE, DISPUTE, UPHOLD_ARRIVAL], [2030, 100, 0], 0, 'void'],
  [
    'refunded after Loaded',
    [...DISPUTED_AFTER_LOADING, DECIDE_FOR_SHIPPER],
    [2000, 100, 30],
    0,
    'active',
  ],
  [
    'refunded as never loaded',
    [...DISPUTED_AFTER_LOADING, { ...FIND_NEVER_LOADED, driver_available_cny: 900 }],
    [2130, 0, 0],
    0,
    'void',
  ],
  [
    'refunded as never loaded, with ¥40 left in the wallet',
    [...DISPUTED_AFTER_LOADING, { ...FIND_NEVER_LOADED, driver_available_cny: 40 }],
    [2070, 60, 0],
    0,
    'void',
  ],
  [
    'refunded, with Loaded marked only during the dispute',
    [DISPUTE, MARK_LOADED, DECIDE_FOR_SHIPPER],
    [2130, 0, 0],
    0,
    'void',
  ],
  ['completed', [MARK_LOADED, DELIVER, CONFIRM], [0, 2100, 30], 200, 'active'],
  [
    'completed by support before Loaded',
    [DISPUTE, DECIDE_FOR_DRIVER],
    [0, 2100, 30],
    200,
    'active',
  ],
  [
    'completed with ¥300 deducted',
    [...DISPUTED_AFTER_LOADING, { ...DECIDE_FOR_DRIVER, deduction_cny: 300 }],
    [300, 1800, 30],
    170,
    'active',
  ],
];

describe.each(ENDINGS)('a ¥2,130 order %s', (_ending, commands, shares, points, policyStatus) => {
  const order = applyCommands([PAY, ...commands]);
  const [shipper, driver, insurer] = shares;

  it(`gives the shipper ¥${shipper}, the driver ¥${driver} and the insurer ¥${insurer}`, () => {
    expect(getOrderDistribution(order)).toEqual({ shipper, driver, insurer, escrow: 0 });
  });

  it(`grants ${points} points`, () => {
    expect(order.points).toBe(points);
  });

  it(`leaves the policy ${policyStatus}`, () => {
    expect(order.policy_status).toBe(policyStatus);
  });
});

describe.each([
  ['before payment', [], 0, 0],
  ['after payment', [PAY], 2130, 2100],
  ['after Loaded', [PAY, MARK_LOADED], 2000, 2000],
  ['after steps marked during a dispute', [PAY, DISPUTE, MARK_LOADED, DELIVER], 2130, 2100],
])('escrow %s', (_stage, commands, escrowCny, heldForDriverCny) => {
  it(`holds ¥${escrowCny}`, () => {
    expect(applyCommands(commands).escrow_cny).toBe(escrowCny);
  });

  it(`holds ¥${heldForDriverCny} for the driver`, () => {
    expect(getHeldForDriver(applyCommands(commands))).toBe(heldForDriverCny);
  });
});

describe('the policy', () => {
  it.each([
    ['quoted at booking', [], 'quoted'],
    ['active at payment', [PAY], 'active'],
    ['void if the order is cancelled unpaid', [CANCEL], 'void'],
  ])('is %s', (_description, commands, expected) => {
    expect(applyCommands(commands).policy_status).toBe(expected);
  });
});

describe('an uninsured order', () => {
  const order = applyCommands([PAY, MARK_LOADED, DELIVER, CONFIRM], buildOrder(null));

  it('has no policy', () => {
    expect(order.policy_status).toBeNull();
  });

  it('records no premium transfer', () => {
    const transfers = order.timeline.flatMap((entry) => entry.transfers);
    expect(transfers.map(({ purpose }) => purpose)).toEqual(['payment', 'info_fee', 'freight']);
  });
});
