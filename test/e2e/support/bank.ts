import type { BankBehaviour, TransferOutcome } from '../../../dev/fakes/records';
import type { UserAccount } from '../../../dev/scenario';
import { callControl } from './stack';

const changedParties: string[] = [];

function listBankParties(account: UserAccount): string[] {
  return [account.id, account.legal_name];
}

/** Affects only this account's collections, cards and payouts, until the test ends. */
export async function setBankBehaviour(account: UserAccount, behaviour: BankBehaviour) {
  const parties = listBankParties(account);
  changedParties.push(...parties);
  await callControl('setBankBehaviour', { behaviour, parties });
}

/** A later test's account can have the same random name. */
export async function resetBankBehaviours(): Promise<void> {
  const parties = changedParties.splice(0);
  if (parties.length > 0) await callControl('setBankBehaviour', { behaviour: 'pay', parties });
}

/** Gives the bank's late answer to each pending transfer of the account. */
export async function settlePendingTransfers(account: UserAccount, outcome: TransferOutcome) {
  const transfers = await callControl('listTransfers', { parties: listBankParties(account) });
  for (const { reference } of transfers.filter(({ status }) => status === 'pending')) {
    await callControl('settleTransfer', { reference, outcome });
  }
}
