import type { Operation, SimulationContext } from './context';
import { advanceClock } from './context';
import { recordPayoutOutcome, reservePayout, stopPayoutRetries } from './model/payments';
import { getEntry } from './model/state';

const REASON = '已与银行核实';
const MIN_WITHDRAWAL = 10;
const BANK_ENQUIRY_DURATION_MS = 120_000;

export function createWithdrawal(context: SimulationContext, userId: string): Operation {
  const { random, model } = context;
  const user = getEntry(context.users, userId);
  const { available } = getEntry(model.users, userId);
  const drawnAmount = random.pickWeighted([
    [4, available],
    [1, available - 7],
    [1, available + 1],
    [2, random.drawInteger(0, available)],
  ]);
  const amount = Math.max(MIN_WITHDRAWAL, drawnAmount);
  const input = { request_id: random.drawUuid(), amount_cny: amount, card_id: user.cardId };
  return {
    label: `withdraw ${amount} user=${user.legal_name} payout=${input.request_id}`,
    callService: () => user.call('withdrawBalance', input),
    applyToModel: (state) => reservePayout(state, input.request_id, userId, amount),
  };
}

/** Returns whether the bank has paid. It settles a transfer that it still holds as pending. */
function confirmWithBank(context: SimulationContext, payoutId: string): boolean {
  const bank = context.world.paymentGateway;
  advanceClock(context, BANK_ENQUIRY_DURATION_MS);
  const transfer = bank.listTransfers().find(({ reference }) => reference.endsWith(payoutId));
  if (!transfer) return false;
  const outcome = context.random.pickItem(['paid', 'declined'] as const);
  return bank.settleTransfer(transfer.reference, outcome).status === 'paid';
}

/** Support stops the retries first. After that it records what the bank confirms. */
export function createManualResolution(context: SimulationContext, payoutId: string): Operation {
  const input = { payout_id: payoutId, reason: REASON };
  if (!getEntry(context.model.payouts, payoutId).retriesStopped) {
    return {
      label: `stop_retries payout=${payoutId}`,
      callService: () => context.staff.call('stopPayoutRetries', input),
      applyToModel: (state) => stopPayoutRetries(state, payoutId),
    };
  }
  const isPaid = confirmWithBank(context, payoutId);
  const outcome = isPaid ? 'done' : 'failed';
  return {
    label: `record_outcome ${outcome} payout=${payoutId}`,
    callService: () => context.staff.call('recordPayoutOutcome', { ...input, outcome }),
    applyToModel: (state) => recordPayoutOutcome(state, payoutId, isPaid),
  };
}
