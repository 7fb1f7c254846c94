import type { AvailableTruck } from '@camelbell/domain';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { MapView, type MapMarker } from '@/shared/device';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Card, IconButton, Row, Stack, Text } from '@/shared/ui';
import { getMapViewport } from '../lib/nearbyTrucks';
import { useNearbyTrucks } from '../model/useNearbyTrucks';

const MAP_HEIGHT = 148;

/** Memoized, so that Home's other queries do not render every marker again. */
export const NearbyTrucksCard = memo(function NearbyTrucksCard({ now }: { now: number }) {
  const nearby = useNearbyTrucks(now);
  const { t } = useTranslation(['shipperHome', 'common']);
  const { formatAge, formatCity, formatPartyName, formatTruckBody } = useFormat();
  const styles = useStyles();
  const [selectedDriverId, setSelectedDriverId] = useState<string | null>(null);

  const { trucksState, lastOrigin } = nearby;
  const trucks = trucksState.data ?? [];
  const featuredTruck = trucks.find(({ driver_id }) => driver_id === selectedDriverId) ?? trucks[0];

  function describeTruck({ driver, truck, updated_at }: AvailableTruck): string {
    return joinFacts(
      formatPartyName(driver),
      formatTruckBody(truck.truck_type, truck.length_m),
      formatAge(updated_at, now),
    );
  }

  function getTitle(): string {
    if (trucksState.data === undefined) return t(`trucks.${trucksState.status}`);
    const counts = {
      count: trucks.length,
      total: `${trucks.length}${nearby.isTruncated ? '+' : ''}`,
    };
    const keyPrefix = trucks.length === 0 ? 'trucks.empty' : 'trucks';
    if (nearby.hasPosition) return t(`${keyPrefix}.nearUser`, counts);
    if (lastOrigin) return t(`${keyPrefix}.nearCity`, { ...counts, city: formatCity(lastOrigin) });
    return t(`${keyPrefix}.nationwide`, counts);
  }

  const markers = trucks.map((truck): MapMarker => ({
    id: truck.driver_id,
    kind: 'truck',
    position: truck.position,
    label: describeTruck(truck),
  }));

  return (
    <Card padding="none" gap="none" style={styles.card} testID="nearby-trucks">
      <View style={styles.map}>
        <MapView
          markers={markers}
          viewport={nearby.area ? getMapViewport(nearby.area, trucks) : undefined}
          onPressMarker={setSelectedDriverId}
        />
      </View>
      <Row style={styles.caption}>
        <Stack flex gap="none">
          <Text variant="bodyStrong">{getTitle()}</Text>
          {trucksState.data !== undefined && (
            <Text variant="meta" tone="secondary">
              {featuredTruck ? describeTruck(featuredTruck) : t('trucks.none')}
            </Text>
          )}
        </Stack>
        {trucksState.status === 'failed' && (
          <IconButton
            icon="refresh"
            tone="brand"
            label={t('common:actions.retry')}
            onPress={trucksState.retry}
          />
        )}
        {!nearby.hasPosition && (
          <IconButton
            icon="locate"
            tone="brand"
            label={t('trucks.locate')}
            onPress={nearby.locateUser}
          />
        )}
      </Row>
    </Card>
  );
});

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
  caption: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
