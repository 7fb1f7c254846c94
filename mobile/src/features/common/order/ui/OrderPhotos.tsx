import {
  canAddOrderPhoto,
  MAX_PHOTOS_PER_PARTY,
  type Order,
  type OrderPhoto,
  type Role,
} from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Row, Text } from '@/shared/ui';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoUploader } from './PhotoUploader';

interface OrderPhotosProps {
  order: Order;
  kind: OrderPhoto['kind'];
  author: Role;
}

/** One party's photos of one kind. Their author can add more while the order allows it. */
export function OrderPhotos({ order, kind, author }: OrderPhotosProps) {
  const { t } = useTranslation('order');
  const role = useRole();
  const photos = order.photos.filter((photo) => photo.kind === kind && photo.by === author);
  const canAdd = role === author && canAddOrderPhoto(order, role, kind);

  return (
    <>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map(({ id }, index) => (
            <PhotoThumbnail
              key={id}
              photoId={id}
              label={t('photos.label', { number: String(index + 1) })}
            />
          ))}
        </Row>
      )}
      {canAdd && (
        <Text variant="meta" tone="secondary">
          {t(`photos.hint.${kind}`, { limit: String(MAX_PHOTOS_PER_PARTY) })}
        </Text>
      )}
      {canAdd && photos.length < MAX_PHOTOS_PER_PARTY && (
        <PhotoUploader orderId={order.id} kind={kind} />
      )}
    </>
  );
}
