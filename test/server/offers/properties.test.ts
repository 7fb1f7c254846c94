import type { Load, Offer } from '@camelbell/domain';
import { collections, HOUR_MS, RefusalError, ROLES } from '@camelbell/domain';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { Account, TestWorld } from '../../support';
import { test } from '../../support/market';
import {
  bookInstantly,
  editLoad,
  getLoad,
  INSTANT_BOOKING_TERMS,
  inviteDrivers,
  toOfferKey,
  toThreadKey,
} from '../../support/marketActions';
import { assertMarketConsistent } from '../../support/marketInvariants';

const SEED = Number(process.env.CAMELBELL_SEED ?? 1);
const STEP_COUNT = Number(process.env.CAMELBELL_STEPS ?? 160);
const TIMEOUT_PER_STEP_MS = 1000;
const CLOCK_STEP_MS = 10 * HOUR_MS;

interface ActionContext {
  world: TestWorld;
  load: Load;
  shipper: Account;
  driver: Account;
  /** `shipper` or `driver`. */
  actor: Account;
}

/** An action that needs an offer or an order returns undefined when there is none. */
const ACTIONS = {
  makeOffer: ({ world, load, driver, actor }) =>
    world.counterOffer(actor, { ...toThreadKey(load, driver), load_revision: load.revision }, 2100),
  acceptOffer: ({ world, actor }, offer) => offer && world.acceptOffer(actor, offer),
  withdrawOffer: ({ actor }, offer) => offer && actor.call('withdrawOffer', toOfferKey(offer)),
  declineOffer: ({ actor }, offer) => offer && actor.call('declineOffer', toOfferKey(offer)),
  bookInstantly: ({ driver, load }) =>
    bookInstantly(driver, load, { allow_schedule_conflict: true }),
  inviteDriver: ({ shipper, load, driver }) => inviteDrivers(shipper, load, [driver]),
  declineInvitation: ({ driver, load }) => driver.call('declineInvitation', { load_id: load.id }),
  editLoad: ({ shipper, load }) => editLoad(shipper, load, { weight_t: load.weight_t + 1 }),
  cancelLoad: ({ shipper, load }) => shipper.call('cancelLoad', { load_id: load.id }),
  cancelOrder: ({ actor, load: { order_id } }) =>
    order_id === null ? undefined : actor.call('cancelOrder', { order_id, refund_cny: 0 }),
  advanceClock: ({ world }) => world.clock.advance(CLOCK_STEP_MS),
  runSweep: async ({ world }) => {
    const results = await world.service.runSweep();
    expect(results.filter(({ failedCount }) => failedCount > 0)).toEqual([]);
  },
} satisfies Record<string, (context: ActionContext, offer?: Offer) => unknown>;

type ActionName = keyof typeof ACTIONS;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constant<ActionName>('makeOffer') },
    { weight: 2, arbitrary: fc.constant<ActionName>('acceptOffer') },
    { weight: 1, arbitrary: fc.constant<ActionName>('cancelOrder') },
    { weight: 5, arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])) },
  ),
  loadIndex: fc.constantFrom(0, 1),
  driverIndex: fc.constantFrom(0, 1),
  role: fc.constantFrom(...ROLES),
  /** Counted from the end of the thread's offers, so that some calls name a superseded one. */
  offerIndex: fc.constantFrom(-1, -1, -1, -2),
});

/** Returns false if the action was refused or did not apply. Any other failure is thrown. */
async function attemptAction(name: ActionName, context: ActionContext, offer?: Offer) {
  try {
    return (await ACTIONS[name](context, offer)) !== undefined;
  } catch (error) {
    if (error instanceof RefusalError) return false;
    throw error;
  }
}

test(
  `random bargaining keeps the market consistent (CAMELBELL_SEED=${SEED})`,
  { timeout: STEP_COUNT * TIMEOUT_PER_STEP_MS },
  async ({ world, shipper: firstShipper, otherShipper, driver: firstDriver, rival }) => {
    const shippers = [firstShipper, otherShipper] as const;
    const drivers = [firstDriver, rival] as const;
    const loads: [Load, Load] = [
      await world.postLoad(firstShipper),
      await world.postLoad(otherShipper),
    ];
    const offerHistory: Offer[] = [];
    let acceptanceCount = 0;

    for (const step of fc.sample(fc.noBias(stepArbitrary), { seed: SEED, numRuns: STEP_COUNT })) {
      const shipper = shippers[step.loadIndex];
      const driver = drivers[step.driverIndex];
      let load = await getLoad(world, loads[step.loadIndex]);
      if (load.status === 'cancelled' || load.load_to <= world.clock.now() - CLOCK_STEP_MS) {
        load = await world.postLoad(shipper, INSTANT_BOOKING_TERMS);
        loads[step.loadIndex] = load;
      }
      const threadKey = toThreadKey(load, driver);
      const offer = offerHistory
        .filter(({ load_id, driver_id }) => load_id === load.id && driver_id === driver.id)
        .at(step.offerIndex);
      const actor = step.role === 'shipper' ? shipper : driver;

      const isApplied = await attemptAction(
        step.action,
        { world, load, shipper, driver, actor },
        offer,
      );

      if (isApplied && step.action === 'makeOffer') {
        const filter = { ...threadKey, status: 'active' } as const;
        offerHistory.push(...(await world.listDocuments(collections.offers, filter)));
      }
      if (isApplied && step.action === 'acceptOffer') {
        expect(offer?.from_role, 'author of the accepted offer').not.toBe(step.role);
        acceptanceCount += 1;
      }
      await assertMarketConsistent(world);
    }

    expect(acceptanceCount).toBeGreaterThan(0);
  },
);
