import { formatInteger } from '@camelbell/domain';
import { isQuerySettled, QueryView } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useOwnProfile, useOwnWallet } from '@/shared/session';
import { LoadingState, MoneyCard } from '@/shared/ui';

export function EarningsCard() {
  const { t } = useTranslation('driverHome');
  const navigation = useAppNavigation();
  const walletState = useOwnWallet();
  const { data: profile } = useOwnProfile();
  const tripFigures = profile
    ? [{ label: t('money.trips'), value: formatInteger(profile.trip_count) }]
    : [];

  return (
    <QueryView state={walletState} loading={<LoadingState cardCount={1} />}>
      {(wallet) => (
        <MoneyCard
          caption={t('money.available')}
          amountCny={wallet.available_cny}
          figures={[{ label: t('money.incoming'), value: wallet.incoming_cny }, ...tripFigures]}
          updating={!isQuerySettled(walletState)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Wallet' })}
          testID="home-balance"
        />
      )}
    </QueryView>
  );
}
