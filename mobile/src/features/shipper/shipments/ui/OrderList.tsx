import type { Order } from '@camelbell/domain';
import { OrderCard } from '@/features/common/order';
import { LiveList, useLiveList } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { EmptyState } from '@/shared/ui';
import { useShipmentSpecs } from '../model/useShipmentSpecs';
import { RepostButton } from './RepostButton';

interface OrderListProps {
  listName: 'openOrders' | 'completedOrders' | 'cancelledOrders';
  now: number;
}

/** The load of an unpaid or cancelled order can reopen, and a repost would then duplicate it. */
function canRepost({ status }: Order): boolean {
  return status !== 'awaiting_payment' && status !== 'cancelled';
}

export function OrderList({ listName, now }: OrderListProps) {
  const { t } = useTranslation('shipments');
  const state = useLiveList(useShipmentSpecs()[listName]);

  return (
    <LiveList
      state={state}
      getKey={(order) => order.id}
      renderItem={(order) => (
        <OrderCard
          order={order}
          now={now}
          footer={canRepost(order) && <RepostButton loadId={order.load_id} />}
        />
      )}
      empty={
        <EmptyState
          icon="truck"
          title={t(`empty.${listName}.title`)}
          body={t(`empty.${listName}.body`)}
        />
      }
    />
  );
}
