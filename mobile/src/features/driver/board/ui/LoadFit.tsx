import { assessFit, type Coordinates, type Load, type Truck } from '@camelbell/domain';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { FitLine, Text } from '@/shared/ui';
import { getEmptyDistanceKm } from '../lib/ranking';

interface LoadFitProps {
  load: Load;
  truck: Truck | null;
  position: Coordinates | null;
}

/** A driver who has not submitted a truck sees only the distance. */
export function LoadFit({ load, truck, position }: LoadFitProps) {
  const { t } = useTranslation();
  const { formatKm } = useFormat();
  if (truck !== null) {
    const fit = assessFit(load, truck, { position });
    return <FitLine fit={fit} hideBody={!fit.fits} />;
  }

  const distanceKm = getEmptyDistanceKm(load, position);
  if (distanceKm === null) return null;
  return (
    <Text variant="meta" tone="secondary">
      {distanceKm === 0
        ? t('fitReason.nearby')
        : t('fitReason.distance', { distance: formatKm(distanceKm) })}
    </Text>
  );
}
