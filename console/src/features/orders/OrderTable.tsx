import type { Order } from '@camelbell/domain';
import { formatOrderNumber, formatYuan } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useTranslation } from '../../i18n';
import { useFormat } from '../../i18n/useFormat';
import { Table } from '../../ui';
import { OrderStatusBadge } from './OrderStatusBadge';

interface OrderTableProps {
  label: string;
  orders: Order[];
  /** The last column, which differs between lists. */
  detailHeader: string;
  renderDetail: (order: Order) => ReactNode;
}

export function OrderTable({ label, orders, detailHeader, renderDetail }: OrderTableProps) {
  const { t } = useTranslation();
  const { formatLane } = useFormat();
  const headers = [
    t('order.route'),
    t('common.status'),
    t('order.purpose.freight'),
    t('order.party.escrow'),
    detailHeader,
  ];
  return (
    <Table label={label} headers={headers}>
      {orders.map((order) => (
        <tr key={order.id}>
          <td className="user-text">
            <Link to={`/orders/${order.id}`}>{formatLane(order.load)}</Link>
            <p className="meta">{order.load.cargo_name}</p>
            <p className="meta">{formatOrderNumber(order.id)}</p>
          </td>
          <td>
            <OrderStatusBadge status={order.status} />
          </td>
          <td>{formatYuan(order.freight_cny)}</td>
          <td>{formatYuan(order.escrow_cny)}</td>
          <td className="user-text">{renderDetail(order)}</td>
        </tr>
      ))}
    </Table>
  );
}
