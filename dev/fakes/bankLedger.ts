import type { Clock } from '../../functions/src/ports/types';
import type { BankTransfer, TransferOutcome } from './records';
import type { Store } from './store';

export const LEDGER_TABLES = { requests: 'bank-requests', outcomes: 'bank-outcomes' } as const;

export type TransferRequest = Omit<BankTransfer, 'status'>;

export interface BankLedger {
  findTransfer(reference: string): BankTransfer | undefined;
  /** Records `request` as pending. Throws if its reference was used with other terms. */
  openTransfer(request: TransferRequest): BankTransfer;
  /** The first outcome under a reference is final; later ones change nothing. */
  settleTransfer(reference: string, outcome: TransferOutcome): BankTransfer;
  /** Newest first. */
  listTransfers(parties?: string[]): BankTransfer[];
  /** Paid collections less paid payouts. The journal's gateway account is its negative. */
  getNetBalance(): number;
}

/** The fake bank's own record, independent of the product's journal. */
export function createBankLedger(store: Store, clock: Clock): BankLedger {
  const requests = store.openTable<TransferRequest>(LEDGER_TABLES.requests);
  const outcomes = store.openTable<TransferOutcome>(LEDGER_TABLES.outcomes);

  function resolveTransfer(request: TransferRequest): BankTransfer {
    const isExpired = request.expires_at !== null && clock.now() >= request.expires_at;
    const status =
      outcomes.get(request.reference) ??
      (isExpired ? outcomes.setIfAbsent(request.reference, 'declined') : 'pending');
    return { ...request, status };
  }

  function findTransfer(reference: string) {
    const request = requests.get(reference);
    return request && resolveTransfer(request);
  }

  function listTransfers(parties?: string[]) {
    return requests
      .list()
      .filter((request) => !parties || parties.includes(request.party))
      .map(resolveTransfer)
      .reverse()
      .sort((first, second) => second.created_at - first.created_at);
  }

  return {
    findTransfer,
    listTransfers,
    openTransfer(request) {
      const storedRequest = requests.setIfAbsent(request.reference, request);
      if (storedRequest.kind !== request.kind || storedRequest.amount_cny !== request.amount_cny) {
        throw new Error(`Reference ${request.reference} was reused with another kind or amount`);
      }
      return resolveTransfer(storedRequest);
    },
    settleTransfer(reference, outcome) {
      const transfer = findTransfer(reference);
      if (!transfer) throw new Error(`The bank has no transfer with reference ${reference}`);
      return { ...transfer, status: outcomes.setIfAbsent(reference, outcome) };
    },
    getNetBalance: () =>
      listTransfers()
        .filter((transfer) => transfer.status === 'paid')
        .map(({ kind, amount_cny }) => (kind === 'collection' ? amount_cny : -amount_cny))
        .reduce((sum, amountCny) => sum + amountCny, 0),
  };
}
