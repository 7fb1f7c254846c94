import type { BankBehaviour } from '../../dev/fakes/records';
import type { Operation, SimulationContext } from './context';
import { advanceClock } from './context';
import type { ModelOrder } from './model/state';
import { getEntry, isEnded } from './model/state';
import type { OrderAction } from './operations';
import { createBooking, createOrderOperation, createSweep, ORDER_ACTIONS } from './operations';
import { createManualResolution, createWithdrawal } from './payoutOperations';
import type { Weighted } from './random';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_JUMPS_MS = [6, 20, 36, 25 * 60, 73 * 60].map((minutes) => minutes * MINUTE_MS);
const MAX_TICK_MS = 20_000;
const MAX_OPEN_ORDER_COUNT = 6;
const RECENT_ITEM_COUNT = 12;

/** Mostly what the order's stage allows, so that orders get far enough to reach every row. */
const LIKELY_ACTIONS: Record<string, Weighted<OrderAction>> = {
  awaiting_payment: [
    [14, 'pay'],
    [2, 'refresh'],
    [2, 'insure'],
    [1, 'cancel'],
  ],
  paid_escrow: [
    [6, 'arrive'],
    [5, 'load'],
    [1, 'cancel'],
    [1, 'dispute'],
  ],
  arrived: [
    [3, 'load'],
    [3, 'cancel'],
    [3, 'dispute'],
  ],
  picked_up: [
    [4, 'ping'],
    [4, 'deliver'],
    [2, 'dispute'],
  ],
  in_transit: [
    [5, 'deliver'],
    [1, 'dispute'],
  ],
  delivered: [
    [2, 'confirm'],
    [1, 'dispute'],
    [2, 'ping'],
  ],
  disputed: [
    [9, 'decide'],
    [1, 'arrive'],
    [1, 'load'],
    [1, 'deliver'],
  ],
};

const DEADLINE_STEP_PERCENTS: Record<string, number> = { awaiting_payment: 4, delivered: 35 };

const BANK_BEHAVIOURS: Weighted<BankBehaviour> = [
  [5, 'pay'],
  [2, 'checkout'],
  [1, 'decline'],
  [1, 'silent'],
  [1, 'lose_reply'],
];

/** Returns the operations that run concurrently in one step. */
type StepGenerator = (context: SimulationContext) => Operation[] | Promise<Operation[]>;

function listOrderIds({ model }: SimulationContext, isMatch: (order: ModelOrder) => boolean) {
  return Object.keys(model.orders).filter((id) => isMatch(getEntry(model.orders, id)));
}

function listOpenOrderIds(context: SimulationContext): string[] {
  return listOrderIds(context, (order) => !isEnded(order));
}

function createLikelyOperation(context: SimulationContext, orderId: string): Operation {
  const { status, hasArrived } = getEntry(context.model.orders, orderId);
  const stage = status === 'paid_escrow' && hasArrived ? 'arrived' : status;
  const action = context.random.pickWeighted(getEntry(LIKELY_ACTIONS, stage));
  return createOrderOperation(context, orderId, action);
}

/** Acts on the order at its deadline or one millisecond before it, with or without the sweep. */
function createDeadlineStep(context: SimulationContext, orderId: string): Operation[] {
  const { random, model } = context;
  const { releaseAt, paymentDueAt } = getEntry(model.orders, orderId);
  const targetTime = (releaseAt ?? paymentDueAt) - random.drawInteger(0, 1);
  advanceClock(context, Math.max(0, targetTime - model.now));
  const operation = createLikelyOperation(context, orderId);
  return random.drawBoolean(50) ? [operation, createSweep(context)] : [operation];
}

const generateLikelyAction: StepGenerator = (context) => {
  const { random, model } = context;
  const orderId = random.pickItem(listOpenOrderIds(context));
  const deadlinePercent = DEADLINE_STEP_PERCENTS[getEntry(model.orders, orderId).status] ?? 0;
  if (random.drawBoolean(deadlinePercent)) return createDeadlineStep(context, orderId);
  return [createLikelyOperation(context, orderId)];
};

const generateBooking: StepGenerator = async (context) =>
  listOpenOrderIds(context).length < MAX_OPEN_ORDER_COUNT
    ? [await createBooking(context)]
    : generateLikelyAction(context);

const generateArbitraryAction: StepGenerator = (context) => {
  const { random, model } = context;
  const orderId = random.pickItem(Object.keys(model.orders).slice(-RECENT_ITEM_COUNT));
  return [createOrderOperation(context, orderId, random.pickItem(ORDER_ACTIONS))];
};

/** The client never got the reply to an earlier call, and sends the same input again. */
const generateRetry: StepGenerator = ({ random, history }) => [
  random.pickItem(history.slice(-RECENT_ITEM_COUNT)),
];

const generateWithdrawal: StepGenerator = (context) => {
  const userIds: Weighted<string> = Object.entries(context.model.users).map(
    ([id, { available }]) => [available >= 10 ? 5 : 1, id],
  );
  return [createWithdrawal(context, context.random.pickWeighted(userIds))];
};

/** With no payout pending, it starts one that the bank leaves unanswered. */
const generateManualResolution: StepGenerator = (context) => {
  const { random, model, world } = context;
  const [payoutId] =
    Object.entries(model.payouts).find(([, { status }]) => status === 'pending') ?? [];
  if (!payoutId) {
    world.paymentGateway.setBehaviour(random.pickItem(['checkout', 'silent', 'lose_reply']));
    return generateWithdrawal(context);
  }
  const { createdAt } = getEntry(model.payouts, payoutId);
  if (random.drawBoolean(40)) advanceClock(context, Math.max(0, createdAt + DAY_MS - model.now));
  return [createManualResolution(context, payoutId)];
};

const generateClockJump: StepGenerator = (context) => {
  advanceClock(context, context.random.pickItem(CLOCK_JUMPS_MS));
  return generateLikelyAction(context);
};

const generateDuplicateCalls: StepGenerator = async (context) => {
  const generateOriginal = context.random.pickWeighted([
    [3, generateLikelyAction],
    [1, generateBooking],
    [1, generateWithdrawal],
  ]);
  const operations = await generateOriginal(context);
  return [...operations, ...operations];
};

const generateRace: StepGenerator = (context) => {
  const { random, model } = context;
  const orderId = random.pickItem(listOpenOrderIds(context));
  const { shipperId, driverId } = getEntry(model.orders, orderId);
  const userId = random.pickItem([shipperId, driverId]);
  const createContender = () =>
    random.drawBoolean(70)
      ? createLikelyOperation(context, orderId)
      : createWithdrawal(context, userId);
  return [createContender(), createContender()];
};

const STEP_GENERATORS: Weighted<StepGenerator> = [
  [108, generateLikelyAction],
  [28, generateBooking],
  [12, generateArbitraryAction],
  [10, generateRetry],
  [16, generateWithdrawal],
  [6, generateManualResolution],
  [10, (context) => [createSweep(context)]],
  [2, generateClockJump],
  [2, generateDuplicateCalls],
  [4, generateRace],
  [1, (context) => [createSweep(context), createSweep(context)]],
];

/** The bank changes its behaviour now and then, and settles pending transfers late. */
function updateBank({ world: { paymentGateway: bank }, random }: SimulationContext): void {
  if (random.drawBoolean(10)) bank.setBehaviour(random.pickWeighted(BANK_BEHAVIOURS));
  for (const { reference, status } of bank.listTransfers()) {
    if (status === 'pending' && random.drawBoolean(5)) {
      bank.settleTransfer(reference, random.drawBoolean(75) ? 'paid' : 'declined');
    }
  }
}

export async function generateStep(context: SimulationContext): Promise<Operation[]> {
  advanceClock(context, context.random.drawInteger(1, MAX_TICK_MS));
  updateBank(context);
  if (listOpenOrderIds(context).length === 0) return generateBooking(context);
  return context.random.pickWeighted(STEP_GENERATORS)(context);
}

/** The bank recovers and settles everything, so one sweep must leave no transfer pending. */
export function generateFinalStep(context: SimulationContext): Operation[] {
  const bank = context.world.paymentGateway;
  bank.setBehaviour('pay');
  for (const { reference } of bank.listTransfers()) bank.settleTransfer(reference, 'paid');
  advanceClock(context, Math.max(...CLOCK_JUMPS_MS));
  const manualResolutions = Object.entries(context.model.payouts)
    .filter(([, payout]) => payout.status === 'pending' && payout.retriesStopped)
    .map(([payoutId]) => createManualResolution(context, payoutId));
  return [...manualResolutions, createSweep(context)];
}
