import { AsyncLocalStorage } from 'node:async_hooks';
import { RefusalError } from '@camelbell/domain';
import type { TestWorld } from '../support';
import type { Operation } from './context';
import type { Outcome } from './model/state';

/**
 * - `crash`: once the gateway has answered, the invocation starts no further transaction.
 * - `lost_commit_reply`: each transaction commits and then runs again, as after a commit timeout.
 */
export type Fault = 'none' | 'crash' | 'lost_commit_reply';

export interface GatewayExchange {
  reference: string;
  /** The amount and the payer's id or payee's name. Null for a status look-up. */
  terms: { amount: number; party: string } | null;
  status: 'paid' | 'declined' | 'pending' | 'not_found' | 'no_reply';
}

export interface Invocation {
  operation: Operation;
  fault: Fault;
  hasCrashed: boolean;
  exchanges: GatewayExchange[];
  outcome: Outcome;
  result?: unknown;
}

class InjectedCrash extends Error {}

/** Wraps the world's gateway and transactions. Returns a function that runs one invocation. */
export function installFaults({ paymentGateway, firestore }: TestWorld) {
  const invocations = new AsyncLocalStorage<Invocation>();

  async function recordExchange<Response extends { status: GatewayExchange['status'] } | null>(
    request: Omit<GatewayExchange, 'status'>,
    responsePromise: Promise<Response>,
  ): Promise<Response> {
    const invocation = invocations.getStore();
    if (!invocation) throw new Error(`Gateway request ${request.reference} has no invocation`);
    const exchange: GatewayExchange = { ...request, status: 'no_reply' };
    invocation.exchanges.push(exchange);
    const response = await responsePromise;
    exchange.status = response?.status ?? 'not_found';
    invocation.hasCrashed = invocation.fault === 'crash';
    return response;
  }

  const bank = { ...paymentGateway };
  paymentGateway.requestCollection = (request) => {
    const terms = { amount: request.amount_cny, party: request.payer_id };
    return recordExchange({ reference: request.reference, terms }, bank.requestCollection(request));
  };
  paymentGateway.findCollection = (reference) =>
    recordExchange({ reference, terms: null }, bank.findCollection(reference));
  paymentGateway.requestPayout = (request) => {
    const terms = { amount: request.amount_cny, party: request.payee_name };
    return recordExchange({ reference: request.reference, terms }, bank.requestPayout(request));
  };

  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = async (body, options) => {
    const invocation = invocations.getStore();
    if (invocation?.hasCrashed) throw new InjectedCrash();
    if (invocation?.fault === 'lost_commit_reply') await runTransaction(body, options);
    return runTransaction(body, options);
  };

  return async function invokeOperation(operation: Operation, fault: Fault): Promise<Invocation> {
    const invocation: Invocation = {
      operation,
      fault,
      hasCrashed: false,
      exchanges: [],
      outcome: 'ok',
    };
    try {
      invocation.result = await invocations.run(invocation, operation.callService);
    } catch (error) {
      if (error instanceof RefusalError) {
        invocation.outcome = error.refusal.code;
      } else if (!(error instanceof InjectedCrash)) {
        throw new Error(`Operation "${operation.label}" threw with fault=${fault}`, {
          cause: error,
        });
      }
    }
    return invocation;
  };
}
