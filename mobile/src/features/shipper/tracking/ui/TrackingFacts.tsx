import {
  formatInteger,
  MIN_MOVING_SPEED_KMH,
  type LocationPing,
  type Order,
} from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Card, FactGrid, type Fact } from '@/shared/ui';
import { estimateArrival } from '../lib/arrival';

interface TrackingFactsProps {
  order: Order;
  ping: LocationPing | null;
  isStale: boolean;
  now: number;
}

export function TrackingFacts({ order, ping, isStale, now }: TrackingFactsProps) {
  const { t } = useTranslation('tracking');
  const { formatDateTime, formatEstimate, formatKm } = useFormat();
  const { arrivalAt, remainingKm } = estimateArrival(order, ping, now);
  const speedKmh = ping && !isStale ? ping.speed_kmh : null;

  function formatSpeed(speed: number): string {
    if (speed < MIN_MOVING_SPEED_KMH) return t('panel.stopped');
    return t('panel.speedValue', { speed: formatInteger(Math.round(speed)) });
  }

  const facts: Fact[] = [
    { label: t('panel.eta'), value: arrivalAt === null ? null : formatDateTime(arrivalAt, now) },
    {
      label: t('panel.remaining'),
      value: remainingKm === null ? null : formatEstimate(formatKm(remainingKm)),
    },
    { label: t('panel.lastUpdate'), value: ping && formatDateTime(ping.recorded_at, now) },
    { label: t('panel.speed'), value: speedKmh === null ? null : formatSpeed(speedKmh) },
  ];
  if (facts.every((fact) => fact.value === null)) return null;
  return (
    <Card>
      <FactGrid facts={facts} />
    </Card>
  );
}
