import { collections } from '@camelbell/domain';
import { useLiveDocument } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { Button, type ButtonProps } from '@/shared/ui';

interface OpenOrderButtonProps extends Pick<ButtonProps, 'size'> {
  orderId: string;
}

/** Opens the order, with its payment sheet if the user still has to pay. */
export function OpenOrderButton({ orderId, size }: OpenOrderButtonProps) {
  const { t } = useTranslation('offers');
  const navigation = useAppNavigation();
  const isShipper = useRole() === 'shipper';
  const { data: order } = useLiveDocument(collections.orders, isShipper ? orderId : null);
  const openPayment = order?.status === 'awaiting_payment';

  return (
    <Button
      size={size}
      label={t(openPayment ? 'order.pay' : 'order.view')}
      onPress={() => navigation.navigate('Order', { orderId, openPayment })}
    />
  );
}
