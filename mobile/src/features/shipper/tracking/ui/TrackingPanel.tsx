import { collections, SECOND_MS, type Order } from '@camelbell/domain';
import { RouteMap } from '@/features/common/load-facts';
import { useLiveDocument, useNow } from '@/shared/api';
import type { MapMarker } from '@/shared/device';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Notice, Stack } from '@/shared/ui';
import { getStaleness } from '../lib/staleness';
import { TrackingFacts } from './TrackingFacts';

const MAP_HEIGHT = 220;
const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

export function TrackingPanel({ order }: { order: Order }) {
  const { t } = useTranslation('tracking');
  const { formatTime } = useFormat();
  const now = useNow(CLOCK_INTERVAL_MS);
  const tracking = useLiveDocument(collections.tracking, order.id);
  const mode = tracking.data?.mode;
  const ping = tracking.data?.latest_ping ?? null;
  const isLimited = mode === 'foreground' || mode === 'off';
  const staleness = getStaleness(order, tracking, now);
  const isAwaitingFirstPing = tracking.status === 'ready' && !ping && !isLimited && !staleness;
  const truckMarker: MapMarker | null = ping && {
    id: 'truck',
    kind: 'truck',
    position: { lat: ping.lat, lng: ping.lng },
    label: order.truck.plate,
  };

  return (
    <Stack gap="sm" testID="tracking-panel">
      {isLimited && (
        <Notice
          tone="warning"
          title={t('panel.limited')}
          message={t(`panel.limitedCause.${mode}`)}
        />
      )}
      {staleness && (
        <Notice
          tone="warning"
          icon="time"
          title={t('panel.stale', { time: formatTime(staleness.since) })}
          message={t(`panel.staleCause.${staleness.cause}`)}
        />
      )}
      {isAwaitingFirstPing && (
        <Notice tone="neutral" icon="truck" message={t('panel.notStarted')} />
      )}
      <RouteMap load={order.load} truckMarker={truckMarker} height={MAP_HEIGHT} />
      <TrackingFacts
        order={order}
        ping={ping}
        isStale={staleness !== null || mode === 'off'}
        now={now}
      />
    </Stack>
  );
}
