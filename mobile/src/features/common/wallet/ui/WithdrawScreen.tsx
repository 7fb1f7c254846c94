import { useState } from 'react';
import { isQuerySettled, QueryFallbackScreen } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useOwnWallet } from '@/shared/session';
import { BottomBar, Button, Card, EmptyState, Screen, TopBar } from '@/shared/ui';
import { useWithdrawalRequest } from '../model/useWithdrawalRequest';
import { TxnReceipt } from './TxnReceipt';
import { WithdrawForm } from './WithdrawForm';

export function WithdrawScreen() {
  const { t } = useTranslation(['wallet', 'common']);
  const navigation = useAppNavigation();
  const walletState = useOwnWallet();
  // The form waits for the server's balance once. Waiting again would discard what was typed.
  const [isFormReady, setIsFormReady] = useState(false);
  if (!isFormReady && isQuerySettled(walletState)) setIsFormReady(true);
  const request = useWithdrawalRequest();
  const { txn } = request;
  const topBar = <TopBar title={t('withdraw.title')} onBack={navigation.goBack} />;

  if (txn || request.isAccepted) {
    const bottomBar = (
      <BottomBar>
        <Button label={t('withdraw.backToWallet')} onPress={navigation.goBack} />
      </BottomBar>
    );
    return (
      <Screen topBar={topBar} bottomBar={bottomBar} testID="withdrawal-result">
        {txn ? (
          <Card padding="xl" gap="lg">
            <TxnReceipt txn={txn} />
          </Card>
        ) : (
          <EmptyState
            icon="time-outline"
            title={t('withdraw.accepted')}
            body={t('withdraw.acceptedBody')}
          />
        )}
        {txn?.status === 'failed' && (
          <Button
            variant="secondary"
            label={t('common:actions.retry')}
            onPress={() => navigation.replace('Withdraw')}
          />
        )}
      </Screen>
    );
  }
  if (isFormReady && walletState.data)
    return <WithdrawForm wallet={walletState.data} request={request} topBar={topBar} />;
  return <QueryFallbackScreen topBar={topBar} state={walletState} />;
}
