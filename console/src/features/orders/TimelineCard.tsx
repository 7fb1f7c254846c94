import type { Order, Place, StepPosition } from '@camelbell/domain';
import { formatChinaTimestamp, formatYuan, isFarFromStop } from '@camelbell/domain';
import { useTranslation } from '../../i18n';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormat } from '../../i18n/useFormat';
import { Badge, Card, Timestamp } from '../../ui';

function PositionLine({ position, stop }: { position: StepPosition | null; stop: Place }) {
  const { t } = useTranslation();
  const { formatCoordinates, formatKm } = useFormat();
  if (!position) return <p className="meta">{t('evidence.noPosition')}</p>;
  const distance = formatKm(position.distance_km);
  return (
    <p className="row meta">
      {joinFacts(
        t(stop.pinned ? 'evidence.fromStop' : 'evidence.fromDivisionCenter', { distance }),
        formatCoordinates(position),
      )}
      {isFarFromStop(stop, position.distance_km) && (
        <Badge tone="warning">{t('evidence.farFromStop')}</Badge>
      )}
    </p>
  );
}

export function TimelineCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { origin, dest } = order.load;
  return (
    <Card title={t('evidence.timeline')}>
      <ol className="timeline">
        <li>
          <strong>{t('evidence.threadEvent.booked')}</strong>
          <p className="meta">
            <Timestamp epochMs={order.created_at} />
          </p>
        </li>
        {order.timeline.map(({ event, by, at, position, transfers }) => (
          <li key={event}>
            <strong>{t(`evidence.orderEvent.${event}`)}</strong>
            <p className="meta">{joinFacts(formatChinaTimestamp(at), t(`enums.role.${by}`))}</p>
            {(event === 'arrive' || event === 'load') && (
              <PositionLine position={position} stop={origin} />
            )}
            {event === 'deliver' && <PositionLine position={position} stop={dest} />}
            {transfers.map(({ from, to, purpose, amount_cny }) => (
              <p key={`${from}:${purpose}`} className="meta">
                {joinFacts(
                  `${t(`order.purpose.${purpose}`)} ${formatYuan(amount_cny)}`,
                  `${t(`order.party.${from}`)} → ${t(`order.party.${to}`)}`,
                )}
              </p>
            ))}
          </li>
        ))}
      </ol>
    </Card>
  );
}
