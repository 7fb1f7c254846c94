import type { Order } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';
import type { MainAction } from '../lib/mainAction';
import { useConfirmDelivery } from '../model/useConfirmDelivery';

interface MainButtonProps {
  order: Order;
  action: MainAction;
  onPay: () => void;
}

export function MainButton({ order, action, onPay }: MainButtonProps) {
  const { t } = useTranslation('shipperOrder');
  const navigation = useAppNavigation();
  const { confirmDelivery, isPending, isOffline } = useConfirmDelivery(order);
  const label = t(`action.${action}`);

  switch (action) {
    case 'pay':
      return <Button label={label} disabled={isOffline} onPress={onPay} />;
    case 'confirm':
      return (
        <Button
          label={label}
          loading={isPending}
          disabled={isOffline}
          onPress={() => void confirmDelivery()}
        />
      );
    case 'view_load':
      return (
        <Button
          label={label}
          onPress={() =>
            navigation.navigate('LoadDetail', { loadId: order.load_id }, { pop: true })
          }
        />
      );
    case 'repost':
      return (
        <Button
          variant="secondary"
          icon="repeat"
          label={label}
          onPress={() => navigation.navigate('PostLoad', { repostLoadId: order.load_id })}
        />
      );
  }
}
