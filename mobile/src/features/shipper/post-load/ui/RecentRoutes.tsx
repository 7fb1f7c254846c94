import { formatYuan, type Load } from '@camelbell/domain';
import { ScrollView } from 'react-native';
import { useCargoValue } from '@/features/common/threads';
import { getNow } from '@/shared/api';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Card, Stack, Text } from '@/shared/ui';
import type { Replacement } from '../lib/draft';
import { toRepostValues } from '../lib/formValues';
import { listRecentRoutes } from '../lib/recentLoads';
import { useRecentLoads } from '../model/useRecentLoads';

interface RecentRoutesProps {
  onFill: (replacement: Replacement) => void;
}

function RecentRouteCard({ load, onFill }: RecentRoutesProps & { load: Load }) {
  const { formatLane, formatDistrict, formatCity, formatTonnes, formatTruckBody } = useFormat();
  const styles = useStyles();
  const { cargoValueCny, isSettled } = useCargoValue(load);
  const stops = [load.origin, load.dest];
  const hasStopDetails = stops.some((place) => place.address || formatDistrict(place));
  const stopDetails = stops.map(
    (place) => place.address || (formatDistrict(place) ?? formatCity(place)),
  );

  function fillForm(): void {
    onFill({ source: 'recent_route', values: toRepostValues(load, cargoValueCny, getNow()) });
  }

  return (
    <Card
      padding="md"
      gap="xxs"
      style={styles.card}
      onPress={isSettled || cargoValueCny !== null ? fillForm : undefined}
    >
      <Text variant="bodyStrong" numberOfLines={1}>
        {formatLane(load)}
      </Text>
      <Text variant="meta" tone="onTint" numberOfLines={1}>
        {joinFacts(
          load.cargo_name,
          formatTonnes(load.weight_t),
          load.target_price_cny !== null && formatYuan(load.target_price_cny),
        )}
      </Text>
      <Text variant="meta" tone="secondary" numberOfLines={1}>
        {joinFacts(
          formatTruckBody(load.truck_type, load.min_length_m),
          hasStopDetails && stopDetails.join(' → '),
        )}
      </Text>
    </Card>
  );
}

export function RecentRoutes({ onFill }: RecentRoutesProps) {
  const { t } = useTranslation('postLoad');
  const styles = useStyles();
  const loads = listRecentRoutes(useRecentLoads());
  if (loads.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text role="heading" variant="label" tone="secondary" style={styles.title}>
        {t('recentRoutes')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.cards}
      >
        {loads.map((load) => (
          <RecentRouteCard key={load.id} load={load} onFill={onFill} />
        ))}
      </ScrollView>
    </Stack>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  title: { paddingHorizontal: spacing.xs },
  // The cards scroll under the screen's gutter.
  scroll: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { minWidth: 140, maxWidth: 220, borderRadius: radii.control },
}));
