import { collections, type Order } from '@camelbell/domain';
import { useCall, useErrorToast, useLiveDocument } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { Button, useToast } from '@/shared/ui';

/** Adds the driver of `order` to the familiar trucks. Renders nothing if he is among them. */
export function SaveTruckButton({ order }: { order: Order }) {
  const { t } = useTranslation('familiarTrucks');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { send, isPending, isOffline } = useCall('addFamiliarTruck');
  const { data: savedTruck } = useLiveDocument(
    collections.familiarTrucks(order.shipper_id),
    order.driver_id,
  );
  if (savedTruck !== null) return null;

  async function saveTruck(): Promise<void> {
    const outcome = await send({ source: { kind: 'order', order_id: order.id } });
    if (outcome.ok) showToast(t('add.done'));
    else showErrorToast(outcome.error);
  }

  return (
    <Button
      variant="secondary"
      icon="person-add-outline"
      label={t('add.fromOrder')}
      loading={isPending}
      disabled={isOffline}
      onPress={() => void saveTruck()}
    />
  );
}
