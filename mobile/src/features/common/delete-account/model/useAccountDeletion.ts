import { formatYuan, MIN_WITHDRAWAL_CNY, OPEN_ORDER_STATUSES } from '@camelbell/domain';
import { useCall, useLiveQuery } from '@/shared/api';
import { selectOwnOrders } from '@/shared/api/queries/orders';
import { useTranslation } from '@/shared/i18n';
import { useOwnWallet, useRole, useUserId } from '@/shared/session';
import { useConfirm } from '@/shared/ui';
import { getForfeitAmount, listKnownBlockers } from '../lib/blockers';
import { signOutDeletedAccount } from './deletedSession';

export function useAccountDeletion() {
  const { t } = useTranslation('deleteAccount');
  const confirm = useConfirm();
  const walletState = useOwnWallet();
  const openOrdersSpec = selectOwnOrders(useRole(), useUserId(), OPEN_ORDER_STATUSES);
  const openOrders = useLiveQuery({ ...openOrdersSpec, limit: 1 });
  const { send, isPending, error, errorMessage } = useCall('deleteAccount');

  const wallet = walletState.data;
  const openOrder = openOrders.data?.[0];
  const knownBlockers = wallet ? listKnownBlockers(wallet, openOrder !== undefined) : [];
  const refusal = error?.refusal;
  const hasPendingPayment =
    refusal?.code === 'deletion_blocked' && refusal.blocker === 'pending_payment';

  const forfeitCny = wallet ? getForfeitAmount(wallet) : 0;
  const amounts = { amount: formatYuan(forfeitCny), minimum: formatYuan(MIN_WITHDRAWAL_CNY) };
  const forfeitWarning = forfeitCny > 0 ? t('forfeit', amounts) : undefined;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('confirm.title'),
      body: t('confirm.body'),
      warning: forfeitWarning,
      confirmLabel: forfeitCny > 0 ? t('confirm.forfeitAction', amounts) : t('confirm.action'),
      cancelLabel: t('confirm.cancel'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await send({ forfeit_cny: forfeitCny });
    if (outcome.ok) await signOutDeletedAccount();
  }

  return {
    walletState,
    openOrder,
    blockers: hasPendingPayment ? [...knownBlockers, refusal.blocker] : knownBlockers,
    forfeitWarning,
    canDelete: walletState.isConfirmed && openOrders.isConfirmed && knownBlockers.length === 0,
    confirmDeletion,
    isPending,
    errorMessage,
  };
}
