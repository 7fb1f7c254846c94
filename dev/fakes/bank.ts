import { createHash } from 'node:crypto';
import type { Clock, CollectionResponse, PaymentGateway } from '../../functions/src/ports/types';
import type { BankLedger, TransferRequest } from './bankLedger';
import { createBankLedger } from './bankLedger';
import type { BankBehaviour, BankTransfer } from './records';
import type { Store } from './store';

const DEFAULT_BEHAVIOUR_KEY = 'default';
const NO_REPLY_MESSAGE = 'The fake bank is set not to reply';

export interface FakeBank
  extends PaymentGateway, Pick<BankLedger, 'settleTransfer' | 'listTransfers' | 'getNetBalance'> {
  /** `parties` are payers' user ids and payees' legal names. Without them it sets the default. */
  setBehaviour(behaviour: BankBehaviour, parties?: string[]): void;
  getBehaviour(party?: string): BankBehaviour;
}

/**
 * The behaviour at a reference's first request decides its outcome. A transfer that is pending
 * stays so until `settleTransfer` or its expiry, whatever the behaviour becomes.
 */
export function createFakeBank(store: Store, clock: Clock, checkoutOrigin: string): FakeBank {
  const ledger = createBankLedger(store, clock);
  const behaviours = store.openTable<BankBehaviour>('bank-behaviours');
  /** The party by reference of each ignored request, so that its lookup is silent too. */
  const unansweredParties = store.openTable<string>('bank-unanswered');

  function getBehaviour(party = DEFAULT_BEHAVIOUR_KEY): BankBehaviour {
    return behaviours.get(party) ?? behaviours.get(DEFAULT_BEHAVIOUR_KEY) ?? 'pay';
  }

  function assertReplyArrives(party?: string): void {
    const behaviour = getBehaviour(party);
    if (behaviour === 'silent' || behaviour === 'lose_reply') throw new Error(NO_REPLY_MESSAGE);
  }

  function requestTransfer(terms: Omit<TransferRequest, 'created_at'>): BankTransfer {
    const behaviour = getBehaviour(terms.party);
    if (behaviour === 'silent') {
      unansweredParties.set(terms.reference, terms.party);
      throw new Error(NO_REPLY_MESSAGE);
    }

    const isRepeat = ledger.findTransfer(terms.reference) !== undefined;
    let transfer = ledger.openTransfer({ ...terms, created_at: clock.now() });
    if (!isRepeat && behaviour !== 'checkout') {
      const outcome = behaviour === 'decline' ? 'declined' : 'paid';
      transfer = ledger.settleTransfer(terms.reference, outcome);
    }
    assertReplyArrives(terms.party);
    return transfer;
  }

  function toCollectionResponse({ status, reference }: BankTransfer): CollectionResponse {
    if (status !== 'pending') return { status };
    const query = new URLSearchParams({ reference }).toString();
    return { status, checkout_url: `${checkoutOrigin}/checkout.html?${query}` };
  }

  return {
    async requestCollection({ payer_id, ...terms }) {
      return toCollectionResponse(
        requestTransfer({ ...terms, kind: 'collection', party: payer_id }),
      );
    },
    async findCollection(reference) {
      const transfer = ledger.findTransfer(reference);
      assertReplyArrives(transfer?.party ?? unansweredParties.get(reference));
      return transfer ? toCollectionResponse(transfer) : null;
    },
    async tokenizeCard({ card_number, holder_name }) {
      assertReplyArrives(holder_name);
      if (getBehaviour(holder_name) === 'decline') return { status: 'declined' };
      const digest = createHash('sha256').update(`${card_number}:${holder_name}`).digest('hex');
      return { status: 'accepted', token: `card_${digest}` };
    },
    async requestPayout({ reference, payee_name, amount_cny }) {
      const terms = { reference, party: payee_name, amount_cny, expires_at: null };
      return { status: requestTransfer({ ...terms, kind: 'payout' }).status };
    },
    setBehaviour(behaviour, parties = [DEFAULT_BEHAVIOUR_KEY]) {
      for (const party of parties) behaviours.set(party, behaviour);
    },
    getBehaviour,
    settleTransfer: ledger.settleTransfer,
    listTransfers: ledger.listTransfers,
    getNetBalance: ledger.getNetBalance,
  };
}
