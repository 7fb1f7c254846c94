import type { Message, OrderCase, OrderPhoto } from '@camelbell/domain';
import { formatChinaTimestamp, formatYuan, getDistanceKm } from '@camelbell/domain';
import { useTranslation } from '../../i18n';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormat } from '../../i18n/useFormat';
import { Card, MessageBubble, Photo, Table, Timestamp } from '../../ui';

export function PhotosCard({ photos }: { photos: OrderPhoto[] }) {
  const { t } = useTranslation();
  return (
    <Card title={t('evidence.photos')}>
      <div className="photo-grid">
        {photos.length === 0 && <p className="meta">{t('evidence.noPhotos')}</p>}
        {photos.map(({ id, kind, by, added_at }) => {
          const description = joinFacts(t(`evidence.photoKind.${kind}`), t(`enums.role.${by}`));
          return (
            <figure key={id}>
              <Photo photoId={id} description={description} />
              <figcaption className="meta">
                <p>{description}</p>
                <Timestamp epochMs={added_at} />
              </figcaption>
            </figure>
          );
        })}
      </div>
    </Card>
  );
}

function ThreadMessage({ message: { content, from_role, created_at } }: { message: Message }) {
  const { t } = useTranslation();
  const sender = t(`enums.role.${from_role ?? 'clock'}`);
  if (content.kind === 'event') {
    return (
      <li className="row row-centered meta">
        {joinFacts(
          t(`evidence.threadEvent.${content.event}`),
          sender,
          formatChinaTimestamp(created_at),
        )}
      </li>
    );
  }
  return (
    <MessageBubble
      sender={sender}
      sentAt={created_at}
      side={from_role === 'driver' ? 'end' : 'start'}
    >
      {content.kind === 'offer' && (
        <strong>{t('evidence.offer', { price: formatYuan(content.price_cny) })}</strong>
      )}
      <p>{content.text}</p>
    </MessageBubble>
  );
}

export function ThreadCard({ messages }: { messages: Message[] }) {
  const { t } = useTranslation();
  const omittedCount = (messages[0]?.sequence ?? 1) - 1;
  return (
    <Card title={t('evidence.thread')}>
      {omittedCount > 0 && (
        <p className="meta">{t('evidence.omittedMessages', { omittedCount })}</p>
      )}
      <ol className="message-list" aria-label={t('evidence.thread')} tabIndex={0}>
        {messages.map((message) => (
          <ThreadMessage key={message.id} message={message} />
        ))}
      </ol>
    </Card>
  );
}

const PING_COLUMNS = ['time', 'position', 'speed', 'origin', 'dest'] as const;

export function PingsCard({ orderCase: { order, pings } }: { orderCase: OrderCase }) {
  const { t } = useTranslation();
  const { formatCoordinates, formatKm } = useFormat();
  const headers = PING_COLUMNS.map((column) => t(`evidence.pingColumn.${column}`));
  return (
    <Card title={t('evidence.pings')}>
      <p className="meta">
        {pings.length === 0 ? t('evidence.noPings') : t('evidence.pingsIntro')}
      </p>
      {pings.length > 0 && (
        <Table label={t('evidence.pings')} headers={headers}>
          {pings.toReversed().map((ping) => (
            <tr key={ping.recorded_at}>
              <td>
                <Timestamp epochMs={ping.recorded_at} />
              </td>
              <td>{formatCoordinates(ping)}</td>
              <td>{ping.speed_kmh === null ? '–' : Math.round(ping.speed_kmh)}</td>
              <td>{formatKm(getDistanceKm(ping, order.load.origin))}</td>
              <td>{formatKm(getDistanceKm(ping, order.load.dest))}</td>
            </tr>
          ))}
        </Table>
      )}
    </Card>
  );
}
