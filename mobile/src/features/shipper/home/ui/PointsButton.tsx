import { formatInteger } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useOwnWallet } from '@/shared/session';
import { Button } from '@/shared/ui';

export function PointsButton() {
  const { t } = useTranslation('shipperHome');
  const navigation = useAppNavigation();
  const { data: wallet } = useOwnWallet();
  if (!wallet) return null;
  return (
    <Button
      variant="ghost"
      size="small"
      icon="gift-outline"
      label={formatInteger(wallet.points)}
      aria-label={t('points', { count: wallet.points, points: formatInteger(wallet.points) })}
      onPress={() => navigation.navigate('Rewards')}
      testID="home-points"
    />
  );
}
