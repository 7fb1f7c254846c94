import { formatYuan, type DeletionBlocker, type Order, type Wallet } from '@camelbell/domain';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useCurrentUser } from '@/shared/session';
import { ListRow, type IconName } from '@/shared/ui';

const BLOCKER_ICONS: Record<DeletionBlocker, IconName> = {
  open_order: 'cube-outline',
  pending_payment: 'time-outline',
  pending_payout: 'time-outline',
  balance: 'wallet-outline',
};

interface BlockerRowProps {
  blocker: DeletionBlocker;
  wallet: Wallet;
  openOrder: Order | undefined;
}

/** Opens the screen on which `blocker` is resolved. */
export function BlockerRow({ blocker, wallet, openOrder }: BlockerRowProps) {
  const { t } = useTranslation('deleteAccount');
  const { formatLane } = useFormat();
  const navigation = useAppNavigation();
  const { suspended: isSuspended } = useCurrentUser();
  const amounts = {
    balance: formatYuan(wallet.available_cny),
    payout: formatYuan(wallet.pending_payout_cny),
  };
  const body = t(`blockers.${blocker}.body`, amounts);
  const openSupportChat = () => navigation.navigate('SupportChat');

  function getResolution(): { subtitle: string; onPress?: () => void } {
    switch (blocker) {
      case 'open_order':
        return {
          subtitle: joinFacts(openOrder && formatLane(openOrder.load), body),
          onPress: openOrder && (() => navigation.navigate('Order', { orderId: openOrder.id })),
        };
      case 'pending_payment':
        return { subtitle: body, onPress: openSupportChat };
      case 'pending_payout':
        return { subtitle: body, onPress: () => navigation.popTo('Tabs', { screen: 'Wallet' }) };
      case 'balance':
        return isSuspended
          ? { subtitle: t('suspendedBalance'), onPress: openSupportChat }
          : { subtitle: body, onPress: () => navigation.navigate('Withdraw') };
    }
  }

  return (
    <ListRow
      icon={BLOCKER_ICONS[blocker]}
      title={t(`blockers.${blocker}.title`, amounts)}
      {...getResolution()}
    />
  );
}
