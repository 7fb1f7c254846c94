import { collections } from '@camelbell/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useCall, useLiveDocument } from '@/shared/api';
import { useUserId } from '@/shared/session';
import { createUserStore, tryFlushStorage } from '@/shared/storage';

/** The id of a sent withdrawal whose result the user has not seen. */
const withdrawalStore = createUserStore<{ requestId: string | null }>({
  name: 'withdrawal',
  version: 1,
  initialState: { requestId: null },
});

export type WithdrawalRequest = ReturnType<typeof useWithdrawalRequest>;

/**
 * Every attempt uses one request id until its transaction has been shown, also after a restart and
 * with another amount or card. The server applies an id once, so a retry cannot withdraw twice.
 */
export function useWithdrawalRequest() {
  const userId = useUserId();
  const withdrawBalance = useCall('withdrawBalance');
  const [requestId] = useState(() => withdrawalStore.getState().requestId ?? randomUUID());
  const [isAccepted, setIsAccepted] = useState(false);

  // The transaction is stored under the request id, so it reveals the outcome of a lost reply.
  const txnState = useLiveDocument(collections.walletTxns(userId), requestId);
  // Every transaction is `pending` during the gateway request, which is not yet a result.
  const isGatewayRequestPending = withdrawBalance.isPending && txnState.data?.status === 'pending';
  const txn = isGatewayRequestPending ? null : (txnState.data ?? null);
  const hasResult = txn !== null;

  useEffect(() => {
    if (hasResult) withdrawalStore.setState({ requestId: null });
  }, [hasResult]);

  async function sendWithdrawal(amountCny: number, cardId: string): Promise<void> {
    withdrawalStore.setState({ requestId });
    await tryFlushStorage();
    const outcome = await withdrawBalance.send({
      request_id: requestId,
      amount_cny: amountCny,
      card_id: cardId,
    });
    setIsAccepted(outcome.ok);
  }

  const { isOffline, errorMessage } = withdrawBalance;
  return { txn, isAccepted, sendWithdrawal, isOffline, errorMessage };
}
