import type { BankBehaviour, TransferOutcome } from '../../../dev/fakes/records';
import type { UserAccount } from '../../../dev/scenario';
import { callControl } from './stack';

function listBankParties(account: UserAccount): string[] {
  return [account.id, account.legal_name];
}

/** Affects only this account's collections, cards and payouts. */
export async function setBankBehaviour(account: UserAccount, behaviour: BankBehaviour) {
  await callControl('setBankBehaviour', { behaviour, parties: listBankParties(account) });
}

/** Gives the bank's late answer to each pending transfer of the account. */
export async function settlePendingTransfers(account: UserAccount, outcome: TransferOutcome) {
  const transfers = await callControl('listTransfers', { parties: listBankParties(account) });
  for (const { reference } of transfers.filter(({ status }) => status === 'pending')) {
    await callControl('settleTransfer', { reference, outcome });
  }
}
