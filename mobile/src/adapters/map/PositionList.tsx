import { ScrollView } from 'react-native';
import type { MapProps } from '@/shared/device';
import { useTranslation } from '@/shared/i18n';
import { Icon, Row, Stack, Text } from '@/shared/ui';

/** Shows the markers as text where no map is available. */
export function PositionList({ markers }: MapProps) {
  const { t } = useTranslation('navigation');
  return (
    <ScrollView nestedScrollEnabled>
      <Stack gap="sm" padding="lg">
        <Text variant="meta" tone="onTint">
          {t('mapUnavailable')}
        </Text>
        {markers.map(({ id, kind, label, position }) => (
          <Row key={id}>
            <Icon name={kind === 'truck' ? 'truck' : 'location'} size="sm" tone="brand" />
            <Text flex variant="label">
              {label}
            </Text>
            <Text variant="meta" tone="onTint">
              {`${position.lat.toFixed(2)}°N ${position.lng.toFixed(2)}°E`}
            </Text>
          </Row>
        ))}
      </Stack>
    </ScrollView>
  );
}
