import { hash } from 'node:crypto';
import type { SimulationContext } from './context';
import type { GatewayExchange, Invocation } from './faults';
import { applyDeadline, isDeadlineDue } from './model/orders';
import { settleCollection, settlePayout } from './model/payments';
import type { ModelState } from './model/state';
import { getEntry } from './model/state';

/** An atomic change of the model. `apply` returns false if it cannot happen in that state. */
interface Effect {
  isOptional: boolean;
  apply(state: ModelState): boolean;
}

/** References are `collection_<order id>_<number from 1>` and `payout_<withdrawal id>`. */
export function parseReference(reference: string) {
  const [kind, id = '', collectionNumber] = reference.split('_');
  return { kind, id, index: Number(collectionNumber) - 1 };
}

/** The server may ask the gateway only for a transfer that the model has, on the same terms. */
function createRequestCheck(
  { users, model }: SimulationContext,
  { reference, terms }: GatewayExchange,
): Effect {
  const { kind, id, index } = parseReference(reference);
  return {
    isOptional: false,
    apply(state) {
      if (terms === null) return true;
      if (kind === 'collection') {
        const order = getEntry(state.orders, id);
        return order.collections[index]?.amount === terms.amount && order.shipperId === terms.party;
      }
      const payout = state.payouts[id];
      if (!payout || model.payouts[id]?.retriesStopped) return false;
      return (
        payout.amount === terms.amount && getEntry(users, payout.userId).legal_name === terms.party
      );
    },
  };
}

/** A final status must be recorded, unless the server crashed. "Not found" is final after expiry. */
function createSettlement({ reference, status }: GatewayExchange, hasCrashed: boolean): Effect {
  const { kind, id, index } = parseReference(reference);
  return {
    isOptional: hasCrashed || status === 'not_found',
    apply(state) {
      if (kind === 'payout') {
        if (!(id in state.payouts)) return false;
        settlePayout(state, id, status === 'paid');
        return true;
      }
      const order = getEntry(state.orders, id);
      if (index >= order.collections.length) return false;
      if (status === 'not_found' && state.now < order.paymentDueAt) return false;
      applyDeadline(state, id);
      settleCollection(state, id, index, status === 'paid');
      return true;
    },
  };
}

/** A sweep must apply every passed deadline. A call may apply that of its own order. */
function listDeadlineEffects(model: ModelState, invocations: Invocation[]): Effect[] {
  const hasSweep = invocations.some(({ operation }) => operation.isSweep);
  const calledOrderIds = invocations.map(({ operation }) => operation.orderId);
  return Object.entries(model.orders)
    .filter(
      ([id, order]) => isDeadlineDue(order, model.now) && (hasSweep || calledOrderIds.includes(id)),
    )
    .map(([id]) => ({
      isOptional: !hasSweep,
      apply(state) {
        applyDeadline(state, id);
        return true;
      },
    }));
}

function listEffects(context: SimulationContext, invocation: Invocation): Effect[] {
  const { operation, outcome, exchanges, hasCrashed } = invocation;
  const finalExchanges = exchanges.filter(
    ({ status }) => status !== 'pending' && status !== 'no_reply',
  );
  return [
    { isOptional: false, apply: (state) => operation.applyToModel(state) === outcome },
    ...exchanges.map((exchange) => createRequestCheck(context, exchange)),
    ...finalExchanges.map((exchange) => createSettlement(exchange, hasCrashed)),
  ];
}

/**
 * Yields each state that the model reaches by some sequential order of the step's effects in which
 * every call has the outcome that the server gave.
 */
export function listPossibleStates(context: SimulationContext, invocations: Invocation[]) {
  const effects = [
    ...listDeadlineEffects(context.model, invocations),
    ...invocations.flatMap((invocation) => listEffects(context, invocation)),
  ];
  const visitedKeys = new Set<string>();

  function* searchInterleavings(state: ModelState, remaining: Effect[]): Generator<ModelState> {
    const remainingIndexes = remaining.map((effect) => effects.indexOf(effect));
    const key = hash(
      'sha256',
      JSON.stringify([remainingIndexes, state.users, state.orders, state.payouts]),
    );
    if (visitedKeys.has(key)) return;
    visitedKeys.add(key);

    if (remaining.every(({ isOptional }) => isOptional)) yield state;
    for (const effect of remaining) {
      const nextState = structuredClone(state);
      if (!effect.apply(nextState)) continue;
      yield* searchInterleavings(
        nextState,
        remaining.filter((other) => other !== effect),
      );
    }
  }
  return searchInterleavings(context.model, effects);
}
