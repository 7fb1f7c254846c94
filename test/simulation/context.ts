import type { StaffAccount, TestWorld, UserAccount } from '../support';
import { generateCardNumber } from '../../dev/scenario';
import type { ModelState, Outcome } from './model/state';
import type { Random } from './random';
import { createRandom } from './random';

/** Few users, so that orders and withdrawals compete for the same wallets. */
const SHIPPER_NAMES = ['陈甲', '陈乙'];
const DRIVER_NAMES = ['王甲', '王乙', '王丙'];

/** One call to the real service, paired with what the model says it does. */
export interface Operation {
  label: string;
  orderId?: string;
  isSweep?: boolean;
  callService(): Promise<unknown>;
  applyToModel(state: ModelState): Outcome;
}

export interface SimulationContext {
  world: TestWorld;
  random: Random;
  staff: StaffAccount;
  users: Record<string, UserAccount & { cardId: string }>;
  shipperIds: string[];
  driverIds: string[];
  model: ModelState;
  /** Every operation so far, oldest first. */
  history: Operation[];
}

export async function createContext(world: TestWorld, seed: number): Promise<SimulationContext> {
  const random = createRandom(seed);
  const users: SimulationContext['users'] = {};
  const model: ModelState = {
    now: world.clock.now(),
    users: {},
    orders: {},
    payouts: {},
    insurer: 0,
    deposited: 0,
    reachedRows: [],
  };

  async function registerUser(account: UserAccount): Promise<string> {
    const input = { request_id: random.drawUuid(), card_number: generateCardNumber() };
    const { card } = await account.call('addCard', input);
    users[account.id] = { ...account, cardId: card.id };
    model.users[account.id] = { available: 0, points: 0 };
    return account.id;
  }

  const shipperIds: string[] = [];
  const driverIds: string[] = [];
  for (const legal_name of SHIPPER_NAMES) {
    shipperIds.push(await registerUser(await world.createShipper({ legal_name })));
  }
  for (const legal_name of DRIVER_NAMES) {
    driverIds.push(await registerUser(await world.createDriver({ legal_name })));
  }
  const staff = await world.getStaff();
  return { world, random, staff, users, shipperIds, driverIds, model, history: [] };
}

export function advanceClock({ world, model }: SimulationContext, durationMs: number): void {
  world.clock.advance(durationMs);
  model.now += durationMs;
}
