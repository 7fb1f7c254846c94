import { useLiveQuery } from '@/shared/api';
import { selectOwnOrders } from '@/shared/api/queries/orders';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useUserId } from '@/shared/session';
import { IconButton, ListGroup, ListRow } from '@/shared/ui';
import { listUnsavedDriverOrders } from '../lib/pastDrivers';

const MAX_SUGGESTION_COUNT = 5;

interface PastDriverListProps {
  savedDriverIds: string[];
  disabled: boolean;
  onAdd: (orderId: string) => void;
}

export function PastDriverList({ savedDriverIds, disabled, onAdd }: PastDriverListProps) {
  const { t } = useTranslation('familiarTrucks');
  const { formatLane, formatPartyName } = useFormat();
  const { data: orders = [] } = useLiveQuery(
    selectOwnOrders('shipper', useUserId(), ['completed']),
  );
  const suggestions = listUnsavedDriverOrders(orders, savedDriverIds).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  if (suggestions.length === 0) return null;

  return (
    <ListGroup title={t('add.fromOrders')}>
      {suggestions.map((order) => (
        <ListRow
          key={order.id}
          title={joinFacts(formatPartyName(order.driver), order.truck.plate)}
          subtitle={formatLane(order.load)}
          accessory={
            <IconButton
              icon="add-circle"
              tone="brand"
              label={t('add.named', { name: formatPartyName(order.driver) })}
              disabled={disabled}
              onPress={() => onAdd(order.id)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
