import { formatYuan, MINUTE_MS, type Place } from '@camelbell/domain';
import { useCallQuery } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { Chip, ChipRow } from '@/shared/ui';

interface PriceGuidanceChipsProps {
  origin: Place;
  dest: Place;
  onSelect: (priceCny: number) => void;
}

/** Renders nothing for a lane without records. */
export function PriceGuidanceChips({ origin, dest, onSelect }: PriceGuidanceChipsProps) {
  const { t } = useTranslation('postLoad');
  const lane = { origin_city_code: origin.city_code, dest_city_code: dest.city_code };
  const { data } = useCallQuery('getPriceGuidance', lane, { staleTimeMs: MINUTE_MS });
  const lastPriceCny = data?.last_price_cny ?? null;
  const median = data?.lane_median ?? null;
  if (lastPriceCny === null && median === null) return null;

  return (
    <ChipRow>
      {lastPriceCny !== null && (
        <Chip
          icon="time-outline"
          label={t('price.lastPrice', { amount: formatYuan(lastPriceCny) })}
          onPress={() => onSelect(lastPriceCny)}
        />
      )}
      {median && (
        <Chip
          icon="stats-chart-outline"
          label={t('price.laneMedian', {
            amount: formatYuan(median.price_cny),
            orderCount: String(median.order_count),
          })}
          onPress={() => onSelect(median.price_cny)}
        />
      )}
    </ChipRow>
  );
}
