import { getFrozenBalance, type Wallet } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole, useVerificationGate } from '@/shared/session';
import { Button, MoneyCard, Stack, Text } from '@/shared/ui';

export function BalanceCard({ wallet, updating }: { wallet: Wallet; updating: boolean }) {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const role = useRole();
  const { requireVerification } = useVerificationGate();

  const frozen = { label: t('frozen'), value: getFrozenBalance(wallet), testID: 'wallet-frozen' };
  const incoming = { label: t('incoming'), value: wallet.incoming_cny, testID: 'wallet-incoming' };

  function openWithdraw(): void {
    if (requireVerification()) navigation.navigate('Withdraw');
  }

  return (
    <Stack>
      <MoneyCard
        caption={t('available')}
        amountCny={wallet.available_cny}
        figures={role === 'driver' ? [incoming, frozen] : [frozen]}
        updating={updating}
        testID="wallet-available"
      />
      <Text variant="meta" tone="secondary">
        {t(`legend.${role}`)}
      </Text>
      <Button
        variant="secondary"
        icon="card-outline"
        label={t('withdraw.title')}
        onPress={openWithdraw}
      />
    </Stack>
  );
}
