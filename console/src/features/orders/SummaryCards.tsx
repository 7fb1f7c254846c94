import type { Order, OrderCase } from '@camelbell/domain';
import { formatYuan, getShipperTotal, ROLES } from '@camelbell/domain';
import { useTranslation } from '../../i18n';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormat } from '../../i18n/useFormat';
import { Card, Fact, Facts, Timestamp } from '../../ui';
import { UserLink } from '../users/UserLink';
import { Distribution } from './Distribution';
import { OrderStatusBadge } from './OrderStatusBadge';

export function ShipmentCard({ orderCase }: { orderCase: OrderCase }) {
  const { t } = useTranslation();
  const { formatAddress, formatKm, formatTruck } = useFormat();
  const { load, status, truck } = orderCase.order;
  const cargo = joinFacts(
    load.cargo_name,
    t('formats.quantity.tonnes', { value: load.weight_t }),
    load.volume_m3 !== null && t('formats.quantity.cubicMetres', { value: load.volume_m3 }),
    ...load.handling_tags.map((tag) => t(`enums.handlingTag.${tag}`)),
  );
  return (
    <Card title={t('order.shipment')} accessory={<OrderStatusBadge status={status} />}>
      <Facts>
        {ROLES.map((role) => (
          <Fact key={role} label={t(`enums.role.${role}`)}>
            <UserLink user={orderCase[role]} />
          </Fact>
        ))}
        <Fact label={t('common.truck')}>{formatTruck(truck)}</Fact>
      </Facts>
      <hr />
      <Facts>
        <Fact label={t('order.origin')}>{formatAddress(load.origin)}</Fact>
        <Fact label={t('order.dest')}>{formatAddress(load.dest)}</Fact>
        <Fact label={t('order.distance')}>{formatKm(load.distance_km)}</Fact>
        <Fact label={t('order.cargo')}>{cargo}</Fact>
        <Fact label={t('order.window')}>
          <Timestamp epochMs={load.load_from} /> – <Timestamp epochMs={load.load_to} />
        </Fact>
        {load.notes && <Fact label={t('order.notes')}>{load.notes}</Fact>}
      </Facts>
    </Card>
  );
}

export function MoneyCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <Card title={t('order.money')}>
      <Facts>
        <Fact label={t('order.purpose.freight')}>{formatYuan(order.freight_cny)}</Fact>
        <Fact label={t('order.purpose.info_fee')}>{formatYuan(order.info_fee_cny)}</Fact>
        <Fact label={t('order.purpose.premium')}>{formatYuan(order.premium_cny)}</Fact>
        <Fact label={t('order.total')}>{formatYuan(getShipperTotal(order))}</Fact>
        <Fact label={t('order.policy')}>
          {order.policy_status
            ? t(`enums.policyStatus.${order.policy_status}`)
            : t('order.uninsured')}
        </Fact>
        {order.cargo_value_cny !== null && (
          <Fact label={t('order.cargoValue')}>{formatYuan(order.cargo_value_cny)}</Fact>
        )}
        {order.auto_release_at !== null && (
          <Fact label={t('order.autoRelease')}>
            <Timestamp epochMs={order.auto_release_at} />
          </Fact>
        )}
      </Facts>
      <Distribution order={order} caption={t('order.distribution')} />
    </Card>
  );
}
