import { MINUTE_MS, type Coordinates, type Load } from '@camelbell/domain';
import { DealAmounts } from '@/features/common/threads';
import { getEmptyDistanceKm, getRatePerKm } from '@/features/driver/board';
import { useCallQuery } from '@/shared/api';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Card, Notice, Stack, Text, ValueRow } from '@/shared/ui';

const GUIDANCE_STALE_TIME_MS = 5 * MINUTE_MS;

export function PriceCard({ load, position }: { load: Load; position: Coordinates | null }) {
  const { t } = useTranslation(['driverLoad', 'common']);
  const { formatKm, formatYuanPerKm } = useFormat();
  const { data: guidance } = useCallQuery(
    'getPriceGuidance',
    { origin_city_code: load.origin.city_code, dest_city_code: load.dest.city_code },
    { staleTimeMs: GUIDANCE_STALE_TIME_MS },
  );
  const ratePerKm = getRatePerKm(load, position);
  const emptyDistanceKm = getEmptyDistanceKm(load, position);

  return (
    <Card testID="price-card">
      {load.target_price_cny === null ? (
        <Stack gap="xs">
          <Text variant="section" tone="brand">
            {t('common:money.negotiable')}
          </Text>
          <Text tone="onTint">{t('price.noTarget')}</Text>
        </Stack>
      ) : (
        <DealAmounts load={load} priceCny={load.target_price_cny} />
      )}
      {ratePerKm !== null && (
        <ValueRow
          label={t('price.rate')}
          value={formatYuanPerKm(ratePerKm)}
          hint={
            emptyDistanceKm
              ? t('price.emptyLeg', { distance: formatKm(emptyDistanceKm) })
              : undefined
          }
        />
      )}
      {guidance?.lane_median && (
        <ValueRow
          label={t('price.laneMedian')}
          value={guidance.lane_median.price_cny}
          hint={t('price.laneOrders', { count: guidance.lane_median.order_count })}
        />
      )}
      <Notice tone="brand" message={t('price.escrow')} />
    </Card>
  );
}
