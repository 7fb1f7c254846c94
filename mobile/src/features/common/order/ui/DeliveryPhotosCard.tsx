import { canAddOrderPhoto, type Order } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Card, Text } from '@/shared/ui';
import { OrderPhotos } from './OrderPhotos';

export function DeliveryPhotosCard({ order }: { order: Order }) {
  const { t } = useTranslation('order');
  const role = useRole();
  const hasPhotos = order.photos.some((photo) => photo.kind === 'delivery');
  if (!hasPhotos && !canAddOrderPhoto(order, role, 'delivery')) return null;

  return (
    <Card testID="delivery-photos">
      <Text role="heading" variant="title">
        {t('photos.delivery')}
      </Text>
      <OrderPhotos order={order} kind="delivery" author="driver" />
    </Card>
  );
}
